import type { Locator, Page } from '@playwright/test';
import { format } from 'date-fns';

/** Completes the open date picker. */
export async function pickDate(page: Page, date: Date): Promise<void> {
  await page.getByLabel('Picked date').fill(format(date, 'yyyy-MM-dd'));
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

/** Completes the open time picker. `time` has the form 09:00. */
export async function pickTime(page: Page, time: string): Promise<void> {
  await page.getByLabel('Picked time').fill(time);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

/** Visible once the app has opened system settings. A tap grants every permission. */
export function getSystemSettingsBanner(page: Page): Locator {
  return page.getByRole('button', { name: /^System settings: / });
}
