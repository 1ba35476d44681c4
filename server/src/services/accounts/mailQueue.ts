import { addMinutes, addSeconds } from 'date-fns';
import { eq, inArray, lte, min, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { enqueueJob } from '../../core/jobQueue';
import { pendingMail } from '../../models/pendingMail';
import { accounts } from '../../models/users';

const BATCH_SIZE = 10;
// Longer than the SMTP timeouts allow one attempt to take.
const LEASE_MINUTES = 3;
const FIRST_RETRY_SECONDS = 2;
const MAX_RETRY_SECONDS = 60;

export type PendingMailRow = typeof pendingMail.$inferSelect;

interface MailRequest extends Pick<PendingMailRow, 'kind' | 'invitedById'> {
  email: string;
}

/** Replaces the unsent mail of the same kind to `email`. An address without an account gets none. */
export async function enqueueMail(
  transaction: Database,
  { email, kind, invitedById }: MailRequest,
  now: Date,
): Promise<void> {
  // With a new ID, an attempt that is under way cannot delete the replacement.
  const id = randomUUID();
  const accountMail = transaction
    .select({
      id: sql`${id}`.as('id'),
      accountId: accounts.id,
      kind: sql`${kind}`.as('kind'),
      invitedById: sql`${invitedById}`.as('invited_by_id'),
      attemptCount: sql`0`.as('attempt_count'),
      nextAttemptAt: sql`${now}`.as('next_attempt_at'),
    })
    .from(accounts)
    .where(eq(accounts.email, email));

  await transaction
    .insert(pendingMail)
    .select(accountMail)
    .onConflictDoUpdate({
      target: [pendingMail.accountId, pendingMail.kind],
      set: { id, invitedById, attemptCount: 0, nextAttemptAt: now },
    });
  await enqueueJob(transaction, 'sendPendingMail');
}

/** Hides a batch of due mail from other servers. If this one crashes, the lease expires. */
export async function leaseDueMail(transaction: Database, now: Date): Promise<PendingMailRow[]> {
  const dueMail = await transaction
    .select({ id: pendingMail.id })
    .from(pendingMail)
    .where(lte(pendingMail.nextAttemptAt, now))
    .orderBy(pendingMail.nextAttemptAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const mailIds = dueMail.map(({ id }) => id);

  return transaction
    .update(pendingMail)
    .set({
      attemptCount: sql`${pendingMail.attemptCount} + 1`,
      nextAttemptAt: addMinutes(now, LEASE_MINUTES),
    })
    .where(inArray(pendingMail.id, mailIds))
    .returning();
}

export async function postponeMail(
  database: Database,
  mail: PendingMailRow,
  now: Date,
): Promise<void> {
  const delaySeconds = Math.min(
    FIRST_RETRY_SECONDS * 2 ** (mail.attemptCount - 1),
    MAX_RETRY_SECONDS,
  );

  await database
    .update(pendingMail)
    .set({ nextAttemptAt: addSeconds(now, delaySeconds) })
    .where(eq(pendingMail.id, mail.id));
}

export async function deleteMail(database: Database, mail: PendingMailRow): Promise<void> {
  await database.delete(pendingMail).where(eq(pendingMail.id, mail.id));
}

/** Resolves to null when no mail is pending. */
export async function findNextAttemptTime(database: Database): Promise<Date | null> {
  const rows = await database.select({ time: min(pendingMail.nextAttemptAt) }).from(pendingMail);
  return getOnlyRow(rows).time;
}
