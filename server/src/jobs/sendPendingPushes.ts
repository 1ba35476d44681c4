import { addSeconds } from 'date-fns';

import type { PushMessage } from '../adapters/pushSender';
import type { ServerContext } from '../core/context';
import { enqueueJob } from '../core/jobQueue';
import {
  deletePushes,
  leaseDuePushes,
  listPushMessages,
  postponePushes,
  PUSH_BATCH_SIZE,
  removePushToken,
  type PendingPushRow,
} from '../services/notices/pushQueue';

interface Backoff {
  firstDelaySeconds: number;
  maxDelaySeconds: number;
}

const RELAY_BACKOFF: Backoff = { firstDelaySeconds: 1, maxDelaySeconds: 60 };
// FCM asks for at least a minute after it throttles, and APNs for 15 minutes after it fails.
const PLATFORM_BACKOFF: Backoff = { firstDelaySeconds: 60, maxDelaySeconds: 900 };

interface Retry {
  pushIds: string[];
  backoff: Backoff;
}

/** Sends the messages, removes dead tokens, and returns what must be tried again. */
async function deliverMessages(context: ServerContext, messages: PushMessage[]): Promise<Retry> {
  const { database, logger, pushSender } = context;
  const retry: Retry = { pushIds: [], backoff: PLATFORM_BACKOFF };
  if (pushSender === null || messages.length === 0) return retry;

  const failures = await pushSender.sendPushes(messages).catch((error: unknown) => {
    logger.warn({ err: error }, `Sending ${messages.length} pushes failed`);
    return null;
  });
  if (failures === null) return { pushIds: messages.map(({ id }) => id), backoff: RELAY_BACKOFF };

  for (const message of messages) {
    const kind = failures.find(({ messageId }) => messageId === message.id)?.kind;

    if (kind) logger.warn({ pushId: message.id, platform: message.platform, kind }, 'Push failed');
    if (kind === 'dead_token') await removePushToken(database, message.token);
    if (kind === 'temporary') retry.pushIds.push(message.id);
  }
  return retry;
}

/** The pushes share one retry, timed by the one with the fewest attempts. */
async function scheduleRetry(
  { database, clock }: ServerContext,
  pushes: PendingPushRow[],
  { firstDelaySeconds, maxDelaySeconds }: Backoff,
): Promise<void> {
  const attemptCount = Math.min(...pushes.map((push) => push.attemptCount));
  const delaySeconds = Math.min(firstDelaySeconds * 2 ** (attemptCount - 1), maxDelaySeconds);
  const nextAttemptAt = addSeconds(clock.getTime(), delaySeconds);

  const pushIds = pushes.map(({ id }) => id);
  await postponePushes(database, pushIds, nextAttemptAt);
  await enqueueJob(database, 'sendPendingPushes', nextAttemptAt);
}

/** Delivers at least once: a server that dies after sending leaves its batch to be sent again. */
export async function sendPendingPushes(context: ServerContext): Promise<void> {
  const { database, clock } = context;

  const pushes = await leaseDuePushes(database, clock.getTime());
  if (pushes.length === 0) return;
  if (pushes.length === PUSH_BATCH_SIZE) await enqueueJob(database, 'sendPendingPushes');

  const pushIds = pushes.map(({ id }) => id);
  const messages = await listPushMessages(database, pushIds, clock.getTime());
  const retry = await deliverMessages(context, messages);

  const settledIds = pushIds.filter((id) => !retry.pushIds.includes(id));
  await deletePushes(database, settledIds);

  const failedPushes = pushes.filter(({ id }) => retry.pushIds.includes(id));
  if (failedPushes.length > 0) await scheduleRetry(context, failedPushes, retry.backoff);
}
