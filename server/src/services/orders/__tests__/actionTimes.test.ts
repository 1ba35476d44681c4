import type { DeviceTimes, Order, StatusAction } from '@prepline/contract';
import { beforeEach, expect, test } from 'vitest';

import { createDealerFixture, type DealerFixture } from '../../../../testing/dealerFixture';
import { bookOrder, checkOutOrder, createOrder } from '../../../../testing/orderFixture';
import { listEvents, reloadOrder } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { promoteDueOrders } from '../../../jobs/promoteDueOrders';

const server = await startSuiteServer();
let fixture: DealerFixture;
let bookedOrder: Order;

const getTime = (clockTime: string) => `2030-05-06T${clockTime}:00.000Z`;

beforeEach(async () => {
  server.clock.setTime(getTime('08:00'));
  fixture = await createDealerFixture(server);
  bookedOrder = await bookOrder(
    fixture.worker,
    await createOrder(fixture),
    new Date(getTime('09:00')),
  );
});

function sendActionAt(
  serverTime: string,
  order: Order,
  action: StatusAction,
  deviceTimes: DeviceTimes = {},
): Promise<Order> {
  server.clock.setTime(getTime(serverTime));
  return fixture.worker.api.send('PATCH', `/orders/${order.id}`, {
    action,
    version: order.version,
    ...deviceTimes,
  });
}

test('worked time excludes pauses', async () => {
  const started = await sendActionAt('09:00', bookedOrder, 'start');
  const paused = await sendActionAt('09:20', started, 'pause');
  const resumed = await sendActionAt('09:50', paused, 'resume');

  const finished = await sendActionAt('10:40', resumed, 'finish');

  expect(finished.workedSeconds).toBe(70 * 60);
});

test('resuming keeps the time of the first start', async () => {
  const paused = await sendActionAt(
    '09:20',
    await sendActionAt('09:00', bookedOrder, 'start'),
    'pause',
  );

  expect((await sendActionAt('09:50', paused, 'resume')).startedAt).toBe(getTime('09:00'));
});

test("a queued start is corrected by the offset of the phone's clock", async () => {
  const deviceTimes = { occurredAt: getTime('12:00'), sentAt: getTime('12:30') };

  const order = await sendActionAt('09:30', bookedOrder, 'start', deviceTimes);

  expect(order.startedAt).toBe(getTime('09:00'));
});

test('a queued finish dates the order and its event', async () => {
  const started = await sendActionAt('09:00', bookedOrder, 'start');

  const order = await sendActionAt('11:00', started, 'finish', { occurredAt: getTime('10:00') });

  const [event] = await listEvents(fixture.worker, order, 'status');
  expect([order.finishedAt, order.closedAt, event?.at]).toEqual(Array(3).fill(getTime('10:00')));
});

test("an action is dated no later than the server's time", async () => {
  const order = await sendActionAt('09:00', bookedOrder, 'start', { occurredAt: getTime('15:00') });

  expect(order.startedAt).toBe(getTime('09:00'));
});

test('a start is dated no earlier than the booking was made', async () => {
  const order = await sendActionAt('09:00', bookedOrder, 'start', { occurredAt: getTime('06:00') });

  expect(order.startedAt).toBe(getTime('08:00'));
});

test('a pause is dated no earlier than the start', async () => {
  const started = await sendActionAt('09:00', bookedOrder, 'start');

  const order = await sendActionAt('10:00', started, 'pause', { occurredAt: getTime('08:30') });

  expect(order.statusChangedAt).toBe(getTime('09:00'));
});

test('a start queued before the order became ready keeps its version and its time', async () => {
  server.clock.setTime(getTime('08:45'));
  await promoteDueOrders(server.context);

  const order = await sendActionAt('09:00', bookedOrder, 'start', { occurredAt: getTime('08:40') });

  expect(order).toMatchObject({ status: 'in_progress', startedAt: getTime('08:40') });
});

test("a dependent released by a queued finish is dated at the server's time", async () => {
  const dependent = await createOrder(fixture, { dependsOnId: bookedOrder.id });
  const started = await sendActionAt('09:00', bookedOrder, 'start');

  await sendActionAt('11:00', started, 'finish', { occurredAt: getTime('10:00') });

  expect((await reloadOrder(fixture.worker, dependent)).statusChangedAt).toBe(getTime('11:00'));
});

test('a check-out leaves the closing time at the finish', async () => {
  const started = await sendActionAt('09:00', bookedOrder, 'start');
  const finished = await sendActionAt('10:00', started, 'finish');
  server.clock.setTime(getTime('12:00'));

  expect((await checkOutOrder(fixture.worker, finished, 'Lot B')).closedAt).toBe(getTime('10:00'));
});
