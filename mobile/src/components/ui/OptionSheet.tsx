import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { DividedList } from './Card';
import { OptionRow, type RowContentProps } from './ListRow';

export interface Option<Value> extends RowContentProps {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option, then closes. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <DividedList>
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            {...content}
            isSelected={optionValue === value}
            onPress={() => selectOption(optionValue)}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
