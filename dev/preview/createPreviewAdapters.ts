import type { DeviceAdapters } from '@/device/adapters';
import { openSocket } from '@/device/expo/connectivity';

import { version } from '../../mobile/package.json';
import type { PreviewSettings } from './settings';
import { createCamera, createPhotoPicker } from './standIns/camera';
import { lifecycle, network } from './standIns/connectivity';
import { DatePickerDialog } from './standIns/DatePickerDialog';
import { downloadFile } from './standIns/downloadFile';
import { Permission } from './standIns/permission';
import { photoFiles } from './standIns/photoFiles';
import { createPushGateway } from './standIns/pushGateway';
import { createStorage, tokenStore } from './standIns/storage';
import { showSystemSettings } from './standIns/systemSettings';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

export function createPreviewAdapters(settings: PreviewSettings): DeviceAdapters {
  const apiUrl = settings.api ?? DEFAULT_API_URL;
  const cameraPermission = new Permission(
    settings.camera === 'broken' ? 'granted' : settings.camera,
  );
  const pushPermission = new Permission(settings.push);

  return {
    apiUrl,
    appVersion: version,
    uses24HourClock: () => settings.clock === '24',
    createId: () => crypto.randomUUID(),
    openSystemSettings: async () => showSystemSettings([cameraPermission, pushPermission]),
    shareFile: async (file) => downloadFile(file),
    // The server sends photos with `no-store`, and expo-image keeps no cache of its own in a browser.
    clearImageCache: async () => {},
    openSocket,
    clock: { getTime: () => new Date() },
    storage: createStorage(settings),
    tokenStore,
    network,
    lifecycle,
    crashReporter: {
      setUserId: (userId) => console.debug('Crash reporter user:', userId),
      recordError: (error) => console.warn('Crash report:', error),
    },
    pushGateway: createPushGateway(apiUrl, pushPermission, settings),
    camera: createCamera(cameraPermission, settings),
    photoPicker: createPhotoPicker(settings),
    photoFiles,
    haptics: { notifySuccess() {}, notifyError() {}, notifySelection() {} },
    DatePicker: DatePickerDialog,
  };
}
