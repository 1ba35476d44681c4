import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { ICONS, type IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the secondary text colour. */
  color?: string;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Ionicons name={ICONS[name]} size={size} color={color ?? colors.textSecondary} aria-hidden />
  );
}
