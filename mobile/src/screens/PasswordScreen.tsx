import { MIN_PASSWORD_LENGTH, setPasswordSchema, type SetPasswordInput } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ScreenHeader } from '@/components/ui/Header';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppServices } from '@/hooks/useAppServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormSubmission, type FieldFailure } from '@/hooks/useFormSubmission';
import { useUser } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { hasErrorCode } from '@/lib/requestError';
import { ignoreError } from '@/lib/taskQueues';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, session } = useAppServices();
  const { showSuccess } = useFeedback();
  const { hasPassword } = useUser();
  const form = useAppForm(setPasswordSchema, { currentPassword: '', password: '' });
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);

  async function savePassword(input: SetPasswordInput): Promise<void> {
    await api.me.setPassword(input);
    session.refreshUser().catch(ignoreError);

    showSuccess(t('profile.password.saved'));
    closeScreen();
  }

  function getFieldFailure(error: unknown): FieldFailure<SetPasswordInput> | null {
    if (!hasPassword || !hasErrorCode(error, 'reauthentication_required')) return null;

    const isEmpty = !form.getValues('currentPassword');
    return {
      name: 'currentPassword',
      message: t(isEmpty ? 'profile.password.currentRequired' : 'profile.password.currentWrong'),
    };
  }

  const { submit, isSubmitting, error } = useFormSubmission(form, savePassword, getFieldFailure);

  const footer = (
    <>
      {hasErrorCode(error, 'reauthentication_required') ? (
        <CodeSignInBanner />
      ) : (
        <ErrorBanner error={error} />
      )}
      <Button label={t('profile.password.save')} isBusy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          isForm
          title={t(hasPassword ? 'profile.password.change' : 'profile.password.set')}
        />
      }
      footer={footer}
    >
      <Text color="textSecondary">
        {t(hasPassword ? 'profile.password.changeIntro' : 'profile.password.setIntro')}
      </Text>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('profile.password.current')}
          hint={t('profile.password.currentHint')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('profile.password.new')}
        hint={t('profile.password.newHint', { minimum: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

function CodeSignInBanner(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Banner
      tone="warning"
      icon="lock"
      title={t('profile.password.codeNeededTitle')}
      message={t('profile.password.codeNeeded')}
      action={{ label: t('profile.signOut.action'), onPress: signOut }}
    />
  );
}
