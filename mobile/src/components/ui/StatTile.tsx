import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { LIMITED_FONT_SCALE, Text } from './Text';

const LONG_VALUE_LENGTH = 9;
const NARROW_LONG_VALUE_LENGTH = 7;

interface StatTileProps {
  icon: IconName;
  value: string;
  label: string;
}

export function StatTile({ icon, value, label }: StatTileProps): ReactNode {
  const { colors } = useTheme();
  const isLongValue = value.length > (useIsNarrow() ? NARROW_LONG_VALUE_LENGTH : LONG_VALUE_LENGTH);

  return (
    <Card style={styles.tile}>
      <View accessible aria-label={`${label}: ${value}`} style={styles.content}>
        <Icon name={icon} size={18} color={colors.link} />
        <Text
          variant={isLongValue ? 'labelStrong' : 'section'}
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={[styles.value, isLongValue && styles.longValue]}
        >
          {value}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function StatTileRow({ children }: { children: ReactNode }): ReactNode {
  return <Row align="stretch">{children}</Row>;
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: SPACING.xs, paddingVertical: 10 },
  content: { alignItems: 'center', gap: 2 },
  value: { maxWidth: '100%' },
  // Keeps the label level with its neighbours' when the value is set smaller.
  longValue: { paddingVertical: 2 },
});
