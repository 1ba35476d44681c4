import { getRetentionStart, type Order } from '@prepline/contract';

export type OrderMap = ReadonlyMap<string, Order>;

/** Adds new orders and replaces older revisions. Returns `orders` itself when nothing changes. */
export function mergeOrders(orders: OrderMap, receivedOrders: readonly Order[]): OrderMap {
  const newerOrders = receivedOrders.filter(
    (order) => order.revision > (orders.get(order.id)?.revision ?? -1),
  );
  if (newerOrders.length === 0) return orders;

  return new Map([...orders, ...newerOrders.map((order) => [order.id, order] as const)]);
}

/**
 * Replaces the list with a full sync. A write that was answered during the request, and so is in
 * `orders` but not in `ordersAtRequest`, may be newer than `receivedOrders` and is kept.
 */
export function replaceOrders(
  orders: OrderMap,
  ordersAtRequest: OrderMap,
  receivedOrders: readonly Order[],
): OrderMap {
  const replacedOrders = new Map(receivedOrders.map((order) => [order.id, order]));
  const writtenOrders = [...orders.values()].filter((order) => {
    const orderAtRequest = ordersAtRequest.get(order.id);
    return order !== orderAtRequest && (!orderAtRequest || replacedOrders.has(order.id));
  });

  return mergeOrders(replacedOrders, writtenOrders);
}

/** Returns `orders` itself when no order was closed before the retention period. */
export function pruneClosedOrders(orders: OrderMap, now: Date): OrderMap {
  const retentionStart = getRetentionStart(now);
  const retainedEntries = [...orders].filter(
    ([, order]) => order.closedAt === null || new Date(order.closedAt) >= retentionStart,
  );

  return retainedEntries.length === orders.size ? orders : new Map(retainedEntries);
}
