import { SIGN_IN_CODE_LENGTH, type SignInResult, type VerifyCodeInput } from '@prepline/contract';
import { addMinutes } from 'date-fns';
import { and, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';

import type { ServerContext } from '../../core/context';
import { runTransaction, type Database } from '../../core/database';
import { ApiError } from '../../core/errors';
import { signInCodes } from '../../models/signInCodes';
import { accounts } from '../../models/users';
import { enqueueMail } from './mailQueue';
import { CODE_REQUEST_LIMIT, consumeAttempt } from './rateLimits';
import { startSession } from './sessions';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_GUESS_COUNT = 5;

// The hash is keyed, because anyone who reads the table could try all million codes on a plain one.
function hashCode({ config }: ServerContext, accountId: string, code: string): string {
  return createHmac('sha256', config.jwtSecret)
    .update(`sign_in_code:${accountId}:${code}`)
    .digest('base64url');
}

/**
 * Only a known account gets mail. Every address runs the same statements and enqueues the mail job,
 * so that neither the answer nor its latency reveals which accounts exist.
 */
export async function requestSignInCode(context: ServerContext, email: string): Promise<void> {
  await consumeAttempt(context, CODE_REQUEST_LIMIT, email);
  const now = context.clock.getTime();
  const expiresAt = addMinutes(now, CODE_LIFETIME_MINUTES);

  await runTransaction(context.database, async (transaction) => {
    // The mail row is locked before the code row, which is the mail job's lock order.
    await enqueueMail(transaction, { email, kind: 'sign_in_code', invitedById: null }, now);

    const accountCode = transaction
      .select({
        accountId: accounts.id,
        codeHash: sql`null`.as('code_hash'),
        guessCount: sql`0`.as('guess_count'),
        expiresAt: sql`${expiresAt}`.as('expires_at'),
      })
      .from(accounts)
      .where(eq(accounts.email, email));
    await transaction
      .insert(signInCodes)
      .select(accountCode)
      .onConflictDoUpdate({
        target: signInCodes.accountId,
        set: { codeHash: null, guessCount: 0, expiresAt },
      });
  });
}

/** Generates the code of the account's open request. Resolves to null when it has none. */
export async function generateSignInCode(
  context: ServerContext,
  transaction: Database,
  accountId: string,
): Promise<string | null> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const { rowCount } = await transaction
    .update(signInCodes)
    .set({ codeHash: hashCode(context, accountId, code) })
    .where(
      and(eq(signInCodes.accountId, accountId), gt(signInCodes.expiresAt, context.clock.getTime())),
    );

  return rowCount === 0 ? null : code;
}

/** Counts one guess, and resolves to the account's ID if the guess used up the code. */
function redeemCode(context: ServerContext, input: VerifyCodeInput): Promise<string | null> {
  return runTransaction(context.database, async (transaction) => {
    // The row lock makes parallel guesses count one after the other.
    const [stored] = await transaction
      .update(signInCodes)
      .set({ guessCount: sql`${signInCodes.guessCount} + 1` })
      .from(accounts)
      .where(
        and(
          eq(accounts.email, input.email),
          eq(signInCodes.accountId, accounts.id),
          isNotNull(signInCodes.codeHash),
          lt(signInCodes.guessCount, MAX_GUESS_COUNT),
          gt(signInCodes.expiresAt, context.clock.getTime()),
        ),
      )
      .returning({ accountId: signInCodes.accountId, codeHash: signInCodes.codeHash });
    if (!stored || stored.codeHash !== hashCode(context, stored.accountId, input.code)) return null;

    await transaction.delete(signInCodes).where(eq(signInCodes.accountId, stored.accountId));
    return stored.accountId;
  });
}

export async function signInWithCode(
  context: ServerContext,
  input: VerifyCodeInput,
): Promise<SignInResult> {
  const accountId = await redeemCode(context, input);

  if (accountId === null) throw new ApiError('wrong_code', 'wrong code');
  return startSession(context, accountId, 'code');
}
