import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import type { TFunction } from 'i18next';

type Time = Date | string;

const WEEKDAY_RANGE_DAYS = 6;
const MINUTES_PER_HOUR = 60;
const ELAPSED_DAYS_THRESHOLD_HOURS = 48;

export interface Formatters {
  /** "09:00" or "9:00 AM". */
  formatTime(time: Time): string;
  /** "12 Jan", with the year when it is not the current one. */
  formatDate(time: Time): string;
  /** "Today", "Tomorrow", "Yesterday", a weekday of the coming week, or the date. */
  formatDay(time: Time): string;
  /** "Today 09:00". */
  formatDayTime(time: Time): string;
  /** "45 min" or "1 h 30 min". */
  formatDuration(minutes: number): string;
  /** In one unit: "42 min", "26 h" or "3 days". */
  formatElapsed(minutes: number): string;
}

export function createFormatters(t: TFunction, now: Date, uses24HourClock: boolean): Formatters {
  const formatTime = (time: Time): string => format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
  const formatDate = (time: Time): string =>
    format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');

  function formatDay(time: Time): string {
    const dayOffset = differenceInCalendarDays(time, now);

    if (dayOffset === 0) return t('common.time.today');
    if (dayOffset === 1) return t('common.time.tomorrow');
    if (dayOffset === -1) return t('common.time.yesterday');
    // A weekday in the past would read as the coming one.
    return dayOffset > 0 && dayOffset <= WEEKDAY_RANGE_DAYS
      ? format(time, 'EEE')
      : formatDate(time);
  }

  function formatDuration(totalMinutes: number): string {
    const roundedMinutes = Math.round(totalMinutes);
    const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
    const minutes = roundedMinutes % MINUTES_PER_HOUR;

    if (hours === 0) return t('common.time.minutes', { minutes });
    if (minutes === 0) return t('common.time.hours', { hours });
    return t('common.time.hoursAndMinutes', { hours, minutes });
  }

  function formatElapsed(minutes: number): string {
    const hours = Math.floor(minutes / MINUTES_PER_HOUR);

    if (hours < 1) return t('common.time.minutes', { minutes: Math.max(0, Math.floor(minutes)) });
    if (hours < ELAPSED_DAYS_THRESHOLD_HOURS) return t('common.time.hours', { hours });
    return t('common.time.days', { count: Math.floor(hours / 24) });
  }

  return {
    formatTime,
    formatDate,
    formatDay,
    formatDayTime: (time) => `${formatDay(time)} ${formatTime(time)}`,
    formatDuration,
    formatElapsed,
  };
}

/** Joins the non-empty parts of a line: "Workshop · North site". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getVehicleName(vehicle: { make: string; model: string }): string {
  return `${vehicle.make} ${vehicle.model}`.trim();
}
