import {
  BOOKING_STEP_MINUTES,
  findNextFreeStart,
  getOverlapMinutes,
  isOpenStatus,
  type Booking,
  type BookingSlot,
  type Order,
} from '@prepline/contract';
import { addDays, differenceInMinutes, isSameDay, set, setHours, startOfDay } from 'date-fns';

export const WORKDAY_START_HOUR = 8;

export function getBookingSlot(booking: Booking): BookingSlot {
  return { start: new Date(booking.bookedStart), minutes: booking.bookedMinutes };
}

/** A local day has 23 or 25 hours when daylight saving time starts or ends. */
export function getDaySlot(day: Date): BookingSlot {
  const start = startOfDay(day);
  return { start, minutes: differenceInMinutes(addDays(start, 1), start) };
}

/** Returns the station's uncancelled bookings, earliest first. */
export function selectStationBookings(orders: readonly Order[], stationId: string): Booking[] {
  return orders
    .filter((order) => order.stationId === stationId && order.status !== 'cancelled')
    .flatMap(({ id, vehicle, description, status, bookedStart, bookedMinutes }) =>
      bookedStart !== null && bookedMinutes !== null
        ? { orderId: id, regNo: vehicle.regNo, description, status, bookedStart, bookedMinutes }
        : [],
    )
    .sort((a, b) => Date.parse(a.bookedStart) - Date.parse(b.bookedStart));
}

export function selectIntersecting(bookings: readonly Booking[], slot: BookingSlot): Booking[] {
  return bookings.filter((booking) => getOverlapMinutes(getBookingSlot(booking), slot) > 0);
}

/** Work that is already finished no longer occupies its booked time. */
function selectOccupying(bookings: readonly Booking[]): Booking[] {
  return bookings.filter((booking) => isOpenStatus(booking.status));
}

export function findOverlaps(bookings: readonly Booking[], slot: BookingSlot): Booking[] {
  return selectIntersecting(selectOccupying(bookings), slot);
}

export function isStepTaken(bookings: readonly Booking[], start: Date): boolean {
  return findOverlaps(bookings, { start, minutes: BOOKING_STEP_MINUTES }).length > 0;
}

export function findFreeStart(bookings: readonly Booking[], earliest: BookingSlot): Date {
  return findNextFreeStart(earliest, selectOccupying(bookings).map(getBookingSlot));
}

/** Returns the first free start from now on today, and from the start of the workday on another day. */
export function suggestStart(
  bookings: readonly Booking[],
  day: Date,
  minutes: number,
  now: Date,
): Date {
  const start = isSameDay(day, now) ? now : setHours(startOfDay(day), WORKDAY_START_HOUR);
  return findFreeStart(bookings, { start, minutes });
}

/** Returns the local clock time of `time` on the local date of `day`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  return set(startOfDay(day), { hours: time.getHours(), minutes: time.getMinutes() });
}
