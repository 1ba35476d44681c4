import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OutboxState } from '@/services/state';

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(): OutboxStore {
  return createStore<OutboxState>(() => ({ items: [], upload: null }));
}
