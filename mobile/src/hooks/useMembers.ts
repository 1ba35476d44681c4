import type { Member } from '@prepline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/services/queryKeys';

import { useAppServices } from './useAppServices';

export function useMembers(): UseQueryResult<Member[]> {
  const { api } = useAppServices();

  return useQuery({
    queryKey: queryKeys.members,
    queryFn: () => api.members.listMembers(),
    select: ({ members }) => members,
  });
}
