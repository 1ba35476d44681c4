import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { DeviceAdapters } from '../adapters';
import { AndroidDatePicker } from './AndroidDatePicker';
import { parseApiUrl } from './apiUrl';
import { camera } from './camera';
import { lifecycle, network, openSocket } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { haptics } from './haptics';
import { uses24HourClock } from './hourCycle';
import { IosDatePicker } from './IosDatePicker';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { createPushGateway } from './pushGateway';
import { shareFile } from './shareFile';
import { tokenStore } from './tokenStore';

async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export function createDeviceAdapters(): DeviceAdapters {
  return {
    // First, so that it also reports an error in the members below.
    crashReporter: createCrashReporter(),
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__),
    appVersion: Constants.expoConfig?.version ?? '',
    uses24HourClock,
    createId: randomUUID,
    openSystemSettings: openSettings,
    shareFile,
    clearImageCache,
    openSocket,
    clock: { getTime: () => new Date() },
    storage: AsyncStorage,
    tokenStore,
    network,
    lifecycle,
    pushGateway: createPushGateway(),
    camera,
    photoPicker,
    photoFiles,
    haptics,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
