import { randomUUID } from 'node:crypto';

import {
  ALLOWED_CLOCK_SKEW_SECONDS,
  bookOrderSchema,
  changeStatusSchema,
  checkOutSchema,
  createOrderSchema,
  formatSlotInterval,
  isBlockedByDependency,
  isStartInPast,
} from '@prepline/contract';

import {
  applyAction,
  describeDependency,
  getVehicleOrders,
  notifyBookable,
  recordEvent,
} from '../orderChanges';
import { createOrderRecord } from '../orderRecord';
import type { Routes } from '../route';
import { ApiError, getById } from '../state';
import { getStations } from './facilities';

export const orderWriteRoutes: Routes = {
  'POST /orders'(context) {
    const { state } = context;
    const input = createOrderSchema.parse(context.body);
    const dependency = input.dependsOnId
      ? describeDependency(getById(state.orders, input.dependsOnId))
      : null;

    const vehicle = getById(state.vehicles, input.vehicleId);
    const station = getById(getStations(state), input.stationId);
    const order = createOrderRecord(vehicle, station, state.getTime(), {
      id: input.id ?? randomUUID(),
      description: input.description,
      sequence: input.sequence,
      dependsOnId: input.dependsOnId ?? null,
      dependency,
      status: isBlockedByDependency({ dependency }) ? 'waiting' : 'bookable',
    });

    state.orders.push(order);
    recordEvent(context, order, { type: 'status', fromValue: null, toValue: order.status });
    if (order.status === 'bookable') notifyBookable(state, order);
    return order;
  },

  'PATCH /orders/:id'(context) {
    const { action, version } = changeStatusSchema.parse(context.body);
    return applyAction(context, action, version);
  },

  'POST /orders/:id/book'(context) {
    const { bookedStart, bookedMinutes, version } = bookOrderSchema.parse(context.body);
    const slot = { start: new Date(bookedStart), minutes: bookedMinutes };

    if (isStartInPast(slot.start, context.state.getTime(), ALLOWED_CLOCK_SKEW_SECONDS)) {
      throw new ApiError('time_in_past');
    }

    const order = applyAction(context, 'book', version);
    const toValue = formatSlotInterval(slot);
    recordEvent(context, order, { type: 'booking', fromValue: null, toValue });
    return Object.assign(order, { bookedStart: slot.start.toISOString(), bookedMinutes });
  },

  'POST /orders/:id/checkout'(context) {
    const { state } = context;
    const { locationText, version } = checkOutSchema.parse(context.body);
    const order = applyAction(context, 'check_out', version);

    const vehicle = getById(state.vehicles, order.vehicleId);
    const fromValue = vehicle.locationText;
    recordEvent(context, order, { type: 'location', fromValue, toValue: locationText });

    vehicle.locationText = locationText;
    getById(getStations(state), order.stationId).lastLocationText = locationText;
    for (const step of getVehicleOrders(state, vehicle.id)) step.vehicle = vehicle;
    return order;
  },
};
