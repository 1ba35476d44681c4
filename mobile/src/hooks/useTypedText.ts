import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type TextProps = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Keeps typed text in a controlled input for one commit. Inside an `Overlay`, `value` arrives one
 * commit late, and `TextInput` would meanwhile write the old text back, which moves the caret.
 */
export function useTypedText(
  value: TextProps['value'],
  onChangeText: TextProps['onChangeText'],
): TextProps {
  const [typedText, setTypedText] = useState<string | null>(null);

  // eslint-disable-next-line react-hooks/set-state-in-effect -- Joins the overlay's second commit.
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
}
