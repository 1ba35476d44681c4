import type { Order } from '@prepline/contract';

import { sortOrdersByGroup } from '@/lib/orderList';
import type { OrderMap } from '@/lib/orderMerge';

import { getByteCount, MAX_CACHE_BYTES, type CacheStorage } from './cacheStorage';

/** The list is split by order ID, so that one change rewrites one small value. */
const SHARD_COUNT = 32;
const MANIFEST_NAME = 'list:manifest';
const MAX_LIST_BYTES = MAX_CACHE_BYTES - 200_000;

interface Manifest {
  cursor: string | null;
  savedAt: string;
  shardNames: string[];
}

export interface StoredOrderList {
  orders: OrderMap;
  /** Null when the list may be incomplete, so that the next sync is a full one. */
  cursor: string | null;
  savedAt: Date;
}

export interface OrderListStorage {
  readList(entries: ReadonlyMap<string, unknown>): StoredOrderList | null;
  /** Calls must not overlap. */
  writeList(list: StoredOrderList): Promise<void>;
}

function splitIntoShards(orders: readonly Order[]): Map<string, Order[]> {
  const shards = new Map<string, Order[]>();

  for (const order of orders) {
    const name = `list:${parseInt(order.id.slice(-2), 16) % SHARD_COUNT}`;
    const shard = shards.get(name) ?? [];
    shard.push(order);
    shards.set(name, shard);
  }
  return shards;
}

export function createOrderListStorage(cache: CacheStorage): OrderListStorage {
  const storedShards = new Map<string, Order[]>();
  const orderByteCounts = new WeakMap<Order, number>();

  function getOrderByteCount(order: Order): number {
    const byteCount = orderByteCounts.get(order) ?? getByteCount(JSON.stringify(order));
    orderByteCounts.set(order, byteCount);
    return byteCount;
  }

  /** Leaves out orders from the last group first, when the list alone would exceed the budget. */
  function selectStorableOrders(orders: Order[]): Order[] {
    let byteCount = orders.reduce((sum, order) => sum + getOrderByteCount(order), 0);
    if (byteCount <= MAX_LIST_BYTES) return orders;

    const omittedOrders = new Set<Order>();
    for (const order of sortOrdersByGroup(orders).toReversed()) {
      if (byteCount <= MAX_LIST_BYTES) break;
      omittedOrders.add(order);
      byteCount -= getOrderByteCount(order);
    }
    return orders.filter((order) => !omittedOrders.has(order));
  }

  async function writeShard(name: string, shard: Order[]): Promise<boolean> {
    const storedShard = storedShards.get(name);
    const isUnchanged =
      storedShard?.length === shard.length &&
      storedShard.every((order, index) => order === shard[index]);
    if (isUnchanged && cache.hasEntry(name)) return true;

    const isWritten = await cache.writeEntry(name, shard);
    if (isWritten) storedShards.set(name, shard);
    return isWritten;
  }

  return {
    readList(entries) {
      const manifest = entries.get(MANIFEST_NAME) as Manifest | undefined;
      if (!manifest) return null;

      for (const name of manifest.shardNames.filter((shardName) => entries.has(shardName))) {
        storedShards.set(name, entries.get(name) as Order[]);
      }
      const isComplete = storedShards.size === manifest.shardNames.length;

      return {
        orders: new Map([...storedShards.values()].flat().map((order) => [order.id, order])),
        cursor: isComplete ? manifest.cursor : null,
        savedAt: new Date(manifest.savedAt),
      };
    },

    async writeList({ orders, cursor, savedAt }) {
      const storableOrders = selectStorableOrders([...orders.values()]);
      const shards = splitIntoShards(storableOrders);
      let isComplete = storableOrders.length === orders.size;

      for (const [name, shard] of shards) {
        if (!(await writeShard(name, shard))) isComplete = false;
      }

      // The cursor is written after the rows: rows ahead of it are merged again, rows behind it never.
      const manifest: Manifest = {
        cursor: isComplete ? cursor : null,
        savedAt: savedAt.toISOString(),
        shardNames: [...shards.keys()],
      };
      await cache.writeEntry(MANIFEST_NAME, manifest);

      for (const name of [...storedShards.keys()].filter((shardName) => !shards.has(shardName))) {
        storedShards.delete(name);
        await cache.removeEntry(name);
      }
    },
  };
}
