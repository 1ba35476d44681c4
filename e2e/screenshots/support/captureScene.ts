import type { Page } from '@playwright/test';
import path from 'node:path';

import { writeContactSheet, type LabelledPicture } from './contactSheet';
import { enlargeText } from './enlargeText';
import { getSceneDirectory } from './outputPaths';
import { waitForRendering } from './waitForRendering';

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const MEDIUM_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

export async function captureScene(page: Page, area: string, sceneName: string): Promise<void> {
  const directory = getSceneDirectory(area, sceneName);
  const devTools = await page.context().newCDPSession(page);
  const pictures: LabelledPicture[] = [];

  async function emulatePhone({ width, height, insets }: typeof MEDIUM_PHONE): Promise<void> {
    await page.setViewportSize({ width, height });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async function captureVariant(label: string): Promise<void> {
    const file = path.join(directory, `${label}.png`);

    await waitForRendering(page);
    await page.screenshot({ path: file });
    pictures.push({ label, file });
  }

  for (const phone of [MEDIUM_PHONE, SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(phone);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await captureVariant(`${phone.width}-${colorScheme}`);
    }
  }

  await emulatePhone(MEDIUM_PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
  await waitForRendering(page);
  await enlargeText(page);
  await captureVariant(`${MEDIUM_PHONE.width}-large-text`);

  await writeContactSheet(`${directory}.png`, pictures);
}
