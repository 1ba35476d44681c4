import { addSeconds, subHours } from 'date-fns';
import { and, count, eq, gt, inArray, isNull, lte, not, or, sql } from 'drizzle-orm';

import type { PushMessage } from '../../adapters/pushSender';
import type { Database } from '../../core/database';
import { buildSubquery } from '../../core/sqlJson';
import { notices, pendingPushes } from '../../models/notices';
import { sessions } from '../../models/sessions';
import { users } from '../../models/users';

/** The relay's default limit for one request. */
export const PUSH_BATCH_SIZE = 100;
/** Longer than a `PushSender` may take. After it, a crashed server's pushes are due again. */
export const PUSH_LEASE_SECONDS = 30;
const PUSH_LIFETIME_HOURS = 24;

export type PendingPushRow = typeof pendingPushes.$inferSelect;

/** Claims a batch of due pushes, so that no other job or server sends them meanwhile. */
export function leaseDuePushes(database: Database, now: Date): Promise<PendingPushRow[]> {
  const duePushes = database.$with('due_pushes').as(
    database
      .select({ id: pendingPushes.id })
      .from(pendingPushes)
      .where(or(isNull(pendingPushes.nextAttemptAt), lte(pendingPushes.nextAttemptAt, now)))
      .orderBy(pendingPushes.attemptCount)
      .limit(PUSH_BATCH_SIZE)
      .for('update', { skipLocked: true }),
  );

  return database
    .with(duePushes)
    .update(pendingPushes)
    .set({
      attemptCount: sql`${pendingPushes.attemptCount} + 1`,
      nextAttemptAt: addSeconds(now, PUSH_LEASE_SECONDS),
    })
    .where(inArray(pendingPushes.id, database.select().from(duePushes)))
    .returning();
}

const unreadCount = buildSubquery<number>(sql`${count()}::integer`, {
  from: notices,
  where: and(eq(notices.userId, users.id), not(notices.read)),
});

/**
 * Returns the messages of those pushes that can still be delivered. The token is read now, because
 * the session may have ended or lost its token to a colleague since the push was enqueued.
 */
export async function listPushMessages(
  database: Database,
  pushIds: string[],
  now: Date,
): Promise<PushMessage[]> {
  const rows = await database
    .select({
      id: pendingPushes.id,
      token: sessions.pushToken,
      platform: sessions.pushPlatform,
      title: notices.title,
      body: notices.body,
      badgeCount: unreadCount,
      data: { orderId: notices.workOrderId, noticeId: notices.id },
    })
    .from(pendingPushes)
    .innerJoin(notices, eq(notices.id, pendingPushes.noticeId))
    .innerJoin(sessions, eq(sessions.id, pendingPushes.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        inArray(pendingPushes.id, pushIds),
        eq(users.notifyEnabled, true),
        gt(notices.at, subHours(now, PUSH_LIFETIME_HOURS)),
      ),
    )
    .orderBy(notices.insertionIndex);

  return rows.flatMap(({ token, platform, ...message }) =>
    token && platform ? { ...message, token, platform } : [],
  );
}

export async function postponePushes(
  database: Database,
  pushIds: string[],
  nextAttemptAt: Date,
): Promise<void> {
  await database
    .update(pendingPushes)
    .set({ nextAttemptAt })
    .where(inArray(pendingPushes.id, pushIds));
}

export async function deletePushes(database: Database, pushIds: string[]): Promise<void> {
  await database.delete(pendingPushes).where(inArray(pendingPushes.id, pushIds));
}

export async function removePushToken(database: Database, token: string): Promise<void> {
  await database
    .update(sessions)
    .set({ pushToken: null, pushPlatform: null })
    .where(eq(sessions.pushToken, token));
}
