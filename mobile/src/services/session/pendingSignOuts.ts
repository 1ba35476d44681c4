import type { TokenStore } from '@/device/storage';
import { createCoalescedTask, createSerialQueue, ignoreError } from '@/lib/taskQueues';

import type { AuthApi } from '../api/auth';

/** The sessions that the phone has left and the server has yet to end. */
export interface PendingSignOuts {
  /** Moves the stored refresh token, if any, to the pending sign-outs. */
  retireRefreshToken(): Promise<void>;
  /** Never rejects: what cannot be sent stays pending. */
  sendAll(): Promise<void>;
}

export function createPendingSignOuts(tokenStore: TokenStore, authApi: AuthApi): PendingSignOuts {
  const enqueueUpdate = createSerialQueue();

  function updateTokens(update: (refreshTokens: string[]) => string[]): Promise<void> {
    return enqueueUpdate(async () =>
      tokenStore.writePendingSignOuts(update(await tokenStore.readPendingSignOuts())),
    );
  }

  const sendAll = createCoalescedTask(async () => {
    for (const refreshToken of await tokenStore.readPendingSignOuts()) {
      await authApi.signOut(refreshToken);
      await updateTokens((tokens) => tokens.filter((token) => token !== refreshToken));
    }
  });

  async function addToken(refreshToken: string): Promise<void> {
    try {
      await updateTokens((tokens) => [...tokens, refreshToken]);
    } catch (error) {
      // The token cannot be stored for a retry, so this is the only chance to end its session.
      authApi.signOut(refreshToken).catch(ignoreError);
      throw error;
    }
  }

  return {
    async retireRefreshToken() {
      try {
        const refreshToken = await tokenStore.readRefreshToken();
        if (refreshToken !== null) await addToken(refreshToken);
      } finally {
        await tokenStore.deleteRefreshToken();
      }
    },

    sendAll: () => sendAll().catch(ignoreError),
  };
}
