import { FINISHED_STATUSES, READY_LEAD_MINUTES } from '@prepline/contract';
import { addMinutes } from 'date-fns';
import { and, eq, getTableColumns, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';

import type { Database } from '../../core/database';
import { orders } from '../../models/orders';
import type { DealerWrite } from '../dealerWrite';
import { markVehicleChanged } from '../revisions';
import { dependencies } from './orderJson';
import type { OrderRow } from './orderRows';
import { applyAutomaticStatus } from './statusChanges';

/** Lists the `booked` orders whose ready time has come and whose dependency is finished. */
export function listDueOrders(database: Database, now: Date, filter?: SQL): Promise<OrderRow[]> {
  return database
    .select(getTableColumns(orders))
    .from(orders)
    .leftJoin(dependencies, eq(dependencies.id, orders.dependsOnId))
    .where(
      and(
        eq(orders.status, 'booked'),
        lte(orders.bookedStart, addMinutes(now, READY_LEAD_MINUTES)),
        or(isNull(dependencies.id), inArray(dependencies.status, FINISHED_STATUSES)),
        filter,
      ),
    )
    .orderBy(orders.bookedStart);
}

export async function promoteDealerOrders(write: DealerWrite): Promise<void> {
  const isDealerOrder = eq(orders.dealerId, write.dealerId);

  for (const order of await listDueOrders(write.database, write.now, isDealerOrder)) {
    await applyAutomaticStatus(write, order, false);
    await markVehicleChanged(write, order.vehicleId);
  }
}
