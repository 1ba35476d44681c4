import type { DeviceTimes } from '@prepline/contract';
import { addMilliseconds, clamp, differenceInMilliseconds, min } from 'date-fns';

/** Converts `occurredAt` from the phone's clock to the server's, clamped between `earliest` and `now`. */
export function resolveOccurredAt(
  { occurredAt, sentAt }: DeviceTimes,
  earliest: Date,
  now: Date,
): Date {
  if (occurredAt === undefined) return now;

  const clockOffsetMs = sentAt === undefined ? 0 : differenceInMilliseconds(now, sentAt);
  return clamp(addMilliseconds(occurredAt, clockOffsetMs), {
    start: min([earliest, now]),
    end: now,
  });
}
