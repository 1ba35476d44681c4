import { useEffect, useState } from 'react';

const SETTLE_DURATION_MS = 600;

/** Returns true for a moment after `value` changes: long enough to absorb the second tap of a double tap. */
export function useIsSettling(
  value: string,
  { isSettlingOnMount = false, durationMs = SETTLE_DURATION_MS } = {},
): boolean {
  const [settledValue, setSettledValue] = useState(isSettlingOnMount ? null : value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);

  return value !== settledValue;
}
