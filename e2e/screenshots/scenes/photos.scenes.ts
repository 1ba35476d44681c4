import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { tapButton } from '../../support/controls';
import { failRequests } from '../../support/requests';
import { openWorkshopOrder, scrollToActivity } from '../support/noteSteps';
import { defineScene, expect } from '../support/scene';

async function showGallery(page: Page): Promise<void> {
  await page.getByText(/^Photos( \d+)?$/).click();
  await scrollToActivity(page);
}

async function takePhoto(page: Page): Promise<void> {
  await tapButton(page, 'Take photos');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Take photo', exact: true })).toBeHidden();
}

defineScene('camera', async ({ openApp, getOrder }) => {
  const order = await getOrder('PQR771', 'Workshop');
  const page = await openApp('sara', { path: `/orders/${order.id}/camera` });

  await expect(page.getByRole('radio', { name: 'Rear', checked: true })).toBeVisible();
  await tapButton(page, 'Take photo');
  await expect(page.getByText('1 photo saved')).toBeVisible();
  return page;
});

defineScene('camera denied', async (context) => {
  const page = await openWorkshopOrder(context, '/camera', { camera: 'denied' });

  await expect(page.getByText('Camera access is off')).toBeVisible();
  return page;
});

defineScene('camera did not start', async (context) => {
  const page = await openWorkshopOrder(context, '/camera', { camera: 'broken' });

  await expect(page.getByText('The camera did not start')).toBeVisible();
  return page;
});

defineScene('gallery with a failed and a pending upload', async (context) => {
  const page = await openWorkshopOrder(context);

  await showGallery(page);
  await failRequests(page, 'POST /photos', 'too_large');
  await takePhoto(page);
  await expect(page.getByRole('button', { name: '1 unsent' })).toBeVisible();
  await page.context().setOffline(true);
  await takePhoto(page);
  await scrollToActivity(page);
  return page;
});

defineScene('gallery empty', async ({ openApp, createLongTextDealer }) => {
  const { worker, orders } = await createLongTextDealer();
  const page = await openApp(worker, { path: `/orders/${orders.bookable.id}` });

  await showGallery(page);
  return page;
});

defineScene('viewer', async (context) => {
  const page = await openWorkshopOrder(context);

  await showGallery(page);
  await page.getByRole('button', { name: /^Front photo by/ }).click();
  await expect(page.getByRole('img', { name: 'Front photo' })).toBeVisible();
  return page;
});

defineScene('viewer with a failed upload', async (context) => {
  const page = await openWorkshopOrder(context, '/camera');

  await failRequests(page, 'POST /photos', 'too_large');
  await tapButton(page, 'Take photo');
  await expect(page.getByText('1 photo saved')).toBeVisible();
  await tapButton(page, 'View last photo');
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  return page;
});

defineScene('viewer not found', async ({ openApp, getOrder }) => {
  const order = await getOrder('ABC123', 'Workshop');
  const page = await openApp('sara', {
    path: `/photos?orderId=${order.id}&photoId=${randomUUID()}`,
  });

  await expect(page.getByText('Photo not found')).toBeVisible();
  return page;
});

defineScene('VIN scanner', async ({ openApp }) => {
  const page = await openApp('sara');

  await tapButton(page, 'Scan VIN');
  await expect(page.getByText(/^Point at the barcode/)).toBeVisible();
  return page;
});

defineScene('VIN scanner denied', async ({ openApp }) => {
  const page = await openApp('sara', { query: { camera: 'denied' } });

  await tapButton(page, 'Scan VIN');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  return page;
});
