import type { PushToken, SignInResult, TokenPair } from '@prepline/contract';
import { addDays } from 'date-fns';
import { and, eq, gt, inArray, isNull, ne, sql, type SQLWrapper } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';

import type { RequestContext, ServerContext } from '../../core/context';
import { runTransaction, type Database } from '../../core/database';
import { ApiError, getOnlyRow } from '../../core/errors';
import { publishAccessChange } from '../../core/liveChannel';
import { refreshTokens } from '../../models/refreshTokens';
import { sessions } from '../../models/sessions';
import { users } from '../../models/users';
import { getProfile } from './profile';

/** Counted from the last refresh. */
const SESSION_LIFETIME_DAYS = 90;
const REFRESH_TOKEN_BYTES = 32;

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

function selectSessionId(database: Database, tokenHash: string): SQLWrapper {
  return database
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, tokenHash));
}

async function issueTokens(
  context: ServerContext,
  transaction: Database,
  lineage: { sessionId: string; predecessorHash: string | null },
): Promise<TokenPair> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await transaction
    .insert(refreshTokens)
    .values({ ...lineage, tokenHash: hashRefreshToken(refreshToken) });

  return { token: context.accessTokens.signToken(lineage.sessionId), refreshToken };
}

/** Starts a session for an account whose credentials the caller has verified. */
export function startSession(
  context: ServerContext,
  accountId: string,
  credential: 'code' | 'password',
): Promise<SignInResult> {
  const now = context.clock.getTime();

  return runTransaction(context.database, async (transaction) => {
    // The row lock makes a concurrent removal either precede this session or delete it.
    const [user] = await transaction
      .update(users)
      .set({ firstSignedInAt: sql`coalesce(${users.firstSignedInAt}, ${now})` })
      .where(and(eq(users.authId, accountId), isNull(users.removedAt)))
      .returning({ id: users.id });
    if (!user) throw new ApiError('not_linked', 'account not linked to a dealer');

    const { sessionId } = getOnlyRow(
      await transaction
        .insert(sessions)
        .values({
          userId: user.id,
          createdAt: now,
          expiresAt: addDays(now, SESSION_LIFETIME_DAYS),
          codeVerifiedAt: credential === 'code' ? now : null,
        })
        .returning({ sessionId: sessions.id }),
    );

    const tokens = await issueTokens(context, transaction, { sessionId, predecessorHash: null });
    return { ...tokens, user: await getProfile(transaction, user.id) };
  });
}

/**
 * Issues a successor of `refreshToken`. The token and its other successors stay valid until one
 * successor is used, so a lost or late response ends no session.
 */
export function refreshSession(context: ServerContext, refreshToken: string): Promise<TokenPair> {
  const now = context.clock.getTime();
  const tokenHash = hashRefreshToken(refreshToken);

  return runTransaction(context.database, async (transaction) => {
    const sessionIdQuery = selectSessionId(transaction, tokenHash);
    const [session] = await transaction
      .update(sessions)
      .set({ expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
      .where(and(inArray(sessions.id, sessionIdQuery), gt(sessions.expiresAt, now)))
      .returning({ id: sessions.id });

    // Another refresh may have deleted the token while this one waited for the session's row lock.
    const tokenCount = await transaction.$count(
      refreshTokens,
      eq(refreshTokens.tokenHash, tokenHash),
    );
    if (!session || tokenCount === 0) {
      throw new ApiError('unauthorized', 'refreshToken is invalid, replaced or expired');
    }

    await transaction
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, session.id),
          ne(refreshTokens.tokenHash, tokenHash),
          sql`${refreshTokens.predecessorHash} is distinct from ${tokenHash}`,
        ),
      );
    return issueTokens(context, transaction, { sessionId: session.id, predecessorHash: tokenHash });
  });
}

/** Does nothing for an unknown token, so that a repeated sign-out succeeds. */
export function signOut(context: ServerContext, refreshToken: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const [session] = await transaction
      .delete(sessions)
      .where(inArray(sessions.id, selectSessionId(transaction, hashRefreshToken(refreshToken))))
      .returning({ userId: sessions.userId });

    if (session) await publishAccessChange(transaction, session.userId);
  });
}

export async function endUserSessions(
  transaction: Database,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  const isOtherSession = exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined;

  await transaction.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
  await publishAccessChange(transaction, userId);
}

/** Takes the token from whichever session had it: the phone has changed hands. */
export function registerPushToken(context: RequestContext, input: PushToken): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    // Two sessions that register one token at once would otherwise violate its unique constraint.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${input.token}))`);

    await transaction
      .update(sessions)
      .set({ pushToken: null, pushPlatform: null })
      .where(eq(sessions.pushToken, input.token));
    await transaction
      .update(sessions)
      .set({ pushToken: input.token, pushPlatform: input.platform })
      .where(eq(sessions.id, context.user.sessionId));
  });
}
