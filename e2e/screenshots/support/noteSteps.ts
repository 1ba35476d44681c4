import type { Page } from '@playwright/test';

import type { OpenAppOptions } from '../../support/appLauncher';
import { fillField, tapButton } from '../../support/controls';
import { expect, type SceneContext } from './scene';

export const NOTE_TEXT =
  'Front left tyre has a nail in the tread. Plugged it, and it holds pressure.';

/** Opens ABC123's order at the workshop as Sara. `subpath` leads to one of its screens. */
export async function openWorkshopOrder(
  { openApp, getOrder }: SceneContext,
  subpath = '',
  query?: OpenAppOptions['query'],
): Promise<Page> {
  const order = await getOrder('ABC123', 'Workshop');
  return openApp('sara', { path: `/orders/${order.id}${subpath}`, query });
}

/** Fills the open composer with text and the library stand-in's photos. */
export async function fillNote(page: Page, text = NOTE_TEXT): Promise<void> {
  await fillField(page, 'Note', text);
  await tapButton(page, 'Library');
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post note' })).toBeEnabled();
}

/** Posts a note from Order detail, and waits until its toast has gone. */
export async function postNote(page: Page): Promise<void> {
  const toast = page.getByText(/^Note (added|saved)/);

  await tapButton(page, 'Add note');
  await fillNote(page);
  await tapButton(page, 'Post note');
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
}

/** Scrolls Order detail to its notes and photos. */
export async function scrollToActivity(page: Page): Promise<void> {
  await page.getByText(/^Notes( \d+)?$/).evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView({ block: 'start' });
  });
}
