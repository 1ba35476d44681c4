import type { Locator, Page } from '@playwright/test';

/** The row of the Orders list whose registration number is `regNo`. */
export function getOrderRow(page: Page, regNo: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${regNo}, `) });
}

/** The status in the header of Order detail. */
export function getDetailStatus(page: Page): Locator {
  return page.getByRole('status').filter({ visible: true });
}

export function showTimeline(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Timeline' }).click();
}

export async function chooseFilter(page: Page, filter: string, option: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${filter}: `) }).click();
  await page.getByRole('radio', { name: option }).first().click();
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
