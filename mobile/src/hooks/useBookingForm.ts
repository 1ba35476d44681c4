import {
  DEFAULT_BOOKING_MINUTES,
  isStartInPast,
  type Booking,
  type BookingSlot,
} from '@prepline/contract';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { DisplayedOrder } from '@/lib/displayedTypes';
import { combineDayAndTime, selectStationBookings, suggestStart } from '@/lib/stationBookings';

import { useAppServices } from './useAppServices';
import { useNow } from './useNow';
import { useOrders } from './useOrders';

interface BookingValues {
  /** Null follows today. */
  day: Date | null;
  /** Null follows the next free slot of the day. */
  start: Date | null;
  minutes: number;
}

export interface BookingForm {
  slot: BookingSlot;
  /** The station's bookings of other orders. */
  otherBookings: Booking[];
  isInPast: boolean;
  isDirty: boolean;
  setDay(day: Date): void;
  setStart(start: Date): void;
  setMinutes(minutes: number): void;
}

export function useBookingForm(order: DisplayedOrder, requestedStart: Date | null): BookingForm {
  const { clock } = useAppServices().adapters;
  const { orders } = useOrders();
  useNow();
  // `useNow` re-renders each minute but may lag by seconds, which could suggest a slot that has begun.
  const now = clock.getTime();

  const upcomingStart =
    order.bookedStart !== null && new Date(order.bookedStart) > now
      ? new Date(order.bookedStart)
      : null;
  const { control, setValue, formState } = useForm<BookingValues>({
    defaultValues: {
      day: null,
      start: requestedStart ?? upcomingStart,
      minutes: order.bookedMinutes ?? order.expectedMinutes ?? DEFAULT_BOOKING_MINUTES,
    },
  });
  const [day, chosenStart, minutes] = useWatch({ control, name: ['day', 'start', 'minutes'] });

  const otherBookings = useMemo(
    () =>
      selectStationBookings(orders, order.stationId).filter(
        (booking) => booking.orderId !== order.id,
      ),
    [orders, order.stationId, order.id],
  );
  const start = chosenStart ?? suggestStart(otherBookings, day ?? now, minutes, now);
  const setStart = (nextStart: Date): void => setValue('start', nextStart, { shouldDirty: true });

  return {
    slot: { start, minutes },
    otherBookings,
    isInPast: isStartInPast(start, now),
    isDirty: formState.isDirty,
    setStart,
    setDay(nextDay) {
      if (chosenStart) setStart(combineDayAndTime(nextDay, chosenStart));
      else setValue('day', nextDay, { shouldDirty: true });
    },
    setMinutes: (nextMinutes) => setValue('minutes', nextMinutes, { shouldDirty: true }),
  };
}
