import { MAX_NAME_LENGTH, nameInputSchema } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import * as z from 'zod';

import { useAppForm } from '@/hooks/useAppForm';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { getDuplicateNameFailure } from '@/lib/refusals';

import { FormSheet } from './FormSheet';
import { FormTextField } from './FormTextField';

const nameFormSchema = z.object({ name: nameInputSchema });

interface NameSheetProps {
  title: string;
  label: string;
  hint?: string;
  /** Omitted for a new record. */
  currentName?: string;
  inputProps?: Pick<TextInputProps, 'placeholder' | 'autoCapitalize' | 'autoComplete'>;
  /** Clears the field after each save and stays open. */
  isRepeatable?: boolean;
  hasDoneButton?: boolean;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** Follows the field. */
  children?: ReactNode;
}

export function NameSheet(props: NameSheetProps): ReactNode {
  const { label, hint, currentName, inputProps, isRepeatable, onSave, children, ...sheetProps } =
    props;
  const { t } = useTranslation();
  const form = useAppForm(nameFormSchema, { name: currentName ?? '' });

  async function saveName({ name }: { name: string }): Promise<void> {
    await onSave(name);

    if (isRepeatable) form.reset();
    else props.onClose();
  }

  const submission = useFormSubmission(form, saveName, (error) =>
    getDuplicateNameFailure(t, error),
  );

  return (
    <FormSheet
      {...sheetProps}
      submission={submission}
      submitLabel={t(currentName ? 'common.save' : 'common.add')}
      isDirty={form.formState.isDirty}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus
        autoCorrect={false}
        returnKeyType={isRepeatable ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={submission.submit}
        {...inputProps}
      />
      {children}
    </FormSheet>
  );
}
