import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/storage';
import { NO_FILTERS, type OrderFilters } from '@/lib/orderList';

const FORMAT_VERSION = 1;

/** Choices that the app remembers for one user. */
export interface Preferences {
  orderFilters: Omit<OrderFilters, 'search'>;
  boardFacilityId: string | null;
  scheduleStationId: string | null;
  lastFacilityId: string | null;
  lastLocationText: string;
  hasSeenPushPrompt: boolean;
}

const { search, ...NO_SAVED_FILTERS } = NO_FILTERS;

export const DEFAULT_PREFERENCES: Preferences = {
  orderFilters: NO_SAVED_FILTERS,
  boardFacilityId: null,
  scheduleStationId: null,
  lastFacilityId: null,
  lastLocationText: '',
  hasSeenPushPrompt: false,
};

export interface PreferenceState extends Preferences {
  isRestored: boolean;
}

export function createPreferenceStore(
  storage: KeyValueStorage,
  storageKey: string,
): StoreApi<PreferenceState> {
  const store: StoreApi<PreferenceState> = createStore<PreferenceState>()(
    persist((): PreferenceState => ({ ...DEFAULT_PREFERENCES, isRestored: false }), {
      name: storageKey,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        // A full disk must not interrupt the user; the choice still holds until the app closes.
        setItem: (key, value) => storage.setItem(key, value).catch(() => undefined),
        removeItem: (key) => storage.removeItem(key),
      })),
      partialize: ({ isRestored, ...preferences }) => preferences,
      onRehydrateStorage: () => () => store.setState({ isRestored: true }),
    }),
  );
  return store;
}
