import { subDays } from 'date-fns';
import { lte } from 'drizzle-orm';

import type { ServerContext } from '../../core/context';
import { publishAccessChange } from '../../core/liveChannel';
import { idempotencyRecords } from '../../models/idempotency';
import { rateLimits } from '../../models/rateLimits';
import { sessions } from '../../models/sessions';
import { signInCodes } from '../../models/signInCodes';

const IDEMPOTENCY_RETENTION_DAYS = 30;

export async function deleteExpiredRows({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getTime();

  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expiresAt, now));
  await database
    .delete(idempotencyRecords)
    .where(lte(idempotencyRecords.createdAt, subDays(now, IDEMPOTENCY_RETENTION_DAYS)));

  const endedSessions = await database
    .delete(sessions)
    .where(lte(sessions.expiresAt, now))
    .returning({ userId: sessions.userId });
  for (const { userId } of endedSessions) await publishAccessChange(database, userId);
}
