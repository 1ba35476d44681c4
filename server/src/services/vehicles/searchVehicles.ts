import {
  idSchema,
  timeInputSchema,
  type Preparation,
  type VehiclePage,
  type VehicleSearchQuery,
} from '@prepline/contract';
import { and, desc, eq, inArray, isNotNull, isNull, like, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';

import type { RequestContext, SessionUser } from '../../core/context';
import { createInvalidCursorError } from '../../core/errors';
import { orders } from '../../models/orders';
import { preparations, vehicles } from '../../models/vehicles';
import { preparationJson, vehicleJson } from '../orders/orderJson';
import { assertFacilityFilter } from '../scope';

export const VEHICLE_PAGE_SIZE = 30;

const cursorPartsSchema = z.tuple([timeInputSchema, idSchema]);

// The expression of `preparations_recency_index`.
const recency = sql`coalesce(${preparations.finishedAt}, ${preparations.startedAt})`;

const isLatestPreparation = sql`not exists (
  select from ${preparations} as later
  where later.vehicle_id = ${preparations.vehicleId}
    and (later.started_at, later.finished_at is null, later.id)
      > (${preparations.startedAt}, ${preparations.finishedAt} is null, ${preparations.id})
)`;

const STATE_CONDITIONS = {
  in_preparation: isNull(preparations.finishedAt),
  finished: isNotNull(preparations.finishedAt),
};

function formatCursor({ id, startedAt, finishedAt }: Preparation): string {
  return `${finishedAt ?? startedAt}_${id}`;
}

function isAfterCursor(cursor: string): SQL {
  const { data } = cursorPartsSchema.safeParse(cursor.split('_'));
  if (!data) throw createInvalidCursorError();

  const [time, id] = data;
  return sql`(${recency}, ${preparations.id}) < (${new Date(time)}, ${id})`;
}

function matchesSearch(search: string): SQL | undefined {
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return or(like(vehicles.regNo, pattern), like(vehicles.vin, pattern));
}

function isReadableBy(user: SessionUser): SQL | undefined {
  if (user.role === 'coordinator') return undefined;

  const isAtOwnStation = inArray(orders.stationId, user.stationIds);
  return sql`exists (select from ${orders} where ${orders.vehicleId} = ${vehicles.id} and ${isAtOwnStation})`;
}

/** Lists the most recently arrived or finished vehicles first. */
export async function searchVehicles(
  { database, user }: RequestContext,
  { search, facilityId, state, cursor }: VehicleSearchQuery,
): Promise<VehiclePage> {
  await assertFacilityFilter(database, user.dealerId, facilityId);

  const rows = await database
    .select({ vehicle: vehicleJson, preparation: preparationJson })
    .from(preparations)
    .innerJoin(vehicles, eq(vehicles.id, preparations.vehicleId))
    .where(
      and(
        eq(preparations.dealerId, user.dealerId),
        isLatestPreparation,
        isReadableBy(user),
        search ? matchesSearch(search) : undefined,
        facilityId ? eq(vehicles.facilityId, facilityId) : undefined,
        state ? STATE_CONDITIONS[state] : undefined,
        cursor ? isAfterCursor(cursor) : undefined,
      ),
    )
    .orderBy(desc(recency), desc(preparations.id))
    .limit(VEHICLE_PAGE_SIZE + 1);

  const page = rows.slice(0, VEHICLE_PAGE_SIZE);
  const lastRow = page.at(-1);

  return {
    vehicles: page.map(({ vehicle, preparation }) => ({ ...vehicle, preparation })),
    nextCursor: lastRow && rows.length > page.length ? formatCursor(lastRow.preparation) : null,
  };
}
