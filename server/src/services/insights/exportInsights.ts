import { tz } from '@date-fns/tz';
import type { InsightsQuery } from '@prepline/contract';
import { stringify } from 'csv-stringify/sync';
import { format } from 'date-fns';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { facilities, stations } from '../../models/facilities';
import { orders } from '../../models/orders';
import { preparations, vehicles } from '../../models/vehicles';
import { getPeriod } from './period';
import { isFinishedInPeriod, isOnTime, leadTimeHours, orderDurations } from './sqlFragments';

const COLUMN_HEADERS = {
  regNo: 'Registration number',
  vin: 'VIN',
  make: 'Make',
  model: 'Model',
  facilityNames: 'Facility',
  startedAt: 'Arrived',
  finishedAt: 'Ready for sale',
  dueAt: 'Due',
  isOnTime: 'On time',
  leadTimeHours: 'Hours to ready',
  queueHours: 'Hours in queue',
  workedHours: 'Hours worked',
};

/** Returns a CSV file with one row per preparation that finished in the period, oldest first. */
export async function exportInsights(
  context: RequestContext,
  query: InsightsQuery,
): Promise<string> {
  const { database } = context;
  const period = await getPeriod(context, query);

  const work = database
    .select({
      facilityNames: sql<string>`string_agg(distinct ${facilities.name}, ', ')`.as('names'),
      queueHours: sql<number>`sum(durations.queue_minutes) / 60`.as('queue_hours'),
      workedHours: sql<number>`sum(durations.worked_minutes) / 60`.as('worked_hours'),
    })
    .from(orders)
    .innerJoin(stations, eq(stations.id, orders.stationId))
    .innerJoin(facilities, eq(facilities.id, stations.facilityId))
    .crossJoin(orderDurations)
    .where(and(eq(orders.preparationId, preparations.id), ne(orders.status, 'cancelled')))
    .as('work');

  const rows = await database
    .select({
      regNo: vehicles.regNo,
      vin: vehicles.vin,
      make: vehicles.make,
      model: vehicles.model,
      facilityNames: work.facilityNames,
      startedAt: preparations.startedAt,
      finishedAt: preparations.finishedAt,
      dueAt: preparations.dueAt,
      isOnTime,
      leadTimeHours,
      queueHours: work.queueHours,
      workedHours: work.workedHours,
    })
    .from(preparations)
    .innerJoin(vehicles, eq(vehicles.id, preparations.vehicleId))
    .crossJoinLateral(work)
    .where(isFinishedInPeriod(period))
    .orderBy(preparations.finishedAt, vehicles.regNo);

  return stringify(rows, {
    columns: COLUMN_HEADERS,
    header: true,
    // Excel reads a file as UTF-8 only when it starts with a byte order mark.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    cast: {
      boolean: (value) => (value ? 'Yes' : 'No'),
      date: (value) => format(value, 'yyyy-MM-dd HH:mm', { in: tz(query.timeZone) }),
      number: (value) => value.toFixed(2),
    },
  });
}
