import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Camera, CameraPreviewProps, PhotoPicker } from '@/device/camera';

import { CAR_VIEWS, drawCarPicture, type CarPicture } from '../../pictures/drawCarPicture';
import type { PreviewSettings } from '../settings';
import type { Permission } from './permission';

// Long enough to see the scanner before it closes.
const SCAN_DELAY_MS = 600;

function getShotUri(shotIndex: number, orientation: CarPicture['orientation']): string {
  const view = CAR_VIEWS[shotIndex % CAR_VIEWS.length] ?? 'front';
  const svg = drawCarPicture({ view, paint: 'blue', orientation });

  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function createCamera(permission: Permission, settings: PreviewSettings): Camera {
  function Preview({ ref, style, onReady, onError, onBarcode }: CameraPreviewProps): ReactElement {
    const [shotIndex, setShotIndex] = useState(0);
    const isScanning = onBarcode !== undefined;

    const reportStart = useEffectEvent(() =>
      (settings.camera === 'broken' ? onError : onReady)?.(),
    );
    useEffect(() => reportStart(), []);

    const reportBarcode = useEffectEvent((barcode: string) => onBarcode?.(barcode));
    useEffect(() => {
      const { barcode } = settings;
      if (!isScanning || barcode === undefined) return;

      const timer = setTimeout(() => reportBarcode(barcode), SCAN_DELAY_MS);
      return () => clearTimeout(timer);
    }, [isScanning]);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        setShotIndex(shotIndex + 1);
        return getShotUri(shotIndex, 'landscape');
      },
    }));

    return (
      <View aria-hidden style={style}>
        <Image
          source={{ uri: getShotUri(shotIndex, 'portrait') }}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  return {
    getPermission: async () => permission.getState(),
    requestPermission: async () => permission.request(),
    Preview,
  };
}

export function createPhotoPicker(settings: PreviewSettings): PhotoPicker {
  let shotCount = 0;

  function takeShots(count: number): string[] {
    return Array.from({ length: count }, () => getShotUri(shotCount++, 'landscape'));
  }

  return {
    pickFromLibrary: async (maxCount) => takeShots(Math.min(maxCount, settings.libraryCount)),
    captureWithCamera: async () => takeShots(1),
    recoverPendingResult: async () => [],
  };
}
