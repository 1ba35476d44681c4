import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  grow,
  style,
  ...props
}: ColumnProps): ReactNode {
  const spacing = gap === 'none' ? 0 : SPACING[gap];
  const layout = {
    rowGap: spacing,
    columnGap: spacing,
    alignItems: align,
    justifyContent: justify,
  };

  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
});
