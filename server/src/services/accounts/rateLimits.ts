import { addMinutes, differenceInSeconds } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../../core/context';
import { ApiError, getOnlyRow } from '../../core/errors';
import { rateLimits } from '../../models/rateLimits';

export interface RateLimit {
  /** Completes "at most 5 …" in the error message, and prefixes the stored key. */
  name: string;
  maxCount: number;
  windowMinutes: number;
}

export const CODE_REQUEST_LIMIT: RateLimit = {
  name: 'codes per e-mail address',
  maxCount: 5,
  windowMinutes: 15,
};
export const WRONG_PASSWORD_LIMIT: RateLimit = {
  name: 'wrong passwords per e-mail address',
  maxCount: 10,
  windowMinutes: 15,
};
export const INVITATION_RESEND_LIMIT: RateLimit = {
  name: 'resent invitations per e-mail address',
  maxCount: 5,
  windowMinutes: 15,
};
/** 200 colleagues behind one address can each send 5 requests in the same minute. */
export const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'sign-in requests per IP address',
  maxCount: 1_000,
  windowMinutes: 1,
};

function getKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

/** Counts one attempt by `subject`, and throws `rate_limited` if it exceeds `limit`. */
export async function consumeAttempt(
  { database, clock }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.getTime();
  const isExpired = lte(rateLimits.expiresAt, now);

  const { attemptCount, expiresAt } = getOnlyRow(
    await database
      .insert(rateLimits)
      .values({
        key: getKey(limit, subject),
        attemptCount: 1,
        expiresAt: addMinutes(now, limit.windowMinutes),
      })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          attemptCount: sql`case when ${isExpired} then 1 else ${rateLimits.attemptCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
        },
      })
      .returning(),
  );
  if (attemptCount <= limit.maxCount) return;

  throw new ApiError(
    'rate_limited',
    `The limit is ${limit.maxCount} ${limit.name} in ${limit.windowMinutes} min`,
    { retryAfterSeconds: differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }) },
  );
}

export async function refundAttempt(
  { database }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ attemptCount: sql`${rateLimits.attemptCount} - 1` })
    .where(and(eq(rateLimits.key, getKey(limit, subject)), gt(rateLimits.attemptCount, 0)));
}
