import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles, useTheme } from '@/hooks/useTheme';

interface GridRowProps {
  start: Date;
  height: number;
  /** The row's first free quarter hour, if it has one. */
  freeStart: Date | undefined;
  onSelectFreeTime: (start: Date) => void;
}

export function GridRow({ start, height, freeStart, onSelectFreeTime }: GridRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();

  return (
    <View style={{ height }}>
      <View style={[styles.line, start.getMinutes() === 0 && styles.hourLine]} />
      {freeStart && (
        <Touchable
          aria-label={t('schedule.freeAt', { time: formatTime(freeStart) })}
          onPress={() => onSelectFreeTime(freeStart)}
          style={styles.freeTime}
        >
          <Icon name="add" size={16} color={colors.outline} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.surface },
  hourLine: { backgroundColor: colors.border },
  // In the lower half of the row, which is the free one after a booking that ends inside it.
  freeTime: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end', padding: SPACING.xs },
}));
