import { SIGN_IN_CODE_LENGTH } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, useFieldStyles } from '@/components/ui/Field';
import { Row } from '@/components/ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { MAIN_ACTION_HEIGHT, TOUCH_TARGET } from '@/constants/theme';

interface CodeFieldProps {
  value: string;
  error?: string;
  hint: string;
  onChange: (code: string) => void;
}

/** Boxes drawn under one real input, so that paste and autofill fill all of them. */
export function CodeField({ value, error, hint, onChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string): void {
    const digits = text.replace(/\D/g, '');
    const addedDigits = digits.startsWith(value) ? digits.slice(value.length) : '';
    // A pasted code replaces earlier digits, and a digit typed after a whole code starts a new one.
    const isNewCode =
      addedDigits !== '' && Math.max(value.length, addedDigits.length) >= SIGN_IN_CODE_LENGTH;

    onChange((isNewCode ? addedDigits : digits).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <Field label={t('signIn.code')} error={error} hint={hint}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                isFocused && index === value.length && fieldStyles.focused,
                error !== undefined && fieldStyles.invalid,
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('signIn.code')}
          value={value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', minHeight: MAIN_ACTION_HEIGHT, paddingHorizontal: 0 },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: {
    ...StyleSheet.absoluteFill,
    minHeight: TOUCH_TARGET,
    color: 'transparent',
    opacity: 0.02,
  },
});
