import { isOpenStatus } from '@prepline/contract';

import { sortOrdersByGroup } from '@/lib/orderList';
import { hasErrorCode } from '@/lib/requestError';
import { createCoalescedTask } from '@/lib/taskQueues';

import type { OrdersState, StateStore } from '../state';
import type { DetailCache } from './detailCache';

const PREFETCHED_DETAIL_COUNT = 200;

interface PrefetchOptions {
  ordersStore: StateStore<OrdersState>;
  detailCache: DetailCache;
  waitForOutbox(): Promise<void>;
}

/** Returns a task that fetches, one at a time, the outdated details of the first open orders. */
export function createDetailPrefetch(options: PrefetchOptions): () => Promise<void> {
  const { ordersStore, detailCache } = options;

  return createCoalescedTask(async () => {
    const openOrders = [...ordersStore.getState().orders.values()].filter((order) =>
      isOpenStatus(order.status),
    );

    for (const { id } of sortOrdersByGroup(openOrders).slice(0, PREFETCHED_DETAIL_COUNT)) {
      if (detailCache.isCurrent(id)) continue;

      await options.waitForOutbox();
      if (!ordersStore.getState().orders.has(id)) continue;

      await detailCache.refreshIfOutdated(id).catch((error: unknown) => {
        // A server error may concern this order alone; any other failure would repeat for the next.
        if (!hasErrorCode(error, 'internal')) throw error;
      });
    }
  });
}
