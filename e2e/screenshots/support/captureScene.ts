import type { Page } from '@playwright/test';
import path from 'node:path';

import { writeContactSheet, type LabelledPicture } from './contactSheet';
import { enlargeText } from './enlargeText';
import { getSceneDirectory } from './outputPaths';
import { CAPTURED_VARIANTS } from './variants';
import { waitForRendering } from './waitForRendering';

export async function captureScene(page: Page, area: string, sceneName: string): Promise<void> {
  const directory = getSceneDirectory(area, sceneName);
  const devTools = await page.context().newCDPSession(page);
  const pictures: LabelledPicture[] = [];

  for (const { name, viewport, insets, colorScheme, hasLargeText } of CAPTURED_VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await waitForRendering(page);

    if (hasLargeText) {
      await enlargeText(page);
      await waitForRendering(page);
    }

    const file = path.join(directory, `${name}.png`);
    await page.screenshot({ path: file });
    pictures.push({ label: name, file });
  }

  await writeContactSheet(`${directory}.png`, pictures);
}
