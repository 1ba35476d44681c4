import type { User } from '@prepline/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { NameSheet } from '@/components/ui/NameSheet';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';

export function AccountSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { showSuccess } = useFeedback();
  const [isEditingName, setIsEditingName] = useState(false);

  async function saveName(displayName: string): Promise<void> {
    await session.updateProfile({ displayName });
    showSuccess(t('profile.account.nameSaved'));
  }

  return (
    <>
      <ListSection title={t('profile.account.title')}>
        <ListRow
          icon="personOutline"
          title={t('profile.account.changeName')}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          icon="password"
          title={t(user.hasPassword ? 'profile.password.change' : 'profile.password.set')}
          onPress={() => router.navigate('/password')}
        />
      </ListSection>

      {isEditingName && (
        <NameSheet
          title={t('profile.account.changeName')}
          hint={t('profile.account.nameHint')}
          label={t('profile.account.name')}
          currentName={user.displayName}
          inputProps={{ autoCapitalize: 'words', autoComplete: 'name' }}
          onSave={saveName}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
