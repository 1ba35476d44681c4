import type { DeviceAdapters } from '@/device/adapters';
import type { DeliveryStatus, NewOutboxItem, OutboxItem } from '@/lib/outboxItems';
import { RequestError } from '@/lib/requestError';
import { createSerialQueue, ignoreError } from '@/lib/taskQueues';

import { createSessionEndedError } from '../api/errors';
import type { OutboxState, StateStore } from '../state';
import { getUserStorageKey } from '../storageKeys';
import { decodeStoredValue, encodeStoredValue, listKeys } from '../storedValues';

/** A new version needs a migration in `restoreItems`: unlike the cache, items cannot be fetched again. */
const OUTBOX_FORMAT_VERSION = 1;

export type ItemChanges = Partial<DeliveryStatus> & { version?: number; photoIds?: string[] };

interface OutboxStorageOptions {
  adapters: Pick<DeviceAdapters, 'storage' | 'photoFiles' | 'clock' | 'crashReporter'>;
  userId: string;
  signal: AbortSignal;
  outboxStore: StateStore<OutboxState>;
  isOffline(): boolean;
  /** Resolves to false when the cache has nothing left to evict. */
  evictCacheEntry(): Promise<boolean>;
}

/** The writes of one `runExclusively` call. Each reaches storage before the store shows it. */
export interface OutboxWriter {
  /** Adds all or none, and skips IDs that are queued already. */
  addItems(newItems: NewOutboxItem[]): Promise<void>;
  /** Does nothing when the item has been removed. */
  updateItem(itemId: string, changes: ItemChanges): Promise<void>;
  removeItem(item: OutboxItem): Promise<void>;
}

/** One user's outbox items, one storage key each. */
export interface OutboxStorage {
  restoreItems(): Promise<void>;
  getItems(): readonly OutboxItem[];
  /** Runs `task` while nothing else changes the outbox. Rejects once the session has ended. */
  runExclusively<Result>(task: (writer: OutboxWriter) => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

export function createOutboxStorage(options: OutboxStorageOptions): OutboxStorage {
  const { storage, photoFiles, clock, crashReporter } = options.adapters;
  const prefix = getUserStorageKey(options.userId, 'outbox');
  const enqueueTask = createSerialQueue();
  let items: readonly OutboxItem[] = [];

  function publishItems(changedItems: readonly OutboxItem[]): void {
    items = changedItems;
    options.outboxStore.setState({ items });
  }

  /** Uses one storage call, so that a killed app never finds a note without its photos. */
  async function writeItems(writtenItems: OutboxItem[]): Promise<void> {
    const entries = writtenItems.map(
      (item) => [prefix + item.id, encodeStoredValue(OUTBOX_FORMAT_VERSION, item)] as const,
    );

    try {
      await storage.multiSet(entries);
    } catch (cause) {
      if (await options.evictCacheEntry()) return writeItems(writtenItems);

      const itemIds = writtenItems.map((item) => item.id).join(', ');
      throw new RequestError('storage_full', `Outbox items ${itemIds} were not stored`, { cause });
    }
  }

  async function readItem(key: string): Promise<OutboxItem[]> {
    const text = await storage.getItem(key).catch(() => null);
    const item = decodeStoredValue<OutboxItem>(OUTBOX_FORMAT_VERSION, text);
    if (item) return [{ ...item, wasOffline: true }];

    crashReporter.recordError(new Error(`The outbox value at ${key} is unreadable`));
    return [];
  }

  const writer: OutboxWriter = {
    async addItems(newItems) {
      const firstSequence = (items.at(-1)?.sequence ?? 0) + 1;
      const addedItems = newItems
        .filter((newItem) => !items.some((item) => item.id === newItem.id))
        .map((newItem, index): OutboxItem => ({
          ...newItem,
          sequence: firstSequence + index,
          occurredAt: clock.getTime().toISOString(),
          state: 'pending',
          attemptCount: 0,
          failureCode: null,
          wasOffline: options.isOffline(),
          sentRevision: null,
        }));
      if (addedItems.length === 0) return;

      try {
        await writeItems(addedItems);
      } catch (error) {
        // On a full disk, iOS removes the keys from memory and then rejects.
        await storage.multiRemove(addedItems.map((item) => prefix + item.id)).catch(ignoreError);
        throw error;
      }
      publishItems([...items, ...addedItems]);
    },

    async updateItem(itemId, changes) {
      const item = items.find(({ id }) => id === itemId);
      if (!item) return;

      const changedItem = { ...item, ...changes };
      // A full disk must not stop the queue. The older stored state at worst repeats a request.
      await writeItems([changedItem]).catch((error: unknown) => crashReporter.recordError(error));
      publishItems(items.map((other) => (other === item ? changedItem : other)));
    },

    async removeItem(item) {
      // The file goes first: on a full disk, iOS cannot remove a key until there is room.
      if (item.kind === 'photo') await photoFiles.deletePhoto(item.id);
      await storage.removeItem(prefix + item.id);
      publishItems(items.filter(({ id }) => id !== item.id));
    },
  };

  return {
    getItems: () => items,
    waitUntilIdle: () => enqueueTask(() => Promise.resolve()),

    async restoreItems() {
      const storedItems = await Promise.all((await listKeys(storage, prefix)).map(readItem));
      publishItems(storedItems.flat().sort((first, second) => first.sequence - second.sequence));
    },

    runExclusively(task) {
      if (options.signal.aborted) return Promise.reject(createSessionEndedError());
      return enqueueTask(() => task(writer));
    },
  };
}
