import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING, TOUCH_TARGET, type Tone } from '@/constants/theme';
import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { LIMITED_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = 'error',
  icon = 'error',
  action,
}: BannerProps): ReactNode {
  const { text: color, fill } = useTheme().tones[tone];
  useIosAnnouncement(tone === 'error' ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} color={color} />
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {title !== undefined && (
          <Text variant="labelStrong" style={{ color }}>
            {title}
          </Text>
        )}
        <Text variant="small" style={{ color }}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text
            variant="labelStrong"
            align="right"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={{ color }}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', alignSelf: 'stretch', maxWidth: '32%' },
});
