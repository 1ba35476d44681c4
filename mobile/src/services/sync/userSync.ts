import type { Order } from '@prepline/contract';
import type { QueryClient } from '@tanstack/react-query';

import type { OutboxItem } from '@/lib/outboxItems';
import { hasErrorCode, isConnectionError, type RequestError } from '@/lib/requestError';
import { createCoalescedTask, ignoreError } from '@/lib/taskQueues';

import { createApi, type Api } from '../api/createApi';
import { removePostedDrafts } from '../noteDrafts';
import { queryKeys } from '../queryKeys';
import type { ServiceAdapters } from '../serviceAdapters';
import type { SessionClient } from '../session/sessionClient';
import {
  bindStoreToSession,
  selectIsOffline,
  type ConnectionState,
  type OrdersState,
  type OutboxState,
  type StateStore,
} from '../state';
import { createCacheStorage } from './cacheStorage';
import { createDetailCache, createEvictionRanking, type DetailCache } from './detailCache';
import { createDetailPrefetch } from './detailPrefetch';
import { createOrderCache, type OrderCache } from './orderCache';
import { createOrderListStorage } from './orderListStorage';
import { createOutbox, type OutboxController } from './outbox';
import { createOutboxStorage } from './outboxStorage';
import { createQuerySync, type QuerySync } from './querySync';

export interface Conflict {
  orderId: string | null;
  regNo: string;
}

interface UserSyncOptions {
  adapters: ServiceAdapters;
  userId: string;
  client: SessionClient;
  queryClient: QueryClient;
  ordersStore: StateStore<OrdersState>;
  outboxStore: StateStore<OutboxState>;
  connectionStore: StateStore<ConnectionState>;
  onFullSync(): void;
  onConflict(conflict: Conflict): void;
}

/** The caches and the outbox of one session. All its work ends when the session's signal aborts. */
export interface UserSync {
  api: Api;
  orderCache: OrderCache;
  detailCache: DetailCache;
  outbox: OutboxController;
  querySync: QuerySync;
  findListedOrder(orderId: string): Order | undefined;
  restore(): Promise<void>;
  /** Resolves after a sync that started after the call. A failure goes to the store's `syncError`. */
  syncOrders(): Promise<void>;
  reloadAfterRefusal(error: RequestError): Promise<void>;
  /** Resolves when the running sync, the detail fetches after it and their writes have ended. */
  waitUntilIdle(): Promise<void>;
}

export function createUserSync(options: UserSyncOptions): UserSync {
  const { adapters, userId, client, queryClient, connectionStore } = options;
  const { signal } = client;
  const api = createApi(client.sendRequest, adapters.photoFiles);
  const ordersStore = bindStoreToSession(options.ordersStore, signal);
  const outboxStore = bindStoreToSession(options.outboxStore, signal);

  const cache = createCacheStorage({
    storage: adapters.storage,
    userId,
    signal,
    getEvictionRank: createEvictionRanking(() => ordersStore.getState().orders),
  });
  const querySync = createQuerySync(queryClient, api.facilities, cache, signal);
  const orderCache = createOrderCache({
    ordersApi: api.orders,
    ordersStore,
    listStorage: createOrderListStorage(cache),
    clock: adapters.clock,
  });
  const detailCache = createDetailCache({
    ordersApi: api.orders,
    ordersStore,
    cache,
    onOrderReceived: orderCache.updateOrder,
    onAccessLost() {
      orderCache.requestFullSync();
      void syncOrders();
    },
  });

  const outboxStorage = createOutboxStorage({
    adapters,
    userId,
    signal,
    outboxStore,
    isOffline: () => selectIsOffline(connectionStore.getState()),
    evictCacheEntry: cache.evictEntry,
  });
  const outbox = createOutbox({
    adapters,
    api,
    signal,
    outboxStorage,
    outboxStore,
    isDeviceConnected: () => connectionStore.getState().isDeviceConnected,
    onSent(_item, order) {
      if (order) orderCache.updateOrder(order);
      void syncOrders();
    },
    onRefused({ orderId, regNo }, error) {
      if (error.code === 'version_conflict') options.onConflict({ orderId, regNo });
      void reloadAfterRefusal(error);
    },
  });
  const prefetchDetails = createDetailPrefetch({
    ordersStore,
    detailCache,
    waitForOutbox: outbox.waitUntilIdle,
  });

  let lastSync = Promise.resolve();
  let lastDetailRefresh: Promise<unknown> = Promise.resolve();

  /** Refreshes what shows `sentItems`, and only then takes them out of the overlay. */
  async function refreshDetails(sentItems: OutboxItem[]): Promise<void> {
    const photoItems = sentItems.filter((item) => item.kind === 'photo');
    const vehicleIds = [...new Set(photoItems.map((item) => item.vehicleId))];

    await detailCache.refreshOutdated(sentItems.flatMap((item) => item.orderId ?? []));
    if (sentItems.length === 0) return;

    for (const vehicleId of vehicleIds) {
      await queryClient.invalidateQueries({ queryKey: queryKeys.getVehicleKey(vehicleId) });
    }
    await orderCache.saveList();
    await outbox.removeItems((item) => sentItems.includes(item));
  }

  const runSync = createCoalescedTask(async () => {
    const sentItems = outbox.getItems().filter((item) => item.state === 'sent');
    const wasUnreachable = isConnectionError(ordersStore.getState().syncError);
    const { isFullSync } = await orderCache.fetchChanges();

    detailCache.pruneDetails(isFullSync);
    if (isFullSync) options.onFullSync();
    if (wasUnreachable) {
      outbox.restartExhaustedItems().catch(ignoreError);
      querySync.refetchStaleQueries();
    }
    lastDetailRefresh = Promise.allSettled([refreshDetails(sentItems), prefetchDetails()]);
  });

  function syncOrders(): Promise<void> {
    lastSync = runSync().catch(ignoreError);
    return lastSync;
  }

  function reloadAfterRefusal(error: RequestError): Promise<void> {
    if (hasErrorCode(error, 'forbidden', 'not_found')) orderCache.requestFullSync();
    return syncOrders();
  }

  return {
    api,
    orderCache,
    detailCache,
    outbox,
    querySync,
    syncOrders,
    reloadAfterRefusal,
    findListedOrder: (orderId) => ordersStore.getState().orders.get(orderId),

    async restore() {
      const [entries] = await Promise.all([cache.loadEntries(), outboxStorage.restoreItems()]);

      orderCache.restoreList(entries);
      detailCache.restoreDetails(entries);
      querySync.restoreQueries(entries);
      await removePostedDrafts(adapters.storage, userId, outbox.getItems());
    },

    async waitUntilIdle() {
      await lastSync;
      await lastDetailRefresh;
      await orderCache.saveList();
      await outboxStorage.waitUntilIdle();
      await cache.waitUntilIdle();
    },
  };
}
