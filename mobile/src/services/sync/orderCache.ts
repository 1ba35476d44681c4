import type { Order } from '@prepline/contract';

import type { Clock } from '@/device/adapters';
import { mergeOrders, pruneClosedOrders, replaceOrders } from '@/lib/orderMerge';
import { createCoalescedTask } from '@/lib/taskQueues';

import { toRequestError } from '../api/errors';
import type { OrdersApi } from '../api/orders';
import type { OrdersState, StateStore } from '../state';
import type { OrderListStorage } from './orderListStorage';

interface OrderCacheOptions {
  ordersApi: OrdersApi;
  ordersStore: StateStore<OrdersState>;
  listStorage: OrderListStorage;
  clock: Clock;
}

/** The last server state of the order list. */
export interface OrderCache {
  restoreList(entries: ReadonlyMap<string, unknown>): void;
  /** Fetches the changes since the cursor. Calls must not overlap. */
  fetchChanges(): Promise<{ isFullSync: boolean }>;
  /** Makes the next `fetchChanges` a full sync. */
  requestFullSync(): void;
  addOrder(order: Order): void;
  /** Ignores an order that is not listed, so that a late response cannot bring it back. */
  updateOrder(order: Order): void;
  /** Resolves when the current list has been written, as far as storage allows. */
  saveList(): Promise<void>;
}

export function createOrderCache(options: OrderCacheOptions): OrderCache {
  const { ordersApi, ordersStore, listStorage, clock } = options;
  let cursor: string | null = null;
  let isFullSyncRequested = false;

  const saveList = createCoalescedTask(async () => {
    const { orders, savedAt } = ordersStore.getState();
    if (savedAt) await listStorage.writeList({ orders, cursor, savedAt });
  });

  function addOrder(order: Order): void {
    const { orders } = ordersStore.getState();
    const mergedOrders = mergeOrders(orders, [order]);
    if (mergedOrders === orders) return;

    ordersStore.setState({ orders: mergedOrders });
    void saveList();
  }

  async function fetchChanges(): Promise<{ isFullSync: boolean }> {
    const { orders: ordersAtRequest, savedAt } = ordersStore.getState();
    // A clock that was ahead has pruned closed orders too early, and no delta repeats them.
    const wasClockAhead = savedAt !== null && savedAt > clock.getTime();

    if (isFullSyncRequested || wasClockAhead) cursor = null;
    isFullSyncRequested = false;

    const response = await ordersApi.listOrders(cursor ?? undefined).catch((error: unknown) => {
      const orders = pruneClosedOrders(ordersStore.getState().orders, clock.getTime());
      ordersStore.setState({ orders, syncError: toRequestError(error) });
      throw error;
    });

    const { orders } = ordersStore.getState();
    const now = clock.getTime();
    const syncedOrders = response.isFullSync
      ? replaceOrders(orders, ordersAtRequest, response.orders)
      : mergeOrders(orders, response.orders);

    cursor = response.cursor;
    ordersStore.setState({
      orders: pruneClosedOrders(syncedOrders, now),
      savedAt: now,
      syncError: null,
    });
    void saveList();
    return { isFullSync: response.isFullSync };
  }

  return {
    fetchChanges,
    addOrder,
    saveList,

    restoreList(entries) {
      const list = listStorage.readList(entries);
      if (!list) return;

      cursor = list.cursor;
      const orders = pruneClosedOrders(list.orders, clock.getTime());
      ordersStore.setState({ orders, savedAt: list.savedAt });
    },

    requestFullSync() {
      isFullSyncRequested = true;
    },

    updateOrder(order) {
      if (ordersStore.getState().orders.has(order.id)) addOrder(order);
    },
  };
}
