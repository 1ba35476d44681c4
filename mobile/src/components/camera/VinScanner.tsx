import { parseVinBarcode } from '@prepline/contract';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DarkScreen } from '@/components/photos/DarkScreen';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { DARK_THEME, RADIUS, SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppServices } from '@/hooks/useAppServices';
import { useCameraPermission } from '@/hooks/useCameraPermission';

import { CameraDenied } from './CameraDenied';
import { FlashButton } from './FlashButton';
import { Viewfinder } from './Viewfinder';

const FRAME_HEIGHT = 140;

interface VinScannerProps {
  /** Called once, with a valid VIN. */
  onScan: (vin: string) => void;
  onClose: () => void;
}

/** Covers the screen while it is mounted. */
export function VinScanner(props: VinScannerProps): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay>
      <ScannerPage {...props} />
    </Overlay>
  );
}

function ScannerPage({ onScan, onClose }: VinScannerProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useAppServices().adapters;
  const cameraPermission = useCameraPermission();
  const { isGranted, isDenied } = cameraPermission;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasSeenOtherBarcode, setHasSeenOtherBarcode] = useState(false);
  // The camera reports a barcode in every frame, faster than the parent can unmount the scanner.
  const hasScanned = useRef(false);

  useAndroidBack(onClose);

  function handleBarcode(data: string): void {
    if (hasScanned.current) return;

    const vin = parseVinBarcode(data);
    if (vin === null) return setHasSeenOtherBarcode(true);

    hasScanned.current = true;
    haptics.notifySuccess();
    onScan(vin);
  }

  return (
    <DarkScreen
      onClose={onClose}
      header={
        <>
          <Text role="heading" variant="heading" style={styles.title}>
            {t('photos.scanner.title')}
          </Text>
          {isGranted && <FlashButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        </>
      }
      footer={
        <Button variant="secondary" label={t('photos.scanner.typeInstead')} onPress={onClose} />
      }
    >
      {isGranted && (
        <Viewfinder isFlashOn={isTorchOn} onBarcode={handleBarcode}>
          <ScanGuide
            message={t(hasSeenOtherBarcode ? 'photos.scanner.notVin' : 'photos.scanner.hint')}
          />
        </Viewfinder>
      )}
      {isDenied && (
        <CameraDenied {...cameraPermission} message={t('photos.scanner.deniedMessage')} />
      )}
    </DarkScreen>
  );
}

function ScanGuide({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.guide}>
      <View style={styles.frame} />
      <Text variant="bodyMedium" align="center" aria-live="polite" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  guide: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
  frame: {
    height: FRAME_HEIGHT,
    borderWidth: 3,
    borderColor: DARK_THEME.colors.onPrimary,
    borderRadius: RADIUS.card,
    // A shadow wider than any screen dims everything outside the frame.
    boxShadow: `0 0 0 1000px ${DARK_THEME.colors.scrim}`,
  },
  message: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    top: '50%',
    marginTop: FRAME_HEIGHT / 2 + SPACING.xl,
  },
});
