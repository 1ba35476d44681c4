import type { Page } from '@playwright/test';
import { insertVehicle } from '@prepline/server/testing/dealerFixture';
import { bookOrder, createOrder, getOrderDetail } from '@prepline/server/testing/orderFixture';

import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getDetailStatus, getVisibleText, showTimeline } from '../support/orderScreens';
import { pickDate, pickTime } from '../support/standIns';

// The Friday before daylight saving time starts, at 10:05 in Stockholm.
const NOW = new Date('2027-03-26T09:05:00Z');

const beforeLoad = (page: Page) => page.clock.setSystemTime(NOW);

test.beforeEach(({ serverClock }) => serverClock.setTime(NOW));

test('check 4: booking', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}`, beforeLoad });

  await tapButton(page, 'Book');
  await page.getByRole('radio', { name: 'Saturday 27 March' }).click();
  await page.getByRole('radio', { name: '09:00' }).click();
  await tapButton(page, 'Increase duration');
  await tapButton(page, 'Increase duration');
  await tapButton(page, 'Save');

  await expect(getDetailStatus(page)).toContainText('Booked');
  await showTimeline(page);
  await expect(getVisibleText(page, 'Booked for Tomorrow 09:00')).toBeVisible();
  await expect(getVisibleText(page, '1 h 30 min')).toBeVisible();
});

test('check 5: past time blocked', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}/book`, beforeLoad });

  await tapButton(page, 'Other date');
  await pickDate(page, new Date(2027, 2, 25));

  await expect(page.getByText('Time is in the past')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('09:00 on a day after the clocks change is stored as 07:00 UTC', async ({
  dealer,
  openApp,
}) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}/book`, beforeLoad });

  await tapButton(page, 'Other time');
  await pickTime(page, '09:00');
  await page.getByRole('radio', { name: 'Monday 29 March' }).click();
  await tapButton(page, 'Save');

  await expect(getDetailStatus(page)).toContainText('Booked');
  const saved = await getOrderDetail(dealer.worker, order);
  expect(saved.order.bookedStart).toBe('2027-03-29T07:00:00.000Z');
});

test('an overlapping time is booked after a warning', async ({ server, dealer, openApp }) => {
  const otherVehicle = await insertVehicle(server, dealer.facility, { regNo: 'TRE209' });
  const otherOrder = await createOrder(dealer, { vehicleId: otherVehicle.id });
  await bookOrder(dealer.worker, otherOrder, new Date('2027-03-26T10:30:00Z'));
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker, { beforeLoad });

  await tapButton(page, 'Book ABC123');
  await page.getByRole('radio', { name: '11:00' }).click();
  await expect(page.getByText('Overlaps TRE209 by 30 min.')).toBeVisible();
  await tapButton(page, 'Save');

  await expect(getDetailStatus(page)).toContainText('Booked');
  const saved = await getOrderDetail(dealer.worker, order);
  expect(saved.order.bookedStart).toBe('2027-03-26T10:00:00.000Z');
});

test('a booked order is rebooked', async ({ dealer, openApp }) => {
  const order = await bookOrder(
    dealer.worker,
    await createOrder(dealer),
    new Date('2027-03-26T13:00:00Z'),
  );
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}`, beforeLoad });

  await tapButton(page, 'Rebook');
  await page.getByRole('radio', { name: '15:30' }).click();
  await tapButton(page, 'Save');

  await showTimeline(page);
  await expect(getVisibleText(page, 'Rebooked for Today 15:30')).toBeVisible();
});

test('free time in the schedule books one of the bookable orders', async ({ dealer, openApp }) => {
  await createOrder(dealer);
  const page = await openApp(dealer.worker, { beforeLoad });

  await tapButton(page, 'Schedule');
  await tapButton(page, 'Free at 13:00');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^ABC123/ })
    .click();
  await tapButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: /^ABC123, .*13:00 – 14:00, Booked$/ }),
  ).toBeVisible();
});
