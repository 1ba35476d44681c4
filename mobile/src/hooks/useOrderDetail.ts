import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { buildDisplayedDetail } from '@/lib/detailOverlay';
import type { DisplayedDetail } from '@/lib/displayedTypes';
import type { RequestError } from '@/lib/requestError';

import { useAppServices } from './useAppServices';
import { useUser } from './useSession';

export interface OrderDetailState {
  /** Null while nothing is known of the order, and when the user has no access to it. */
  detail: DisplayedDetail | null;
  /** The failure of the latest fetch. `detail` may still hold cached data. */
  error: RequestError | null;
  /** Never rejects. */
  refresh(): Promise<void>;
}

export function useOrderDetail(orderId: string): OrderDetailState {
  const { ordersStore, outboxStore, watchDetail, refreshDetail } = useAppServices();
  const author = useUser();
  const orders = useStore(ordersStore, (state) => state.orders);
  const cachedDetail = useStore(ordersStore, (state) => state.details.get(orderId));
  const error = useStore(ordersStore, (state) => state.detailErrors.get(orderId) ?? null);
  const items = useStore(outboxStore, (state) => state.items);

  useEffect(() => watchDetail(orderId), [watchDetail, orderId]);

  const detail = useMemo(
    () => buildDisplayedDetail({ orderId, cachedDetail, orders, items, author }),
    [orderId, cachedDetail, orders, items, author],
  );
  const refresh = useCallback(() => refreshDetail(orderId), [refreshDetail, orderId]);

  return { detail, error, refresh };
}
