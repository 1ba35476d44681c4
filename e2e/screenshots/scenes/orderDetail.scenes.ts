import { changeStatus } from '@prepline/server/testing/orderFixture';
import { randomUUID } from 'node:crypto';

import { tapButton } from '../../support/controls';
import { getDetailStatus, getOrderRow, showTimeline } from '../../support/orderScreens';
import { failRequests, holdRequests } from '../../support/requests';
import { openLongTextOrder, openOrder } from '../support/openOrder';
import { defineScene, expect } from '../support/scene';

defineScene('in progress', (context) => openOrder(context, 'ABC123'));
defineScene('bookable', (context) => openOrder(context, 'PQR771'));
defineScene('paused', (context) => openOrder(context, 'RKS550'));
defineScene('read-only and waiting', (context) => openOrder(context, 'ABC123', 'Detailing'));
defineScene('long text', (context) => openLongTextOrder(context, 'paused'));

defineScene('timeline', async (context) => {
  const page = await openOrder(context, 'ABC123');

  await showTimeline(page);
  await page.getByRole('tab', { name: 'Timeline' }).evaluate((tab) => tab.scrollIntoView());
  return page;
});

defineScene('changed by a colleague', async (context) => {
  const page = await openOrder(context, 'ABC123');

  await changeStatus(
    await context.signIn('omar'),
    await context.getOrder('ABC123', 'Workshop'),
    'pause',
  );
  await expect(page.getByText('Changed by Omar Berg.')).toBeVisible();
  return page;
});

defineScene('offline with a pending change', async (context) => {
  const page = await openOrder(context, 'ABC123');

  await page.context().setOffline(true);
  await tapButton(page, 'Pause');
  await expect(getDetailStatus(page).getByText('Pending')).toBeVisible();
  return page;
});

defineScene('only the row is known', async ({ openApp }) => {
  const page = await openApp('sara', { beforeLoad: (page) => failRequests(page, 'GET /orders/*') });

  await getOrderRow(page, 'NPD640').click();
  await expect(page.getByText(/could not be loaded yet/)).toBeVisible();
  return page;
});

defineScene('menu', async ({ openApp, getOrder }) => {
  const page = await openApp('omar', {
    path: `/orders/${(await getOrder('PQR771', 'Workshop')).id}`,
  });

  await tapButton(page, 'More options');
  return page;
});

defineScene('loading', async ({ openApp }) => {
  const page = await openApp('sara', {
    path: `/orders/${randomUUID()}`,
    beforeLoad: (page) => holdRequests(page, 'GET /orders/*'),
  });

  await expect(page.getByRole('heading', { name: 'Work order' })).toBeVisible();
  return page;
});

defineScene('not found', async ({ openApp }) => {
  const page = await openApp('sara', { path: `/orders/${randomUUID()}` });

  await expect(page.getByText('Not found')).toBeVisible();
  return page;
});

defineScene('flow', async (context) => {
  const page = await openOrder(context, 'ABC123');

  await tapButton(page, 'View all');
  return page;
});

defineScene('flow with long text', async (context) => {
  const page = await openLongTextOrder(context, 'paused');

  await tapButton(page, 'View all');
  return page;
});

defineScene('check-out', async (context) => {
  const page = await openOrder(context, 'SFT118');

  await tapButton(page, 'Check out');
  return page;
});

defineScene('check-out offline with long text', async (context) => {
  const page = await openLongTextOrder(context, 'done');

  await tapButton(page, 'Check out');
  await page.context().setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Check out' }).click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  return page;
});

defineScene('error', async ({ openApp }) => {
  const page = await openApp('sara', {
    path: `/orders/${randomUUID()}`,
    beforeLoad: (page) => failRequests(page, 'GET /orders/*'),
  });

  await expect(page.getByText('Could not load this')).toBeVisible();
  return page;
});

defineScene('cancel question', async ({ openApp, getOrder }) => {
  const order = await getOrder('PQR771', 'Workshop');
  const page = await openApp('omar', { path: `/orders/${order.id}` });

  await tapButton(page, 'More options');
  await tapButton(page, 'Cancel order');
  await expect(page.getByRole('heading', { name: /^Cancel/ })).toBeVisible();
  return page;
});

defineScene('flow offline before it was loaded', async ({ openApp, getOrder }) => {
  const order = await getOrder('ABC123', 'Workshop');
  const page = await openApp('sara', {
    path: `/orders/${order.id}/flow`,
    beforeLoad: (page) => failRequests(page, 'GET /orders/*', 'network'),
  });

  await expect(page.getByText('Needs connection')).toBeVisible();
  return page;
});
