import type { Page } from '@playwright/test';
import type { NoticePage } from '@prepline/contract';
import type { DealerFixture } from '@prepline/server/testing/dealerFixture';
import { createOrder } from '@prepline/server/testing/orderFixture';
import { getVehicleDetail } from '@prepline/server/testing/vehicleFixture';

import type { OpenApp } from '../support/appLauncher';
import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { fillStep, submitForm } from '../support/planningForms';

function openNewOrder(openApp: OpenApp, { coordinator, vehicle }: DealerFixture): Promise<Page> {
  return openApp(coordinator, { path: `/new-order?vehicleId=${vehicle.id}` });
}

test('check 1: empty dealer', async ({ openApp, emptyDealerCoordinator }) => {
  const page = await openApp(emptyDealerCoordinator);

  await expect(page.getByText('No work orders for your stations yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create', exact: true })).toBeVisible();
});

test('Create leads a dealer without stations to the set-up', async ({
  openApp,
  emptyDealerCoordinator,
}) => {
  const page = await openApp(emptyDealerCoordinator);

  await tapButton(page, 'Create');
  await tapButton(page, 'Set up stations');

  await expect(page.getByRole('heading', { name: 'Admin' })).toBeVisible();
});

test('check 2: first order', async ({ openApp, dealer }) => {
  const workerPage = await openApp(dealer.worker);
  const page = await openApp(dealer.coordinator);

  await tapButton(page, 'Create');
  await tapButton(page, /^New work order/);
  await tapButton(page, /^Vehicle: /);
  await tapButton(page, /^ABC123/);
  await fillStep(page, 'Workshop', 'Annual service');
  await tapButton(page, 'Save');

  const row = { name: /^ABC123, Volvo XC60, Annual service, Bookable/ };
  await expect(page.getByRole('button', row)).toBeVisible();
  await expect(workerPage.getByRole('button', row)).toBeVisible();
});

test('a double tap on Save creates one order and one notice per member', async ({
  openApp,
  dealer,
}) => {
  const page = await openNewOrder(openApp, dealer);
  await fillStep(page, 'Workshop', 'Annual service');

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();
  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();

  expect((await getVehicleDetail(dealer)).flow).toHaveLength(1);
  expect((await dealer.worker.api.send<NoticePage>('GET', '/notices')).notices).toHaveLength(1);
});

test('saving again after a lost response creates no second order', async ({ openApp, dealer }) => {
  const page = await openNewOrder(openApp, dealer);
  await fillStep(page, 'Workshop', 'Annual service');
  await page.route(
    (url) => url.pathname === '/orders' && url.search === '',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await tapButton(page, 'Save');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Depends on: 1. Workshop' })).toBeVisible();
  await submitForm(page, 'Save');

  expect((await getVehicleDetail(dealer)).flow).toHaveLength(1);
});

test("a new order follows the vehicle's last order", async ({ openApp, dealer }) => {
  const lastOrder = await createOrder(dealer, { sequence: 4 });
  const page = await openNewOrder(openApp, dealer);

  await fillStep(page, 'Detailing', 'Polish');
  await submitForm(page, 'Save');

  expect((await getVehicleDetail(dealer)).flow[1]).toMatchObject({
    sequence: 5,
    dependsOnId: lastOrder.id,
    status: 'waiting',
  });
});

test('Save and add next chains another order', async ({ openApp, dealer }) => {
  const page = await openNewOrder(openApp, dealer);

  await fillStep(page, 'Workshop', 'Annual service');
  await tapButton(page, 'Save and add next');
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeEmpty();
  await fillStep(page, 'Detailing', 'Polish');
  await submitForm(page, 'Save');

  const { flow } = await getVehicleDetail(dealer);
  expect(flow).toMatchObject([
    { description: 'Annual service', sequence: 1, dependsOnId: null },
    { description: 'Polish', sequence: 2, dependsOnId: flow[0]?.id },
  ]);
});

test('Save and add next scrolls back to the station', async ({ openApp, dealer }) => {
  const page = await openNewOrder(openApp, dealer);
  await page.setViewportSize({ width: 320, height: 568 });
  await fillStep(page, 'Workshop', 'Annual service');
  await tapButton(page, 'Add checklist item');

  await tapButton(page, 'Save and add next');

  await expect(page.getByRole('button', { name: 'Station: Choose' })).toBeInViewport({ ratio: 1 });
});

test('a vehicle added from the picker returns to the order with its input kept', async ({
  openApp,
  dealer,
}) => {
  const page = await openApp(dealer.coordinator, { path: '/new-order' });
  await fillStep(page, 'Workshop', 'Annual service');

  await tapButton(page, /^Vehicle: /);
  await fillField(page, 'Registration number or VIN', 'xyz-789');
  await expect(page.getByText('No vehicle matches XYZ789')).toBeVisible();
  await tapButton(page, 'New vehicle');
  await tapButton(page, 'Save vehicle');

  await expect(page.getByRole('button', { name: 'Vehicle: XYZ789' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Annual service');
});
