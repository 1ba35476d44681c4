import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Text } from './Text';

function getInitials(name: string): string {
  const initials = name.split(' ').map((word) => [...word][0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'heading' : 'badge'} color="link" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: tones.primary.fill,
  },
}));
