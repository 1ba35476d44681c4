import { createContext, use, useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { getUserStorageKey } from '@/services/storageKeys';
import {
  createPreferenceStore,
  DEFAULT_PREFERENCES,
  type Preferences,
  type PreferenceState,
} from '@/stores/preferenceStore';

import { useAppServices } from './useAppServices';

export const PreferenceContext = createContext<StoreApi<PreferenceState> | null>(null);

/** The source of `PreferenceContext`: a new store for each user who signs in. */
export function useUserPreferenceStore(): StoreApi<PreferenceState> {
  const { adapters, sessionStore } = useAppServices();
  const userId = useStore(sessionStore, (state) => state.user?.id);

  return useMemo(
    () =>
      userId === undefined
        ? createStore<PreferenceState>(() => ({ ...DEFAULT_PREFERENCES, isRestored: true }))
        : createPreferenceStore(adapters.storage, getUserStorageKey(userId, 'preference', 'all')),
    [adapters, userId],
  );
}

function usePreferenceStore(): StoreApi<PreferenceState> {
  const store = use(PreferenceContext);
  if (!store) throw new Error('usePreferences requires a PreferenceContext provider');
  return store;
}

export function usePreferences<Value>(selectValue: (state: PreferenceState) => Value): Value {
  return useStore(usePreferenceStore(), selectValue);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  return usePreferenceStore().setState;
}
