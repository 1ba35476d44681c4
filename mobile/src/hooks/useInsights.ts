import type { InsightPeriodDays, Insights, InsightsQuery } from '@prepline/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/errorMessages';
import { queryKeys } from '@/services/queryKeys';

import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';

export const DEFAULT_PERIOD_DAYS: InsightPeriodDays = 30;

function buildQuery(days: InsightPeriodDays, facilityId: string | null): InsightsQuery {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { days, facilityId: facilityId ?? undefined, timeZone };
}

export function useInsights(
  days: InsightPeriodDays,
  facilityId: string | null,
): UseQueryResult<Insights> {
  const { api } = useAppServices();
  const query = buildQuery(days, facilityId);

  return useQuery({
    queryKey: queryKeys.getInsightsKey(query),
    queryFn: () => api.insights.getInsights(query),
  });
}

/** Returns a function that shares the period's vehicles as a CSV file and reports its own failure. */
export function useInsightsExport(
  days: InsightPeriodDays,
  facilityId: string | null,
): () => Promise<void> {
  const { t } = useTranslation();
  const { api, adapters } = useAppServices();
  const { showError } = useFeedback();

  return async () => {
    try {
      await adapters.shareFile({
        name: `prepline-${days}-days-${format(adapters.clock.getTime(), 'yyyy-MM-dd')}.csv`,
        mimeType: 'text/csv',
        content: await api.insights.exportInsights(buildQuery(days, facilityId)),
      });
    } catch (error) {
      showError(t('insights.shareFailed', { reason: getErrorMessage(t, error) }));
    }
  };
}
