import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const MAX_FONT_SCALE = 2;
/** For text that cannot scroll or wrap: headers, pinned controls and tiles. */
export const LIMITED_FONT_SCALE = 1.4;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: keyof Theme['colors'];
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
