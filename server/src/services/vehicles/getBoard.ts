import type { Board, BoardQuery } from '@prepline/contract';
import { and, eq, isNull } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import type { Database } from '../../core/database';
import { buildJsonArray } from '../../core/sqlJson';
import { stations } from '../../models/facilities';
import { orders } from '../../models/orders';
import { preparations, vehicles } from '../../models/vehicles';
import { flowStepJson, preparationJson, vehicleJson } from '../orders/orderJson';
import { assertFacilityFilter } from '../scope';
import { createBoardEntry, getUrgencyRank } from './boardEntry';

const preparationSteps = buildJsonArray(flowStepJson, {
  from: orders,
  where: eq(orders.preparationId, preparations.id),
  orderBy: [orders.sequence, orders.createdAt, orders.id],
});

async function getIdleThresholds(
  database: Database,
  dealerId: string,
): Promise<Map<string, number>> {
  const rows = await database.select().from(stations).where(eq(stations.dealerId, dealerId));
  return new Map(rows.map((station) => [station.id, station.idleThresholdHours]));
}

/** Vehicles of equal urgency are listed by due date, and then by arrival. */
export async function getBoard(
  { database, user, clock }: RequestContext,
  { facilityId }: BoardQuery,
): Promise<Board> {
  await assertFacilityFilter(database, user.dealerId, facilityId);

  const rows = await database
    .select({ vehicle: vehicleJson, preparation: preparationJson, steps: preparationSteps })
    .from(preparations)
    .innerJoin(vehicles, eq(vehicles.id, preparations.vehicleId))
    .where(
      and(
        eq(preparations.dealerId, user.dealerId),
        isNull(preparations.finishedAt),
        facilityId ? eq(vehicles.facilityId, facilityId) : undefined,
      ),
    )
    .orderBy(preparations.dueAt, preparations.startedAt, vehicles.regNo);
  const idleThresholds = await getIdleThresholds(database, user.dealerId);

  const now = clock.getTime();
  const entries = rows.map((row) => createBoardEntry(row, idleThresholds, now));
  return {
    entries: entries.sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second)),
  };
}
