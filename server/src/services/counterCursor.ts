// 15 digits stay within both a safe integer and PostgreSQL's bigint.
const COUNTER_PATTERN = /^\d{1,15}$/;

/** Returns the counter value that `cursor` holds, or null when it holds none. */
export function parseCounterCursor(cursor: string): number | null {
  return COUNTER_PATTERN.test(cursor) ? Number(cursor) : null;
}
