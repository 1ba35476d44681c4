import { createContext, use, useEffect, useState } from 'react';

import { useAppServices } from './useAppServices';

const MINUTE_MS = 60_000;

export const NowContext = createContext(new Date(0));

/** Returns the current time, updated each minute and on return from the background. */
export function useNow(): Date {
  return use(NowContext);
}

/** The source of `NowContext`. */
export function useMinuteClock(): Date {
  const { clock, lifecycle } = useAppServices().adapters;
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(clock.getTime()),
      MINUTE_MS - (now.getTime() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [clock, now]);

  useEffect(() => lifecycle.onChange(() => setNow(clock.getTime())), [clock, lifecycle]);

  return now;
}
