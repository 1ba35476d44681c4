import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

interface SlotButtonProps {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One choice of day or start time. */
export function SlotButton({
  label,
  isSelected,
  isDisabled,
  onPress,
  style,
  children,
}: SlotButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isSelected && styles.selected,
        isDisabled && !isSelected && styles.disabled,
        style,
      ]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
