import type { Order } from '@prepline/contract';
import { beforeEach, expect, test } from 'vitest';

import { createDealerFixture, type DealerFixture } from '../../../testing/dealerFixture';
import { bookOrder, createOrder } from '../../../testing/orderFixture';
import {
  insertOrderBefore,
  listNotices,
  reloadOrder,
  syncOrders,
} from '../../../testing/orderRequests';
import { startSuiteServer } from '../../../testing/suiteServer';
import { createServer } from '../../createServer';
import { promoteDueOrders } from '../promoteDueOrders';

const server = await startSuiteServer();
let fixture: DealerFixture;
let order: Order;

beforeEach(async () => {
  server.clock.setTime('2030-05-06T08:00:00Z');
  fixture = await createDealerFixture(server);
  order = await bookOrder(
    fixture.worker,
    await createOrder(fixture),
    new Date('2030-05-06T10:00Z'),
  );
});

async function promoteAt(time: string): Promise<Order> {
  server.clock.setTime(time);
  await promoteDueOrders(server.context);
  return reloadOrder(fixture.worker, order);
}

test.each([
  ['2030-05-06T09:44:59Z', 'booked'],
  ['2030-05-06T09:45:00Z', 'ready'],
  ['2030-05-09T12:00:00Z', 'ready'],
])('at %s an order booked for 10:00 is %s', async (time, expectedStatus) => {
  expect((await promoteAt(time)).status).toBe(expectedStatus);
});

test('a promotion leaves the version alone', async () => {
  expect((await promoteAt('2030-05-06T09:45:00Z')).version).toBe(order.version);
});

test('a promotion is in the next delta', async () => {
  const { cursor } = await syncOrders(fixture.worker);

  await promoteAt('2030-05-06T09:45:00Z');

  expect((await syncOrders(fixture.worker, cursor)).orders).toMatchObject([{ status: 'ready' }]);
});

test('an order with an unfinished dependency stays booked', async () => {
  await insertOrderBefore(fixture.coordinator, order);

  expect((await promoteAt('2030-05-06T10:00:00Z')).status).toBe('booked');
});

test('simultaneous runs give one ready notice', async () => {
  server.clock.setTime('2030-05-06T09:45:00Z');

  await Promise.all([promoteDueOrders(server.context), promoteDueOrders(server.context)]);

  expect(await listNotices(fixture.worker)).toMatchObject([
    { kind: 'ready' },
    { kind: 'bookable' },
  ]);
});

test('a starting server promotes what came due during the downtime', async ({ onTestFinished }) => {
  server.clock.setTime('2030-05-06T11:00:00Z');
  const restartedServer = await createServer(server.context.config, server.context);
  onTestFinished(() => restartedServer.app.close());

  await restartedServer.start();

  await expect.poll(() => reloadOrder(fixture.worker, order)).toMatchObject({ status: 'ready' });
});
