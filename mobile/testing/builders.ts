import { randomUUID } from 'node:crypto';

import {
  type Facility,
  flowStepSchema,
  getMediaUrl,
  isOpenStatus,
  type Note,
  type Notice,
  type Order,
  type OrderDetail,
  type Photo,
  type Station,
  type StationKind,
  type TimelineEvent,
  type User,
  type Vehicle,
} from '@prepline/contract';

import { createOrderRecord } from '../../dev/inMemoryServer/orderRecord';

/** The time at which each rendered app starts: Wednesday 13 January 2027, 10:00 in Stockholm. */
export const NOW = new Date('2027-01-13T09:00:00.000Z');

const DEALER = { id: randomUUID(), name: 'Northgate Motors' };

export function buildFacility(name: string, locationLabels: string[] = []): Facility {
  const id = randomUUID();
  const locations = locationLabels.map((label) => ({ id: randomUUID(), facilityId: id, label }));

  return { id, dealerId: DEALER.id, name, stations: [], locations };
}

/** Also adds the station to `facility`. */
export function buildStation(facility: Facility, name: string, kind: StationKind): Station {
  const station = {
    id: randomUUID(),
    facilityId: facility.id,
    facilityName: facility.name,
    name,
    kind,
    idleThresholdHours: 48,
    lastLocationText: null,
  };

  facility.stations.push(station);
  return station;
}

export const NORTH_SITE = buildFacility('North site', ['Lot A', 'Lift 2', 'Wash bay 2']);
export const SOUTH_SITE = buildFacility('South site', ['Yard']);
export const WORKSHOP = buildStation(NORTH_SITE, 'Workshop', 'workshop');
export const DETAILING = buildStation(NORTH_SITE, 'Detailing', 'detailing');
export const BODY_SHOP = buildStation(SOUTH_SITE, 'Body shop', 'other');

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    displayName: 'Sara Lind',
    email: 'sara@northgate.example',
    role: 'worker',
    dealerId: DEALER.id,
    dealer: DEALER,
    notifyEnabled: true,
    hasPassword: true,
    stations: [WORKSHOP],
    ...overrides,
  };
}

export const WORKER = buildUser();
/** Another member of `WORKSHOP`. */
export const COLLEAGUE = buildUser({ displayName: 'Erik Holm', email: 'erik@northgate.example' });
export const COORDINATOR = buildUser({
  displayName: 'Omar Berg',
  email: 'omar@northgate.example',
  role: 'coordinator',
  stations: [],
});

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: randomUUID(),
    regNo: 'ABC123',
    vin: 'YV1UZK5V2N1234567',
    make: 'Volvo',
    model: 'XC60',
    facilityId: NORTH_SITE.id,
    locationText: 'Lot A',
    updatedAt: NOW.toISOString(),
    ...overrides,
  };
}

/** Derives the IDs from `vehicle` and `station`, and `closedAt` from `status`. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const { vehicle = buildVehicle(), station = WORKSHOP, status = 'bookable' } = overrides;

  return createOrderRecord(vehicle, station, NOW, {
    description: 'Service and brake check',
    closedAt: isOpenStatus(status) ? null : NOW.toISOString(),
    ...overrides,
  });
}

export function buildNote(order: Order, overrides: Partial<Note> = {}): Note {
  return {
    id: randomUUID(),
    workOrderId: order.id,
    authorId: WORKER.id,
    authorName: WORKER.displayName,
    text: 'Rear pads down to 2 mm.',
    photoIds: [],
    createdAt: NOW.toISOString(),
    receivedAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildPhoto(order: Order, overrides: Partial<Photo> = {}): Photo {
  const { id = randomUUID() } = overrides;

  return {
    id,
    vehicleId: order.vehicleId,
    workOrderId: order.id,
    noteId: null,
    tag: null,
    mediaUrl: getMediaUrl(id),
    uploadState: 'uploaded',
    takenAt: NOW.toISOString(),
    authorId: WORKER.id,
    authorName: WORKER.displayName,
    ...overrides,
  };
}

export function buildEvent(order: Order, overrides: Partial<TimelineEvent> = {}): TimelineEvent {
  return {
    id: randomUUID(),
    workOrderId: order.id,
    vehicleId: order.vehicleId,
    type: 'status',
    fromValue: null,
    toValue: order.status,
    authorId: WORKER.id,
    authorName: WORKER.displayName,
    at: NOW.toISOString(),
    ...overrides,
  };
}

export function buildNotice(order: Order, overrides: Partial<Notice> = {}): Notice {
  return {
    id: randomUUID(),
    userId: WORKER.id,
    workOrderId: order.id,
    kind: 'bookable',
    title: `${order.vehicle.regNo} can be booked`,
    body: `${order.description} · ${order.station.name}`,
    read: false,
    at: NOW.toISOString(),
    ...overrides,
  };
}

export function buildDetail(
  order = buildOrder(),
  overrides: Partial<OrderDetail> = {},
): OrderDetail {
  return {
    order,
    flow: [flowStepSchema.parse(order)],
    preparations: [
      { id: order.preparationId, startedAt: order.createdAt, dueAt: order.dueAt, finishedAt: null },
    ],
    timeline: [],
    notes: [],
    photos: [],
    previousStep: null,
    isReadOnly: false,
    ...overrides,
  };
}
