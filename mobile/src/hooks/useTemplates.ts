import type { FlowTemplate } from '@prepline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/services/queryKeys';

import { useAppServices } from './useAppServices';

export function useTemplates(): UseQueryResult<FlowTemplate[]> {
  const { api } = useAppServices();

  return useQuery({
    queryKey: queryKeys.templates,
    queryFn: () => api.templates.listTemplates(),
    select: ({ templates }) => templates,
  });
}
