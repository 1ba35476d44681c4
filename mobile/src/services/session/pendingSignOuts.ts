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

  return {
    async retireRefreshToken() {
      try {
        const refreshToken = await tokenStore.readRefreshToken();
        if (refreshToken !== null) await updateTokens((tokens) => [...tokens, refreshToken]);
      } finally {
        await tokenStore.deleteRefreshToken();
      }
    },

    sendAll: () => sendAll().catch(ignoreError),
  };
}
