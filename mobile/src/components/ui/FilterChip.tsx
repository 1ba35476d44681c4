import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { OptionSheet, type Option } from './OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** Include an option with the value null for "all". */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows the chosen option and opens the others in a sheet. */
export function FilterChip<Value extends string | null>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.title ?? title;

  return (
    <>
      <Chip
        kind="menu"
        label={label}
        accessibilityLabel={t('common.labelWithValue', { label: title, value: label })}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
