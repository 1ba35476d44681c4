import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DarkScreen } from '@/components/photos/DarkScreen';
import { openPhotoViewer } from '@/components/photos/openPhotoViewer';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Plate } from '@/components/vehicles/Plate';
import { SPACING } from '@/constants/theme';
import type { CameraHandle } from '@/device/camera';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useDeferredLeave } from '@/hooks/useDeferredLeave';
import { useVehicleCapture } from '@/hooks/useVehicleCapture';
import type { DisplayedDetail } from '@/lib/displayedTypes';
import { navigateBack } from '@/services/navigation';

import { CameraDenied } from './CameraDenied';
import { FlashButton } from './FlashButton';
import { ShutterRow } from './ShutterRow';
import { TagPicker } from './TagPicker';
import { Viewfinder } from './Viewfinder';

export function VehicleCamera({ detail }: { detail: DisplayedDetail }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const cameraPermission = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const capture = useVehicleCapture(detail, cameraRef);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { isGranted, isDenied } = cameraPermission;

  // Unmounting the preview would lose the shots that it has yet to capture.
  const isLeaving = useDeferredLeave(capture.isSaving);

  const header = (
    <>
      <Row grow>
        <Plate regNo={detail.order.vehicle.regNo} />
      </Row>
      {isGranted && <FlashButton isOn={isFlashOn} onChange={setIsFlashOn} />}
    </>
  );

  const controls = (
    <>
      <TagPicker
        selectedTag={capture.selectedTag}
        takenTags={capture.takenTags}
        onSelect={capture.selectTag}
      />
      <ShutterRow
        lastPhoto={detail.photos[0]}
        isCameraReady={isCameraReady}
        isSaving={capture.isSaving}
        onOpenPhoto={(photoId) => openPhotoViewer(photoId, { orderId: detail.order.id })}
        onShutter={capture.takeShot}
        isLeaving={isLeaving}
        onDone={navigateBack}
      />
    </>
  );

  return (
    <DarkScreen header={header} footer={isGranted && controls} onClose={navigateBack}>
      {isGranted && isFocused && (
        <Viewfinder ref={cameraRef} isFlashOn={isFlashOn} onReadyChange={setIsCameraReady}>
          <Row justify="center" aria-live="polite" style={styles.savedCount}>
            {capture.savedCount > 0 && (
              <Badge
                tone="success"
                icon="check"
                label={t('photos.camera.saved', { count: capture.savedCount })}
              />
            )}
          </Row>
        </Viewfinder>
      )}
      {isDenied && (
        <CameraDenied {...cameraPermission} message={t('photos.camera.deniedMessage')} />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({ savedCount: { padding: SPACING.md } });
