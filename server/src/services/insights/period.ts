import { tz } from '@date-fns/tz';
import type { InsightsQuery } from '@prepline/contract';
import { eachWeekOfInterval, subDays } from 'date-fns';

import type { RequestContext } from '../../core/context';
import { assertFacilityFilter } from '../scope';

const MONDAY = 1;

/** Covers the times after `start`, up to and including `end`. */
export interface InsightPeriod {
  dealerId: string;
  facilityId: string | undefined;
  start: Date;
  end: Date;
}

function getPeriodStart(end: Date, { days, timeZone }: InsightsQuery): Date {
  return new Date(subDays(end, days, { in: tz(timeZone) }));
}

export async function getPeriod(
  { database, user, clock }: RequestContext,
  query: InsightsQuery,
): Promise<InsightPeriod> {
  const { facilityId } = query;
  await assertFacilityFilter(database, user.dealerId, facilityId);

  const end = clock.getTime();
  return { dealerId: user.dealerId, facilityId, start: getPeriodStart(end, query), end };
}

export function getPreviousPeriod(period: InsightPeriod, query: InsightsQuery): InsightPeriod {
  return { ...period, start: getPeriodStart(period.start, query), end: period.start };
}

export function getWeekStarts({ start, end }: InsightPeriod, timeZone: string): Date[] {
  const weekStarts = eachWeekOfInterval({ start, end }, { weekStartsOn: MONDAY, in: tz(timeZone) });
  return weekStarts.map((weekStart) => new Date(weekStart));
}
