import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  children: ReactNode;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isHighlighted, style }: CardProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.card, styles.padded, isHighlighted && styles.highlighted, style]}>
      {children}
    </View>
  );
}

export function TouchableCard({
  isHighlighted,
  style,
  ...props
}: CardProps & TouchableProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      style={[styles.card, styles.padded, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.card, styles.list]}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

export function DividedList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);

  return (
    <View>
      {rows.flatMap((row, index) => (index === 0 ? row : [<Divider key={index} />, row]))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  padded: { padding: 14, gap: SPACING.sm },
  list: { paddingHorizontal: 14 },
  highlighted: { borderWidth: 2, borderColor: colors.primary, padding: 13 },
  divider: { height: 1, backgroundColor: colors.border },
}));
