import type { Page } from '@playwright/test';

import { tapButton } from '../../support/controls';
import { failRequests } from '../../support/requests';
import { openWorkshopOrder, postNote } from '../support/noteSteps';
import { defineScene, expect, type SceneContext } from '../support/scene';

/** Pauses an order and posts a note with a photo while offline, then opens Unsent. */
async function queueWorkOffline(context: SceneContext): Promise<Page> {
  const page = await openWorkshopOrder(context);
  await expect(page.getByText('Rear pads down to 2 mm')).toBeVisible();
  await page.context().setOffline(true);

  await tapButton(page, /^Pause/);
  await postNote(page);
  await tapButton(page, '3 unsent');
  await expect(page.getByText('Photo for a note')).toBeVisible();
  return page;
}

defineScene('pending', queueWorkOffline);

defineScene('failed and not applied', async (context) => {
  const page = await queueWorkOffline(context);

  await failRequests(page, 'PATCH /orders/*', 'version_conflict');
  await failRequests(page, 'POST /orders/*/notes', 'forbidden');
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Retry: Note/ }).last()).toBeVisible();
  await expect(page.getByText('Order was changed by someone else')).toHaveCount(1);
  return page;
});

defineScene('discarding', async (context) => {
  const page = await queueWorkOffline(context);

  await tapButton(page, 'Discard: Note for ABC123');
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});

defineScene('empty', async ({ openApp }) => {
  const page = await openApp('sara', { path: '/unsent' });

  await expect(page.getByText('Everything is sent')).toBeVisible();
  return page;
});
