import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  /** The chosen option's text. */
  value: string | undefined;
  onPress: () => void;
  placeholder?: string;
  hint?: string;
  error?: string;
  icon?: IconName;
}

/** A field that opens a sheet or a picker. */
export function SelectField({
  label,
  value,
  onPress,
  placeholder,
  hint,
  error,
  icon = 'expand',
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const text = value || (placeholder ?? t('common.choose'));

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: text })}
        onPress={onPress}
        style={[fieldStyles.box, error !== undefined && fieldStyles.invalid]}
      >
        <Text
          color={value ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, marginVertical: SPACING.sm } });
