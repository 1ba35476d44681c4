import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionState } from '@/services/state';

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    status: 'restoring',
    user: null,
    previousUser: null,
    accessToken: null,
    hasExpired: false,
  }));
}
