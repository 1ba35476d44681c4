import { queryKeys } from '@/services/queryKeys';

import { useAppServices } from './useAppServices';

// Members and templates name stations, so one write can change all three lists.
const ADMIN_QUERY_KEYS = [queryKeys.facilities, queryKeys.members, queryKeys.templates];

/** Returns a function that reloads the dealer's set-up after a write. It never rejects. */
export function useAdminRefetch(): () => Promise<void> {
  const { queryClient } = useAppServices();

  return async () => {
    await Promise.all(
      ADMIN_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  };
}
