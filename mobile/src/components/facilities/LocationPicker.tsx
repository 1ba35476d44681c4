import { MAX_NAME_LENGTH, type Location } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';

interface LocationPickerProps {
  locations: readonly Location[];
  currentText?: string | null;
  lastUsedText?: string | null;
  value: string;
  onChange: (locationText: string) => void;
}

/** The facility's locations, with the last used and the current one first, and a free-text field. */
export function LocationPicker({
  locations,
  currentText,
  lastUsedText,
  value,
  onChange,
}: LocationPickerProps): ReactNode {
  const { t } = useTranslation();
  const labels = [
    ...new Set([lastUsedText, currentText, ...locations.map(({ label }) => label)]),
  ].flatMap((label) => label || []);
  // Kept apart from `value`, so that typing "Lot A2" is not taken for the listed "Lot A" on the way.
  const [isTyping, setIsTyping] = useState(false);
  const isFreeText = isTyping || !labels.includes(value);

  function describeLocation(label: string): string | undefined {
    if (label === currentText) return t('checkOut.current');
    return label === lastUsedText ? t('checkOut.lastUsed') : undefined;
  }

  function changeLocation(locationText: string, isTyped: boolean): void {
    setIsTyping(isTyped);
    onChange(locationText);
  }

  return (
    <Column gap="sm">
      <DividedList>
        {labels.map((label) => (
          <OptionRow
            key={label}
            icon="locationOutline"
            title={label}
            detail={describeLocation(label)}
            isSelected={!isFreeText && label === value}
            onPress={() => changeLocation(label, false)}
          />
        ))}
      </DividedList>
      <TextField
        label={t('checkOut.freeText')}
        isLabelHidden
        placeholder={t(labels.length > 0 ? 'checkOut.freeText' : 'checkOut.firstLocation')}
        icon="edit"
        characterLimit={MAX_NAME_LENGTH}
        error={
          value.trim().length > MAX_NAME_LENGTH
            ? t('errors.validation.tooLong', { maximum: MAX_NAME_LENGTH })
            : undefined
        }
        value={isFreeText ? value : ''}
        onChangeText={(text) => changeLocation(text, true)}
        returnKeyType="done"
      />
    </Column>
  );
}
