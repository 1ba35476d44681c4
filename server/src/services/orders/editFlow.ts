import {
  isBlockedByDependency,
  isUnstartedStatus,
  type EditOrderInput,
  type EventType,
  type InsertOrderInput,
  type Order,
} from '@prepline/contract';
import { and, eq, sql } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { ApiError } from '../../core/errors';
import { orders } from '../../models/orders';
import { memberships } from '../../models/users';
import { runUserWrite, type DealerWrite } from '../dealerWrite';
import { recordEvent } from '../events';
import { createNotices } from '../notices/createNotices';
import { markVisibilityChanged } from '../revisions';
import { getActiveStation } from '../scope';
import { replaceChecklist } from './checklist';
import { insertOrder } from './createOrder';
import { getStationName, recordDependencyChange, resolveDependency } from './dependencies';
import { getOrder } from './orderJson';
import { getWritableOrder, updateOrder, type OrderChanges, type OrderRow } from './orderRows';
import { assertVersion, getNextVersion, runOrderWrite } from './orderWrite';
import { applyStatusChange, getUnstartedStatus } from './statusChanges';

function assertEditable(order: OrderRow, version: number): void {
  assertVersion(order, version);

  if (!isUnstartedStatus(order.status)) {
    throw new ApiError(
      'invalid_transition',
      `Only an order that has not started can be edited; its status is ${order.status}`,
    );
  }
}

function recordEdit(
  write: DealerWrite,
  order: OrderRow,
  type: EventType,
  [fromValue, toValue]: (string | undefined)[] = [],
): Promise<void> {
  const { id: workOrderId, vehicleId } = order;
  return recordEvent(write, { vehicleId, workOrderId, type, fromValue, toValue });
}

/** Logs the changes to the description and the duration, and returns their columns. */
async function editWork(
  write: DealerWrite,
  order: OrderRow,
  { description = order.description, expectedMinutes = order.expectedMinutes }: EditOrderInput,
): Promise<OrderChanges> {
  const changes: OrderChanges = {};

  if (description !== order.description) {
    changes.description = description;
    await recordEdit(write, order, 'description_changed', [order.description, description]);
  }
  if (expectedMinutes !== order.expectedMinutes) {
    changes.expectedMinutes = expectedMinutes;
    await recordEdit(write, order, 'duration_changed', [
      order.expectedMinutes?.toString(),
      expectedMinutes?.toString(),
    ]);
  }
  return changes;
}

/** Logs a move to another station and returns its columns. The booking was for the old station. */
async function editStation(
  write: DealerWrite,
  order: OrderRow,
  { stationId = order.stationId }: EditOrderInput,
): Promise<OrderChanges> {
  if (stationId === order.stationId) return {};

  const station = await getActiveStation(write.database, write.dealerId, stationId);
  const oldStationName = await getStationName(write, order.stationId);
  await recordEdit(write, order, 'station_changed', [oldStationName, station.name]);

  const oldMemberships = await write.database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.stationId, order.stationId));
  const oldMemberIds = oldMemberships.map(({ userId }) => userId);
  await markVisibilityChanged(write, oldMemberIds);

  return { stationId, bookedStart: null, bookedMinutes: null, hasReadyNotice: false };
}

/** Logs a change of the dependency and returns its column. */
async function editDependency(
  write: DealerWrite,
  order: OrderRow,
  dependency: OrderRow | null,
): Promise<OrderChanges> {
  const dependsOnId = dependency?.id ?? null;
  if (dependsOnId === order.dependsOnId) return {};

  await recordDependencyChange(write, order, {
    previous: await resolveDependency(write, order, order.dependsOnId),
    next: dependency,
    authorId: write.authorId,
  });
  return { dependsOnId };
}

async function saveEdit(
  write: DealerWrite,
  order: OrderRow,
  changes: OrderChanges,
  dependency: OrderRow | null,
): Promise<void> {
  const allChanges = { ...changes, ...getNextVersion(write, order) };
  const { bookedStart } = { ...order, ...changes };
  const status = getUnstartedStatus(bookedStart, isBlockedByDependency({ dependency }), write.now);

  if (status !== order.status) {
    // One statement for both, because a `booked` row must have a booking.
    await applyStatusChange(write, order, {
      status,
      at: write.now,
      authorId: null,
      changes: allChanges,
    });
    return;
  }

  await updateOrder(write, order, allChanges);
  if (changes.stationId && status === 'bookable') await createNotices(write, order.id, status);
}

export function editOrder(
  context: RequestContext,
  orderId: string,
  input: EditOrderInput,
): Promise<Order> {
  return runOrderWrite(context, orderId, async (write, order) => {
    assertEditable(order, input.version);

    const { checklist, dependsOnId = order.dependsOnId } = input;
    const dependency = await resolveDependency(write, order, dependsOnId);
    const changes = {
      ...(await editWork(write, order, input)),
      ...(await editStation(write, order, input)),
      ...(await editDependency(write, order, dependency)),
    };

    const isChecklistChanged = checklist && (await replaceChecklist(write, orderId, checklist));
    if (isChecklistChanged) await recordEdit(write, order, 'checklist_changed');
    if (!isChecklistChanged && Object.keys(changes).length === 0) return;

    await saveEdit(write, order, changes, dependency);
  });
}

/** Creates a step that takes over the order's sequence and dependency, and returns that step. */
export function insertOrderBefore(
  context: RequestContext,
  orderId: string,
  { version, ...step }: InsertOrderInput,
): Promise<Order> {
  return runUserWrite(context, async (write) => {
    const order = await getWritableOrder(write.database, context.user, orderId);
    assertEditable(order, version);

    const { vehicleId, preparationId, sequence, dependsOnId } = order;
    const isAtOrAfterOrder = sql`(${orders.sequence}, ${orders.createdAt}, ${orders.id}) >= (${sequence}, ${order.createdAt}, ${orderId})`;
    await write.database
      .update(orders)
      .set({ sequence: sql`${orders.sequence} + 1` })
      .where(and(eq(orders.preparationId, preparationId), isAtOrAfterOrder));
    const newOrder = await insertOrder(write, { ...step, vehicleId, sequence, dependsOnId });

    await saveEdit(write, order, await editDependency(write, order, newOrder), newOrder);
    return getOrder(write.database, newOrder.id);
  });
}
