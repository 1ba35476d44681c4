import type { VehicleModelList } from '@prepline/contract';
import { count, desc, eq, ne, sql } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { vehicles } from '../../models/vehicles';

// Bounds the cost for a dealer with a long history, and lets discontinued models drop out.
const RECENT_VEHICLE_COUNT = 2_000;
const MAX_MODEL_COUNT = 300;

/** Spellings that differ only in case are one entry, in the most used spelling. */
export async function listModels({ database, user }: RequestContext): Promise<VehicleModelList> {
  const recent = database
    .select({ make: vehicles.make, model: vehicles.model })
    .from(vehicles)
    .where(eq(vehicles.dealerId, user.dealerId))
    .orderBy(desc(vehicles.updatedAt))
    .limit(RECENT_VEHICLE_COUNT)
    .as('recent');
  const groupingKeys = [sql`lower(${recent.make})`, sql`lower(${recent.model})`];

  const models = await database
    .select({
      make: sql<string>`mode() within group (order by ${recent.make})`,
      model: sql<string>`mode() within group (order by ${recent.model})`,
    })
    .from(recent)
    .where(ne(recent.make, ''))
    .groupBy(...groupingKeys)
    .orderBy(desc(count()), ...groupingKeys)
    .limit(MAX_MODEL_COUNT);

  return { models };
}
