import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';

import { events } from '../../models/events';
import { stations } from '../../models/facilities';
import { orders } from '../../models/orders';
import { preparations } from '../../models/vehicles';
import type { InsightPeriod } from './period';

export const leadTimeHours = sql<number>`
  extract(epoch from ${preparations.finishedAt} - ${preparations.startedAt})::float8 / 3600`;

/** Null without a due date. */
export const isOnTime = sql<boolean | null>`${preparations.finishedAt} <= ${preparations.dueAt}`;

/** Matches the orders at the period's facility, if it has one. */
export function isAtFacility({ facilityId }: InsightPeriod): SQL | undefined {
  if (facilityId === undefined) return undefined;

  const stationIds = sql`select ${stations.id} from ${stations} where ${stations.facilityId} = ${facilityId}`;
  // An array is computed once for the whole query, where a join is repeated for each preparation.
  return sql`${orders.stationId} = any(array(${stationIds}))`;
}

/**
 * Matches the preparations that finished in the period with some work done. They count at each
 * facility that did work, so that moving a vehicle afterwards does not change past figures.
 */
export function isFinishedInPeriod(period: InsightPeriod): SQL | undefined {
  const isWorkDone = and(
    eq(orders.preparationId, preparations.id),
    sql`${orders.status} <> 'cancelled'`,
    isAtFacility(period),
  );

  return and(
    eq(preparations.dealerId, period.dealerId),
    gt(preparations.finishedAt, period.start),
    lte(preparations.finishedAt, period.end),
    // Unlike `exists`, a count is never planned as a hash join over every order in the table.
    sql`(select count(*) from ${orders} where ${isWorkDone}) > 0`,
  );
}

const dependencyClosedAt = sql`(
  select dependency.closed_at from ${orders} as dependency where dependency.id = ${orders.dependsOnId}
)`;

/**
 * The status changes of the outer query's order, with the time of its last move to another station.
 * A Start queued offline can be stored after an automatic change that has a later time. Events are
 * therefore read in the order stored, and each begins no later than any that follows it.
 */
const statusChanges = sql`(
  select * from (
    select
      ${events.type} as type,
      ${events.toValue} as status,
      ${events.insertionIndex} as insertion_index,
      min(${events.at}) over (order by ${events.insertionIndex} desc) as began_at,
      max(${events.at}) filter (where ${events.type} = 'station_changed') over () as moved_at
    from ${events}
    where ${events.workOrderId} = ${orders.id} and ${events.type} in ('status', 'station_changed')
  ) as order_events
  where type = 'status'
) as status_changes`;

/**
 * A lateral subquery with the `queue_minutes` and `worked_minutes` of the outer query's order. Time
 * at an earlier station is left out, and so is time spent `booked` behind an unfinished dependency.
 */
export const orderDurations = sql`lateral (
  select
    coalesce(sum(minutes) filter (where status in ('bookable', 'booked', 'ready')), 0) as queue_minutes,
    coalesce(sum(minutes) filter (where status = 'in_progress'), 0) as worked_minutes
  from (
    select status, greatest(0, extract(epoch from ended_at - counted_from)::float8 / 60) as minutes
    from (
      select
        status,
        greatest(began_at, moved_at, case when status = 'booked' then ${dependencyClosedAt} end) as counted_from,
        lag(began_at) over (order by insertion_index desc) as ended_at
      from ${statusChanges}
    ) as status_intervals
  ) as status_durations
) as durations`;
