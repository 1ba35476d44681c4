import { getRetentionStart, getSlotEnd, type Booking } from '@prepline/contract';
import { useQuery } from '@tanstack/react-query';

import { getDaySlot, selectIntersecting, selectStationBookings } from '@/lib/stationBookings';
import { queryKeys } from '@/services/queryKeys';

import { useAppServices } from './useAppServices';
import { useNow } from './useNow';
import { useOrders } from './useOrders';

export interface DayBookings {
  /** Earliest first. Undefined until they are known. */
  bookings: Booking[] | undefined;
  error: unknown;
  refresh(): Promise<unknown>;
}

/** Reads the saved order list, so it works offline. Only a day older than that list asks the server. */
export function useDayBookings(stationId: string, day: Date): DayBookings {
  const { api } = useAppServices();
  const { orders, hasLoaded, error, refresh } = useOrders();
  const daySlot = getDaySlot(day);
  const isInSavedList = daySlot.start >= getRetentionStart(useNow());

  const range = { from: daySlot.start.toISOString(), to: getSlotEnd(daySlot).toISOString() };
  const history = useQuery({
    queryKey: queryKeys.getBookingsKey(stationId, range),
    queryFn: () => api.stations.listBookings(stationId, range),
    enabled: !isInSavedList,
  });

  if (!isInSavedList)
    return { bookings: history.data?.bookings, error: history.error, refresh: history.refetch };

  const bookings = selectIntersecting(selectStationBookings(orders, stationId), daySlot);
  return { bookings: hasLoaded ? bookings : undefined, error, refresh };
}
