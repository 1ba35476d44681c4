import { expect, type Page } from '@playwright/test';

import { fillField, tapButton } from './controls';

/** Opens the select field labelled `label` and taps the option that starts with `option`. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await tapButton(page, new RegExp(`^${label}: `));
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${option}`) })
    .click();
}

/** Taps a form's button and waits until the saved form has closed. */
export async function submitForm(page: Page, buttonName: string): Promise<void> {
  await tapButton(page, buttonName);
  await expect(page.getByRole('button', { name: buttonName, exact: true })).toBeHidden();
}

export async function fillStep(
  page: Page,
  stationName: string,
  description: string,
): Promise<void> {
  await chooseOption(page, 'Station', stationName);
  await fillField(page, 'Description', description);
}
