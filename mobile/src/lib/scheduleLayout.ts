import { BOOKING_STEP_MINUTES, getSlotEnd, type Booking } from '@prepline/contract';
import {
  addHours,
  addMinutes,
  clamp,
  differenceInMinutes,
  isSameDay,
  max,
  min,
  roundToNearestHours,
  setHours,
  startOfHour,
} from 'date-fns';

import { getBookingSlot, getDaySlot, isStepTaken } from './stationBookings';

const DEFAULT_FIRST_HOUR = 6;
const DEFAULT_LAST_HOUR = 19;
const HOURS_SHOWN_AFTER_NOW = 2;

/** One row of the grid is one touch target, and no booking is drawn shorter. */
export const ROW_MINUTES = 30;

export interface GridRange {
  start: Date;
  end: Date;
}

export interface PlacedBooking {
  booking: Booking;
  /** From the start of the grid. */
  offsetMinutes: number;
  minutes: number;
  columnIndex: number;
  columnCount: number;
}

/** Returns whole hours that cover a usual workday, the day's bookings and the current time. */
export function getGridRange(day: Date, bookings: readonly Booking[], now: Date): GridRange {
  const daySlot = getDaySlot(day);
  const dayRange = { start: daySlot.start, end: getSlotEnd(daySlot) };
  const times = [
    setHours(daySlot.start, DEFAULT_FIRST_HOUR),
    setHours(daySlot.start, DEFAULT_LAST_HOUR),
    ...bookings.map(getBookingSlot).flatMap((slot) => [slot.start, getSlotEnd(slot)]),
    ...(isSameDay(day, now) ? [now, addHours(now, HOURS_SHOWN_AFTER_NOW)] : []),
  ];

  return {
    start: clamp(startOfHour(min(times)), dayRange),
    end: clamp(roundToNearestHours(max(times), { roundingMethod: 'ceil' }), dayRange),
  };
}

export function listRowStarts(range: GridRange): Date[] {
  const rowCount = differenceInMinutes(range.end, range.start) / ROW_MINUTES;
  return Array.from({ length: rowCount }, (_, index) =>
    addMinutes(range.start, index * ROW_MINUTES),
  );
}

/** Returns the first quarter hour of the row that is neither past nor taken. */
export function findFreeStep(
  rowStart: Date,
  bookings: readonly Booking[],
  now: Date,
): Date | undefined {
  return [rowStart, addMinutes(rowStart, BOOKING_STEP_MINUTES)].find(
    (start) => start >= now && !isStepTaken(bookings, start),
  );
}

function getEndMinutes(placed: PlacedBooking): number {
  return placed.offsetMinutes + placed.minutes;
}

/** Puts overlapping bookings side by side. `bookings` must be sorted by start. */
export function placeBookings(bookings: readonly Booking[], range: GridRange): PlacedBooking[] {
  const placedBookings: PlacedBooking[] = [];
  // Bookings that overlap, directly or through others, share one column count.
  let cluster: PlacedBooking[] = [];

  for (const booking of bookings) {
    const slot = getBookingSlot(booking);
    const start = clamp(slot.start, range);
    const offsetMinutes = differenceInMinutes(start, range.start);
    const minutes = Math.max(
      ROW_MINUTES,
      differenceInMinutes(clamp(getSlotEnd(slot), range), start),
    );

    const takenColumns = cluster
      .filter((other) => getEndMinutes(other) > offsetMinutes)
      .map((other) => other.columnIndex);
    if (takenColumns.length === 0) cluster = [];

    let columnIndex = 0;
    while (takenColumns.includes(columnIndex)) columnIndex += 1;

    const placed = { booking, offsetMinutes, minutes, columnIndex, columnCount: 1 };
    cluster.push(placed);
    placedBookings.push(placed);

    const columnCount = Math.max(...cluster.map((member) => member.columnIndex)) + 1;
    for (const member of cluster) member.columnCount = columnCount;
  }
  return placedBookings;
}
