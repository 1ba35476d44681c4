import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { FacilityFilter } from '@/hooks/useFacilityFilter';
import type { PreparationState, VehicleList } from '@/hooks/useVehicleList';
import type { VehicleSearch } from '@/hooks/useVehicleSearch';

interface VehicleListPlaceholderProps {
  list: VehicleList;
  state: PreparationState;
  facilityFilter: FacilityFilter;
  vehicleSearch: VehicleSearch;
}

/** Says why the list of vehicles has no rows. */
export function VehicleListPlaceholder({
  list,
  state,
  facilityFilter,
  vehicleSearch,
}: VehicleListPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { search, setText } = vehicleSearch;

  if (!list.items && list.error)
    return <ErrorState isCompact error={list.error} onRetry={list.refetch} />;
  if (!list.items) return <SkeletonList />;

  if (search !== '') {
    return (
      <EmptyState
        isCompact
        icon="search"
        tone="neutral"
        title={t('vehicles.empty.searchTitle', { search })}
        message={t('vehicles.empty.searchMessage')}
        action={{
          label: t('vehicles.empty.searchAction'),
          variant: 'secondary',
          onPress: () => setText(''),
        }}
      />
    );
  }
  if (facilityFilter.facilityId !== null) {
    return (
      <EmptyState
        isCompact
        icon="filter"
        tone="neutral"
        title={t(`vehicles.empty.facilityTitle.${state}`, { facility: facilityFilter.label })}
        action={{
          label: t('common.clearFilters'),
          variant: 'secondary',
          onPress: () => facilityFilter.setFacilityId(null),
        }}
      />
    );
  }
  if (state === 'finished') {
    return (
      <EmptyState
        isCompact
        icon="checkDouble"
        title={t('vehicles.empty.finishedTitle')}
        message={t('vehicles.empty.finishedMessage')}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="vehicle"
      title={t('vehicles.empty.boardTitle')}
      message={t('vehicles.empty.boardMessage')}
      action={{
        label: t('vehicles.empty.boardAction'),
        icon: 'add',
        onPress: () => router.navigate('/new-vehicle'),
      }}
    />
  );
}
