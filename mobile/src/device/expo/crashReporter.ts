import type * as CrashlyticsSdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from '../crashReporter';

const CONSOLE_REPORTER: CrashReporter = {
  setUserId: () => undefined,
  recordError: (error) => console.error(error),
};

export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.isFirebaseLinked) return CONSOLE_REPORTER;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The import throws when unlinked.
  const sdk: typeof CrashlyticsSdk = require('@react-native-firebase/crashlytics');
  // The first call installs the handlers for uncaught JavaScript errors.
  const crashlytics = sdk.getCrashlytics();

  return {
    setUserId(userId) {
      sdk.setUserId(crashlytics, userId ?? '').catch(console.warn);
    },
    recordError(error) {
      sdk.recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
    },
  };
}
