import { randomUUID } from 'node:crypto';

import type { Order, StationSummary, Vehicle } from '@prepline/contract';

/** Returns a bookable order with `overrides` applied. */
export function createOrderRecord(
  vehicle: Vehicle,
  station: StationSummary,
  createdAt: Date,
  overrides: Partial<Order> & Pick<Order, 'description'>,
): Order {
  return {
    id: randomUUID(),
    // Each vehicle has one preparation here, so the two share an ID.
    preparationId: vehicle.id,
    vehicleId: vehicle.id,
    vehicle,
    stationId: station.id,
    station,
    facilityId: station.facilityId,
    sequence: 1,
    dependsOnId: null,
    dependency: null,
    status: 'bookable',
    statusChangedAt: createdAt.toISOString(),
    pauseReason: null,
    bookedStart: null,
    bookedMinutes: null,
    expectedMinutes: null,
    workedSeconds: 0,
    dueAt: null,
    createdAt: createdAt.toISOString(),
    startedAt: null,
    finishedAt: null,
    closedAt: null,
    noteCount: 0,
    checklist: [],
    version: 1,
    changedById: null,
    changedByName: null,
    revision: 1,
    ...overrides,
  };
}
