import { isFinishedStatus, type OrderStatus } from '@prepline/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** One segment per uncancelled step. The text beside it says the same for screen readers. */
export function FlowProgress({ statuses }: { statuses: readonly OrderStatus[] }): ReactNode {
  const styles = useStyles();

  return (
    <Row gap="xs" aria-hidden>
      {statuses.map((status, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            status !== 'waiting' && styles.active,
            isFinishedStatus(status) && styles.finished,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  active: { backgroundColor: colors.primaryMuted },
  finished: { backgroundColor: colors.primary },
}));
