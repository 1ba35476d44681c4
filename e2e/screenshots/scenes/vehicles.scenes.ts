import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { fillField, tapButton } from '../../support/controls';
import { chooseOption } from '../../support/planningForms';
import { failRequests, holdRequests } from '../../support/requests';
import { defineScene, expect, type SceneContext } from '../support/scene';

const path = '/vehicles';

async function openBoard({ openApp }: SceneContext): Promise<Page> {
  const page = await openApp('omar', { path });

  await expect(page.getByText('DFG908')).toBeVisible();
  await expect(page.getByLabel(/^Time to ready: \d/)).toBeVisible();
  return page;
}

async function openFinishedList(context: SceneContext): Promise<Page> {
  const page = await openBoard(context);

  await page.getByRole('tab', { name: 'Finished' }).click();
  await expect(page.getByText(/^Ready .*, after/).first()).toBeVisible();
  return page;
}

async function openFinishedVehicle(context: SceneContext): Promise<Page> {
  const page = await openFinishedList(context);

  await page
    .getByRole('button', { name: /, Finished, / })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'New preparation' })).toBeVisible();
  return page;
}

async function openVehicle(
  { openApp, getOrder }: SceneContext,
  user: 'omar' | 'sara' = 'omar',
): Promise<Page> {
  const { vehicleId } = await getOrder('ABC123', 'Workshop');
  const page = await openApp(user, { path: `/vehicles/${vehicleId}` });

  await expect(page.getByLabel(/^Arrived: /)).toBeVisible();
  return page;
}

defineScene('board', openBoard);

defineScene('board, finished', openFinishedList);

defineScene('board, one facility', async (context) => {
  const page = await openBoard(context);

  await chooseOption(page, 'Facility', 'South site');
  await expect(page.getByText('ARN73S')).toBeVisible();
  return page;
});

defineScene('board, search', async (context) => {
  const page = await openBoard(context);

  await fillField(page, 'Registration number or VIN', 'yv1');
  await expect(page.getByText('ARN73S')).toBeVisible();
  return page;
});

defineScene('board, no match', async (context) => {
  const page = await openBoard(context);

  await fillField(page, 'Registration number or VIN', 'qqq111');
  await expect(page.getByText('No vehicle matches QQQ111')).toBeVisible();
  return page;
});

defineScene('board, empty', async ({ openApp }) => {
  const page = await openApp('nina', { path });

  await expect(page.getByText('No cars in preparation')).toBeVisible();
  return page;
});

defineScene('board, loading', async ({ openApp }) => {
  const page = await openApp('omar', {
    path,
    beforeLoad: (newPage) => holdRequests(newPage, 'GET /vehicles/board'),
  });

  await expect(page.getByRole('progressbar')).toBeVisible();
  return page;
});

defineScene('board, error', async ({ openApp }) => {
  const page = await openApp('omar', {
    path,
    beforeLoad: (newPage) => failRequests(newPage, 'GET /vehicles/board'),
  });

  await expect(page.getByText('Could not load this')).toBeVisible();
  return page;
});

defineScene('board, offline', async (context) => {
  const page = await openBoard(context);

  await page.context().setOffline(true);
  await expect(page.getByText(/^No connection/)).toBeVisible();
  return page;
});

defineScene('board, longest text', async ({ openApp, createLongTextDealer }) => {
  const { coordinator, vehicle } = await createLongTextDealer();
  const page = await openApp(coordinator, { path });

  await expect(page.getByText(vehicle.regNo)).toBeVisible();
  return page;
});

defineScene('detail', openVehicle);

defineScene('detail, as a worker', (context) => openVehicle(context, 'sara'));

defineScene('detail, finished', openFinishedVehicle);

for (const section of ['Photos', 'Timeline']) {
  defineScene(`detail, ${section.toLowerCase()}`, async (context) => {
    const page = await openVehicle(context);

    await page.getByRole('tab', { name: section }).click();
    return page;
  });
}

defineScene('detail, no work added', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/new-vehicle' });

  await fillField(page, 'Registration number', 'KLM482');
  await tapButton(page, 'Save vehicle');
  await expect(page.getByText('No work added yet')).toBeVisible();
  return page;
});

defineScene('detail, not found', async ({ openApp }) => {
  const page = await openApp('omar', { path: `/vehicles/${randomUUID()}` });

  await expect(page.getByText('Not found')).toBeVisible();
  return page;
});

defineScene('detail, longest text', async ({ openApp, createLongTextDealer }) => {
  const { coordinator, vehicle } = await createLongTextDealer();
  const page = await openApp(coordinator, { path: `/vehicles/${vehicle.id}` });

  await expect(page.getByLabel(/^Arrived: /)).toBeVisible();
  return page;
});

defineScene('move car', async (context) => {
  const page = await openVehicle(context);

  await tapButton(page, 'Move car');
  await page.getByRole('radio', { name: 'Lot B' }).click();
  return page;
});

defineScene('add a template', async (context) => {
  const page = await openVehicle(context);

  await tapButton(page, 'More options');
  await tapButton(page, 'Use a template');
  await expect(page.getByText('Used car')).toBeVisible();
  return page;
});

defineScene('new preparation', async (context) => {
  const page = await openFinishedVehicle(context);

  await tapButton(page, 'New preparation');
  await page.getByRole('radio', { name: /^Used car/ }).click();
  return page;
});

defineScene('edit vehicle, duplicate number', async (context) => {
  const page = await openVehicle(context);

  await tapButton(page, 'Edit vehicle');
  await fillField(page, 'Registration number', 'DFG908');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  return page;
});
