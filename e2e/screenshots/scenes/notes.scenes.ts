import { randomUUID } from 'node:crypto';

import { fillField, tapButton } from '../../support/controls';
import { failRequests } from '../../support/requests';
import { LONG_TEXT } from '../support/longTextDealer';
import {
  fillNote,
  NOTE_TEXT,
  openWorkshopOrder,
  postNote,
  scrollToActivity,
} from '../support/noteSteps';
import { defineScene, expect } from '../support/scene';

defineScene('list with a pending note', async (context) => {
  const page = await openWorkshopOrder(context, '', { libraryCount: 2 });

  await expect(page.getByText('Rear pads down to 2 mm')).toBeVisible();
  await page.context().setOffline(true);
  await postNote(page);
  await scrollToActivity(page);
  return page;
});

defineScene('list with a failed note', async (context) => {
  const page = await openWorkshopOrder(context);

  await failRequests(page, 'POST /orders/*/notes', 'forbidden');
  await postNote(page);
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await scrollToActivity(page);
  return page;
});

defineScene(
  'list with photos on their way and the longest name',
  async ({ openApp, createLongTextDealer }) => {
    const { worker, orders } = await createLongTextDealer();
    const path = `/orders/${orders.in_progress.id}`;
    const photoIds = Array.from({ length: 5 }, () => randomUUID());
    await worker.api.send('POST', `${path}/notes`, { id: randomUUID(), text: NOTE_TEXT, photoIds });
    const page = await openApp(worker, { path });

    await expect(page.getByText(NOTE_TEXT)).toBeVisible();
    await scrollToActivity(page);
    return page;
  },
);

defineScene('deleting a note', async (context) => {
  const page = await openWorkshopOrder(context);

  await page
    .getByRole('button', { name: /^Delete your note/ })
    .last()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});

defineScene('composer with photos', async (context) => {
  const page = await openWorkshopOrder(context, '/note', { libraryCount: 3 });

  await fillNote(page);
  return page;
});

defineScene('composer empty', async (context) => {
  const page = await openWorkshopOrder(context, '/note');

  await tapButton(page, 'Post note');
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});

defineScene('composer offline with the longest text', async ({ openApp, createLongTextDealer }) => {
  const { worker, orders } = await createLongTextDealer();
  const page = await openApp(worker, {
    path: `/orders/${orders.in_progress.id}/note`,
    query: { libraryCount: 5 },
  });

  await fillNote(page, LONG_TEXT.note);
  await page.context().setOffline(true);
  await expect(page.getByText(/^No connection. The note/)).toBeVisible();
  return page;
});

defineScene('composer with the camera denied', async (context) => {
  const page = await openWorkshopOrder(context, '/note', { camera: 'denied' });

  await tapButton(page, 'Camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  return page;
});

defineScene('composer with full storage', async (context) => {
  const page = await openWorkshopOrder(context, '/note', { storage: 'full' });

  await fillField(page, 'Note', NOTE_TEXT);
  await tapButton(page, 'Post note');
  await expect(page.getByText(/Free up some space and try again/)).toBeVisible();
  return page;
});

defineScene('composer read-only', async ({ openApp, getOrder }) => {
  const order = await getOrder('ABC123', 'Detailing');
  const page = await openApp('sara', { path: `/orders/${order.id}/note` });

  await expect(page.getByText(/^Only members of Detailing/)).toBeVisible();
  return page;
});

defineScene('composer not found', async ({ openApp }) => {
  const page = await openApp('sara', { path: `/orders/${randomUUID()}/note` });

  await expect(page.getByText('Not found')).toBeVisible();
  return page;
});
