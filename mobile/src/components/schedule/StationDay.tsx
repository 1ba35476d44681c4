import type { StationSummary } from '@prepline/contract';
import { startOfDay } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useDayBookings } from '@/hooks/useDayBookings';
import { useNow } from '@/hooks/useNow';

import { BookableOrdersSheet } from './BookableOrdersSheet';
import { TimeGrid } from './TimeGrid';

export function StationDay({ station, day }: { station: StationSummary; day: Date }): ReactNode {
  const { t } = useTranslation();
  const isPastDay = day < startOfDay(useNow());
  const { bookings, error, refresh } = useDayBookings(station.id, day);
  const [freeStart, setFreeStart] = useState<Date | null>(null);

  if (!bookings) {
    return (
      <ScrollView contentContainerStyle={styles.padded}>
        {error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonList lineCount={2} />}
      </ScrollView>
    );
  }

  return (
    <>
      {bookings.length === 0 && (
        <View style={styles.padded}>
          <Banner
            tone="neutral"
            icon="info"
            message={t(isPastDay ? 'schedule.emptyPastDay' : 'schedule.emptyDay')}
          />
        </View>
      )}
      <TimeGrid day={day} bookings={bookings} onSelectFreeTime={setFreeStart} />
      {freeStart && (
        <BookableOrdersSheet
          station={station}
          start={freeStart}
          onClose={() => setFreeStart(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
