import { QueryClient } from '@tanstack/react-query';

import { isConnectionError } from '@/lib/requestError';

import { queryKeys } from './queryKeys';

const RETRY_DELAY_MS = 300;
const STALE_TIME_MS = 10_000;

/** Queries that are stored on the phone and so stay readable offline. */
export const PERSISTED_QUERY_KEYS = [queryKeys.facilities, queryKeys.notices];

export function createQueryClient(isDeviceConnected: () => boolean): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses a query offline, which leaves its screen loading without end.
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount === 0 && isConnectionError(error) && isDeviceConnected(),
        retryDelay: RETRY_DELAY_MS,
        staleTime: STALE_TIME_MS,
        // The sync code refetches from the device adapters' events, without global managers.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  return queryClient;
}
