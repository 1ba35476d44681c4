import { INSIGHT_PERIOD_DAYS } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FacilityFilterButton } from '@/components/board/FacilityFilterButton';
import { InsightsContent, InsightsSkeleton } from '@/components/insights/InsightsContent';
import { ScreenHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { useFacilityFilter } from '@/hooks/useFacilityFilter';
import { DEFAULT_PERIOD_DAYS, useInsights, useInsightsExport } from '@/hooks/useInsights';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const [days, setDays] = useState(DEFAULT_PERIOD_DAYS);
  const facilityFilter = useFacilityFilter();
  const query = useInsights(days, facilityFilter.facilityId);
  const shareCsv = useInsightsExport(days, facilityFilter.facilityId);

  const periodOptions = INSIGHT_PERIOD_DAYS.map((count) => ({
    value: count,
    label: t('insights.period', { count }),
  }));
  const header = (
    <ScreenHeader title={t('insights.title')}>
      <IconButton
        icon="share"
        label={t('insights.share')}
        isDisabled={!query.data?.finishedCount}
        onPress={shareCsv}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} onRefresh={query.refetch}>
      <Column gap="sm">
        <SegmentedControl options={periodOptions} value={days} onChange={setDays} />
        {facilityFilter.facilities.length > 1 && (
          <Column align="flex-start">
            <FacilityFilterButton filter={facilityFilter} />
          </Column>
        )}
      </Column>
      <QueryContent query={query} skeleton={<InsightsSkeleton />}>
        {(insights) => <InsightsContent insights={insights} days={days} onSelectDays={setDays} />}
      </QueryContent>
    </Screen>
  );
}
