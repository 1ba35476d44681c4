import {
  getReadyTime,
  getWorkedSeconds,
  isOpenStatus,
  isUnstartedStatus,
  type OrderStatus,
} from '@prepline/contract';

import type { DealerWrite } from '../dealerWrite';
import { recordEvent } from '../events';
import { createNotices } from '../notices/createNotices';
import { updateOrder, type OrderChanges, type OrderRow } from './orderRows';

interface StatusChange {
  status: OrderStatus;
  at: Date;
  /** Null for an automatic change. */
  authorId: string | null;
  /** Other columns to write in the same statement. */
  changes?: OrderChanges;
}

function getStatusColumns(order: OrderRow, status: OrderStatus, at: Date): OrderChanges {
  return {
    status,
    statusChangedAt: at,
    pauseReason: null,
    workedSeconds: getWorkedSeconds(order, at),
    startedAt: order.startedAt ?? (status === 'in_progress' ? at : null),
    finishedAt: status === 'done' ? at : order.finishedAt,
    closedAt: order.closedAt ?? (isOpenStatus(status) ? null : at),
    hasReadyNotice: order.hasReadyNotice || status === 'ready',
  };
}

/** Every status change goes through here, so each one has its event and its notices. */
export async function applyStatusChange(
  write: DealerWrite,
  order: OrderRow,
  { status, at, authorId, changes }: StatusChange,
): Promise<OrderRow> {
  const updatedOrder = await updateOrder(write, order, {
    ...getStatusColumns(order, status, at),
    ...changes,
  });

  await recordEvent(write, {
    vehicleId: order.vehicleId,
    workOrderId: order.id,
    type: 'status',
    fromValue: order.status,
    toValue: status,
    authorId,
    at,
  });

  if (status === 'bookable' || (status === 'ready' && !order.hasReadyNotice)) {
    await createNotices(write, order.id, status);
  }
  return updatedOrder;
}

/** Before work starts, the status follows from the dependency, the booking and the time alone. */
export function getUnstartedStatus(
  bookedStart: Date | null,
  isBlocked: boolean,
  now: Date,
): OrderStatus {
  if (bookedStart === null) return isBlocked ? 'waiting' : 'bookable';
  return isBlocked || now < getReadyTime(bookedStart) ? 'booked' : 'ready';
}

/** Makes the automatic transition that `order` is due, if any. `isBlocked`: its dependency is unfinished. */
export async function applyAutomaticStatus(
  write: DealerWrite,
  order: OrderRow,
  isBlocked: boolean,
): Promise<OrderRow> {
  if (!isUnstartedStatus(order.status)) return order;

  const status = getUnstartedStatus(order.bookedStart, isBlocked, write.now);
  if (status === order.status) return order;

  return applyStatusChange(write, order, { status, at: write.now, authorId: null });
}
