import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { DisplayedOrder } from '@/lib/displayedTypes';
import { createOrderListSelector } from '@/lib/orderOverlay';
import type { RequestError } from '@/lib/requestError';

import { useAppServices } from './useAppServices';
import { useUser } from './useSession';

export interface OrderListState {
  /** Unsorted. An order keeps its identity while it is unchanged. */
  orders: DisplayedOrder[];
  /** False until there is a cached or fetched list. */
  hasLoaded: boolean;
  /** The failure of the latest sync. */
  error: RequestError | null;
  /** Never rejects. */
  refresh(): Promise<void>;
}

export function useOrders(): OrderListState {
  const { ordersStore, outboxStore, outbox, syncOrders } = useAppServices();
  const user = useUser();
  const serverOrders = useStore(ordersStore, (state) => state.orders);
  const hasLoaded = useStore(ordersStore, (state) => state.savedAt !== null);
  const error = useStore(ordersStore, (state) => state.syncError);
  const items = useStore(outboxStore, (state) => state.items);

  const [selectOrders] = useState(createOrderListSelector);
  const orders = useMemo(
    () => selectOrders(serverOrders, items, user),
    [selectOrders, serverOrders, items, user],
  );

  const refresh = useCallback(() => {
    void outbox.flush();
    return syncOrders();
  }, [outbox, syncOrders]);

  return { orders, hasLoaded, error, refresh };
}
