import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Shown at the trailing edge, beside the error or hint. */
  counter?: ReactNode;
  children: ReactNode;
}

/** A control with its label above it and its error or hint below it. */
export function Field({ label, hint, error, counter, children }: FieldProps): ReactNode {
  const styles = useFieldStyles();

  return (
    <Column style={styles.field}>
      {label !== undefined && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {!!(error || hint || counter) && (
        <Row align="flex-start">
          <Column grow>
            {error !== undefined && <FieldError message={error} />}
            {error === undefined && hint !== undefined && (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </Column>
          {counter}
        </Row>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  useIosAnnouncement(message);

  return (
    <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
      <View style={styles.errorIcon}>
        <Icon name="error" size={16} color={colors.error} />
      </View>
      <Text variant="small" color="error">
        {message}
      </Text>
    </Row>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  field: { rowGap: 6 },
  errorIcon: { minHeight: TYPOGRAPHY.small.lineHeight, justifyContent: 'center' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
