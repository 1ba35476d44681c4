import { randomUUID } from 'node:crypto';

import {
  type Actor,
  canWriteToStation,
  getNextStatus,
  getWorkedSeconds,
  isActionPermitted,
  isBlockedByDependency,
  type Order,
  type OrderAction,
  type OrderStatus,
  type TimelineEvent,
  type User,
} from '@prepline/contract';

import type { RouteContext } from './route';
import { ApiError, getById, getTimestamp, type ServerState } from './state';

type EventValues = Pick<TimelineEvent, 'type' | 'fromValue' | 'toValue'>;

export function toActor({ id, role, stations }: User): Actor {
  return { id, role, stationIds: stations.map((station) => station.id) };
}

export function getWritableOrder({ state, user }: RouteContext, orderId?: string): Order {
  const order = getById(state.orders, orderId);

  if (!canWriteToStation(toActor(user), order.stationId)) throw new ApiError('forbidden');
  return order;
}

export function getVehicleOrders(state: ServerState, vehicleId: string): Order[] {
  return state.orders
    .filter((order) => order.vehicleId === vehicleId)
    .sort((first, second) => first.sequence - second.sequence);
}

export function markVehicleChanged(state: ServerState, vehicleId: string): void {
  state.revision += 1;
  for (const order of getVehicleOrders(state, vehicleId)) order.revision = state.revision;
}

export function recordEvent(
  { state, user }: RouteContext,
  order: Order,
  values: EventValues,
): void {
  state.events.unshift({
    ...values,
    id: randomUUID(),
    workOrderId: order.id,
    vehicleId: order.vehicleId,
    authorId: user.id,
    authorName: user.displayName,
    at: getTimestamp(state),
  });
  markVehicleChanged(state, order.vehicleId);
}

export function describeDependency({ station, status, bookedStart }: Order): Order['dependency'] {
  return { stationName: station.name, status, bookedStart };
}

export function notifyBookable(state: ServerState, order: Order): void {
  const members = state.users.filter((user) => toActor(user).stationIds.includes(order.stationId));

  for (const member of members) {
    state.notices.unshift({
      id: randomUUID(),
      userId: member.id,
      workOrderId: order.id,
      kind: 'bookable',
      title: `${order.vehicle.regNo} can be booked`,
      body: `${order.description} · ${order.station.name}`,
      read: false,
      at: getTimestamp(state),
    });
  }
}

function setStatus(context: RouteContext, order: Order, status: OrderStatus): void {
  const timestamp = getTimestamp(context.state);
  recordEvent(context, order, { type: 'status', fromValue: order.status, toValue: status });

  order.workedSeconds = getWorkedSeconds(order, context.state.getTime());
  order.status = status;
  order.statusChangedAt = timestamp;
  order.pauseReason = null;
  if (status === 'in_progress') order.startedAt ??= timestamp;
  if (status === 'done') order.finishedAt = timestamp;
  if (status === 'done' || status === 'cancelled') order.closedAt = timestamp;
}

function updateDependents(context: RouteContext, order: Order): void {
  for (const dependent of context.state.orders) {
    if (dependent.dependsOnId !== order.id) continue;

    if (order.status === 'cancelled') {
      dependent.dependsOnId = order.dependsOnId;
      dependent.dependency = order.dependency;
    } else {
      dependent.dependency = describeDependency(order);
    }

    if (dependent.status === 'waiting' && !isBlockedByDependency(dependent)) {
      setStatus(context, dependent, 'bookable');
      notifyBookable(context.state, dependent);
    }
  }
}

/** Applies `action` to the order that the `id` path parameter names. */
export function applyAction(context: RouteContext, action: OrderAction, version: number): Order {
  const { state, user, params } = context;
  const order = getById(state.orders, params.id);
  const nextStatus = getNextStatus(order, action);

  if (!isActionPermitted(toActor(user), order.stationId, action)) throw new ApiError('forbidden');
  if (version !== order.version) throw new ApiError('version_conflict');
  if (nextStatus === null) throw new ApiError('invalid_transition');

  setStatus(context, order, nextStatus);
  order.version += 1;
  order.changedById = user.id;
  order.changedByName = user.displayName;

  updateDependents(context, order);
  return order;
}
