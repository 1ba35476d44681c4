import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { ListRow, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  isBusy?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a native switch is too small for a gloved hand. */
export function SwitchRow({ isOn, isBusy, onChange, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        trackColor={{ true: colors.primary, false: colors.outline }}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.onPrimary}
      />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={[content.title, content.subtitle].filter(Boolean).join(', ')}
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...content} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
