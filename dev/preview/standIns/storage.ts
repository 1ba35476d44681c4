import type { KeyValueStorage, TokenStore } from '@/device/storage';

import { REFRESH_TOKEN_KEY, type PreviewSettings } from '../settings';

const STORAGE_PREFIX = 'storage.';
const PENDING_SIGN_OUTS_KEY = 'keychain.pendingSignOuts';

export function createStorage(settings: PreviewSettings): KeyValueStorage {
  function writeValue(key: string, value: string): void {
    if (settings.storage === 'full') throw new Error(`Cannot write ${key}: the storage is full`);
    localStorage.setItem(STORAGE_PREFIX + key, value);
  }

  return {
    getItem: async (key) => localStorage.getItem(STORAGE_PREFIX + key),
    setItem: async (key, value) => writeValue(key, value),

    async multiSet(entries) {
      for (const [key, value] of entries) writeValue(key, value);
    },

    removeItem: async (key) => localStorage.removeItem(STORAGE_PREFIX + key),

    async multiRemove(keys) {
      for (const key of keys) localStorage.removeItem(STORAGE_PREFIX + key);
    },

    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(STORAGE_PREFIX))
        .map((key) => key.slice(STORAGE_PREFIX.length)),
  };
}

export const tokenStore: TokenStore = {
  readRefreshToken: async () => localStorage.getItem(REFRESH_TOKEN_KEY),
  writeRefreshToken: async (refreshToken) => localStorage.setItem(REFRESH_TOKEN_KEY, refreshToken),
  deleteRefreshToken: async () => localStorage.removeItem(REFRESH_TOKEN_KEY),
  readPendingSignOuts: async () => JSON.parse(localStorage.getItem(PENDING_SIGN_OUTS_KEY) ?? '[]'),
  writePendingSignOuts: async (refreshTokens) =>
    localStorage.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(refreshTokens)),
};
