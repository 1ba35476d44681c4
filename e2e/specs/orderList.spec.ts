import {
  insertFacility,
  insertStation,
  insertUser,
  insertVehicle,
} from '@prepline/server/testing/dealerFixture';
import { createOrder } from '@prepline/server/testing/orderFixture';

import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  chooseFilter,
  getDetailStatus,
  getOrderRow,
  getVisibleText,
} from '../support/orderScreens';

test('check 9: facility filter', async ({ server, dealer, openApp }) => {
  const southSite = await insertFacility(server, dealer.dealerId, 'South site');
  const bodyShop = await insertStation(server, southSite, 'Body shop');
  const southVehicle = await insertVehicle(server, southSite, { regNo: 'DFG908' });
  await createOrder(dealer);
  await createOrder(dealer, { vehicleId: southVehicle.id, stationId: bodyShop.id });
  const user = await insertUser(server, {
    dealerId: dealer.dealerId,
    stationIds: [dealer.workshop.id, bodyShop.id],
  });
  const page = await openApp(user);
  await expect(getOrderRow(page, 'ABC123')).toBeVisible();

  await chooseFilter(page, 'Facility', 'South site');

  await expect(getOrderRow(page, 'DFG908')).toBeVisible();
  await expect(getOrderRow(page, 'ABC123')).toBeHidden();
});

test('check 12: flow view', async ({ server, dealer, openApp }) => {
  const inspection = await insertStation(server, dealer.facility, 'Inspection');
  const first = await createOrder(dealer, {
    stationId: inspection.id,
    description: 'Inspect',
    status: 'done',
  });
  const second = await createOrder(dealer, {
    description: 'Repair',
    sequence: 2,
    dependsOnId: first.id,
  });
  await createOrder(dealer, {
    stationId: dealer.detailing.id,
    description: 'Polish',
    sequence: 3,
    dependsOnId: second.id,
  });
  const page = await openApp(dealer.worker, { path: `/orders/${second.id}` });

  await tapButton(page, 'View all');

  const steps = page.getByRole('button', { name: /^Step \d/ });
  await expect(steps).toHaveCount(3);
  await expect(steps.nth(0)).toHaveAccessibleName(
    /^Step 1, Inspection, Inspect, Done, .*Read-only$/,
  );
  await expect(steps.nth(1)).toHaveAccessibleName('Step 2, Workshop, Repair, Bookable, Not booked');
  await expect(steps.nth(2)).toHaveAccessibleName(
    'Step 3, Detailing, Polish, Waiting, After Workshop, Read-only',
  );

  await steps.nth(0).click();
  await expect(getVisibleText(page, 'Read-only. This step belongs to Inspection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check out' })).toBeHidden();
});

test('Back from a step of the flow returns to the order that it was opened from', async ({
  dealer,
  openApp,
}) => {
  const order = await createOrder(dealer);
  await createOrder(dealer, { stationId: dealer.detailing.id, sequence: 2, dependsOnId: order.id });
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}` });
  await tapButton(page, 'Detailing, Waiting');
  await expect(getDetailStatus(page)).toContainText('Waiting');

  await tapButton(page, 'Back');

  await expect(getDetailStatus(page)).toContainText('Bookable');
});
