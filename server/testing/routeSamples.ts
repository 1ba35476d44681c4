import { roundUpToBookingStep } from '@prepline/contract';
import { addDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import type { ApiClient } from './apiClient';
import type { RouteFixture, RouteIds } from './routeFixture';
import type { RouteInput } from './routeRequest';

// One valid request for each route, with every optional field, grouped by who may send it.

type RouteSample = (ids: RouteIds, versions: RouteFixture['versions']) => RouteInput;
type RouteSamples = Record<string, RouteSample>;

const now = new Date().toISOString();
const tomorrow = roundUpToBookingStep(addDays(now, 1)).toISOString();
const deviceTimes = { occurredAt: now, sentAt: now };
const email = 'anna@example.com';
const work = { description: 'Service', expectedMinutes: 60, checklist: ['Check tyres'] };
const stationFacts = { name: 'Paint shop', kind: 'other', idleThresholdHours: 8 };

const withoutInput: RouteSample = () => ({});

function createVehicleFacts(): object {
  const regNo = randomUUID().slice(0, 7);
  return { regNo, vin: 'YV1UZK5V8N1234567', make: 'Kia', model: 'EV6', dueAt: tomorrow };
}

function createMemberBody(ids: RouteIds): object {
  return {
    email: `${randomUUID()}@example.com`,
    displayName: 'Anna',
    role: 'worker',
    stationIds: [ids.station],
  };
}

function createTemplateBody(ids: RouteIds): object {
  return { name: randomUUID(), steps: [{ ...work, stationId: ids.station }] };
}

const createInsightsInput: RouteSample = (ids) => ({
  query: { days: '30', facilityId: ids.facility, timeZone: 'Europe/Stockholm' },
});

export const PUBLIC_SAMPLES: RouteSamples = {
  'GET /health/live': withoutInput,
  'GET /health/ready': withoutInput,
  'GET /openapi.json': withoutInput,
  'GET /live': withoutInput,
  'POST /auth/code/request': () => ({ body: { email } }),
  'POST /auth/code/verify': () => ({ body: { email, code: '123456' } }),
  'POST /auth/password': () => ({ body: { email, password: 'a long password' } }),
  'POST /auth/refresh': () => ({ body: { refreshToken: 'token' } }),
  'POST /auth/sign-out': () => ({ body: { refreshToken: 'token' } }),
};

/** Any signed-in user may send these. */
export const MEMBER_SAMPLES: RouteSamples = {
  'GET /me': withoutInput,
  'PATCH /me': () => ({ body: { displayName: 'Sara Ek', notifyEnabled: false } }),
  'PUT /me/password': () => ({ body: { password: 'a long password', currentPassword: '' } }),
  'PUT /me/push-token': () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  'GET /facilities': withoutInput,
  'GET /orders': () => ({ query: { since: undefined } }),
  'GET /notices': () => ({ query: { cursor: undefined } }),
  'POST /notices/read': (ids) => ({ body: { noticeIds: [ids.notice] } }),
  'GET /vehicles': (ids) => ({
    query: { search: 'ABC', facilityId: ids.facility, state: 'in_preparation', cursor: undefined },
  }),
};

/** These need a membership of the station, or of a station that has an order on the vehicle. */
export const STATION_SAMPLES: RouteSamples = {
  'GET /orders/:id': (ids) => ({ params: { id: ids.pausedOrder } }),
  'PATCH /orders/:id': (ids, versions) => ({
    params: { id: ids.pausedOrder },
    body: { action: 'resume', version: versions.pausedOrder, ...deviceTimes },
  }),
  'POST /orders/:id/book': (ids, versions) => ({
    params: { id: ids.bookableOrder },
    body: { bookedStart: tomorrow, bookedMinutes: 60, version: versions.bookableOrder },
  }),
  'POST /orders/:id/start-now': (ids, versions) => ({
    params: { id: ids.bookableOrder },
    body: { version: versions.bookableOrder },
  }),
  'POST /orders/:id/checkout': (ids, versions) => ({
    params: { id: ids.doneOrder },
    body: { locationText: 'Lot B', version: versions.doneOrder },
  }),
  'PUT /orders/:id/pause-reason': (ids) => ({
    params: { id: ids.pausedOrder },
    body: { reason: 'other', ...deviceTimes },
  }),
  'PUT /orders/:id/checklist/:itemId': (ids) => ({
    params: { id: ids.pausedOrder, itemId: ids.checklistItem },
    body: { isCompleted: true, ...deviceTimes },
  }),
  'POST /orders/:id/notes': (ids) => ({
    params: { id: ids.pausedOrder },
    body: { id: randomUUID(), text: 'Scratch', photoIds: [randomUUID()], ...deviceTimes },
  }),
  'DELETE /orders/:id/notes/:noteId': (ids) => ({
    params: { id: ids.pausedOrder, noteId: ids.note },
  }),
  'GET /stations/:id/bookings': (ids) => ({
    params: { id: ids.station },
    query: { from: now, to: tomorrow },
  }),
  'POST /photos': (ids) => ({
    form: {
      id: randomUUID(),
      vehicleId: ids.vehicle,
      workOrderId: ids.pausedOrder,
      tag: 'front',
      takenAt: now,
      sentAt: now,
    },
  }),
  'GET /photos/:id': (ids) => ({ params: { id: ids.photo }, query: { size: 'thumbnail' } }),
  'GET /vehicles/:id': (ids) => ({ params: { id: ids.vehicle } }),
  'POST /vehicles/:id/move': (ids) => ({
    params: { id: ids.vehicle },
    body: { facilityId: ids.emptyFacility, locationText: 'Lot B' },
  }),
};

export const COORDINATOR_SAMPLES: RouteSamples = {
  'POST /orders': (ids) => ({
    body: {
      ...work,
      id: randomUUID(),
      vehicleId: ids.vehicle,
      stationId: ids.station,
      sequence: 4,
      dependsOnId: ids.pausedOrder,
    },
  }),
  'POST /orders/:id/edit': (ids, versions) => ({
    params: { id: ids.bookableOrder },
    body: {
      ...work,
      stationId: ids.emptyStation,
      dependsOnId: ids.pausedOrder,
      version: versions.bookableOrder,
    },
  }),
  'POST /orders/:id/insert-before': (ids, versions) => ({
    params: { id: ids.bookableOrder },
    body: { ...work, id: randomUUID(), stationId: ids.station, version: versions.bookableOrder },
  }),
  'GET /vehicles/board': (ids) => ({ query: { facilityId: ids.facility } }),
  'GET /vehicles/models': withoutInput,
  'POST /vehicles': (ids) => ({
    body: {
      ...createVehicleFacts(),
      facilityId: ids.facility,
      locationText: 'Lot B',
      templateId: ids.template,
    },
  }),
  'PATCH /vehicles/:id': (ids) => ({ params: { id: ids.vehicle }, body: createVehicleFacts() }),
  'POST /vehicles/:id/preparations': (ids) => ({
    params: { id: ids.finishedVehicle },
    body: { templateId: ids.template, dueAt: tomorrow },
  }),
  'POST /vehicles/:id/apply-template': (ids) => ({
    params: { id: ids.vehicle },
    body: { templateId: ids.template },
  }),
  'GET /insights': createInsightsInput,
  'GET /insights/export': createInsightsInput,
  'POST /admin/facilities': () => ({ body: { name: 'East site' } }),
  'PATCH /admin/facilities/:id': (ids) => ({
    params: { id: ids.facility },
    body: { name: 'East site' },
  }),
  'DELETE /admin/facilities/:id': (ids) => ({ params: { id: ids.emptyFacility } }),
  'POST /admin/stations': (ids) => ({ body: { ...stationFacts, facilityId: ids.facility } }),
  'PATCH /admin/stations/:id': (ids) => ({
    params: { id: ids.station },
    body: { ...stationFacts, facilityId: ids.emptyFacility },
  }),
  'DELETE /admin/stations/:id': (ids) => ({ params: { id: ids.emptyStation } }),
  'POST /admin/locations': (ids) => ({ body: { facilityId: ids.facility, label: 'Lot B' } }),
  'PATCH /admin/locations/:id': (ids) => ({
    params: { id: ids.location },
    body: { facilityId: ids.emptyFacility, label: 'Lot B' },
  }),
  'DELETE /admin/locations/:id': (ids) => ({ params: { id: ids.location } }),
  'GET /admin/members': withoutInput,
  'POST /admin/members': (ids) => ({ body: createMemberBody(ids) }),
  'PATCH /admin/members/:id': (ids) => ({
    params: { id: ids.member },
    body: createMemberBody(ids),
  }),
  'DELETE /admin/members/:id': (ids) => ({ params: { id: ids.member } }),
  'POST /admin/members/:id/invitation': (ids) => ({ params: { id: ids.member } }),
  'GET /admin/templates': withoutInput,
  'POST /admin/templates': (ids) => ({ body: createTemplateBody(ids) }),
  'PATCH /admin/templates/:id': (ids) => ({
    params: { id: ids.template },
    body: createTemplateBody(ids),
  }),
  'DELETE /admin/templates/:id': (ids) => ({ params: { id: ids.template } }),
};

export const AUTHENTICATED_SAMPLES = {
  ...MEMBER_SAMPLES,
  ...STATION_SAMPLES,
  ...COORDINATOR_SAMPLES,
};
export const ALL_SAMPLES = { ...PUBLIC_SAMPLES, ...AUTHENTICATED_SAMPLES };

export function createSampleInput(route: string, { ids, versions }: RouteFixture): RouteInput {
  const sample = ALL_SAMPLES[route];

  if (!sample) throw new Error(`Route ${route} has no sample`);
  return sample(ids, versions);
}

/** Returns the client of the least privileged user who may send the route's sample. */
export function getPermittedClient(route: string, fixture: RouteFixture): ApiClient {
  return route in COORDINATOR_SAMPLES ? fixture.coordinator.api : fixture.worker.api;
}
