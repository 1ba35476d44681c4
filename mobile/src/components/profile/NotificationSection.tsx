import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useUser } from '@/hooks/useSession';

export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const { adapters, session } = useAppServices();
  const { showError } = useFeedback();
  const { permission = 'granted', requestPermission } = usePushPermission();
  const user = useUser();
  const update = useMutation({
    mutationFn: (notifyEnabled: boolean) => session.updateProfile({ notifyEnabled }),
    onError: showError,
  });

  const isEnabled = update.isPending ? update.variables : user.notifyEnabled;
  const isAllowed = permission === 'granted';
  const preferenceText = t(isEnabled ? 'profile.notifications.on' : 'profile.notifications.off');

  function openSettings(): void {
    adapters.openSystemSettings().catch(showError);
  }

  function setEnabled(isOn: boolean): void {
    if (isOn !== user.notifyEnabled) update.mutate(isOn);
    if (permission === 'requestable') requestPermission();
    if (permission === 'blocked') openSettings();
  }

  return (
    <ListSection title={t('profile.notifications.title')}>
      <SwitchRow
        icon={isAllowed && isEnabled ? 'notificationsOutline' : 'notificationsOff'}
        title={t('profile.notifications.toggle')}
        subtitle={isAllowed ? preferenceText : t('profile.notifications.blocked')}
        isOn={isAllowed && isEnabled}
        isBusy={update.isPending}
        onChange={setEnabled}
      />
      {permission === 'blocked' && (
        <ListRow
          kind="link"
          icon="settings"
          title={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
    </ListSection>
  );
}
