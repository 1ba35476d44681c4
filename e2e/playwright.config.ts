import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from './support/baseConfig';

export default defineConfig({
  ...BASE_CONFIG,
  testDir: 'specs',
  globalSetup: './support/servePreview.ts',
});
