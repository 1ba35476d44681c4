import { MAX_CHECKLIST_ITEM_COUNT } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

interface ChecklistEditorProps {
  /** May hold blank labels, which `stepFormSchema` drops. */
  value: readonly string[];
  onChange: (labels: string[]) => void;
  getError?: (index: number) => string | undefined;
}

export function ChecklistEditor({
  value: labels,
  onChange,
  getError,
}: ChecklistEditorProps): ReactNode {
  const { t } = useTranslation();
  const isFull = labels.length >= MAX_CHECKLIST_ITEM_COUNT;

  const appendRow = (): void => onChange([...labels, '']);
  const removeRow = (rowIndex: number): void =>
    onChange(labels.filter((_, index) => index !== rowIndex));
  const changeRow = (rowIndex: number, text: string): void =>
    onChange(labels.map((label, index) => (index === rowIndex ? text : label)));

  return (
    <Field
      label={t('planning.checklist.label')}
      hint={isFull ? t('planning.checklist.full', { count: MAX_CHECKLIST_ITEM_COUNT }) : undefined}
    >
      {labels.map((label, index) => {
        const isContinued = index === labels.length - 1 && label !== '' && !isFull;

        return (
          <TextField
            key={index}
            label={t('planning.checklist.item', { number: index + 1 })}
            isLabelHidden
            icon="unchecked"
            placeholder={t('planning.checklist.placeholder')}
            value={label}
            error={getError?.(index)}
            onChangeText={(text) => changeRow(index, text)}
            autoFocus={label === ''}
            returnKeyType="next"
            submitBehavior={isContinued ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={isContinued ? appendRow : undefined}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={t('planning.checklist.remove', { number: index + 1 })}
                onPress={() => removeRow(index)}
              />
            }
          />
        );
      })}
      {!isFull && (
        <Button
          label={t('planning.checklist.add')}
          variant="secondary"
          isCompact
          icon="add"
          onPress={appendRow}
        />
      )}
    </Field>
  );
}
