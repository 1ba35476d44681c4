import {
  ALLOWED_CLOCK_SKEW_SECONDS,
  DEFAULT_BOOKING_MINUTES,
  formatSlotInterval,
  isBlockedByDependency,
  isStartInPast,
  roundUpToBookingStep,
  type BookingSlot,
  type BookOrderInput,
  type Order,
  type OrderStatus,
  type StartNowInput,
} from '@prepline/contract';

import type { RequestContext } from '../../core/context';
import { createFieldError } from '../../core/errors';
import type { DealerWrite } from '../dealerWrite';
import { recordEvent } from '../events';
import { validateAction } from './orderActions';
import { updateOrder, type OrderRow } from './orderRows';
import { getNextVersion, runOrderWrite } from './orderWrite';
import { applyAutomaticStatus, applyStatusChange } from './statusChanges';

function formatBookedInterval({ bookedStart, bookedMinutes }: OrderRow): string | null {
  if (bookedStart === null || bookedMinutes === null) return null;
  return formatSlotInterval({ start: bookedStart, minutes: bookedMinutes });
}

async function saveBooking(
  write: DealerWrite,
  order: OrderRow,
  slot: BookingSlot,
  status: OrderStatus,
): Promise<OrderRow> {
  const isSameStart = slot.start.getTime() === order.bookedStart?.getTime();
  const changes = {
    bookedStart: slot.start,
    bookedMinutes: slot.minutes,
    hasReadyNotice: order.hasReadyNotice && isSameStart,
    ...getNextVersion(write, order),
  };

  await recordEvent(write, {
    vehicleId: order.vehicleId,
    workOrderId: order.id,
    type: 'booking',
    fromValue: formatBookedInterval(order),
    toValue: formatSlotInterval(slot),
  });

  if (status === order.status) return updateOrder(write, order, changes);
  return applyStatusChange(write, order, {
    status,
    at: write.now,
    authorId: write.authorId,
    changes,
  });
}

export function bookOrder(
  context: RequestContext,
  orderId: string,
  { bookedStart, bookedMinutes, version }: BookOrderInput,
): Promise<Order> {
  return runOrderWrite(context, orderId, async (write, order) => {
    const status = validateAction(context.user, order, { action: 'book', version });
    const slot = { start: new Date(bookedStart), minutes: bookedMinutes };

    if (isStartInPast(slot.start, write.now, ALLOWED_CLOCK_SKEW_SECONDS)) {
      throw createFieldError('time_in_past', {
        field: 'bookedStart',
        value: bookedStart,
        problem: 'must not be in the past',
      });
    }

    const bookedOrder = await saveBooking(write, order, slot, status);
    await applyAutomaticStatus(write, bookedOrder, isBlockedByDependency(order));
  });
}

/** Books the next quarter hour and starts at once. The order is never `ready`, so nobody is notified. */
export function startOrderNow(
  context: RequestContext,
  orderId: string,
  { version }: StartNowInput,
): Promise<Order> {
  return runOrderWrite(context, orderId, async (write, order) => {
    const status = validateAction(context.user, order, { action: 'start_now', version });
    const slot = {
      start: roundUpToBookingStep(write.now),
      minutes: order.expectedMinutes ?? DEFAULT_BOOKING_MINUTES,
    };

    await saveBooking(write, order, slot, status);
  });
}
