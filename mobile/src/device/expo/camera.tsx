import { type BarcodeSettings, Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';

import type { Camera, CameraPreviewProps } from '../camera';
import { getPermissionState } from './permissionState';

const VIN_BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr'],
};

function CameraPreview(props: CameraPreviewProps): ReactElement {
  const { ref, style, isFlashOn, onReady, onError, onBarcode } = props;
  const cameraViewRef = useRef<CameraView>(null);
  const isScanning = onBarcode !== undefined;

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraViewRef.current?.takePictureAsync({ quality: 0.9 });

      if (!picture) throw new Error('takePicture requires a mounted camera preview');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      facing="back"
      flash={isFlashOn && !isScanning ? 'on' : 'off'}
      enableTorch={isFlashOn && isScanning}
      // The app is locked to portrait, but the side of a car is photographed in landscape.
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={isScanning ? VIN_BARCODE_SETTINGS : undefined}
      onBarcodeScanned={onBarcode && ((barcode) => onBarcode(barcode.data))}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => getPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    getPermissionState(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
