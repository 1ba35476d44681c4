import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { useAsyncPress, type PressHandler } from '@/hooks/useAsyncPress';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  variant?: 'secondary' | 'primary' | 'plain';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const color = {
    primary: colors.onPrimary,
    secondary: colors.textPrimary,
    plain: colors.textSecondary,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={handlePress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isPending ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.4 },
}));
