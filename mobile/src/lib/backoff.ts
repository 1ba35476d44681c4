const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The random half keeps phones from retrying in step after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}
