import { tz } from '@date-fns/tz';
import type { InsightsQuery } from '@prepline/contract';
import { eachWeekOfInterval, subHours } from 'date-fns';

import type { RequestContext } from '../../core/context';
import { checkFacilityFilter } from '../scope';

const HOURS_PER_DAY = 24;
const MONDAY = 1;

/** Covers the times after `start`, up to and including `end`. */
export interface InsightPeriod {
  dealerId: string;
  facilityId: string | undefined;
  start: Date;
  end: Date;
}

export async function getPeriod(
  { database, user, clock }: RequestContext,
  { days, facilityId }: InsightsQuery,
): Promise<InsightPeriod> {
  await checkFacilityFilter(database, user.dealerId, facilityId);

  const end = clock.getTime();
  return { dealerId: user.dealerId, facilityId, start: subHours(end, days * HOURS_PER_DAY), end };
}

export function getPreviousPeriod(period: InsightPeriod, days: number): InsightPeriod {
  return { ...period, start: subHours(period.start, days * HOURS_PER_DAY), end: period.start };
}

export function getWeekStarts({ start, end }: InsightPeriod, timeZone: string): Date[] {
  const weekStarts = eachWeekOfInterval({ start, end }, { weekStartsOn: MONDAY, in: tz(timeZone) });
  return weekStarts.map((weekStart) => new Date(weekStart.getTime()));
}
