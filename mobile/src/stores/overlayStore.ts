import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConfirmationOptions } from '@/lib/confirmation';

export interface Toast {
  message: string;
  isError: boolean;
}

export interface Confirmation extends ConfirmationOptions {
  settle(isConfirmed: boolean): void;
}

export interface OverlayState {
  /** Content drawn above the navigator, by ID, lowest first. */
  layers: ReadonlyMap<string, ReactNode>;
  toast: Toast | null;
  confirmation: Confirmation | null;
  setLayer(id: string, content: ReactNode): void;
  removeLayer(id: string): void;
  setToast(toast: Toast | null): void;
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  /** Declines the open confirmation and hides the toast. */
  dismissFeedback(): void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    layers: new Map(),
    toast: null,
    confirmation: null,

    setLayer: (id, content) => set({ layers: new Map(get().layers).set(id, content) }),

    removeLayer: (id) =>
      set({ layers: new Map([...get().layers].filter(([layerId]) => layerId !== id)) }),

    setToast: (toast) => set({ toast }),

    requestConfirmation(options) {
      get().confirmation?.settle(false);

      return new Promise((resolve) => {
        const settle = (isConfirmed: boolean): void => {
          set({ confirmation: null });
          resolve(isConfirmed);
        };
        set({ confirmation: { ...options, settle } });
      });
    },

    dismissFeedback() {
      get().confirmation?.settle(false);
      set({ toast: null });
    },
  }));
}
