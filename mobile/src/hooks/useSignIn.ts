import { emailInputSchema, passwordSignInSchema, verifyCodeSchema } from '@prepline/contract';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { getErrorMessage } from '@/lib/errorMessages';
import { hasErrorCode } from '@/lib/requestError';

import { useAppForm } from './useAppForm';
import { useAppServices } from './useAppServices';

// The two methods share one form, so the e-mail address stays when the user switches.
const signInFormSchema = z.object({
  email: emailInputSchema,
  code: verifyCodeSchema.shape.code,
  password: passwordSignInSchema.shape.password,
});
export type SignInValues = z.infer<typeof signInFormSchema>;

export interface SignIn {
  form: UseFormReturn<SignInValues, unknown, SignInValues>;
  /** The address that the last code went to. */
  codeRecipient: string | null;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
  clearError(): void;
  requestCode(): Promise<boolean>;
  submitCode(): Promise<boolean>;
  submitPassword(): Promise<boolean>;
}

export function useSignIn(): SignIn {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const form = useAppForm(signInFormSchema, { email: '', code: '', password: '' });
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const isRunning = useRef(false);

  function reportFailure(failure: unknown): void {
    const message = getErrorMessage(t, failure);

    if (hasErrorCode(failure, 'wrong_code')) form.setError('code', { message });
    else if (hasErrorCode(failure, 'wrong_password')) form.setError('password', { message });
    else setError(failure);
  }

  async function submitFields(
    fields: (keyof SignInValues)[],
    send: (values: SignInValues) => Promise<unknown>,
  ): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setError(null);

    try {
      if (!(await form.trigger(fields, { shouldFocus: true }))) return false;

      setIsSubmitting(true);
      await send({ ...form.getValues(), email: emailInputSchema.parse(form.getValues('email')) });
      return true;
    } catch (failure) {
      reportFailure(failure);
      return false;
    } finally {
      isRunning.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    form,
    codeRecipient,
    isSubmitting,
    error,
    clearError: () => setError(null),
    requestCode: () =>
      submitFields(['email'], async ({ email }) => {
        await session.requestCode(email);
        form.resetField('code');
        setCodeRecipient(email);
      }),
    submitCode: () =>
      submitFields(['email', 'code'], ({ email, code }) => session.signInWithCode({ email, code })),
    submitPassword: () =>
      submitFields(['email', 'password'], ({ email, password }) =>
        session.signInWithPassword({ email, password }),
      ),
  };
}
