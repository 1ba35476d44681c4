import type { Order, OrderDetail } from '@prepline/contract';

import type { Unsubscribe } from '@/device/connectivity';
import { sortOrdersByGroup } from '@/lib/orderList';
import type { OrderMap } from '@/lib/orderMerge';
import { hasErrorCode, type RequestError } from '@/lib/requestError';
import { createCoalescedTask, ignoreError } from '@/lib/taskQueues';

import { toRequestError } from '../api/errors';
import type { OrdersApi } from '../api/orders';
import type { OrdersState, StateStore } from '../state';
import type { CacheStorage } from './cacheStorage';

const ENTRY_PREFIX = 'detail:';

interface DetailCacheOptions {
  ordersApi: OrdersApi;
  ordersStore: StateStore<OrdersState>;
  cache: CacheStorage;
  onOrderReceived(order: Order): void;
  /** Called when the server refuses the detail of an order that is still listed. */
  onAccessLost(): void;
}

/** The last server state of order details, in memory and, as far as the budget allows, in storage. */
export interface DetailCache {
  restoreDetails(entries: ReadonlyMap<string, unknown>): void;
  /** Fetches the detail now, and has `refreshOutdated` keep it current until unsubscribed. */
  watchDetail(orderId: string): Unsubscribe;
  refreshDetail(orderId: string): Promise<void>;
  isCurrent(orderId: string): boolean;
  refreshIfOutdated(orderId: string): Promise<void>;
  /** Brings the watched details, and the cached ones among `orderIds`, up to the list's revisions. */
  refreshOutdated(orderIds: readonly string[]): Promise<void>;
  pruneDetails(isFullSync: boolean): void;
  removeNote(orderId: string, noteId: string): void;
}

/** Ranks details by group order, after every other cache entry. */
export function createEvictionRanking(getOrders: () => OrderMap): (name: string) => number {
  let rankedOrders: OrderMap | null = null;
  let ranks = new Map<string, number>();

  return (name) => {
    if (!name.startsWith(ENTRY_PREFIX)) return -1;

    if (rankedOrders !== getOrders()) {
      rankedOrders = getOrders();
      const sortedOrders = sortOrdersByGroup([...rankedOrders.values()]);
      ranks = new Map(sortedOrders.map((order, index) => [ENTRY_PREFIX + order.id, index]));
    }
    return ranks.get(name) ?? ranks.size;
  };
}

export function createDetailCache(options: DetailCacheOptions): DetailCache {
  const { ordersApi, ordersStore, cache } = options;
  const watchers = new Set<{ orderId: string }>();
  const fetchTasks = new Map<string, () => Promise<void>>();
  const forcedOrderIds = new Set<string>();

  function getWatchedIds(): string[] {
    return [...watchers].map((watcher) => watcher.orderId);
  }

  function setDetail(detail: OrderDetail): void {
    const details = new Map(ordersStore.getState().details).set(detail.order.id, detail);
    ordersStore.setState({ details });
    void cache.writeEntry(ENTRY_PREFIX + detail.order.id, detail);
  }

  function removeDetail(orderId: string): void {
    const details = new Map(ordersStore.getState().details);
    details.delete(orderId);
    ordersStore.setState({ details });
    void cache.removeEntry(ENTRY_PREFIX + orderId);
  }

  function setError(orderId: string, error: RequestError | null): void {
    const detailErrors = new Map(ordersStore.getState().detailErrors);

    if (error) detailErrors.set(orderId, error);
    else if (!detailErrors.delete(orderId)) return;
    ordersStore.setState({ detailErrors });
  }

  function isCurrent(orderId: string): boolean {
    const { orders, details, detailErrors } = ordersStore.getState();
    const detail = details.get(orderId);
    if (detailErrors.has(orderId)) return false;

    // A read-only detail of a listed order predates the membership that lists it.
    if (!detail || detail.isReadOnly) return false;
    return detail.order.revision === orders.get(orderId)?.revision;
  }

  async function fetchDetail(orderId: string): Promise<void> {
    const wasListed = ordersStore.getState().orders.has(orderId);

    try {
      const detail = await ordersApi.getOrderDetail(orderId);
      // A full sync during the request has removed the order, so the response is outdated.
      if (wasListed && !ordersStore.getState().orders.has(orderId)) return;

      options.onOrderReceived(detail.order);
      setDetail(detail);
      setError(orderId, null);
    } catch (error) {
      const isRepeated = hasErrorCode(
        ordersStore.getState().detailErrors.get(orderId),
        'forbidden',
        'not_found',
      );
      setError(orderId, toRequestError(error));
      if (!hasErrorCode(error, 'forbidden', 'not_found')) throw error;

      removeDetail(orderId);
      if (wasListed && !isRepeated) options.onAccessLost();
    }
  }

  function refreshIfOutdated(orderId: string): Promise<void> {
    const runTask =
      fetchTasks.get(orderId) ??
      createCoalescedTask(async () => {
        if (forcedOrderIds.delete(orderId) || !isCurrent(orderId)) await fetchDetail(orderId);
      });

    fetchTasks.set(orderId, runTask);
    return runTask();
  }

  function refreshDetail(orderId: string): Promise<void> {
    forcedOrderIds.add(orderId);
    setError(orderId, null);
    return refreshIfOutdated(orderId);
  }

  return {
    isCurrent,
    refreshDetail,
    refreshIfOutdated,

    restoreDetails(entries) {
      const details = [...entries]
        .filter(([name]) => name.startsWith(ENTRY_PREFIX))
        .map(([, value]) => value as OrderDetail);

      ordersStore.setState({
        details: new Map(details.map((detail) => [detail.order.id, detail])),
      });
    },

    watchDetail(orderId) {
      const watcher = { orderId };
      watchers.add(watcher);
      refreshDetail(orderId).catch(ignoreError);

      return () => void watchers.delete(watcher);
    },

    async refreshOutdated(orderIds) {
      const { details } = ordersStore.getState();
      const cachedIds = orderIds.filter((orderId) => details.has(orderId));

      await Promise.all([...new Set([...getWatchedIds(), ...cachedIds])].map(refreshIfOutdated));
    },

    pruneDetails(isFullSync) {
      const { orders, details } = ordersStore.getState();
      const listedVehicleIds = new Set(Array.from(orders.values(), (order) => order.vehicleId));
      const watchedIds = getWatchedIds();

      function isRetained({ order, isReadOnly }: OrderDetail): boolean {
        // The refresh that follows each sync removes a watched detail if access to it has ended.
        if (watchedIds.includes(order.id)) return true;
        if (!isFullSync) return listedVehicleIds.has(order.vehicleId);

        const listedOrder = orders.get(order.id);
        if (!listedOrder) return isReadOnly && listedVehicleIds.has(order.vehicleId);
        return !isReadOnly && order.revision <= listedOrder.revision;
      }

      for (const [orderId, detail] of details) {
        if (!isRetained(detail)) removeDetail(orderId);
      }
    },

    removeNote(orderId, noteId) {
      const detail = ordersStore.getState().details.get(orderId);
      if (!detail) return;

      setDetail({
        ...detail,
        notes: detail.notes.filter((note) => note.id !== noteId),
        photos: detail.photos.filter((photo) => photo.noteId !== noteId),
      });
    },
  };
}
