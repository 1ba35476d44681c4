import type { Page } from '@playwright/test';

/** Taps the visible button whose name is `name`, or matches it. */
export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
