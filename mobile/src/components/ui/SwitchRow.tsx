import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { ListRow, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  isBusy?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a native switch is too small for a gloved hand. */
export function SwitchRow({ isOn, isBusy, onChange, ...content }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb}>
        {isOn && <Icon name="check" size={16} color={colors.primary} />}
      </View>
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

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 2 * THUMB_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
