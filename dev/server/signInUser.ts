import type { Server } from '@prepline/server/createServer';
import { getOnlyRow } from '@prepline/server/core/errors';
import { accounts } from '@prepline/server/models/users';
import { startSession } from '@prepline/server/services/accounts/sessions';
import { ApiClient } from '@prepline/server/testing/apiClient';
import type { TestUser } from '@prepline/server/testing/dealerFixture';
import { eq } from 'drizzle-orm';

export interface SignedInUser extends TestUser {
  refreshToken: string;
}

/** Starts a session as a password sign-in does, without asking for the password. */
export async function signInUser(server: Server, email: string): Promise<SignedInUser> {
  const { context } = server;
  const account = getOnlyRow(
    await context.database.select().from(accounts).where(eq(accounts.email, email)),
  );

  const { token, refreshToken, user } = await startSession(context, account.id, 'password');
  const api = new ApiClient(server, context.accessTokens.readSessionId(token) ?? undefined);

  return {
    id: user.id,
    dealerId: user.dealerId,
    email,
    displayName: user.displayName,
    api,
    refreshToken,
  };
}
