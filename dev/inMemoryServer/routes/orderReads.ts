import {
  type BookingList,
  bookingQuerySchema,
  canReadVehicle,
  canWriteToStation,
  flowStepSchema,
  getOverlapMinutes,
  type OrderDetail,
  type OrderSync,
  parseSlotInterval,
} from '@prepline/contract';

import { getVehicleOrders, toActor } from '../orderChanges';
import type { Routes } from '../route';
import { ApiError, getById } from '../state';

export const orderReadRoutes: Routes = {
  'GET /orders'({ state, user, query }): OrderSync {
    const isFullSync = query.since === undefined || Number(query.since) < state.visibilityRevision;
    const orders = state.orders
      .filter((order) => canWriteToStation(toActor(user), order.stationId))
      .filter((order) => isFullSync || order.revision > Number(query.since));

    return { orders, cursor: String(state.revision), isFullSync };
  },

  'GET /orders/:id'({ state, user, params }): OrderDetail {
    const order = getById(state.orders, params.id);
    const steps = getVehicleOrders(state, order.vehicleId);
    const previousId = order.dependsOnId ?? steps[steps.indexOf(order) - 1]?.id;
    const latestNote = state.notes.find((note) => note.workOrderId === previousId) ?? null;

    const stationIds = steps.map((step) => step.stationId);
    if (!canReadVehicle(toActor(user), stationIds)) throw new ApiError('forbidden');

    return {
      order,
      flow: steps.map((step) => flowStepSchema.parse(step)),
      preparations: [
        {
          id: order.preparationId,
          startedAt: order.createdAt,
          dueAt: order.dueAt,
          finishedAt: null,
        },
      ],
      timeline: state.events.filter((event) => event.workOrderId === order.id),
      notes: state.notes.filter((note) => note.workOrderId === order.id),
      photos: state.photos.filter((photo) => photo.vehicleId === order.vehicleId),
      previousStep: previousId ? { orderId: previousId, latestNote } : null,
      isReadOnly: !canWriteToStation(toActor(user), order.stationId),
    };
  },

  'GET /stations/:id/bookings'({ state, params, query }): BookingList {
    const { from, to } = bookingQuerySchema.parse(query);
    const range = parseSlotInterval(`${from}/${to}`);

    const bookings = state.orders.flatMap((order) => {
      const { id, vehicle, description, status, bookedStart, bookedMinutes } = order;
      if (order.stationId !== params.id || status === 'cancelled') return [];
      if (bookedStart === null || bookedMinutes === null) return [];

      const slot = { start: new Date(bookedStart), minutes: bookedMinutes };
      if (getOverlapMinutes(slot, range) === 0) return [];
      return { orderId: id, regNo: vehicle.regNo, description, status, bookedStart, bookedMinutes };
    });
    return { bookings };
  },
};
