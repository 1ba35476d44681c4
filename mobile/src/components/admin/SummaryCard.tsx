import type { ReactNode } from 'react';

import { Divider, TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

interface SummaryCardProps {
  icon: IconName;
  title: string;
  summary: string;
  onPress: () => void;
  /** Shown below a divider. */
  children?: ReactNode;
}

export function SummaryCard({
  icon,
  title,
  summary,
  onPress,
  children,
}: SummaryCardProps): ReactNode {
  return (
    <TouchableCard aria-label={`${title}, ${summary}`} onPress={onPress}>
      <Column gap="md">
        <Row gap="md">
          <IconCircle icon={icon} tone="primary" size={44} />
          <Column grow>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </Column>
          <Icon name="forward" size={18} />
        </Row>
        {children && <Divider />}
        {children}
      </Column>
    </TouchableCard>
  );
}
