import { differenceInHours } from 'date-fns';

import { getNextStatus, type OrderAction, type TransitionSubject } from './transitions';

export const ROLES = ['worker', 'coordinator'] as const;
export type Role = (typeof ROLES)[number];

export const NOTE_DELETION_WINDOW_HOURS = 24;

export interface Actor {
  id: string;
  role: Role;
  stationIds: readonly string[];
}

export function canWriteToStation(actor: Actor, stationId: string): boolean {
  return actor.role === 'coordinator' || actor.stationIds.includes(stationId);
}

/** `orderStationIds` holds the station of each of the vehicle's orders. */
export function canReadVehicle(actor: Actor, orderStationIds: readonly string[]): boolean {
  return (
    actor.role === 'coordinator' || orderStationIds.some((id) => actor.stationIds.includes(id))
  );
}

export function isActionPermitted(actor: Actor, stationId: string, action: OrderAction): boolean {
  return action === 'cancel' ? actor.role === 'coordinator' : canWriteToStation(actor, stationId);
}

export function canPerformAction(
  actor: Actor,
  order: TransitionSubject & { stationId: string },
  action: OrderAction,
): boolean {
  return isActionPermitted(actor, order.stationId, action) && getNextStatus(order, action) !== null;
}

export function canDeleteNote(
  userId: string,
  note: { authorId: string; receivedAt: Date | string },
  now: Date,
): boolean {
  return (
    note.authorId === userId && differenceInHours(now, note.receivedAt) < NOTE_DELETION_WINDOW_HOURS
  );
}
