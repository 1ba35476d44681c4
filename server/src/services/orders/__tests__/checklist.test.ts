import type { CompleteChecklistItemInput, Order } from '@prepline/contract';
import { beforeEach, expect, test } from 'vitest';

import {
  createDealerFixture,
  type DealerFixture,
  type TestUser,
} from '../../../../testing/dealerFixture';
import { createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { editOrder, reloadOrder } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();
let fixture: DealerFixture;
let order: Order;

beforeEach(async () => {
  server.clock.setTime('2030-05-06T08:00:00Z');
  fixture = await createDealerFixture(server);
  order = await createOrder(fixture, { checklist: ['Oil', 'Brakes', 'Lights'] });
});

function updateItem(
  user: TestUser,
  itemIndex: number,
  input: CompleteChecklistItemInput = { isCompleted: true },
): Promise<Order> {
  const path = `/orders/${order.id}/checklist/${order.checklist[itemIndex]?.id}`;
  return user.api.send('PUT', path, input);
}

test('completing an item records who did it and when', async () => {
  server.clock.setTime('2030-05-06T10:00:00Z');
  const input = { isCompleted: true, occurredAt: '2030-05-06T09:00:00Z' };

  const { checklist } = await updateItem(fixture.worker, 1, input);

  expect(checklist).toMatchObject([
    { label: 'Oil', completedAt: null },
    { label: 'Brakes', completedAt: '2030-05-06T09:00:00.000Z', completedByName: 'Sara Lind' },
    { label: 'Lights', completedAt: null },
  ]);
});

test('completing an item leaves the version alone', async () => {
  expect((await updateItem(fixture.worker, 0)).version).toBe(order.version);
});

test('two colleagues complete different items without a conflict', async () => {
  await Promise.all([updateItem(fixture.worker, 0), updateItem(fixture.coordinator, 1)]);

  const { checklist } = await reloadOrder(fixture.worker, order);

  expect(checklist.map((item) => item.completedByName)).toEqual(['Sara Lind', 'Omar Berg', null]);
});

test('an item completed twice keeps the first colleague', async () => {
  await updateItem(fixture.worker, 0);

  const { checklist } = await updateItem(fixture.coordinator, 0);

  expect(checklist[0]?.completedByName).toBe('Sara Lind');
});

test('reopening an item clears its completion', async () => {
  await updateItem(fixture.worker, 0);

  const { checklist } = await updateItem(fixture.worker, 0, { isCompleted: false });

  expect(checklist[0]).toMatchObject({ completedAt: null, completedByName: null });
});

test('completing and reopening are logged with the label', async () => {
  await updateItem(fixture.worker, 0);
  await updateItem(fixture.worker, 0, { isCompleted: false });

  const { timeline } = await getOrderDetail(fixture.worker, order);

  expect(timeline.slice(0, 2)).toMatchObject([
    { type: 'checklist_reopened', toValue: 'Oil' },
    { type: 'checklist_completed', toValue: 'Oil' },
  ]);
});

test("another order's item is a 404", async () => {
  const otherOrder = await createOrder(fixture);
  const path = `/orders/${otherOrder.id}/checklist/${order.checklist[0]?.id}`;

  expect((await fixture.worker.api.request('PUT', path, { isCompleted: true })).status).toBe(404);
});

test('an edit keeps the ID and the completion of an unchanged label', async () => {
  await updateItem(fixture.worker, 1);

  const { checklist } = await editOrder(fixture.coordinator, order, {
    checklist: ['Tyres', 'Brakes', 'Brakes'],
  });

  expect(checklist).toMatchObject([
    { label: 'Tyres', completedByName: null },
    { label: 'Brakes', completedByName: 'Sara Lind', id: order.checklist[1]?.id },
    { label: 'Brakes', completedByName: null },
  ]);
});
