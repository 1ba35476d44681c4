import { getOverlapMinutes, type Booking, type BookingSlot } from '@prepline/contract';
import { isSameDay } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import { findFreeStart, findOverlaps, getBookingSlot } from '@/lib/stationBookings';

interface OverlapWarningProps {
  slot: BookingSlot;
  bookings: readonly Booking[];
  onUseStart: (start: Date) => void;
}

export function OverlapWarning({ slot, bookings, onUseStart }: OverlapWarningProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();

  const overlaps = findOverlaps(bookings, slot);
  const [overlap] = overlaps;
  if (!overlap) return null;

  const duration = formatDuration(getOverlapMinutes(slot, getBookingSlot(overlap)));
  const freeStart = findFreeStart(bookings, slot);
  const action = {
    label: t('booking.useTime', { time: formatTime(freeStart) }),
    onPress: () => onUseStart(freeStart),
  };

  return (
    <Banner
      tone="warning"
      icon="warning"
      title={
        overlaps.length === 1
          ? t('booking.overlap', { regNo: overlap.regNo, duration })
          : t('booking.overlapMany', { count: overlaps.length })
      }
      message={t('booking.overlapAllowed')}
      action={isSameDay(freeStart, slot.start) ? action : undefined}
    />
  );
}
