import type { StationSummary } from '@prepline/contract';
import { useMemo, useState } from 'react';

import type { OrderFilters } from '@/lib/orderList';
import { DEFAULT_PREFERENCES, type Preferences } from '@/stores/preferenceStore';

import { usePreferences, useUpdatePreferences } from './usePreferences';
import { useVisibleStations } from './useVisibleStations';

export interface OrderFilterControls {
  filters: OrderFilters;
  stations: StationSummary[];
  setSearch(search: string): void;
  updateFilters(changes: Partial<Preferences['orderFilters']>): void;
  clearFilters(): void;
}

export function useOrderFilters(): OrderFilterControls {
  const savedFilters = usePreferences((state) => state.orderFilters);
  const updatePreferences = useUpdatePreferences();
  const stations = useVisibleStations() ?? [];
  const [search, setSearch] = useState('');

  // A saved facility or station that the user has since lost would hide every order.
  const facilityId =
    stations.find((station) => station.facilityId === savedFilters.facilityId)?.facilityId ?? null;
  const stationId = stations.find((station) => station.id === savedFilters.stationId)?.id ?? null;
  const { status } = savedFilters;

  return {
    filters: useMemo(
      () => ({ facilityId, stationId, status, search }),
      [facilityId, stationId, status, search],
    ),
    stations,
    setSearch,
    updateFilters: (changes) =>
      updatePreferences({ orderFilters: { facilityId, stationId, status, ...changes } }),
    clearFilters() {
      setSearch('');
      updatePreferences({ orderFilters: DEFAULT_PREFERENCES.orderFilters });
    },
  };
}
