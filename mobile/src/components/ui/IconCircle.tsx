import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Appearance } from '@/constants/appearance';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface IconCircleProps extends Appearance {
  size?: number;
  /** Uses the accent colour instead of the tone. */
  isFilled?: boolean;
}

export function IconCircle({ icon, tone, size = 40, isFilled }: IconCircleProps): ReactNode {
  const { colors, tones } = useTheme();
  const { text, fill } = isFilled ? { text: colors.onPrimary, fill: colors.primary } : tones[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
