import { randomUUID } from 'node:crypto';

import {
  createLocationSchema,
  createStationSchema,
  DEFAULT_IDLE_THRESHOLD_HOURS,
  type Facility,
  facilityInputSchema,
  isOpenStatus,
  type Location,
  type Station,
  updateLocationSchema,
  updateStationSchema,
} from '@prepline/contract';

import type { Routes } from '../route';
import { ApiError, getById, removeById, type ServerState } from '../state';

export function getStations(state: ServerState): Station[] {
  return state.facilities.flatMap((facility) => facility.stations);
}

function getLocations(state: ServerState): Location[] {
  return state.facilities.flatMap((facility) => facility.locations);
}

function assertUniqueName(name: string, existingNames: string[]): void {
  const isTaken = existingNames.some((existing) => existing.toLowerCase() === name.toLowerCase());
  if (isTaken) throw new ApiError('duplicate');
}

export const facilityRoutes: Routes = {
  'GET /facilities': ({ state }) => ({ facilities: state.facilities }),

  'POST /admin/facilities'({ state, user, body }): Facility {
    const { name } = facilityInputSchema.parse(body);
    assertUniqueName(
      name,
      state.facilities.map((facility) => facility.name),
    );

    const facility = {
      id: randomUUID(),
      dealerId: user.dealerId,
      name,
      stations: [],
      locations: [],
    };
    state.facilities.push(facility);
    return facility;
  },

  'PATCH /admin/facilities/:id': ({ state, params, body }) =>
    Object.assign(getById(state.facilities, params.id), facilityInputSchema.parse(body)),

  'DELETE /admin/facilities/:id'({ state, params }) {
    const count = getById(state.facilities, params.id).stations.length;

    if (count > 0) throw new ApiError('in_use', { reason: 'facility_has_stations', count });
    removeById(state.facilities, params.id);
  },

  'POST /admin/stations'({ state, body }): Station {
    const input = createStationSchema.parse(body);
    const facility = getById(state.facilities, input.facilityId);
    assertUniqueName(
      input.name,
      facility.stations.map((station) => station.name),
    );

    const station = {
      id: randomUUID(),
      facilityName: facility.name,
      idleThresholdHours: DEFAULT_IDLE_THRESHOLD_HOURS,
      lastLocationText: null,
      ...input,
    };
    facility.stations.push(station);
    return station;
  },

  'PATCH /admin/stations/:id': ({ state, params, body }) =>
    Object.assign(getById(getStations(state), params.id), updateStationSchema.parse(body)),

  'DELETE /admin/stations/:id'({ state, params }) {
    const { id, facilityId } = getById(getStations(state), params.id);
    const count = state.orders.filter(
      (order) => order.stationId === id && isOpenStatus(order.status),
    ).length;

    if (count > 0) throw new ApiError('in_use', { reason: 'station_has_open_orders', count });
    removeById(getById(state.facilities, facilityId).stations, id);
  },

  'POST /admin/locations'({ state, body }): Location {
    const location = { id: randomUUID(), ...createLocationSchema.parse(body) };
    const { locations } = getById(state.facilities, location.facilityId);
    assertUniqueName(
      location.label,
      locations.map(({ label }) => label),
    );

    locations.push(location);
    return location;
  },

  'PATCH /admin/locations/:id': ({ state, params, body }) =>
    Object.assign(getById(getLocations(state), params.id), updateLocationSchema.parse(body)),

  'DELETE /admin/locations/:id'({ state, params }) {
    const { id, facilityId } = getById(getLocations(state), params.id);
    removeById(getById(state.facilities, facilityId).locations, id);
  },
};
