import { canWriteToStation, type TransitionSubject } from '@prepline/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { SessionUser } from '../../core/context';
import { defineQuery, type Database } from '../../core/database';
import { ApiError, createNotFoundError } from '../../core/errors';
import { orders } from '../../models/orders';
import type { DealerWrite } from '../dealerWrite';
import { dependencies } from './orderJson';

export type OrderRow = typeof orders.$inferSelect;
export type WritableOrder = OrderRow & TransitionSubject;

const MUTABLE_COLUMNS = [
  'stationId',
  'description',
  'dependsOnId',
  'status',
  'statusChangedAt',
  'pauseReason',
  'expectedMinutes',
  'bookedStart',
  'bookedMinutes',
  'hasReadyNotice',
  'workedSeconds',
  'startedAt',
  'finishedAt',
  'closedAt',
  'version',
  'changedById',
] as const;
export type OrderChanges = Partial<Pick<OrderRow, (typeof MUTABLE_COLUMNS)[number]>>;

const getFindOrderQuery = defineQuery((database) =>
  database
    .select({ ...getTableColumns(orders), dependency: { status: dependencies.status } })
    .from(orders)
    .leftJoin(dependencies, eq(dependencies.id, orders.dependsOnId))
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('find_order'),
);

const getVehicleOrdersQuery = defineQuery((database) =>
  database
    .select()
    .from(orders)
    .where(eq(orders.vehicleId, sql.placeholder('vehicleId')))
    .orderBy(orders.sequence, orders.createdAt)
    .prepare('vehicle_orders'),
);

const getUpdateOrderQuery = defineQuery((database) =>
  database
    .update(orders)
    .set(Object.fromEntries(MUTABLE_COLUMNS.map((name) => [name, sql`${sql.placeholder(name)}`])))
    .where(eq(orders.id, sql.placeholder('id')))
    .prepare('update_order'),
);

/** Another dealer's order is a 404, like an unknown one. */
export async function getDealerOrder(
  database: Database,
  dealerId: string,
  orderId: string,
): Promise<WritableOrder> {
  const [order] = await getFindOrderQuery(database).execute({ orderId });

  if (order?.dealerId !== dealerId) throw createNotFoundError('Order', orderId);
  return order;
}

export async function getWritableOrder(
  database: Database,
  user: SessionUser,
  orderId: string,
): Promise<WritableOrder> {
  const order = await getDealerOrder(database, user.dealerId, orderId);

  if (!canWriteToStation(user, order.stationId)) {
    throw new ApiError('forbidden', `Order ${orderId} is not at one of the user's stations`);
  }
  return order;
}

export function listVehicleOrders(database: Database, vehicleId: string): Promise<OrderRow[]> {
  return getVehicleOrdersQuery(database).execute({ vehicleId });
}

/** Writes every mutable column, so `order` must be the row's current state within `write`. */
export async function updateOrder(
  write: DealerWrite,
  order: OrderRow,
  changes: OrderChanges,
): Promise<OrderRow> {
  const updatedOrder = { ...order, ...changes };

  await getUpdateOrderQuery(write.database).execute(updatedOrder);
  return updatedOrder;
}
