import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { TabList } from './TabList';
import { LIMITED_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <TabList style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="labelStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, paddingVertical: SPACING.xs, paddingHorizontal: 2 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: 10 },
  selected: { backgroundColor: colors.primary },
}));
