import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DarkScreenMessage } from '@/components/photos/DarkScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppServices } from '@/hooks/useAppServices';
import type { CameraPermission } from '@/hooks/useCameraPermission';

interface CameraDeniedProps extends CameraPermission {
  message: string;
}

export function CameraDenied({
  message,
  canRequest,
  requestPermission,
}: CameraDeniedProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAppServices().adapters;

  const settingsAction = {
    label: t('common.openSettings'),
    icon: 'settings',
    onPress: openSystemSettings,
  } as const;
  const requestAction = {
    label: t('photos.camera.allow'),
    icon: 'camera',
    onPress: requestPermission,
  } as const;

  return (
    <DarkScreenMessage>
      <EmptyState
        icon="camera"
        title={t('photos.camera.deniedTitle')}
        message={message}
        action={canRequest ? requestAction : settingsAction}
      />
      {canRequest && <Button variant="link" {...settingsAction} />}
    </DarkScreenMessage>
  );
}
