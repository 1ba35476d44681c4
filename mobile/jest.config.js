const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// A zone with an offset and daylight saving time exposes code that confuses local time with UTC.
process.env.TZ = 'Europe/Stockholm';

function createProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/{src,testing}/**/__tests__/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios', getIOSPreset()), createProject('android', getAndroidPreset())],
  // The first test of a file also transforms and loads every route.
  testTimeout: 120_000,
};
