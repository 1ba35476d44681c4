import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { View } from 'react-native';

import {
  addDeviceListener,
  deviceState,
  getPermissionResponse,
  type MockImage,
  promptForPermission,
} from './deviceState';
import { writeCacheImage } from './expoFileSystem';

/** What a 12-megapixel camera writes when the phone is held upright. */
export const CAMERA_IMAGE: MockImage = {
  width: 4032,
  height: 3024,
  format: 'jpeg',
  exifOrientation: 6,
};

export const Camera = {
  getCameraPermissionsAsync: async () => getPermissionResponse(deviceState.cameraPermission),
  requestCameraPermissionsAsync: async () => promptForPermission(deviceState.cameraPermission),
};

export class CameraView extends Component<CameraViewProps> {
  private isCapturing = false;
  private barcodeSubscription?: { remove(): void };

  override componentDidMount() {
    this.barcodeSubscription = addDeviceListener('barcode', (barcode) => {
      const { barcodeScannerSettings, onBarcodeScanned } = this.props;
      if (barcodeScannerSettings?.barcodeTypes.includes(barcode.type)) onBarcodeScanned?.(barcode);
    });

    if (deviceState.isCameraBroken) this.props.onMountError?.({ message: 'Camera is in use' });
    else this.props.onCameraReady?.();
  }

  override componentWillUnmount() {
    this.barcodeSubscription?.remove();
  }

  /** Like the iOS module, it rejects while another capture is running. */
  async takePictureAsync() {
    if (this.isCapturing) throw new Error('Camera is not ready yet');

    this.isCapturing = true;
    await new Promise(setImmediate);
    this.isCapturing = false;

    return { ...CAMERA_IMAGE, uri: writeCacheImage(CAMERA_IMAGE) };
  }

  override render() {
    return <View testID="camera-preview" {...this.props} />;
  }
}
