import type { Order } from '@prepline/contract';
import { differenceInSeconds } from 'date-fns';

import type { DeviceAdapters } from '@/device/adapters';
import {
  getDependentItems,
  isSendable,
  MAX_ATTEMPT_COUNT,
  type OutboxItem,
} from '@/lib/outboxItems';
import {
  hasErrorCode,
  isConnectionError,
  type FailureCode,
  type RequestError,
} from '@/lib/requestError';

import type { Api } from '../api/createApi';
import { TokenRefreshError, toRequestError } from '../api/errors';
import type { OutboxState, StateStore } from '../state';
import type { OutboxStorage } from './outboxStorage';
import { createRetryingWorker } from './retryingWorker';
import { sendOutboxItem } from './sendOutboxItem';

/** Failures that say nothing about the item, and so cost it no attempt. */
const PAUSING_CODES: FailureCode[] = [
  'session_ended',
  'unauthorized',
  'rate_limited',
  'unavailable',
];

/** After this long the user has moved on, and a brief conflict message would go unnoticed. */
const LATE_CONFLICT_SECONDS = 60;

export interface OutboxSenderOptions {
  adapters: Pick<DeviceAdapters, 'clock'>;
  api: Api;
  signal: AbortSignal;
  outboxStorage: OutboxStorage;
  outboxStore: StateStore<OutboxState>;
  isDeviceConnected(): boolean;
  /** `order` is the response of a change to an order. */
  onSent(item: OutboxItem, order: Order | null): void;
  /** Called after the server has refused an item for good. */
  onRefused(item: OutboxItem, error: RequestError): void;
}

/** Sends the outbox in two queues, so that a slow photo never delays a note or a status change. */
export interface OutboxSender {
  /** Sends what is pending, unless a queue is waiting to retry. */
  requestSend(): void;
  /** Sends without waiting for the backoff. Resolves when both queues are empty or have paused. */
  flush(): Promise<void>;
  /** Like `flush`, for everything except photos. */
  flushChanges(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createOutboxSender(options: OutboxSenderOptions): OutboxSender {
  const { api, outboxStorage, outboxStore, signal } = options;
  const { clock } = options.adapters;
  const changeWorker = createRetryingWorker(() => sendItems((kind) => kind !== 'photo'), signal);
  const photoWorker = createRetryingWorker(() => sendItems((kind) => kind === 'photo'), signal);

  async function recordSuccess(item: OutboxItem, order: Order | null): Promise<void> {
    await outboxStorage.runExclusively(async (writer) => {
      const nextChange = getDependentItems(outboxStorage.getItems(), item).find(
        (dependent) => dependent.kind === 'status',
      );
      if (order && nextChange && nextChange.version !== order.version) {
        await writer.updateItem(nextChange.id, { version: order.version });
      }

      const sentRevision = order?.revision ?? null;
      await writer.updateItem(item.id, { state: 'sent', failureCode: null, sentRevision });
    });

    options.onSent(item, order);
    if (item.kind === 'note') photoWorker.requestRun();
  }

  function dropConflictingChanges(item: OutboxItem): Promise<void> {
    return outboxStorage.runExclusively(async (writer) => {
      const changes = [item, ...getDependentItems(outboxStorage.getItems(), item)];
      const isLate = differenceInSeconds(clock.getTime(), item.occurredAt) > LATE_CONFLICT_SECONDS;

      // Last first: after a crash here, no change is left without the one that it follows.
      for (const change of changes.reverse()) {
        if (isLate || item.wasOffline || change.wasOffline) {
          const failureCode = 'version_conflict';
          await writer.updateItem(change.id, { state: 'not_applied', failureCode });
        } else {
          await writer.removeItem(change);
        }
      }
    });
  }

  function isPausingError(error: RequestError): boolean {
    if (error.code === 'network' && !options.isDeviceConnected()) return true;
    return PAUSING_CODES.includes(error.code) || error instanceof TokenRefreshError;
  }

  /** Rejects with `error` when the queue should retry the item after a delay. */
  async function recordFailure(item: OutboxItem, error: RequestError): Promise<void> {
    const isPausing = isPausingError(error);
    const isPermanent = !isPausing && !hasErrorCode(error, 'network', 'internal');
    const attemptCount = item.attemptCount + (isPausing || isPermanent ? 0 : 1);
    const hasFailed = isPermanent || attemptCount >= MAX_ATTEMPT_COUNT;

    if (error.code === 'version_conflict') {
      await dropConflictingChanges(item);
    } else {
      await outboxStorage.runExclusively((writer) =>
        writer.updateItem(item.id, {
          state: hasFailed ? 'failed' : 'pending',
          attemptCount,
          failureCode: error.code,
          wasOffline: item.wasOffline || isConnectionError(error),
        }),
      );
    }

    if (isPermanent) options.onRefused(item, error);
    if (!hasFailed) throw error;
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    const reportProgress = (progress: number): void =>
      outboxStore.setState({ upload: { photoId: item.id, progress } });

    try {
      await sendOutboxItem(api, item, clock.getTime(), reportProgress).then(
        (order) => recordSuccess(item, order),
        (error: unknown) => recordFailure(item, toRequestError(error)),
      );
    } finally {
      if (item.kind === 'photo') outboxStore.setState({ upload: null });
    }
  }

  async function sendItems(isQueueKind: (kind: OutboxItem['kind']) => boolean): Promise<void> {
    while (options.isDeviceConnected() && !signal.aborted) {
      const items = outboxStorage.getItems();
      const nextItem = items.find((item) => isQueueKind(item.kind) && isSendable(items, item));
      if (!nextItem) return;

      await sendItem(nextItem);
    }
  }

  return {
    flushChanges: changeWorker.runNow,

    requestSend() {
      changeWorker.requestRun();
      photoWorker.requestRun();
    },

    async flush() {
      await Promise.all([changeWorker.runNow(), photoWorker.runNow()]);
      await photoWorker.waitUntilIdle();
    },

    async waitUntilIdle() {
      await changeWorker.waitUntilIdle();
      await photoWorker.waitUntilIdle();
    },
  };
}
