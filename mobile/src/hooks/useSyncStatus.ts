import { useStore } from 'zustand';

import { isUnsent } from '@/lib/outboxItems';
import { selectIsOffline } from '@/services/state';

import { useAppServices } from './useAppServices';

export interface SyncStatus {
  /** True without a connection, and when the server is unreachable. */
  isOffline: boolean;
  savedAt: Date | null;
  /** Every item that the Unsent screen lists. */
  unsentCount: number;
  /** The unsent items that wait for the user: failed or not applied. */
  failedCount: number;
}

export function useIsOffline(): boolean {
  return useStore(useAppServices().connectionStore, selectIsOffline);
}

export function useSyncStatus(): SyncStatus {
  const { ordersStore, outboxStore } = useAppServices();
  const isOffline = useIsOffline();
  const savedAt = useStore(ordersStore, (state) => state.savedAt);
  const items = useStore(outboxStore, (state) => state.items);

  const unsentItems = items.filter(isUnsent);
  const failedCount = unsentItems.filter((item) => item.state !== 'pending').length;

  return { isOffline, savedAt, unsentCount: unsentItems.length, failedCount };
}
