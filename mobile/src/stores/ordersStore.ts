import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OrdersState } from '@/services/state';

export type OrdersStore = StoreApi<OrdersState>;

export function createOrdersStore(): OrdersStore {
  return createStore<OrdersState>(() => ({
    orders: new Map(),
    details: new Map(),
    detailErrors: new Map(),
    savedAt: null,
    syncError: null,
  }));
}
