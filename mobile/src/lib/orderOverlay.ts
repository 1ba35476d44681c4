import {
  getNextStatus,
  getWorkedSeconds,
  isOpenStatus,
  type Order,
  type User,
} from '@prepline/contract';

import type { DisplayedOrder } from './displayedTypes';
import {
  getUndeliveredStatusChanges,
  type ChecklistChange,
  type OutboxItem,
  type StatusChange,
} from './outboxItems';

export type Author = Pick<User, 'id' | 'displayName'>;

function applyStatusChange(order: Order, item: OutboxItem<StatusChange>, author: Author): Order {
  const status = getNextStatus(order, item.action);
  // A later version either includes this change already or conflicts with it.
  if (order.version !== item.version || status === null) return order;

  return {
    ...order,
    status,
    statusChangedAt: item.occurredAt,
    pauseReason: null,
    workedSeconds: getWorkedSeconds(order, new Date(item.occurredAt)),
    startedAt: item.action === 'start' ? item.occurredAt : order.startedAt,
    finishedAt: item.action === 'finish' ? item.occurredAt : order.finishedAt,
    closedAt: isOpenStatus(status) ? null : item.occurredAt,
    version: order.version + 1,
    changedById: author.id,
    changedByName: author.displayName,
  };
}

function applyChecklistChange(
  order: Order,
  item: OutboxItem<ChecklistChange>,
  author: Author,
): Order {
  const checklist = order.checklist.map((entry) => {
    const isCompleted = entry.completedAt !== null;
    if (entry.id !== item.checklistItemId || isCompleted === item.isCompleted) return entry;

    return item.isCompleted
      ? { ...entry, completedAt: item.occurredAt, completedByName: author.displayName }
      : { ...entry, completedAt: null, completedByName: null };
  });

  return { ...order, checklist };
}

/** Returns `order` itself when it already includes the item or the item does not apply to it. */
export function applyItemToOrder(order: Order, item: OutboxItem, author: Author): Order {
  if (item.orderId !== order.id || item.state === 'not_applied') return order;
  if (item.sentRevision !== null && order.revision >= item.sentRevision) return order;

  switch (item.kind) {
    case 'status':
      return applyStatusChange(order, item, author);
    case 'pause_reason':
      return order.version === item.version && order.pauseReason !== item.reason
        ? { ...order, pauseReason: item.reason }
        : order;
    case 'checklist':
      return applyChecklistChange(order, item, author);
    case 'note':
      return order.noteCount < item.expectedNoteCount
        ? { ...order, noteCount: order.noteCount + 1 }
        : order;
    case 'photo':
      return order;
  }
}

/** Returns `order` itself when no item changes it. */
export function applyOutboxToOrder(
  order: Order,
  items: readonly OutboxItem[],
  author: Author,
): DisplayedOrder {
  const changedOrder = items.reduce(
    (result, item) => applyItemToOrder(result, item, author),
    order,
  );
  const statusChanges = getUndeliveredStatusChanges(items, order.id);
  if (statusChanges.length === 0) return changedOrder;

  const hasFailed = statusChanges.some((item) => item.state === 'failed');
  return { ...changedOrder, statusDelivery: hasFailed ? 'failed' : 'pending' };
}

export type OrderListSelector = (
  orders: ReadonlyMap<string, Order>,
  items: readonly OutboxItem[],
  author: Author,
) => DisplayedOrder[];

/** Returns a selector whose orders keep their identity until they or their own items change. */
export function createOrderListSelector(): OrderListSelector {
  const results = new WeakMap<Order, { items: OutboxItem[]; displayedOrder: DisplayedOrder }>();

  return (orders, items, author) => {
    const changedOrderIds = new Set(items.map((item) => item.orderId));

    return Array.from(orders.values(), (order) => {
      if (!changedOrderIds.has(order.id)) return order;

      const orderItems = items.filter((item) => item.orderId === order.id);
      const previous = results.get(order);
      const isUnchanged =
        previous?.items.length === orderItems.length &&
        previous.items.every((item, index) => item === orderItems[index]);
      if (isUnchanged) return previous.displayedOrder;

      const displayedOrder = applyOutboxToOrder(order, orderItems, author);
      results.set(order, { items: orderItems, displayedOrder });
      return displayedOrder;
    });
  };
}
