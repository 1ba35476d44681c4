import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PushController } from '@/components/notices/PushController';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useDraftRecovery } from '@/hooks/useNoteDrafts';
import { useOverlayStore } from '@/hooks/useOverlayStore';
import { useUser } from '@/hooks/useSession';

export function SignedInLayout(): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const { showError } = useFeedback();
  const dismissFeedback = useOverlayStore((state) => state.dismissFeedback);
  const user = useUser();

  // The next user of a shared phone must not see or answer this user's confirmation.
  useEffect(() => dismissFeedback, [dismissFeedback]);
  useDraftRecovery();
  useEffect(
    () => services.onConflict(() => showError(t('errors.code.version_conflict'))),
    [services, showError, t],
  );

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={user.role === 'coordinator'}>
          <Stack.Screen name="(coordinator)" />
        </Stack.Protected>
      </Stack>
      <PushController />
    </>
  );
}
