import { createCrashReporter } from '../crashReporter';

const mockExtra = { isFirebaseLinked: true };
const mockSdk = {
  getCrashlytics: jest.fn(() => 'crashlytics'),
  setUserId: jest.fn(async () => null),
  recordError: jest.fn(),
};

jest.mock('@react-native-firebase/crashlytics', () => mockSdk);
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));

beforeEach(() => {
  mockExtra.isFirebaseLinked = true;
});

test('an unlinked build never calls the SDK', () => {
  mockExtra.isFirebaseLinked = false;

  createCrashReporter().setUserId('user-1');

  expect(mockSdk.getCrashlytics).not.toHaveBeenCalled();
});

test('a linked build installs the error handlers at start-up', () => {
  createCrashReporter();

  expect(mockSdk.getCrashlytics).toHaveBeenCalledTimes(1);
});

test.each([
  ['user-1', 'user-1'],
  [null, ''],
])('the user ID %p reaches the SDK as %p', (userId, expected) => {
  createCrashReporter().setUserId(userId);

  expect(mockSdk.setUserId).toHaveBeenCalledWith('crashlytics', expected);
});

test('a thrown string is recorded as an Error', () => {
  createCrashReporter().recordError('failure');

  expect(mockSdk.recordError).toHaveBeenCalledWith('crashlytics', new Error('failure'));
});
