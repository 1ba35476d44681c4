import { normalizeEmail, SIGN_IN_CODE_LENGTH } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { PasswordField } from '@/components/ui/PasswordField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { useFeedback } from '@/hooks/useFeedback';
import { useSignIn, type SignIn } from '@/hooks/useSignIn';

import { CodeField } from './CodeField';

type SignInMethod = 'code' | 'password';

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { form, codeRecipient } = signIn;
  const [method, setMethod] = useState<SignInMethod>('code');
  const email = useWatch({ control: form.control, name: 'email' });
  const hasCode = codeRecipient === normalizeEmail(email);

  function changeMethod(nextMethod: SignInMethod): void {
    form.clearErrors();
    signIn.clearError();
    setMethod(nextMethod);
  }

  return (
    <Column gap="lg">
      <SegmentedControl
        options={[
          { value: 'code', label: t('signIn.codeMethod') },
          { value: 'password', label: t('signIn.passwordMethod') },
        ]}
        value={method}
        onChange={changeMethod}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={method === 'code' ? 'send' : 'next'}
        submitBehavior="submit"
        onChange={() => form.clearErrors('email')}
        onSubmitEditing={() =>
          method === 'code' ? signIn.requestCode() : form.setFocus('password')
        }
      />

      {method === 'password' && (
        <PasswordStep signIn={signIn} onForgot={() => changeMethod('code')} />
      )}
      {method === 'code' && hasCode && <CodeStep signIn={signIn} />}
      {method === 'code' && !hasCode && (
        <>
          <ErrorBanner error={signIn.error} />
          <Button
            label={t('signIn.sendCode')}
            isBusy={signIn.isSubmitting}
            onPress={signIn.requestCode}
          />
        </>
      )}
    </Column>
  );
}

function CodeStep({ signIn }: { signIn: SignIn }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { form } = signIn;

  function changeCode(code: string): void {
    if (code === form.getValues('code')) return;

    form.setValue('code', code);
    form.clearErrors('code');
    if (code.length === SIGN_IN_CODE_LENGTH) void signIn.submitCode();
  }

  async function resendCode(): Promise<void> {
    if (await signIn.requestCode()) showSuccess(t('signIn.codeResent'));
  }

  return (
    <>
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeField
            value={field.value}
            error={fieldState.error?.message}
            hint={t('signIn.codeHint')}
            onChange={changeCode}
          />
        )}
      />
      <ErrorBanner error={signIn.error} />
      <Column gap="xs">
        <Button
          label={t('signIn.submit')}
          isBusy={signIn.isSubmitting}
          onPress={signIn.submitCode}
        />
        <Button variant="link" label={t('signIn.resendCode')} onPress={resendCode} />
      </Column>
    </>
  );
}

function PasswordStep({ signIn, onForgot }: { signIn: SignIn; onForgot: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <PasswordField
        control={signIn.form.control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onChange={() => signIn.form.clearErrors('password')}
        onSubmitEditing={signIn.submitPassword}
      />
      <ErrorBanner error={signIn.error} />
      <Column gap="xs">
        <Button
          label={t('signIn.submit')}
          isBusy={signIn.isSubmitting}
          onPress={signIn.submitPassword}
        />
        <Button variant="link" label={t('signIn.useCode')} onPress={onForgot} />
      </Column>
    </>
  );
}
