import { createOrder, getOrderDetail } from '@prepline/server/testing/orderFixture';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  getDetailStatus,
  getOrderRow,
  getVisibleText,
  showTimeline,
} from '../support/orderScreens';
import { getSentPushes, waitForPushToken } from '../support/pushes';

test('a worker takes a car from Bookable to Checked out', async ({ dealer, openApp }) => {
  await createOrder(dealer);
  const page = await openApp(dealer.worker);

  await tapButton(page, 'Book ABC123');
  await tapButton(page, 'Save');
  for (const action of ['Start', 'Pause', 'Resume', 'Finish']) await tapButton(page, action);
  await fillField(page, 'Somewhere else', 'Behind the wash');
  await tapButton(page, 'Check out to Behind the wash');

  await expect(getDetailStatus(page)).toContainText('Checked out');
});

test('check 6: dependency unlocks', async ({ server, dealer, openApp }) => {
  const repairOrder = await createOrder(dealer, { status: 'in_progress' });
  await createOrder(dealer, {
    stationId: dealer.detailing.id,
    sequence: 2,
    dependsOnId: repairOrder.id,
  });
  const detailerPage = await openApp(dealer.detailer);
  await expect(getOrderRow(detailerPage, 'ABC123')).toContainText('Waits for Workshop');
  await waitForPushToken(server, dealer.detailer);
  const workerPage = await openApp(dealer.worker, { path: `/orders/${repairOrder.id}` });

  await tapButton(workerPage, 'Finish');

  await expect(getOrderRow(detailerPage, 'ABC123')).toContainText('Bookable');
  await expect
    .poll(() => getSentPushes(server, dealer.detailer))
    .toMatchObject([{ title: 'ABC123 can be booked' }]);
});

test('check 8: check-out location', async ({ dealer, openApp }) => {
  await dealer.coordinator.api.send('POST', '/admin/locations', {
    facilityId: dealer.facility.id,
    label: 'Wash bay 2',
  });
  const order = await createOrder(dealer, { status: 'done' });
  await createOrder(dealer, { stationId: dealer.detailing.id, sequence: 2 });
  const detailerPage = await openApp(dealer.detailer);
  await expect(getOrderRow(detailerPage, 'ABC123')).toContainText('Lot A');
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}` });

  await tapButton(page, 'Check out');
  await page.getByRole('radio', { name: 'Wash bay 2' }).click();
  await tapButton(page, 'Check out to Wash bay 2');

  await expect(getDetailStatus(page)).toContainText('Checked out');
  await expect(getOrderRow(detailerPage, 'ABC123')).toContainText('Wash bay 2');
  await showTimeline(page);
  await expect(getVisibleText(page, 'Moved to Wash bay 2')).toBeVisible();
});

test('check 10: conflict', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer, { status: 'in_progress' });
  const firstPage = await openApp(dealer.worker, { path: `/orders/${order.id}` });
  const secondPage = await openApp(dealer.coordinator, { path: `/orders/${order.id}` });
  await expect(getDetailStatus(secondPage)).toContainText('In progress');

  await tapButton(firstPage, 'Pause');
  await expect(secondPage.getByText('Changed by Sara Lind.')).toBeVisible();
  await tapButton(secondPage, 'Pause');

  await expect(secondPage.getByText('Order was changed by someone else')).toBeVisible();
  await expect(getDetailStatus(secondPage)).toContainText('Paused');
  await expect(secondPage.getByRole('button', { name: 'Resume' })).toBeVisible();
});

test('a pause reason chosen offline reaches the server', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer, { status: 'in_progress' });
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}` });
  await expect(getDetailStatus(page)).toContainText('In progress');

  await page.context().setOffline(true);
  await tapButton(page, 'Pause');
  await page.getByRole('radio', { name: 'Parts' }).click();
  await expect(getVisibleText(page, 'Paused: parts')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await getOrderDetail(dealer.worker, order)).order)
    .toMatchObject({ status: 'paused', pauseReason: 'parts' });
});

test("two colleagues' ticks both count, when one of them was offline", async ({
  dealer,
  openApp,
}) => {
  const order = await createOrder(dealer, { status: 'in_progress', checklist: ['Oil', 'Brakes'] });
  const workerPage = await openApp(dealer.worker, { path: `/orders/${order.id}` });
  const coordinatorPage = await openApp(dealer.coordinator, { path: `/orders/${order.id}` });
  await expect(getDetailStatus(workerPage)).toContainText('In progress');

  await workerPage.context().setOffline(true);
  await workerPage.getByRole('checkbox', { name: 'Oil' }).click();
  await coordinatorPage.getByRole('checkbox', { name: 'Brakes' }).click();
  await workerPage.context().setOffline(false);

  await expect(coordinatorPage.getByRole('checkbox', { name: /^Oil, Sara Lind/ })).toBeChecked();
  await expect(workerPage.getByRole('checkbox', { name: /^Brakes, Omar Berg/ })).toBeChecked();
});

test('a coordinator cancels an order', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.coordinator, { path: `/orders/${order.id}` });

  await tapButton(page, 'More options');
  await tapButton(page, 'Cancel order');
  await expect(page.getByText('Cancel this order for ABC123?')).toBeVisible();
  await tapButton(page, 'Cancel order');

  await expect
    .poll(async () => (await getOrderDetail(dealer.worker, order)).order.status)
    .toBe('cancelled');
});
