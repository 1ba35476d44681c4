import type { Order } from '@prepline/contract';
import { buildOrder, NOW } from '@prepline/mobile/testing/builders';
import { subDays, subMinutes } from 'date-fns';

import { mergeOrders, pruneClosedOrders, replaceOrders, type OrderMap } from '../orderMerge';

const order = buildOrder({ revision: 10 });

function toMap(...orders: Order[]): OrderMap {
  return new Map(orders.map((entry) => [entry.id, entry]));
}

test.each([
  [9, 10],
  [11, 11],
])('merging revision %i into revision 10 leaves %i', (revision, expectedRevision) => {
  const orders = mergeOrders(toMap(order), [{ ...order, revision }]);

  expect(orders.get(order.id)?.revision).toBe(expectedRevision);
});

describe('a full sync', () => {
  test('drops the orders that it does not contain', () => {
    expect(replaceOrders(toMap(order), toMap(order), []).size).toBe(0);
  });

  test('replaces a higher revision after the server was restored from a backup', () => {
    const restoredOrder = { ...order, revision: 2 };

    expect(replaceOrders(toMap(order), toMap(order), [restoredOrder])).toEqual(
      toMap(restoredOrder),
    );
  });

  test('keeps a newer revision that arrived during its request', () => {
    const writtenOrder = { ...order, revision: 11 };

    expect(replaceOrders(toMap(writtenOrder), toMap(order), [order])).toEqual(toMap(writtenOrder));
  });

  test('keeps an order that was created during its request', () => {
    expect(replaceOrders(toMap(order), toMap(), [])).toEqual(toMap(order));
  });
});

test.each([
  [0, 1],
  [1, 0],
])('an order closed 7 days and %i minutes ago leaves %i in the list', (minutes, orderCount) => {
  const closedAt = subMinutes(subDays(NOW, 7), minutes).toISOString();

  expect(pruneClosedOrders(toMap({ ...order, closedAt }), NOW).size).toBe(orderCount);
});
