import { ORDER_STATUSES } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import { Column } from '@/components/ui/Stack';
import { VehicleSearchField } from '@/components/vehicles/VehicleSearchField';
import { STATUS_APPEARANCE } from '@/constants/appearance';
import type { OrderFilterControls } from '@/hooks/useOrderFilters';
import { getStationOption } from '@/lib/stationOptions';

export function OrderFilterBar({
  filters,
  stations,
  setSearch,
  updateFilters,
}: OrderFilterControls): ReactNode {
  const { t } = useTranslation();

  const facilityNames = new Map(
    stations.map((station) => [station.facilityId, station.facilityName]),
  );
  const facilityOptions = [...facilityNames].map(([value, title]) => ({
    value,
    title,
    icon: 'facilityOutline' as const,
  }));
  const stationOptions = stations
    .filter((station) => filters.facilityId === null || station.facilityId === filters.facilityId)
    .map(getStationOption);
  const statusOptions = ORDER_STATUSES.map((status) => ({
    value: status,
    title: t(`common.status.${status}`),
    icon: STATUS_APPEARANCE[status].icon,
  }));

  return (
    <Column gap="sm">
      <VehicleSearchField label={t('orders.search')} value={filters.search} onChange={setSearch} />
      <ChipRow>
        <FilterChip
          title={t('orders.filter.facility')}
          options={[
            { value: null, title: t('orders.filter.allFacilities'), icon: 'filter' },
            ...facilityOptions,
          ]}
          value={filters.facilityId}
          onChange={(facilityId) => updateFilters({ facilityId, stationId: null })}
        />
        <FilterChip
          title={t('orders.filter.station')}
          options={[
            { value: null, title: t('orders.filter.allStations'), icon: 'filter' },
            ...stationOptions,
          ]}
          value={filters.stationId}
          onChange={(stationId) => updateFilters({ stationId })}
        />
        <FilterChip
          title={t('orders.filter.status')}
          options={[
            { value: null, title: t('orders.filter.anyStatus'), icon: 'filter' },
            ...statusOptions,
          ]}
          value={filters.status}
          onChange={(status) => updateFilters({ status })}
        />
      </ChipRow>
    </Column>
  );
}
