import type { StationInsight } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { joinParts } from '@/lib/formatters';
import { formatStationTime } from '@/lib/leadTime';

const BAR_HEIGHT = 10;

function getTotalMinutes(station: StationInsight): number {
  return station.queueMinutes + station.workedMinutes;
}

export function StationTimesCard({ stations }: { stations: readonly StationInsight[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxMinutes = Math.max(1, ...stations.map(getTotalMinutes));

  function getStationLabel({ stationName, facilityName }: StationInsight): string {
    const isNameShared =
      stations.filter((station) => station.stationName === stationName).length > 1;
    return joinParts(stationName, isNameShared && facilityName);
  }

  return (
    <Card style={styles.card}>
      <Column>
        <Text role="heading" variant="bodyStrong">
          {t('insights.stations.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('insights.stations.caption')}
        </Text>
      </Column>
      {stations.map((station) => (
        <StationBar
          key={station.stationId}
          label={getStationLabel(station)}
          station={station}
          maxMinutes={maxMinutes}
        />
      ))}
      <Row aria-hidden gap="lg" wrap>
        {(['queue', 'work'] as const).map((kind) => (
          <Row key={kind} gap="xs">
            <View style={[styles.bar, styles[kind]]} />
            <Text variant="caption" color="textSecondary">
              {t(`insights.stations.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

interface StationBarProps {
  label: string;
  station: StationInsight;
  maxMinutes: number;
}

function StationBar({ label, station, maxMinutes }: StationBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const times = t('insights.stations.times', {
    queue: formatStationTime(t, station.queueMinutes),
    work: formatStationTime(t, station.workedMinutes),
  });

  return (
    <Column accessible aria-label={t('common.labelWithValue', { label, value: times })} gap="xs">
      <Row justify="space-between" wrap style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {times}
        </Text>
      </Row>
      <Row style={styles.bars}>
        <View style={[styles.bar, styles.queue, { flexGrow: station.queueMinutes / maxMinutes }]} />
        <View style={[styles.bar, styles.work, { flexGrow: station.workedMinutes / maxMinutes }]} />
        <View style={{ flexGrow: 1 - getTotalMinutes(station) / maxMinutes }} />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  labels: { rowGap: 0 },
  bars: { columnGap: 2 },
  bar: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  queue: { backgroundColor: colors.highlight },
  work: { backgroundColor: colors.primary },
}));
