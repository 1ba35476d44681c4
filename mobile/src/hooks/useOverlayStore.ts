import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { OverlayState } from '@/stores/overlayStore';

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore<Value>(selectValue: (state: OverlayState) => Value): Value {
  const store = use(OverlayContext);
  if (!store) throw new Error('useOverlayStore requires an OverlayContext provider');

  return useStore(store, selectValue);
}
