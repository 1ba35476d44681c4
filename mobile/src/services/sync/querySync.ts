import { hashKey, type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';

import type { FacilitiesApi } from '../api/facilities';
import { PERSISTED_QUERY_KEYS } from '../queryClient';
import { queryKeys } from '../queryKeys';
import type { CacheStorage } from './cacheStorage';

const INVALIDATION_INTERVAL_MS = 2_000;

/** Connects TanStack Query to one session's storage and sync events. */
export interface QuerySync {
  /** Fills the persisted queries from `entries`, and stores their later results. */
  restoreQueries(entries: ReadonlyMap<string, unknown>): void;
  /** Refetches what is on screen after a change on the server, at most once per interval. */
  invalidateLiveQueries(): void;
  /** Refetches what is on screen and stale or failed, after a time offline or in the background. */
  refetchStaleQueries(): void;
  /** Stations and locations are needed offline by screens that may never have been opened. */
  prefetchFacilities(): void;
}

function getEntryName(queryHash: string): string {
  return `query:${queryHash}`;
}

function keepFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

// Insights are costly to compute and hardly move with one change.
function isLiveQuery(query: Query): boolean {
  return query.queryKey[0] !== 'insights';
}

export function createQuerySync(
  queryClient: QueryClient,
  facilitiesApi: FacilitiesApi,
  cache: CacheStorage,
  signal: AbortSignal,
): QuerySync {
  const persistedHashes = PERSISTED_QUERY_KEYS.map(hashKey);
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let isInvalidationDeferred = false;

  function invalidateLiveQueries(): void {
    isInvalidationDeferred = throttleTimer !== undefined;
    if (isInvalidationDeferred || signal.aborted) return;

    // Cancelling a running refetch would starve a slow connection during a series of changes.
    void queryClient.invalidateQueries({ predicate: isLiveQuery }, { cancelRefetch: false });
    throttleTimer = setTimeout(() => {
      throttleTimer = undefined;
      if (isInvalidationDeferred) invalidateLiveQueries();
    }, INVALIDATION_INTERVAL_MS);
  }

  signal.addEventListener('abort', () => clearTimeout(throttleTimer));

  return {
    invalidateLiveQueries,

    restoreQueries(entries) {
      if (signal.aborted) return;

      for (const queryKey of PERSISTED_QUERY_KEYS) {
        const data = entries.get(getEntryName(hashKey(queryKey)));
        if (data) queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
      }

      const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        const { queryHash, state } = event.query;
        const hasNewData = event.type === 'updated' && event.action.type === 'success';

        if (hasNewData && persistedHashes.includes(queryHash)) {
          void cache.writeEntry(getEntryName(queryHash), keepFirstPage(state.data));
        }
      });
      signal.addEventListener('abort', unsubscribe);
    },

    prefetchFacilities() {
      const queryFn = facilitiesApi.listFacilities;
      void queryClient.prefetchQuery({ queryKey: queryKeys.facilities, queryFn });
    },

    refetchStaleQueries() {
      void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    },
  };
}
