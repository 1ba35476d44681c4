import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { FONTS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTypedText } from '@/hooks/useTypedText';

import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Shows "12/60". Unlike `maxLength`, it never cuts pasted text short. */
  characterLimit?: number;
  /** Plain icon buttons at the trailing edge. */
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    hint,
    error,
    icon,
    characterLimit,
    trailing,
    style,
    onFocus,
    onBlur,
    value,
    onChangeText,
    ...inputProps
  } = props;
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useTypedText(value, onChangeText);

  const length = value?.length ?? 0;
  const counter = characterLimit !== undefined && (
    <Text
      variant="caption"
      color={length > characterLimit ? 'error' : 'textSecondary'}
      align="right"
      style={styles.counter}
    >
      {length}/{characterLimit}
    </Text>
  );

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      counter={inputProps.multiline && counter}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.link}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.textPrimary },
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...textProps}
          {...inputProps}
        />
        {!inputProps.multiline && counter}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The surrounding box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  counter: { flexShrink: 0 },
  trailing: { flexDirection: 'row', marginRight: -SPACING.md },
});
