import {
  getNextStatus,
  isActionPermitted,
  isOpenStatus,
  type ChangeStatusInput,
  type DeviceTimes,
  type Order,
  type OrderAction,
  type OrderStatus,
  type SetPauseReasonInput,
} from '@prepline/contract';
import { and, eq, isNotNull, max, sql } from 'drizzle-orm';

import type { RequestContext, SessionUser } from '../../core/context';
import { defineQuery } from '../../core/database';
import { ApiError, getOnlyRow } from '../../core/errors';
import { events } from '../../models/events';
import type { DealerWrite } from '../dealerWrite';
import { resolveOccurredAt } from '../deviceTime';
import { recordEvent } from '../events';
import { updatePreparationFinish } from '../preparationState';
import { releaseDependents } from './dependencies';
import { updateOrder, type OrderRow, type WritableOrder } from './orderRows';
import { assertVersion, getNextVersion, runOrderWrite } from './orderWrite';
import { applyStatusChange } from './statusChanges';

const getLastManualChangeQuery = defineQuery((database) =>
  database
    .select({ at: max(events.at) })
    .from(events)
    .where(
      and(
        eq(events.workOrderId, sql.placeholder('orderId')),
        eq(events.type, 'status'),
        isNotNull(events.authorId),
      ),
    )
    .prepare('last_manual_status_change'),
);

/** Checks the permission, the version and the transition, in that order. Returns the next status. */
export function validateAction(
  user: SessionUser,
  order: WritableOrder,
  { action, version }: { action: OrderAction; version: number },
): OrderStatus {
  if (!isActionPermitted(user, order.stationId, action)) {
    throw new ApiError('forbidden', `The role ${user.role} may not perform the action ${action}`);
  }
  assertVersion(order, version);

  const status = getNextStatus(order, action);
  if (status === null) {
    throw new ApiError(
      'invalid_transition',
      `Order ${order.id} does not allow the action ${action}; its status is ${order.status} and its dependency's is ${order.dependency?.status ?? 'none'}`,
    );
  }
  return status;
}

/** A queued action is dated no earlier than the last status change that a person made. */
async function resolveActionTime(
  write: DealerWrite,
  order: OrderRow,
  deviceTimes: DeviceTimes,
): Promise<Date> {
  // People make every status change from the start of work on, so no event needs to be read.
  if (order.startedAt !== null) {
    return resolveOccurredAt(deviceTimes, order.statusChangedAt, write.now);
  }

  const rows = await getLastManualChangeQuery(write.database).execute({ orderId: order.id });
  return resolveOccurredAt(deviceTimes, getOnlyRow(rows).at ?? order.createdAt, write.now);
}

export function changeOrderStatus(
  context: RequestContext,
  orderId: string,
  input: ChangeStatusInput,
): Promise<Order> {
  return runOrderWrite(context, orderId, async (write, order) => {
    const status = validateAction(context.user, order, input);

    const updatedOrder = await applyStatusChange(write, order, {
      status,
      at: await resolveActionTime(write, order, input),
      authorId: write.authorId,
      changes: getNextVersion(write, order),
    });

    if (!isOpenStatus(status)) {
      await releaseDependents(write, updatedOrder);
      await updatePreparationFinish(write, order.preparationId);
    }
  });
}

/** A reason that arrives after the pause has ended is logged, but not set on the order. */
export function setPauseReason(
  context: RequestContext,
  orderId: string,
  { reason, ...deviceTimes }: SetPauseReasonInput,
): Promise<Order> {
  return runOrderWrite(context, orderId, async (write, order) => {
    if (order.startedAt === null) {
      throw new ApiError(
        'invalid_transition',
        `A pause reason requires an order that has started; its status is ${order.status}`,
      );
    }

    const isPaused = order.status === 'paused';
    if (isPaused && reason === order.pauseReason) return;
    if (isPaused) await updateOrder(write, order, { pauseReason: reason });

    const earliest = isPaused ? order.statusChangedAt : order.startedAt;
    await recordEvent(write, {
      vehicleId: order.vehicleId,
      workOrderId: orderId,
      type: 'pause_reason',
      toValue: reason,
      at: resolveOccurredAt(deviceTimes, earliest, write.now),
    });
  });
}
