import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MAIN_ACTION_HEIGHT, RADIUS, SPACING, type Theme } from '@/constants/theme';
import { useAsyncPress, type PressHandler } from '@/hooks/useAsyncPress';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'link';

const LABEL_COLORS: Record<ButtonVariant, keyof Theme['colors']> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  danger: 'onPrimary',
  dangerSecondary: 'error',
  link: 'link',
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: PressHandler;
  variant?: ButtonVariant;
  isCompact?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Ignores presses without looking disabled. */
  isLocked?: boolean;
  accessibilityLabel?: string;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    variant = 'primary',
    icon,
    isDisabled,
    isLocked,
    accessibilityLabel,
    style,
  } = props;
  const variantStyles = useVariantStyles();
  const { isPending, handlePress } = useAsyncPress(props.onPress);

  const isBusy = isPending || props.isBusy;
  const isCompact = props.isCompact || variant === 'link';
  const colorName = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  const color = useTheme().colors[colorName];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isLocked}
      onPress={handlePress}
      style={[
        styles.button,
        !isCompact && styles.large,
        variantStyles[variant],
        isDisabled && variant !== 'link' && variantStyles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={variant === 'link' ? 'labelStrong' : 'bodyStrong'}
        color={colorName}
        align="center"
        maxFontSizeMultiplier={props.maxFontScale ?? MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: MAIN_ACTION_HEIGHT, borderRadius: RADIUS.button },
});

const useVariantStyles = createStyles(({ colors }) => ({
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  dangerSecondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  link: { paddingHorizontal: 0, gap: SPACING.xs },
  disabled: { backgroundColor: colors.border },
}));
