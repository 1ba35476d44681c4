import type { Facility } from '@prepline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/services/queryKeys';

import { useAppServices } from './useAppServices';

export function useFacilities(): UseQueryResult<Facility[]> {
  const { api } = useAppServices();

  return useQuery({
    queryKey: queryKeys.facilities,
    queryFn: () => api.facilities.listFacilities(),
    select: ({ facilities }) => facilities,
  });
}
