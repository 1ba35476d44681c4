import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MAIN_ACTION_HEIGHT, SPACING, type Theme } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Short text at the trailing edge, or below the title when the text size is large. */
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  detail,
  icon,
  leading,
  trailing,
  color,
}: RowContentProps & { color?: keyof Theme['colors'] }): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  const detailText = !!detail && (
    <Text variant="caption" color="textSecondary" style={!isLargeText && styles.trailingDetail}>
      {detail}
    </Text>
  );

  return (
    <>
      {icon && <Icon name={icon} size={22} color={color && colors[color]} />}
      {leading}
      <Column grow>
        <Text variant={color ? 'bodyMedium' : 'body'} color={color}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {isLargeText && detailText}
      </Column>
      {!isLargeText && detailText}
      {trailing}
    </>
  );
}

function getRowLabel({ title, subtitle, detail }: RowContentProps): string {
  return [title, subtitle, detail].filter(Boolean).join(', ');
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** An action has no chevron. `link` and `error` also colour it. */
  kind?: 'navigation' | 'action' | 'link' | 'error';
}

export function ListRow({ onPress, kind = 'navigation', ...content }: ListRowProps): ReactNode {
  const rowContent = (
    <RowContent {...content} color={kind === 'link' || kind === 'error' ? kind : undefined} />
  );

  if (!onPress) return <View style={styles.row}>{rowContent}</View>;

  return (
    <Touchable aria-label={getRowLabel(content)} onPress={onPress} style={styles.row}>
      {rowContent}
      {kind === 'navigation' && <Icon name="forward" size={18} />}
    </Touchable>
  );
}

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  isDisabled,
  ...content
}: OptionRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      role={role}
      aria-label={getRowLabel(content)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <Icon
          name={isSelected ? 'checked' : 'unchecked'}
          size={26}
          color={isSelected ? colors.link : undefined}
        />
      )}
      <RowContent {...content} color={isSelected && role === 'radio' ? 'link' : undefined} />
      {role === 'radio' && isSelected && <Icon name="selected" size={22} color={colors.link} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MAIN_ACTION_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  trailingDetail: { maxWidth: '45%', textAlign: 'right' },
});
