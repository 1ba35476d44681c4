import type { ExpoConfig } from 'expo/config';

import { androidFile, iosFile, isFirebaseLinked } from './firebaseFiles';
import { version } from './package.json';

const APPLICATION_ID = 'app.prepline.mobile';
const INDIGO = '#5a5ce6';
const CAMERA_USAGE_TEXT = 'Prepline uses the camera to photograph vehicles and scan VIN barcodes.';
const PHOTOS_USAGE_TEXT = 'Prepline lets you attach photos from your library to a note.';

const FIREBASE_PLUGINS: ExpoConfig['plugins'] = [
  // React Native Firebase needs static frameworks, which its Swift Package Manager mode rejects.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Prepline',
  slug: 'prepline',
  scheme: 'prepline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFile,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INDIGO,
    },
    // The system photo picker needs no storage permission. WRITE_EXTERNAL_STORAGE stays, because
    // `launchCameraAsync` rejects without it on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: INDIGO,
        dark: { backgroundColor: '#0b1120' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE_TEXT,
        photosPermission: PHOTOS_USAGE_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: INDIGO, defaultChannel: 'orders' },
    ],
    ...(isFirebaseLinked ? FIREBASE_PLUGINS : []),
  ],
  extra: { isFirebaseLinked },
};

export default config;
