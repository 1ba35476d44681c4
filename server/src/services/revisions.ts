import { eq, inArray, sql } from 'drizzle-orm';

import { defineQuery } from '../core/database';
import { dealers } from '../models/dealers';
import { orders } from '../models/orders';
import { users } from '../models/users';
import type { DealerWrite } from './dealerWrite';

const getMarkVehicleQuery = defineQuery((database) =>
  database
    .update(orders)
    .set({ revision: sql`${sql.placeholder('revision')}` })
    .where(eq(orders.vehicleId, sql.placeholder('vehicleId')))
    .returning({ stationId: orders.stationId })
    .prepare('mark_vehicle_changed'),
);

/** Puts every order of the vehicle into the next sync, because each one's detail shows the others. */
export async function markVehicleChanged(write: DealerWrite, vehicleId: string): Promise<void> {
  const rows = await getMarkVehicleQuery(write.database).execute({
    revision: write.revision,
    vehicleId,
  });
  for (const { stationId } of rows) write.audience.stationIds.add(stationId);
}

/** Makes every member's next sync a full one, after a change to a name that any order may show. */
export async function markListedOrdersChanged(write: DealerWrite): Promise<void> {
  await write.database
    .update(dealers)
    .set({ renameRevision: write.revision })
    .where(eq(dealers.id, write.dealerId));
  write.audience.isWholeDealer = true;
}

/** Makes the users' next sync a full one, after a change to which orders they can see. */
export async function markVisibilityChanged(write: DealerWrite, userIds: string[]): Promise<void> {
  await write.database
    .update(users)
    .set({ visibilityRevision: write.revision })
    .where(inArray(users.id, userIds));
  for (const userId of userIds) write.audience.userIds.add(userId);
}
