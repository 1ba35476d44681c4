import {
  FINISHED_STATUSES,
  type Insights,
  type InsightsQuery,
  type StationInsight,
} from '@prepline/contract';
import { and, count, desc, eq, gt, inArray, lte, sql } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import type { Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { facilities, stations } from '../../models/facilities';
import { orders } from '../../models/orders';
import { preparations } from '../../models/vehicles';
import { getPeriod, getPreviousPeriod, getWeekStarts, type InsightPeriod } from './period';
import {
  isAtFacility,
  isFinishedInPeriod,
  isOnTime,
  leadTimeHours,
  orderDurations,
} from './sqlFragments';

type PeriodSummary = Pick<Insights, 'finishedCount' | 'leadTimeHours' | 'onTimeShare'>;

const leadTimeColumns = {
  finishedCount: count(),
  leadTimeHours: sql<number | null>`percentile_cont(0.5) within group (order by ${leadTimeHours})`,
};

async function summarizePeriod(database: Database, period: InsightPeriod): Promise<PeriodSummary> {
  const rows = await database
    .select({
      ...leadTimeColumns,
      onTimeShare: sql<number | null>`avg((${isOnTime})::int)::float8`,
    })
    .from(preparations)
    .where(isFinishedInPeriod(period));
  return getOnlyRow(rows);
}

async function summarizeWeeks(
  database: Database,
  period: InsightPeriod,
  weekStarts: Date[],
): Promise<Insights['weeks']> {
  const weekIndex = sql<number>`
    width_bucket(${preparations.finishedAt}, ${sql.param(weekStarts)}::timestamptz[]) - 1
  `.as('week_index');

  const rows = await database
    .select({ weekIndex, ...leadTimeColumns })
    .from(preparations)
    .where(isFinishedInPeriod(period))
    .groupBy(sql`week_index`);

  return weekStarts.map((weekStart, index) => {
    const row = rows.find((candidate) => candidate.weekIndex === index);
    return {
      startsAt: weekStart.toISOString(),
      finishedCount: row?.finishedCount ?? 0,
      leadTimeHours: row?.leadTimeHours ?? null,
    };
  });
}

function summarizeStations(database: Database, period: InsightPeriod): Promise<StationInsight[]> {
  const queueMinutes = sql<number>`avg(durations.queue_minutes)`;

  return database
    .select({
      stationId: stations.id,
      stationName: stations.name,
      facilityName: facilities.name,
      orderCount: count(),
      queueMinutes,
      workedMinutes: sql<number>`avg(durations.worked_minutes)`,
    })
    .from(orders)
    .innerJoin(stations, eq(stations.id, orders.stationId))
    .innerJoin(facilities, eq(facilities.id, stations.facilityId))
    .crossJoin(orderDurations)
    .where(
      and(
        eq(orders.dealerId, period.dealerId),
        gt(orders.closedAt, period.start),
        lte(orders.closedAt, period.end),
        inArray(orders.status, FINISHED_STATUSES),
        isAtFacility(period),
      ),
    )
    .groupBy(stations.id, facilities.id)
    .orderBy(desc(queueMinutes), stations.name);
}

function getQueueShare(stationInsights: StationInsight[]): number | null {
  let queueMinutes = 0;
  let totalMinutes = 0;

  for (const station of stationInsights) {
    queueMinutes += station.orderCount * station.queueMinutes;
    totalMinutes += station.orderCount * (station.queueMinutes + station.workedMinutes);
  }
  return totalMinutes === 0 ? null : queueMinutes / totalMinutes;
}

export async function getInsights(
  context: RequestContext,
  query: InsightsQuery,
): Promise<Insights> {
  const { database } = context;
  const period = await getPeriod(context, query);

  const [summary, previousSummary, weeks, stationInsights] = await Promise.all([
    summarizePeriod(database, period),
    summarizePeriod(database, getPreviousPeriod(period, query)),
    summarizeWeeks(database, period, getWeekStarts(period, query.timeZone)),
    summarizeStations(database, period),
  ]);

  return {
    ...summary,
    previousLeadTimeHours: previousSummary.leadTimeHours,
    queueShare: getQueueShare(stationInsights),
    weeks,
    stations: stationInsights,
  };
}
