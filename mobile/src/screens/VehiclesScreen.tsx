import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BoardCard } from '@/components/board/BoardCard';
import { BoardTiles } from '@/components/board/BoardTiles';
import { FacilityFilterButton } from '@/components/board/FacilityFilterButton';
import { HistoryCard } from '@/components/board/HistoryCard';
import { VehicleListPlaceholder } from '@/components/board/VehicleListPlaceholder';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { StaleDataBanner } from '@/components/ui/QueryContent';
import { FixedScreen, LIST_CONTENT_STYLE } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { VehicleSearchField } from '@/components/vehicles/VehicleSearchField';
import { SPACING } from '@/constants/theme';
import { useFacilityFilter } from '@/hooks/useFacilityFilter';
import { useFocusRefetch } from '@/hooks/useFocusRefetch';
import { DEFAULT_PERIOD_DAYS, useInsights } from '@/hooks/useInsights';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import {
  useVehicleList,
  type PreparationState,
  type VehicleListItem,
} from '@/hooks/useVehicleList';
import { useVehicleSearch } from '@/hooks/useVehicleSearch';

function renderVehicle({ item }: { item: VehicleListItem }): ReactElement {
  return 'vehicle' in item ? <BoardCard entry={item} /> : <HistoryCard vehicle={item} />;
}

export function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<PreparationState>('in_preparation');
  const facilityFilter = useFacilityFilter();
  const vehicleSearch = useVehicleSearch();
  const list = useVehicleList({
    state,
    facilityId: facilityFilter.facilityId,
    search: vehicleSearch.search,
  });
  const insights = useInsights(DEFAULT_PERIOD_DAYS, facilityFilter.facilityId);
  const refreshControl = usePullToRefresh(() => Promise.all([list.refetch(), insights.refetch()]));

  useFocusRefetch(insights);

  const stateOptions = [
    { value: 'in_preparation', label: t('vehicles.inPreparation') },
    { value: 'finished', label: t('vehicles.finished') },
  ] as const;

  const header = (
    <TabHeader title={t('common.tabs.vehicles')} caption={facilityFilter.label}>
      <IconButton
        icon="insights"
        label={t('insights.title')}
        onPress={() => router.navigate('/insights')}
      />
      <IconButton
        icon="add"
        variant="primary"
        label={t('planning.newVehicle.title')}
        onPress={() => router.navigate('/new-vehicle')}
      />
    </TabHeader>
  );

  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      {list.items && <StaleDataBanner query={{ ...list, data: list.items }} />}
      <BoardTiles
        entries={list.boardEntries}
        leadTimeHours={insights.data?.leadTimeHours ?? null}
      />
      <VehicleSearchField
        label={t('vehicles.search')}
        value={vehicleSearch.text}
        onChange={vehicleSearch.setText}
      />
      {vehicleSearch.search === '' ? (
        <Row>
          <Column grow>
            <SegmentedControl options={stateOptions} value={state} onChange={setState} />
          </Column>
          <FacilityFilterButton filter={facilityFilter} isIconOnly />
        </Row>
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('vehicles.searchResults')}
        </Text>
      )}
    </Column>
  );

  return (
    <FixedScreen header={header}>
      <FlashList
        data={list.items}
        renderItem={renderVehicle}
        keyExtractor={(item) => item.preparation.id}
        getItemType={(item) => ('vehicle' in item ? 'board' : 'history')}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <VehicleListPlaceholder
            list={list}
            state={state}
            facilityFilter={facilityFilter}
            vehicleSearch={vehicleSearch}
          />
        }
        ListFooterComponent={
          list.isFetchingNextPage ? <SkeletonList cardCount={1} lineCount={2} /> : null
        }
        onEndReached={list.fetchNextPage}
        onEndReachedThreshold={1}
        // Anchoring would scroll a vehicle that has just moved to the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
