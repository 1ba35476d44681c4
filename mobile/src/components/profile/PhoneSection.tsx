import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useAppServices } from '@/hooks/useAppServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function PhoneSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useAppServices().adapters;
  const { unsentCount } = useSyncStatus();

  return (
    <ListSection title={t('profile.phone.title')}>
      <ListRow
        icon={unsentCount > 0 ? 'uploadOutline' : 'syncedOutline'}
        title={t('profile.phone.unsent')}
        detail={
          unsentCount > 0
            ? t('profile.phone.unsentCount', { count: unsentCount })
            : t('profile.phone.allSent')
        }
        onPress={() => router.navigate('/unsent')}
      />
      <ListRow icon="infoOutline" title={t('profile.phone.version')} detail={appVersion} />
    </ListSection>
  );
}
