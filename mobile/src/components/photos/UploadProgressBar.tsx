import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** `progress` is a share from 0 to 1. */
export function UploadProgressBar({ progress }: { progress: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
