import { isSameDay, startOfDay } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/orders/ConnectionBanner';
import { DayNavigator } from '@/components/schedule/DayNavigator';
import { StationDay } from '@/components/schedule/StationDay';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FilterChip } from '@/components/ui/FilterChip';
import { ScreenHeader } from '@/components/ui/Header';
import { FixedScreen, Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useFacilities } from '@/hooks/useFacilities';
import { useNow } from '@/hooks/useNow';
import { usePreferences, useUpdatePreferences } from '@/hooks/usePreferences';
import { createStyles } from '@/hooks/useTheme';
import { useVisibleStations } from '@/hooks/useVisibleStations';
import { getStationOption } from '@/lib/stationOptions';

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const stations = useVisibleStations();
  const { error, refetch } = useFacilities();
  const savedStationId = usePreferences((state) => state.scheduleStationId);
  const updatePreferences = useUpdatePreferences();
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Date | null>(null);

  const day = startOfDay(chosenDay ?? now);
  const station = stations?.find(({ id }) => id === savedStationId) ?? stations?.[0];
  const header = (
    <ScreenHeader title={t('schedule.title')}>
      {!isSameDay(day, now) && (
        <Button variant="link" label={t('common.time.today')} onPress={() => setChosenDay(null)} />
      )}
    </ScreenHeader>
  );

  if (!stations || !station) {
    return (
      <Screen header={header}>
        {!stations &&
          (error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList lineCount={2} />)}
        {stations && (
          <EmptyState
            icon="calendar"
            title={t('schedule.noStations')}
            message={t('schedule.noStationsMessage')}
          />
        )}
      </Screen>
    );
  }

  return (
    <FixedScreen header={header}>
      <Column gap="sm" style={styles.controls}>
        <ConnectionBanner />
        <ChipRow>
          <FilterChip
            title={t('schedule.station')}
            options={stations.map(getStationOption)}
            value={station.id}
            onChange={(scheduleStationId) => updatePreferences({ scheduleStationId })}
          />
        </ChipRow>
        <DayNavigator day={day} onChange={setChosenDay} />
      </Column>
      <StationDay key={`${station.id}/${day.getTime()}`} station={station} day={day} />
    </FixedScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
