import type { Page } from '@playwright/test';

import { tapButton } from '../../support/controls';
import { failRequests, holdRequests } from '../../support/requests';
import { pickDate } from '../../support/standIns';
import { defineScene, expect, type SceneContext } from '../support/scene';
import { openAsWorkerWithoutStations } from '../support/workerWithoutStations';

async function openSchedule({ openApp }: SceneContext): Promise<Page> {
  const page = await openApp('sara', { path: '/schedule' });

  await expect(page.getByRole('button', { name: /^ABC123/ })).toBeVisible();
  return page;
}

defineScene('today', openSchedule);

defineScene('free time chosen', async (context) => {
  const page = await openSchedule(context);

  await page
    .getByRole('button', { name: /^Free at/ })
    .first()
    .click();
  return page;
});

defineScene('empty day offline', async (context) => {
  const page = await openSchedule(context);

  await page.context().setOffline(true);
  await tapButton(page, /^Choose day/);
  await pickDate(page, new Date(2027, 0, 25));
  return page;
});

defineScene('many overlaps and long text', async ({ openApp, createLongTextDealer }) => {
  const page = await openApp((await createLongTextDealer()).worker, { path: '/schedule' });

  await tapButton(page, 'Next day');
  return page;
});

defineScene('loading', async ({ openApp }) => {
  const page = await openApp('sara', {
    path: '/schedule',
    beforeLoad: (page) => holdRequests(page, 'GET /orders'),
  });

  await expect(page.getByRole('button', { name: 'Next day' })).toBeVisible();
  return page;
});

defineScene('error', async (context) => {
  const page = await openSchedule(context);

  await failRequests(page, 'GET /stations/*/bookings');
  await tapButton(page, /^Choose day/);
  await pickDate(page, new Date(2027, 0, 4));
  await expect(page.getByText('Could not load this')).toBeVisible();
  return page;
});

defineScene('worker without stations', async (context) => {
  const page = await openAsWorkerWithoutStations(context, '/schedule');

  await expect(page.getByText('No stations yet')).toBeVisible();
  return page;
});
