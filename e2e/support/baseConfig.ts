import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const TIME_ZONE = 'Europe/Stockholm';

// Dates that a test computes in Node must be in the browser's time zone.
process.env.TZ = TIME_ZONE;

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.map((directory) => path.join(directory, 'chromium'));
  const executablePath =
    process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));

  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

/** What the specs and the screenshot run share. The timeouts leave room for two slow cores. */
export const BASE_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // On a machine without a GPU, Chromium would emulate one, which is slower than drawing directly.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};
