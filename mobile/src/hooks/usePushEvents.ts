import type { PushData } from '@prepline/contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { openOrder } from '@/services/navigation';

import { useAppServices } from './useAppServices';
import { useNoticeCommands } from './useNotices';

/** Refreshes the lists when a push arrives, and opens the order of a push that is tapped. */
export function usePushEvents(): void {
  const { adapters, syncOrders } = useAppServices();
  const { refetchNotices, markNoticeRead } = useNoticeCommands();

  const handleReceive = useEffectEvent(() => {
    void refetchNotices();
    void syncOrders();
  });

  const handleOpen = useEffectEvent(({ orderId, noticeId }: PushData) => {
    // Back leads to Orders, unless a screen that may hold unsaved input is open above the tabs.
    if (!router.canDismiss()) router.navigate('/');
    openOrder(orderId);
    void markNoticeRead(noticeId);
  });

  useEffect(() => adapters.pushGateway.onReceive(() => handleReceive()), [adapters]);
  useEffect(() => adapters.pushGateway.onOpen((data) => handleOpen(data)), [adapters]);
}
