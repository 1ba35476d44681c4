import { hasNoteContent, type Order } from '@prepline/contract';

import {
  getDependentItems,
  getUndeliveredStatusChanges,
  hasExhaustedAttempts,
  isUndelivered,
  type NewOutboxItem,
  type OutboxItem,
  type PhotoChange,
} from '@/lib/outboxItems';
import { RequestError } from '@/lib/requestError';

import { createOutboxSender, type OutboxSenderOptions } from './outboxSender';
import type { OutboxWriter } from './outboxStorage';

/** What screens do with the outbox. */
export interface Outbox {
  retryItem(itemId: string): Promise<void>;
  /** Removes the item, the items that depend on it, and their photo files. */
  discardItem(itemId: string): Promise<void>;
  /** Counts the other items that `discardItem` would remove. */
  countDependentItems(itemId: string): number;
  /** Sends without waiting for the backoff. Resolves when the queues are empty or have paused. */
  flush(): Promise<void>;
}

export interface OutboxController extends Outbox {
  getItems(): readonly OutboxItem[];
  /** Resolves when the items that `buildItems` returns for the current queue are durable. */
  enqueueItems(buildItems: (items: readonly OutboxItem[]) => NewOutboxItem[]): Promise<void>;
  removeItems(isRemoved: (item: OutboxItem) => boolean): Promise<void>;
  /** Gives the items that ran out of attempts a new set, and flushes. */
  restartExhaustedItems(): Promise<void>;
  /** Resolves to the version after the order's queued status changes, or null if it has none. */
  deliverStatusChanges(orderId: string): Promise<number | null>;
  waitUntilIdle(): Promise<void>;
}

export function createOutbox(options: OutboxSenderOptions): OutboxController {
  const { getItems, runExclusively } = options.outboxStorage;
  const sentVersions = new Map<string, number>();
  const sender = createOutboxSender({ ...options, onSent: handleSent });

  function handleSent(item: OutboxItem, order: Order | null): void {
    if (order) sentVersions.set(item.id, order.version);
    options.onSent(item, order);
  }

  function findItem(itemId: string): OutboxItem | undefined {
    return getItems().find((item) => item.id === itemId);
  }

  function restartItems(isRestarted: (item: OutboxItem) => boolean): Promise<void> {
    return runExclusively(async (writer) => {
      for (const item of getItems().filter(isRestarted)) {
        await writer.updateItem(item.id, { state: 'pending', attemptCount: 0, failureCode: null });
      }
    });
  }

  /** Colleagues would otherwise see a placeholder for a photo that never arrives. */
  async function detachFromNote(
    writer: OutboxWriter,
    photo: OutboxItem<PhotoChange>,
  ): Promise<void> {
    const note = photo.noteId === null ? undefined : findItem(photo.noteId);
    if (note?.kind !== 'note' || !isUndelivered(note)) return;

    const photoIds = note.photoIds.filter((photoId) => photoId !== photo.id);
    if (hasNoteContent(note.text, photoIds.length)) await writer.updateItem(note.id, { photoIds });
    else await writer.removeItem(note);
  }

  return {
    getItems,
    waitUntilIdle: sender.waitUntilIdle,

    async flush() {
      // Includes the items that are being queued or restarted at the time of the call.
      await options.outboxStorage.waitUntilIdle();
      await sender.flush();
    },

    async enqueueItems(buildItems) {
      await runExclusively((writer) => writer.addItems(buildItems(getItems())));
      sender.requestSend();
    },

    removeItems: (isRemoved) =>
      runExclusively(async (writer) => {
        for (const item of getItems().filter(isRemoved)) await writer.removeItem(item);
      }),

    async retryItem(itemId) {
      await restartItems((item) => item.id === itemId && item.state === 'failed');
      void sender.flush();
    },

    async restartExhaustedItems() {
      await restartItems(hasExhaustedAttempts);
      await sender.flush();
    },

    countDependentItems(itemId) {
      const item = findItem(itemId);
      return item ? getDependentItems(getItems(), item).length : 0;
    },

    async discardItem(itemId) {
      await runExclusively(async (writer) => {
        const item = findItem(itemId);
        if (!item) return;

        if (item.kind === 'photo') await detachFromNote(writer, item);

        // Last first: after a crash here, no item is left without the one that it depends on.
        for (const discarded of [item, ...getDependentItems(getItems(), item)].reverse()) {
          await writer.removeItem(discarded);
        }
      });
      void sender.flush();
    },

    async deliverStatusChanges(orderId) {
      // Waits for a change that is still being written to storage.
      const changes = await runExclusively(async () =>
        getUndeliveredStatusChanges(getItems(), orderId),
      );
      const lastChange = changes.at(-1);
      if (!lastChange) return null;

      await restartItems((item) => item.orderId === orderId && hasExhaustedAttempts(item));
      await sender.flushChanges();

      const version = sentVersions.get(lastChange.id);
      if (version !== undefined) return version;

      const [blockedChange] = getUndeliveredStatusChanges(getItems(), orderId);
      const code = blockedChange ? (blockedChange.failureCode ?? 'network') : 'version_conflict';
      throw new RequestError(code, `A queued status change of order ${orderId} was not applied`);
    },
  };
}
