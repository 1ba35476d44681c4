import { roundUpToBookingStep } from '@prepline/contract';
import { insertVehicle } from '@prepline/server/testing/dealerFixture';
import {
  bookOrder,
  checkOutOrder,
  createOrder,
  getOrderDetail,
} from '@prepline/server/testing/orderFixture';

import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getOrderRow } from '../support/orderScreens';
import { startTapCounter } from '../support/tapCounter';

test('starting a ready order takes 1 tap', async ({ dealer, openApp }) => {
  const order = await bookOrder(
    dealer.worker,
    await createOrder(dealer),
    roundUpToBookingStep(new Date()),
  );
  const page = await openApp(dealer.worker);
  const counter = await startTapCounter(page);

  await tapButton(page, 'Start ABC123');

  await expect
    .poll(async () => (await getOrderDetail(dealer.worker, order)).order.status)
    .toBe('in_progress');
  expect(await counter.getTapCount()).toBe(1);
});

test('booking the next free slot takes 2 taps', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker);
  const counter = await startTapCounter(page);

  await tapButton(page, 'Book ABC123');
  await tapButton(page, 'Save');

  await expect
    .poll(async () => (await getOrderDetail(dealer.worker, order)).order.bookedStart)
    .not.toBeNull();
  expect(await counter.getTapCount()).toBe(2);
});

test('starting an unbooked order takes 2 taps', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker);
  const counter = await startTapCounter(page);

  await getOrderRow(page, 'ABC123').click();
  await tapButton(page, 'Start now');

  await expect
    .poll(async () => (await getOrderDetail(dealer.worker, order)).order.status)
    .toBe('in_progress');
  expect(await counter.getTapCount()).toBe(2);
});

test('finishing and checking out to the last used location takes 3 taps', async ({
  server,
  dealer,
  openApp,
}) => {
  const earlierVehicle = await insertVehicle(server, dealer.facility);
  await checkOutOrder(
    dealer.worker,
    await createOrder(dealer, { vehicleId: earlierVehicle.id, status: 'done' }),
    'Wash bay 2',
  );
  const order = await createOrder(dealer, { status: 'in_progress' });
  const page = await openApp(dealer.worker);
  const counter = await startTapCounter(page);

  await tapButton(page, 'Finish ABC123');
  await tapButton(page, 'Finish');
  await tapButton(page, 'Check out to Wash bay 2');

  await expect
    .poll(async () => (await getOrderDetail(dealer.worker, order)).order)
    .toMatchObject({ status: 'checked_out', vehicle: { locationText: 'Wash bay 2' } });
  expect(await counter.getTapCount()).toBe(3);
});
