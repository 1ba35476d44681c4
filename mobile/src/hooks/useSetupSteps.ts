import { getSetupSteps, type SetupStep } from '@/lib/setupSteps';

import { useFacilities } from './useFacilities';
import { useMembers } from './useMembers';

/** Returns no steps until the dealer's facilities and members have loaded. For coordinators only. */
export function useSetupSteps(): SetupStep[] {
  const { data: facilities } = useFacilities();
  const { data: members } = useMembers();

  return facilities && members ? getSetupSteps(facilities, members.length) : [];
}
