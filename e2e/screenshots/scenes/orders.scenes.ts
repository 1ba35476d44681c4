import type { Page } from '@playwright/test';

import { fillField, tapButton } from '../../support/controls';
import { chooseFilter, getOrderRow } from '../../support/orderScreens';
import { failRequests, holdRequests } from '../../support/requests';
import { openAsWorkerWithoutStations } from '../support/workerWithoutStations';
import { defineScene, expect, type SceneContext } from '../support/scene';

async function openOrders({ openApp }: SceneContext): Promise<Page> {
  const page = await openApp('sara');

  await expect(getOrderRow(page, 'ABC123')).toBeVisible();
  return page;
}

defineScene('list', openOrders);

defineScene('waiting rows', async ({ openApp }) => {
  const page = await openApp('omar');

  await chooseFilter(page, 'Status', 'Waiting');
  return page;
});

defineScene('filter sheet', async (context) => {
  const page = await openOrders(context);

  await tapButton(page, 'Station: All stations');
  return page;
});

defineScene('no match', async (context) => {
  const page = await openOrders(context);

  await fillField(page, 'Search registration number', 'ZZZ999');
  return page;
});

defineScene('finish question', async (context) => {
  const page = await openOrders(context);

  await tapButton(page, 'Finish ABC123');
  return page;
});

defineScene('offline with a pending change', async (context) => {
  const page = await openOrders(context);

  await page.context().setOffline(true);
  await tapButton(page, 'Resume RKS550');
  await expect(page.getByText('1 unsent')).toBeVisible();
  return page;
});

defineScene('loading', async ({ openApp }) => {
  const page = await openApp('sara', { beforeLoad: (page) => holdRequests(page, 'GET /orders') });

  await expect(page.getByRole('progressbar')).toBeVisible();
  return page;
});

defineScene('error', async ({ openApp }) => {
  const page = await openApp('sara', { beforeLoad: (page) => failRequests(page, 'GET /orders') });

  await expect(page.getByText('Could not load this')).toBeVisible();
  return page;
});

defineScene('empty dealer', async ({ openApp }) => {
  const page = await openApp('nina');

  await expect(page.getByText('Get set up')).toBeVisible();
  return page;
});

defineScene('long text', async ({ openApp, createLongTextDealer }) => {
  const { worker, vehicle } = await createLongTextDealer();
  const page = await openApp(worker);

  await expect(getOrderRow(page, vehicle.regNo).first()).toBeVisible();
  return page;
});

defineScene('unknown link', async ({ openApp }) => {
  const page = await openApp('sara', { path: '/nowhere' });

  await expect(page.getByText('Not found')).toBeVisible();
  return page;
});

defineScene('worker without stations', async (context) => {
  const page = await openAsWorkerWithoutStations(context, '/');

  await expect(page.getByText('No work orders for your stations yet')).toBeVisible();
  return page;
});

defineScene('crash', async ({ openApp, getOrder }) => {
  // Formatting this time throws during the render.
  const order = { ...(await getOrder('ABC123', 'Workshop')), bookedStart: 'invalid' };
  const json = { orders: [order], cursor: '0', isFullSync: true };
  const page = await openApp('sara', {
    beforeLoad: (page) =>
      page.route(
        ({ pathname }) => pathname === '/orders',
        (route) => route.fulfill({ json }),
      ),
  });

  await expect(page.getByText('Something went wrong')).toBeVisible();
  return page;
});
