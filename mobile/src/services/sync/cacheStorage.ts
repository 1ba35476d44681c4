import type { KeyValueStorage } from '@/device/storage';
import { createSerialQueue, ignoreError } from '@/lib/taskQueues';

import { getUserStorageKey } from '../storageKeys';
import { decodeStoredValue, encodeStoredValue, listKeys } from '../storedValues';

/** Android's storage holds 6 MB in all; the other half is left to the outbox and drafts. */
export const MAX_CACHE_BYTES = 2_900_000;
/** Android cannot read a value above about 2 MB. */
const MAX_VALUE_BYTES = 1_000_000;
/** Increment when a cached type changes. Entries of another version are fetched again. */
const CACHE_FORMAT_VERSION = 1;

export function getByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

interface CacheStorageOptions {
  storage: KeyValueStorage;
  userId: string;
  signal: AbortSignal;
  /** Entries with a higher rank are evicted first. */
  getEvictionRank(name: string): number;
}

/** One user's cache entries, kept within `MAX_CACHE_BYTES`. */
export interface CacheStorage {
  /** Resolves to every readable entry by name, and deletes the others. */
  loadEntries(): Promise<Map<string, unknown>>;
  hasEntry(name: string): boolean;
  /** Evicts entries of a higher rank as needed. Resolves to false when that is not enough. */
  writeEntry(name: string, value: unknown): Promise<boolean>;
  removeEntry(name: string): Promise<void>;
  /** Evicts the entry with the highest rank. Resolves to false when none is left. */
  evictEntry(): Promise<boolean>;
  waitUntilIdle(): Promise<void>;
}

export function createCacheStorage(options: CacheStorageOptions): CacheStorage {
  const { storage, signal, getEvictionRank } = options;
  const prefix = getUserStorageKey(options.userId, 'cache');
  const byteCounts = new Map<string, number>();
  const enqueueWrite = createSerialQueue();

  async function removeEntry(name: string): Promise<void> {
    byteCounts.delete(name);
    await storage.removeItem(prefix + name).catch(ignoreError);
  }

  async function evictEntryAbove(minimumRank: number): Promise<boolean> {
    const [lastName] = [...byteCounts.keys()]
      .filter((name) => getEvictionRank(name) > minimumRank)
      .sort((first, second) => getEvictionRank(second) - getEvictionRank(first));
    if (lastName === undefined || signal.aborted) return false;

    await removeEntry(lastName);
    return true;
  }

  async function tryWrite(name: string, text: string, byteCount: number): Promise<boolean> {
    const usedBytes = [...byteCounts.values()].reduce((sum, count) => sum + count, 0);
    const addedBytes = byteCount - (byteCounts.get(name) ?? 0);
    if (signal.aborted || usedBytes + addedBytes > MAX_CACHE_BYTES) return false;

    try {
      await storage.setItem(prefix + name, text);
      byteCounts.set(name, byteCount);
      return true;
    } catch {
      return false;
    }
  }

  async function writeEntry(name: string, value: unknown): Promise<boolean> {
    const text = encodeStoredValue(CACHE_FORMAT_VERSION, value);
    const byteCount = getByteCount(prefix + name + text);
    if (byteCount > MAX_VALUE_BYTES) return false;

    while (!(await tryWrite(name, text, byteCount))) {
      if (!(await evictEntryAbove(getEvictionRank(name)))) return false;
    }
    return true;
  }

  async function loadEntries(): Promise<Map<string, unknown>> {
    const entries = new Map<string, unknown>();

    async function loadEntry(key: string): Promise<void> {
      const name = key.slice(prefix.length);
      const text = await storage.getItem(key).catch(() => null);
      const value = decodeStoredValue(CACHE_FORMAT_VERSION, text);
      if (value === null) return removeEntry(name);

      entries.set(name, value);
      byteCounts.set(name, getByteCount(key + text));
    }

    await Promise.all((await listKeys(storage, prefix)).map(loadEntry));
    return entries;
  }

  return {
    loadEntries,
    hasEntry: (name) => byteCounts.has(name),
    writeEntry: (name, value) => enqueueWrite(() => writeEntry(name, value)),
    removeEntry: (name) => enqueueWrite(() => removeEntry(name)),
    evictEntry: () => enqueueWrite(() => evictEntryAbove(-Infinity)),
    waitUntilIdle: () => enqueueWrite(() => Promise.resolve()),
  };
}
