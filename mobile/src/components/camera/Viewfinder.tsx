import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DarkScreenMessage } from '@/components/photos/DarkScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import type { CameraPreviewProps } from '@/device/camera';
import { useAppServices } from '@/hooks/useAppServices';

interface ViewfinderProps extends Pick<CameraPreviewProps, 'ref' | 'isFlashOn' | 'onBarcode'> {
  onReadyChange?: (isReady: boolean) => void;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** The live picture, or the reason that the camera did not start. */
export function Viewfinder({
  onReadyChange,
  children,
  ...previewProps
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { Preview } = useAppServices().adapters.camera;
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => () => onReadyChange?.(false), [onReadyChange]);

  function handleError(): void {
    setHasFailed(true);
    onReadyChange?.(false);
  }

  if (hasFailed) {
    return (
      <DarkScreenMessage>
        <EmptyState
          icon="error"
          tone="error"
          title={t('photos.camera.brokenTitle')}
          message={t('photos.camera.brokenMessage')}
          action={{
            label: t('common.tryAgain'),
            icon: 'retry',
            onPress: () => setHasFailed(false),
          }}
        />
      </DarkScreenMessage>
    );
  }

  return (
    <>
      <Preview
        {...previewProps}
        style={StyleSheet.absoluteFill}
        onReady={() => onReadyChange?.(true)}
        onError={handleError}
      />
      {children}
    </>
  );
}
