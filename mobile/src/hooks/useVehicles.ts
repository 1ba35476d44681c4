import type {
  BoardEntry,
  VehicleDetail,
  VehicleSearchQuery,
  VehicleSearchResult,
} from '@prepline/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { VehicleModel } from '@/lib/modelSuggestions';
import { queryKeys } from '@/services/queryKeys';

import { useAppServices } from './useAppServices';

export type VehiclePagesQuery = UseInfiniteQueryResult<VehicleSearchResult[]>;

export function useBoard(facilityId: string | null): UseQueryResult<BoardEntry[]> {
  const { api } = useAppServices();

  return useQuery({
    queryKey: queryKeys.getBoardKey(facilityId),
    queryFn: () => api.vehicles.getBoard({ facilityId: facilityId ?? undefined }),
    select: ({ entries }) => entries,
  });
}

export function useVehiclePages(query: VehicleSearchQuery, isEnabled = true): VehiclePagesQuery {
  const { api } = useAppServices();

  return useInfiniteQuery({
    queryKey: queryKeys.getVehicleSearchKey(query),
    queryFn: ({ pageParam }) => api.vehicles.searchVehicles({ ...query, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.vehicles),
    // Keeps the list steady while the user types.
    placeholderData: query.search ? keepPreviousData : undefined,
    enabled: isEnabled,
  });
}

/** Stays pending while `vehicleId` is empty. */
export function useVehicleDetail(vehicleId: string): UseQueryResult<VehicleDetail> {
  const { api } = useAppServices();

  return useQuery({
    queryKey: queryKeys.getVehicleKey(vehicleId),
    queryFn: () => api.vehicles.getVehicleDetail(vehicleId),
    enabled: vehicleId !== '',
  });
}

/** Suggestions are optional, so a failure yields none. */
export function useKnownModels(): VehicleModel[] {
  const { api } = useAppServices();
  const { data } = useQuery({
    queryKey: queryKeys.vehicleModels,
    queryFn: () => api.vehicles.listModels(),
  });

  return data?.models ?? [];
}

/** Returns a function that reloads what a write to a vehicle or its flow may have changed. */
export function useVehicleRefresh(): () => void {
  const { queryClient, syncOrders } = useAppServices();

  return () => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.vehicles });
    void syncOrders();
  };
}
