import { useEffect, useState } from 'react';

import type { PermissionState } from '@/device/permission';

import { useAppServices } from './useAppServices';

/** It is neither granted nor denied until the user has answered the system prompt. */
export interface CameraPermission {
  isGranted: boolean;
  isDenied: boolean;
  canRequest: boolean;
  requestPermission(): Promise<void>;
}

/** Requests the permission on mount, and checks it again when the user returns from system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, lifecycle } = useAppServices().adapters;
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setPermission);

    return lifecycle.onChange((isForeground) => {
      if (isForeground) void camera.getPermission().then(setPermission);
    });
  }, [camera, lifecycle]);

  return {
    isGranted: permission === 'granted',
    isDenied: permission === 'requestable' || permission === 'blocked',
    canRequest: permission === 'requestable',
    requestPermission: () => camera.requestPermission().then(setPermission),
  };
}
