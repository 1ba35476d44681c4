import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface PersonCardProps {
  person: { displayName: string; email: string };
  /** Shown in a row below a divider. */
  children?: ReactNode;
}

export function PersonCard({ person, children }: PersonCardProps): ReactNode {
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <Avatar name={person.displayName} size={56} />
          <Column grow>
            <Text variant="section">{person.displayName}</Text>
            <Text variant="small" color="textSecondary" numberOfLines={2}>
              {person.email}
            </Text>
          </Column>
        </Row>
        {children && (
          <>
            <Divider />
            <Row justify="space-between" wrap>
              {children}
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}
