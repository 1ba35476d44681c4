import { addDays, addMinutes, differenceInMinutes, set } from 'date-fns';

const OPENING_HOUR = 8;
const WORKDAY_MINUTES = 8 * 60;

/** Returns the local time of day `hours`:`minutes`, `dayOffset` days from `time`. */
export function getDayTime(time: Date, dayOffset: number, hours: number, minutes = 0): Date {
  return set(addDays(time, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Counts only opening hours, so that seeded work never happens at night. */
export function subtractWorkingMinutes(time: Date, minutes: number): Date {
  const minutesSinceOpening = differenceInMinutes(time, getDayTime(time, 0, OPENING_HOUR));
  const offset = Math.min(Math.max(minutesSinceOpening, 0), WORKDAY_MINUTES) - Math.round(minutes);
  const dayOffset = Math.floor(offset / WORKDAY_MINUTES);

  return addMinutes(
    getDayTime(time, dayOffset, OPENING_HOUR),
    offset - dayOffset * WORKDAY_MINUTES,
  );
}
