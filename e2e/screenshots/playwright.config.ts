import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '../support/baseConfig';

export default defineConfig({
  ...BASE_CONFIG,
  testDir: 'scenes',
  testMatch: '*.scenes.ts',
  outputDir: '../test-results',
  globalSetup: ['../support/servePreview.ts', './support/createSeed.ts'],
  globalTeardown: './support/writeOverviews.ts',
  use: { ...BASE_CONFIG.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1) },
});
