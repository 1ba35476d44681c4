import type { Order, PauseReason } from '@prepline/contract';
import { beforeEach, expect, test } from 'vitest';

import { createDealerFixture, type DealerFixture } from '../../../../testing/dealerFixture';
import { changeStatus, createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { listEvents } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();
let fixture: DealerFixture;
let pausedOrder: Order;

beforeEach(async () => {
  fixture = await createDealerFixture(server);
  pausedOrder = await createOrder(fixture, { status: 'paused' });
});

function setReason(order: Order, reason: PauseReason | null): Promise<Order> {
  return fixture.worker.api.send('PUT', `/orders/${order.id}/pause-reason`, { reason });
}

test('a reason shows in the flow and the timeline', async () => {
  await setReason(pausedOrder, 'parts');

  const { flow, timeline } = await getOrderDetail(fixture.worker, pausedOrder);

  expect(flow[0]?.pauseReason).toBe('parts');
  expect(timeline[0]).toMatchObject({ type: 'pause_reason', toValue: 'parts' });
});

test('a reason leaves the version alone', async () => {
  expect((await setReason(pausedOrder, 'parts')).version).toBe(pausedOrder.version);
});

test('a reason can be cleared', async () => {
  await setReason(pausedOrder, 'parts');

  expect((await setReason(pausedOrder, null)).pauseReason).toBeNull();
});

test('the same reason twice is logged once', async () => {
  await setReason(pausedOrder, 'parts');
  await setReason(pausedOrder, 'parts');

  expect(await listEvents(fixture.worker, pausedOrder, 'pause_reason')).toHaveLength(1);
});

test('resuming clears the reason', async () => {
  await setReason(pausedOrder, 'break');

  expect((await changeStatus(fixture.worker, pausedOrder, 'resume')).pauseReason).toBeNull();
});

test('a reason that arrives after the pause is logged but not set', async () => {
  await changeStatus(fixture.coordinator, pausedOrder, 'resume');

  const order = await setReason(pausedOrder, 'approval');

  expect(order.pauseReason).toBeNull();
  expect(await listEvents(fixture.worker, order, 'pause_reason')).toHaveLength(1);
});

test('an order that has not started takes no reason', async () => {
  await expect(setReason(await createOrder(fixture), 'parts')).rejects.toThrow(
    'invalid_transition',
  );
});
