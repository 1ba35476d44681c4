import { isBlockedByDependency, type CreateOrderInput, type Order } from '@prepline/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { RequestContext } from '../../core/context';
import { getOnlyRow } from '../../core/errors';
import { orders } from '../../models/orders';
import { createTakenIdError } from '../clientIds';
import { runUserWrite, type DealerWrite } from '../dealerWrite';
import { recordEvent } from '../events';
import { createNotices } from '../notices/createNotices';
import { openPreparation } from '../preparationState';
import { markVehicleChanged } from '../revisions';
import { getActiveStation, getReadableVehicle } from '../scope';
import { insertChecklist } from './checklist';
import { resolveDependency } from './dependencies';
import { getOrder } from './orderJson';
import type { OrderRow } from './orderRows';
import { getUnstartedStatus } from './statusChanges';

// Dealers' writes run concurrently, so only the insert itself can tell that an ID is taken.
async function rejectTakenId(write: DealerWrite, orderId: string): Promise<never> {
  const rows = await write.database
    .select({ dealerId: orders.dealerId })
    .from(orders)
    .where(eq(orders.id, orderId));
  throw createTakenIdError('Order', orderId, getOnlyRow(rows).dealerId === write.dealerId);
}

/** The caller has checked that `input.vehicleId` belongs to the write's dealer. */
export async function insertOrder(write: DealerWrite, input: CreateOrderInput): Promise<OrderRow> {
  const { id = randomUUID(), vehicleId, stationId, dependsOnId = null, checklist = [] } = input;

  await getActiveStation(write.database, write.dealerId, stationId);
  const dependency = await resolveDependency(write, { vehicleId }, dependsOnId);
  const preparation = await openPreparation(write, vehicleId);
  const status = getUnstartedStatus(null, isBlockedByDependency({ dependency }), write.now);

  const [order] = await write.database
    .insert(orders)
    .values({
      id,
      dealerId: write.dealerId,
      vehicleId,
      preparationId: preparation.id,
      stationId,
      description: input.description,
      sequence: input.sequence,
      dependsOnId: dependency?.id,
      expectedMinutes: input.expectedMinutes,
      status,
      statusChangedAt: write.now,
      createdAt: write.now,
      changedById: write.authorId,
    })
    .onConflictDoNothing()
    .returning();
  if (!order) return rejectTakenId(write, id);

  const checklistItems = checklist.map((label) => ({ label }));
  await insertChecklist(write, order.id, checklistItems);
  await recordEvent(write, { vehicleId, workOrderId: order.id, type: 'status', toValue: status });
  if (status === 'bookable') await createNotices(write, order.id, status);

  await markVehicleChanged(write, vehicleId);
  return order;
}

export function createOrder(context: RequestContext, input: CreateOrderInput): Promise<Order> {
  return runUserWrite(context, async (write) => {
    await getReadableVehicle(write.database, context.user, input.vehicleId);

    const order = await insertOrder(write, input);
    return getOrder(write.database, order.id);
  });
}
