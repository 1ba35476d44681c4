import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface MetaItemProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  lineCount?: number;
}

export function MetaItem({ icon, text, tone, lineCount = 1 }: MetaItemProps): ReactNode {
  const { colors, tones } = useTheme();
  const isLargeText = useIsLargeText();
  const color = tone ? tones[tone].text : colors.textSecondary;

  return (
    <Row gap="xs" style={styles.item}>
      <Icon name={icon} size={15} color={color} />
      <Text
        variant="caption"
        numberOfLines={isLargeText ? 2 * lineCount : lineCount}
        style={{ color }}
      >
        {text}
      </Text>
    </Row>
  );
}

export function MetaRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  item: { flexShrink: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 4 },
});
