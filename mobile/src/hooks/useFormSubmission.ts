import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useAsyncPress } from './useAsyncPress';
import { useSaveError } from './useSaveError';

export interface FieldFailure<Input extends FieldValues> {
  name: FieldPath<Input>;
  message: string;
}

export interface FormSubmission {
  /** Validates, then saves. Does nothing while an earlier call is pending. */
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** The last save's failure, unless it belongs to a field. */
  error: unknown;
}

export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => unknown,
  getFieldFailure?: (error: unknown) => FieldFailure<Input> | null,
): FormSubmission {
  const { error, reportError, clearError } = useSaveError();

  const { isPending, handlePress } = useAsyncPress(
    form.handleSubmit(async (values) => {
      clearError();

      try {
        await saveValues(values);
      } catch (failure) {
        const field = getFieldFailure?.(failure);

        if (field) form.setError(field.name, { message: field.message }, { shouldFocus: true });
        else reportError(failure);
      }
    }),
  );

  return { submit: handlePress, isSubmitting: isPending, error };
}
