import type { OrderDetail, User } from '@prepline/contract';
import type { StoreApi } from 'zustand/vanilla';

import type { OrderMap } from '@/lib/orderMerge';
import type { OutboxItem } from '@/lib/outboxItems';
import type { RequestError } from '@/lib/requestError';

// The state that services publish and hooks read.

export type SessionStatus = 'restoring' | 'signed_out' | 'signed_in';

export interface SessionState {
  status: SessionStatus;
  user: User | null;
  /** Lets screens that are still mounted render once more after sign-out. */
  previousUser: User | null;
  accessToken: string | null;
  /** True when the server ended the last session. */
  hasExpired: boolean;
}

export interface OrdersState {
  orders: OrderMap;
  details: ReadonlyMap<string, OrderDetail>;
  detailErrors: ReadonlyMap<string, RequestError>;
  /** The time of the last successful sync, or null before the first. */
  savedAt: Date | null;
  syncError: RequestError | null;
}

export interface OutboxState {
  /** In the order in which they were recorded. */
  items: readonly OutboxItem[];
  upload: { photoId: string; progress: number } | null;
}

export interface ConnectionState {
  isDeviceConnected: boolean;
  /** The outcome of the latest request. */
  isServerReachable: boolean;
}

export type StateStore<State> = Pick<StoreApi<State>, 'getState'> & {
  setState(changes: Partial<State>): void;
};

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isDeviceConnected || !state.isServerReachable;
}

/** Returns a view of `store` that ignores writes once `signal` is aborted. */
export function bindStoreToSession<State>(
  store: StateStore<State>,
  signal: AbortSignal,
): StateStore<State> {
  return {
    getState: store.getState,
    setState(changes) {
      if (!signal.aborted) store.setState(changes);
    },
  };
}
