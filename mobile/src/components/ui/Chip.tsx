import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** `menu` opens a list of options and shows a chevron. */
  kind?: 'button' | 'menu' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  kind = 'button',
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colorName = isSelected ? 'onPrimary' : 'textSecondary';
  const color = useTheme().colors[colorName];
  const isChoice = kind === 'radio' || kind === 'checkbox';

  return (
    <Touchable
      role={isChoice ? kind : 'button'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isChoice ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={colorName} numberOfLines={1}>
          {label}
        </Text>
        {kind === 'menu' && <Icon name="expand" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, to the edges of a padded screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: 260 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 40,
    paddingHorizontal: 11,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
