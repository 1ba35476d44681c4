import type { PasswordSignInInput, SetPasswordInput, SignInResult } from '@prepline/contract';
import { addMinutes, isAfter } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { RequestContext, ServerContext } from '../../core/context';
import { runTransaction } from '../../core/database';
import { ApiError } from '../../core/errors';
import { sessions } from '../../models/sessions';
import { accounts, users } from '../../models/users';
import { hashPassword, verifyPassword } from './passwordHashing';
import { consumeAttempt, refundAttempt, WRONG_PASSWORD_LIMIT } from './rateLimits';
import { endUserSessions, startSession } from './sessions';

const REAUTHENTICATION_WINDOW_MINUTES = 10;

async function checkPassword(
  context: ServerContext,
  account: { email: string; passwordHash: string | null },
  password: string,
): Promise<boolean> {
  // Counting before the check keeps parallel guesses within the limit.
  await consumeAttempt(context, WRONG_PASSWORD_LIMIT, account.email);

  const isCorrect = await verifyPassword(account.passwordHash, password);
  if (isCorrect) await refundAttempt(context, WRONG_PASSWORD_LIMIT, account.email);
  return isCorrect;
}

export async function signInWithPassword(
  context: ServerContext,
  { email, password }: PasswordSignInInput,
): Promise<SignInResult> {
  const [account] = await context.database.select().from(accounts).where(eq(accounts.email, email));
  const isCorrect = await checkPassword(
    context,
    account ?? { email, passwordHash: null },
    password,
  );

  if (!account || !isCorrect) throw new ApiError('wrong_password', 'wrong e-mail or password');
  return startSession(context, account.id, 'password');
}

function isRecentCodeSignIn(codeVerifiedAt: Date | null, now: Date): boolean {
  return (
    codeVerifiedAt !== null &&
    isAfter(addMinutes(codeVerifiedAt, REAUTHENTICATION_WINDOW_MINUTES), now)
  );
}

export async function setPassword(context: RequestContext, input: SetPasswordInput): Promise<void> {
  const { database, clock, user } = context;
  const [session] = await database
    .select({ account: accounts, codeVerifiedAt: sessions.codeVerifiedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(accounts, eq(accounts.id, users.authId))
    .where(eq(sessions.id, user.sessionId));
  if (!session) throw new ApiError('unauthorized', 'The session has ended');

  const isReauthenticated = input.currentPassword
    ? await checkPassword(context, session.account, input.currentPassword)
    : isRecentCodeSignIn(session.codeVerifiedAt, clock.getTime());
  if (!isReauthenticated) {
    throw new ApiError(
      'reauthentication_required',
      `Setting a password requires the correct currentPassword, or a code sign-in within the last ${REAUTHENTICATION_WINDOW_MINUTES} minutes`,
    );
  }

  const passwordHash = await hashPassword(input.password);
  await runTransaction(database, async (transaction) => {
    await transaction
      .update(accounts)
      .set({ passwordHash })
      .where(eq(accounts.id, session.account.id));
    await endUserSessions(transaction, user.id, user.sessionId);
  });
}
