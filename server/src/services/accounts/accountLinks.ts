import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../../core/database';
import { createFieldError, getOnlyRow } from '../../core/errors';
import { accounts, users } from '../../models/users';

/**
 * Finds or creates the account of `email`, for a new user of `dealerId`, and resolves to its ID.
 * Throws `duplicate` if the account has an active user.
 */
export async function reserveAccount(
  transaction: Database,
  dealerId: string,
  email: string,
): Promise<string> {
  // The update locks an existing row, so two dealers cannot both find the account unused.
  const account = getOnlyRow(
    await transaction
      .insert(accounts)
      .values({ email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning({ id: accounts.id }),
  );
  const [activeUser] = await transaction
    .select({ dealerId: users.dealerId })
    .from(users)
    .where(and(eq(users.authId, account.id), isNull(users.removedAt)));
  if (!activeUser) return account.id;

  const isSameDealer = activeUser.dealerId === dealerId;
  throw createFieldError('duplicate', {
    field: 'email',
    value: email,
    problem: `is already a member of ${isSameDealer ? 'this' : 'another'} dealer`,
    details: isSameDealer ? undefined : { reason: 'email_at_other_dealer' },
  });
}

/** Deletes an account that never had a user, such as that of a mistyped invitation. */
export async function deleteAccountIfUnused(
  transaction: Database,
  accountId: string,
): Promise<void> {
  const userCount = await transaction.$count(users, eq(users.authId, accountId));
  if (userCount === 0) await transaction.delete(accounts).where(eq(accounts.id, accountId));
}
