import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionState } from '@/services/state';

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isDeviceConnected: true, isServerReachable: true }));
}
