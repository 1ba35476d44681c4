import { isBlockedByDependency } from '@prepline/contract';
import { eq } from 'drizzle-orm';

import { createFieldError, getOnlyRow } from '../../core/errors';
import { stations } from '../../models/facilities';
import type { DealerWrite } from '../dealerWrite';
import { recordEvent } from '../events';
import { getDealerOrder, listVehicleOrders, updateOrder, type OrderRow } from './orderRows';
import { applyAutomaticStatus } from './statusChanges';

/** Returns the order with ID `orderId`, then its dependency, and so on. */
function listDependencyChain(vehicleOrders: OrderRow[], orderId: string | null): OrderRow[] {
  const order = vehicleOrders.find(({ id }) => id === orderId);
  return order ? [order, ...listDependencyChain(vehicleOrders, order.dependsOnId)] : [];
}

function findNearestUncancelled(chain: OrderRow[]): OrderRow | null {
  return chain.find(({ status }) => status !== 'cancelled') ?? null;
}

/** Validates `dependsOnId` for `order`, and replaces a cancelled one by its nearest uncancelled ancestor. */
export async function resolveDependency(
  write: DealerWrite,
  order: { id?: string; vehicleId: string },
  dependsOnId: string | null,
): Promise<OrderRow | null> {
  if (dependsOnId === null) return null;

  const { vehicleId } = await getDealerOrder(write.database, write.dealerId, dependsOnId);
  if (vehicleId !== order.vehicleId) {
    throw createFieldError('invalid_input', {
      field: 'dependsOnId',
      value: dependsOnId,
      problem: 'must be an order of the same vehicle',
    });
  }

  const chain = listDependencyChain(
    await listVehicleOrders(write.database, vehicleId),
    dependsOnId,
  );
  if (chain.some(({ id }) => id === order.id)) {
    throw createFieldError('invalid_input', {
      field: 'dependsOnId',
      value: dependsOnId,
      problem: 'must not depend on this order',
      details: { reason: 'dependency_cycle' },
    });
  }
  return findNearestUncancelled(chain);
}

export async function getStationName(write: DealerWrite, stationId: string): Promise<string> {
  const rows = await write.database
    .select({ name: stations.name })
    .from(stations)
    .where(eq(stations.id, stationId));
  return getOnlyRow(rows).name;
}

export interface DependencyChange {
  previous: OrderRow | null;
  next: OrderRow | null;
  authorId: string | null;
}

export async function recordDependencyChange(
  write: DealerWrite,
  order: OrderRow,
  { previous, next, authorId }: DependencyChange,
): Promise<void> {
  await recordEvent(write, {
    vehicleId: order.vehicleId,
    workOrderId: order.id,
    type: 'dependency_changed',
    fromValue: previous && (await getStationName(write, previous.stationId)),
    toValue: next && (await getStationName(write, next.stationId)),
    authorId,
  });
}

/** Updates the orders that depend on `closedOrder`, which has just been finished or cancelled. */
export async function releaseDependents(write: DealerWrite, closedOrder: OrderRow): Promise<void> {
  const vehicleOrders = await listVehicleOrders(write.database, closedOrder.vehicleId);
  const dependents = vehicleOrders.filter(({ dependsOnId }) => dependsOnId === closedOrder.id);
  const dependency = findNearestUncancelled(listDependencyChain(vehicleOrders, closedOrder.id));

  for (let dependent of dependents) {
    if (closedOrder.status === 'cancelled') {
      dependent = await updateOrder(write, dependent, { dependsOnId: dependency?.id ?? null });
      await recordDependencyChange(write, dependent, {
        previous: closedOrder,
        next: dependency,
        authorId: null,
      });
    }
    await applyAutomaticStatus(write, dependent, isBlockedByDependency({ dependency }));
  }
}
