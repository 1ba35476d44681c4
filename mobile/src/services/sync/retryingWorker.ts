import { getBackoffDelayMs } from '@/lib/backoff';
import { createCoalescedTask } from '@/lib/taskQueues';

import { toRequestError } from '../api/errors';

export interface RetryingWorker {
  /** Runs the task unless a retry is already scheduled. */
  requestRun(): void;
  /** Runs the task without waiting for the backoff, though never before a `Retry-After`. Never rejects. */
  runNow(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** Runs `task` on request, and again with backoff while it rejects, until `signal` is aborted. */
export function createRetryingWorker(
  task: () => Promise<void>,
  signal: AbortSignal,
): RetryingWorker {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRateLimited = false;
  let failureCount = 0;
  let lastRun = Promise.resolve();

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    isRateLimited = false;
  }

  function scheduleRetry(error: unknown): void {
    const { retryAfterSeconds } = toRequestError(error);
    const delayMs = retryAfterSeconds ? retryAfterSeconds * 1_000 : getBackoffDelayMs(failureCount);

    failureCount += 1;
    isRateLimited = retryAfterSeconds !== undefined;
    retryTimer = setTimeout(() => {
      cancelRetry();
      requestRun();
    }, delayMs);
  }

  const runTask = createCoalescedTask(async () => {
    if (signal.aborted || retryTimer !== undefined) return;

    try {
      await task();
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) scheduleRetry(error);
    }
  });

  function requestRun(): void {
    lastRun = runTask();
  }

  signal.addEventListener('abort', cancelRetry);

  return {
    requestRun,
    waitUntilIdle: () => lastRun,

    runNow() {
      if (!isRateLimited) cancelRetry();
      requestRun();
      return lastRun;
    },
  };
}
