import type { Facility, Location, Station } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { STATION_ICONS } from '@/constants/appearance';
import { SPACING } from '@/constants/theme';
import { useAddParameter } from '@/hooks/useAddParameter';
import { joinParts } from '@/lib/formatters';

import { EditLocationSheet, NewLocationSheet } from './LocationSheets';
import { StationSheet } from './StationSheet';

export function FacilityStations({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const addSheet = useAddParameter('station');
  const [editedStation, setEditedStation] = useState<Station | null>(null);

  return (
    <>
      <ListSection title={t('admin.station.section')}>
        {facility.stations.length === 0 && <Explanation text={t('admin.station.explanation')} />}
        {facility.stations.map((station) => (
          <ListRow
            key={station.id}
            icon={STATION_ICONS[station.kind]}
            title={station.name}
            subtitle={joinParts(
              t(`admin.station.kind.${station.kind}`),
              t('admin.station.idleSummary', { hours: station.idleThresholdHours }),
            )}
            onPress={() => setEditedStation(station)}
          />
        ))}
        <ListRow kind="link" icon="add" title={t('admin.station.add')} onPress={addSheet.open} />
      </ListSection>

      {addSheet.isOpen && <StationSheet facility={facility} onClose={addSheet.close} />}
      {editedStation && (
        <StationSheet
          facility={facility}
          station={editedStation}
          onClose={() => setEditedStation(null)}
        />
      )}
    </>
  );
}

export function FacilityLocations({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const addSheet = useAddParameter('location');
  const [editedLocation, setEditedLocation] = useState<Location | null>(null);

  return (
    <>
      <ListSection title={t('admin.location.section')}>
        {facility.locations.length === 0 && <Explanation text={t('admin.location.explanation')} />}
        {facility.locations.map((location) => (
          <ListRow
            key={location.id}
            icon="locationOutline"
            title={location.label}
            onPress={() => setEditedLocation(location)}
          />
        ))}
        <ListRow kind="link" icon="add" title={t('admin.location.add')} onPress={addSheet.open} />
      </ListSection>

      {addSheet.isOpen && <NewLocationSheet facility={facility} onClose={addSheet.close} />}
      {editedLocation && (
        <EditLocationSheet location={editedLocation} onClose={() => setEditedLocation(null)} />
      )}
    </>
  );
}

function Explanation({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" color="textSecondary" style={styles.explanation}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ explanation: { paddingVertical: SPACING.md } });
