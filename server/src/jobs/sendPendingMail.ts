import { isAfter } from 'date-fns';

import type { MailMessage } from '../adapters/mailer';
import { MailRejectedError } from '../adapters/mailRejectedError';
import type { ServerContext } from '../core/context';
import { runTransaction } from '../core/database';
import { enqueueJob } from '../core/jobQueue';
import { composeMail } from '../services/accounts/mailComposition';
import {
  deleteMail,
  findNextAttemptTime,
  leaseDueMail,
  postponeMail,
  type PendingMailRow,
} from '../services/accounts/mailQueue';

// About three days, at one attempt a minute.
const MAX_ATTEMPT_COUNT = 4_320;

interface Delivery {
  mail: PendingMailRow;
  message: MailMessage | null;
}

// A server sends one batch at a time, so a slow SMTP server occupies only one of its job slots.
const sendingServers = new WeakSet<ServerContext>();

function prepareDeliveries(context: ServerContext): Promise<Delivery[]> {
  return runTransaction(context.database, async (transaction) => {
    const deliveries: Delivery[] = [];

    for (const mail of await leaseDueMail(transaction, context.clock.getTime())) {
      deliveries.push({ mail, message: await composeMail(context, transaction, mail) });
    }
    return deliveries;
  });
}

async function deliverMail(context: ServerContext, { mail, message }: Delivery): Promise<void> {
  try {
    if (message) await context.mailer.sendMail(message);
  } catch (error) {
    const willRetry =
      !(error instanceof MailRejectedError) && mail.attemptCount < MAX_ATTEMPT_COUNT;

    context.logger.warn({ mail, willRetry }, `Sending mail failed: ${String(error)}`);
    if (willRetry) return postponeMail(context.database, mail, context.clock.getTime());
  }
  await deleteMail(context.database, mail);
}

/** Resolves to the size of the batch. */
async function sendBatch(context: ServerContext): Promise<number> {
  const deliveries = await prepareDeliveries(context);

  await Promise.all(deliveries.map((delivery) => deliverMail(context, delivery)));
  return deliveries.length;
}

export async function sendPendingMail(context: ServerContext): Promise<void> {
  if (sendingServers.has(context)) return;

  sendingServers.add(context);
  const batchSize = await sendBatch(context).finally(() => sendingServers.delete(context));

  const nextAttemptAt = await findNextAttemptTime(context.database);
  if (nextAttemptAt === null) return;

  if (!isAfter(nextAttemptAt, context.clock.getTime())) {
    await enqueueJob(context.database, 'sendPendingMail');
  } else if (batchSize > 0) {
    // If idle runs also scheduled the retry, each minute of an outage would add a chain of jobs.
    await enqueueJob(context.database, 'sendPendingMail', nextAttemptAt);
  }
}
