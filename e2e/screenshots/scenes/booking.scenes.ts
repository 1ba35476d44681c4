import type { Page } from '@playwright/test';

import { tapButton } from '../../support/controls';
import { holdRequests } from '../../support/requests';
import { pickDate } from '../../support/standIns';
import { openLongTextOrder, openOrder } from '../support/openOrder';
import { defineScene, expect, type SceneContext } from '../support/scene';

async function openBooking(context: SceneContext): Promise<Page> {
  const page = await openOrder(context, 'PQR771');

  await tapButton(page, 'Book');
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  return page;
}

defineScene('next free slot', openBooking);

defineScene('overlap', async (context) => {
  const page = await openBooking(context);

  await page.getByRole('radio', { name: 'Thursday 14 January' }).click();
  await page
    .getByRole('radio', { name: /taken$/ })
    .last()
    .click();
  await expect(page.getByText('You can still book it.')).toBeVisible();
  return page;
});

defineScene('time in the past', async (context) => {
  const page = await openBooking(context);

  await tapButton(page, 'Other date');
  await pickDate(page, new Date(2027, 0, 12));
  return page;
});

defineScene('saving', async (context) => {
  const page = await openBooking(context);

  await holdRequests(page, 'POST /orders/*/book');
  await tapButton(page, 'Save');
  return page;
});

defineScene('offline with long text', async (context) => {
  const page = await openLongTextOrder(context, 'bookable');

  await tapButton(page, 'Book');
  await page.context().setOffline(true);
  await tapButton(page, 'Save');
  await expect(page.getByText('Needs connection')).toBeVisible();
  return page;
});

defineScene('not bookable', async ({ openApp, getOrder }) => {
  const order = await getOrder('ABC123', 'Workshop');
  const page = await openApp('sara', { path: `/orders/${order.id}/book` });

  await expect(page.getByText('This order cannot be booked now')).toBeVisible();
  return page;
});

defineScene('discard question', async (context) => {
  const page = await openBooking(context);

  await tapButton(page, 'Increase duration');
  await tapButton(page, 'Close');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  return page;
});
