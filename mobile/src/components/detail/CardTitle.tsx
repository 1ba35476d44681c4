import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface CardTitleProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function CardTitle({ title, detail, action }: CardTitleProps): ReactNode {
  return (
    <Row>
      <Row grow wrap align="baseline" style={styles.titles}>
        <Text role="heading" variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { rowGap: 0 },
  // The touch target reaches into the card's padding.
  action: { marginVertical: -SPACING.md },
});
