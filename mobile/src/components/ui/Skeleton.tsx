import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Card } from './Card';

const PULSE_DURATION_MS = 900;
const LINE_WIDTHS: DimensionValue[] = ['40%', '75%', '55%', '65%'];

/** Pulses its children and announces them as loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonLine({
  width,
  height = 14,
}: {
  width: DimensionValue;
  height?: number;
}): ReactNode {
  return <View style={[useStyles().line, { width, height }]} />;
}

export function SkeletonCard({
  lineCount = 3,
  grow,
}: {
  lineCount?: number;
  grow?: boolean;
}): ReactNode {
  const styles = useStyles();

  return (
    <Card style={[styles.group, grow && styles.grow]}>
      {LINE_WIDTHS.slice(0, lineCount).map((width, index) => (
        <SkeletonLine key={index} width={width} height={index === 0 ? 22 : 14} />
      ))}
    </Card>
  );
}

export function SkeletonList({
  cardCount = 4,
  lineCount,
}: {
  cardCount?: number;
  lineCount?: number;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <SkeletonCard key={index} lineCount={lineCount} />
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: SPACING.md },
  grow: { flex: 1 },
  line: { borderRadius: RADIUS.small, backgroundColor: colors.border },
}));
