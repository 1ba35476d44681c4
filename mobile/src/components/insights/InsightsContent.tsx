import { INSIGHT_PERIOD_DAYS, type InsightPeriodDays, type Insights } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonCard } from '@/components/ui/Skeleton';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';

import { FigureDefinitions } from './FigureDefinitions';
import { LeadTimeCard } from './LeadTimeCard';
import { StationTimesCard } from './StationTimesCard';

interface InsightsContentProps {
  insights: Insights;
  days: InsightPeriodDays;
  onSelectDays: (days: InsightPeriodDays) => void;
}

export function InsightsContent({ insights, days, onSelectDays }: InsightsContentProps): ReactNode {
  const { t } = useTranslation();
  const { leadTimeHours, stations } = insights;
  const stationTimes = stations.length > 0 && <StationTimesCard stations={stations} />;
  const formatShare = (share: number | null): string =>
    share === null ? t('insights.noFigure') : `${Math.round(share * 100)}%`;

  if (leadTimeHours === null) {
    const longerDays = INSIGHT_PERIOD_DAYS.find((periodDays) => periodDays > days);

    return (
      <>
        <EmptyState
          icon="insights"
          isCompact={stations.length > 0}
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
          action={
            longerDays && {
              label: t('insights.empty.longerPeriod', { count: longerDays }),
              variant: 'secondary',
              onPress: () => onSelectDays(longerDays),
            }
          }
        />
        {stationTimes}
      </>
    );
  }

  return (
    <>
      <LeadTimeCard
        hours={leadTimeHours}
        previousHours={insights.previousLeadTimeHours}
        periodDays={days}
        weeks={insights.weeks}
      />
      <StatTileRow>
        <StatTile
          icon="checkDouble"
          label={t('insights.finished')}
          value={String(insights.finishedCount)}
        />
        <StatTile
          icon="flag"
          label={t('insights.onTime')}
          value={formatShare(insights.onTimeShare)}
        />
        <StatTile
          icon="waiting"
          label={t('insights.queueShare')}
          value={formatShare(insights.queueShare)}
        />
      </StatTileRow>
      {stationTimes}
      <FigureDefinitions periodDays={days} />
    </>
  );
}

export function InsightsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonCard lineCount={4} />
      <StatTileRow>
        <SkeletonCard grow lineCount={2} />
        <SkeletonCard grow lineCount={2} />
        <SkeletonCard grow lineCount={2} />
      </StatTileRow>
      <SkeletonCard lineCount={4} />
    </Skeleton>
  );
}
