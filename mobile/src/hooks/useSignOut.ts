import { useTranslation } from 'react-i18next';

import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';
import { useSyncStatus } from './useSyncStatus';

/** Returns a function that asks first, with a warning if work is unsent, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { requestConfirmation } = useFeedback();
  const { unsentCount } = useSyncStatus();

  return async () => {
    const hasUnsentWork = unsentCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t(hasUnsentWork ? 'profile.signOut.unsentTitle' : 'profile.signOut.title'),
      message: hasUnsentWork
        ? t('profile.signOut.unsentMessage', { count: unsentCount })
        : t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.action'),
      isDestructive: true,
    });

    if (isConfirmed) await session.signOut();
  };
}
