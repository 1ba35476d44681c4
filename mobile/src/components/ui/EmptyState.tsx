import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** For a section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  isCompact,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 56 : 88} />
      <Text variant={isCompact ? 'bodyStrong' : 'section'} align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button isCompact={isCompact} {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingTop: 48, paddingBottom: SPACING.xl },
  compact: { paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
