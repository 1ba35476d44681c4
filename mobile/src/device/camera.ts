import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionState } from './permission';

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. Call it only after `onReady`. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  /** Fires the flash for a picture; lights the torch while scanning. */
  isFlashOn: boolean;
  onReady?: () => void;
  onError?: () => void;
  /** Turns on scanning for the barcode types of VIN labels. */
  onBarcode?: (data: string) => void;
}

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Only one preview can run, so unmount it when its screen loses focus. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** Each method resolves to the URIs of temporary files, or to none when the user cancels. */
export interface PhotoPicker {
  pickFromLibrary(maxCount: number): Promise<string[]>;
  /** Requires the camera permission. */
  captureWithCamera(): Promise<string[]>;
  /** Returns, once, the result of a pick during which Android destroyed the app. */
  recoverPendingResult(): Promise<string[]>;
}
