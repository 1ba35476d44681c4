import type { Facility } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupChecklist } from '@/components/setup/SetupChecklist';
import { EmptyState } from '@/components/ui/EmptyState';
import { MetaItem, MetaRow } from '@/components/ui/MetaItem';
import { QueryContent } from '@/components/ui/QueryContent';
import { STATION_ICONS } from '@/constants/appearance';
import { useFacilities } from '@/hooks/useFacilities';
import { joinParts } from '@/lib/formatters';

import { SummaryCard } from './SummaryCard';

export function FacilityList({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryContent query={useFacilities()}>
      {(facilities) => (
        <>
          {facilities.length === 0 && (
            <EmptyState
              isCompact
              icon="facility"
              title={t('admin.facility.emptyTitle')}
              message={t('admin.facility.emptyMessage')}
              action={{ label: t('admin.facility.add'), icon: 'add', onPress: onAdd }}
            />
          )}
          {facilities.map((facility) => (
            <FacilityCard key={facility.id} facility={facility} />
          ))}
          <SetupChecklist />
        </>
      )}
    </QueryContent>
  );
}

function FacilityCard({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { id, name, stations, locations } = facility;
  const summary = joinParts(
    t('admin.facility.stationCount', { count: stations.length }),
    t('admin.facility.locationCount', { count: locations.length }),
  );

  return (
    <SummaryCard
      icon="facility"
      title={name}
      summary={summary}
      onPress={() => router.navigate(`/facilities/${id}`)}
    >
      {stations.length > 0 && (
        <MetaRow>
          {stations.map((station) => (
            <MetaItem key={station.id} icon={STATION_ICONS[station.kind]} text={station.name} />
          ))}
        </MetaRow>
      )}
    </SummaryCard>
  );
}
