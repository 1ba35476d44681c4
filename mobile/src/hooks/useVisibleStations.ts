import type { StationSummary } from '@prepline/contract';

import { useFacilities } from './useFacilities';
import { useUser } from './useSession';

/** Returns the stations whose orders the user sees, or undefined while they are not known yet. */
export function useVisibleStations(): StationSummary[] | undefined {
  const user = useUser();
  const facilities = useFacilities().data;

  return user.role === 'coordinator'
    ? facilities?.flatMap((facility) => facility.stations)
    : user.stations;
}
