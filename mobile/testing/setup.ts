import 'react-native-gesture-handler/jestSetup';

import { setMaxListeners } from 'node:events';

import { configure } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { addDeviceListener, deviceState, resetDeviceState } from './mocks/deviceState';
import { MockWebSocket, MockXMLHttpRequest } from './mocks/networking';
import { setFontScale } from './textSize';

jest.mock('@react-native-async-storage/async-storage', () => require('./mocks/asyncStorage'));
jest.mock('@react-native-community/datetimepicker', () => require('./mocks/dateTimePicker'));
jest.mock('expo-camera', () => require('./mocks/expoCamera'));
jest.mock('expo-file-system', () => require('./mocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => require('./mocks/expoImageManipulator'));
jest.mock('expo-image-picker', () => require('./mocks/expoImagePicker'));
jest.mock('expo-network', () => require('./mocks/expoNetwork'));
jest.mock('expo-notifications', () => require('./mocks/expoNotifications'));
jest.mock('expo-secure-store', () => require('./mocks/expoSecureStore'));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [
    {
      timeZone: process.env.TZ,
      uses24hourClock: require('./mocks/deviceState').deviceState.uses24HourClock,
    },
  ],
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `prepline://${path}`,
  getLinkingURL: () => require('./mocks/deviceState').deviceState.launchUrl,
  addEventListener: () => ({ remove: () => undefined }),
  openSettings: jest.fn(async () => undefined),
}));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Nothing is laid out in Jest, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 5000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// `require.context` exists only in Metro.
jest.mock('../src/routeContext', () => ({
  routeContext: require('expo-router/internal/testing').requireContext(
    require('node:path').join(__dirname, '../src/app'),
  ),
}));

process.env.EXPO_PUBLIC_API_URL = 'https://api.prepline.test';

Object.assign(globalThis, {
  FormData: require('react-native/Libraries/Network/FormData').default,
  XMLHttpRequest: MockXMLHttpRequest,
  WebSocket: MockWebSocket,
});

// Node warns above ten listeners on the session's abort signal. React Native has no such limit.
setMaxListeners(0);

// The first query of a file also waits for modules that React Native loads lazily.
configure({ asyncUtilTimeout: 45_000 });

beforeEach(() => {
  jest.clearAllMocks();
  resetDeviceState();
  setFontScale(1);

  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation(addDeviceListener);
  jest.mocked(Linking.getInitialURL).mockImplementation(async () => deviceState.launchUrl);
});

afterEach(() => jest.useRealTimers());
