import { randomUUID } from 'node:crypto';

import {
  createVehicleSchema,
  type Vehicle,
  type VehiclePage,
  vehicleSearchQuerySchema,
} from '@prepline/contract';

import type { Routes } from '../route';
import { ApiError, getTimestamp } from '../state';

export const vehicleRoutes: Routes = {
  'GET /vehicles'({ state, query }): VehiclePage {
    const { search = '' } = vehicleSearchQuerySchema.parse(query);

    const vehicles = state.vehicles
      .filter(({ regNo, vin }) => regNo.includes(search) || vin?.includes(search))
      .map((vehicle) => ({
        ...vehicle,
        preparation: {
          id: vehicle.id,
          startedAt: vehicle.updatedAt,
          dueAt: null,
          finishedAt: null,
        },
      }));
    return { vehicles, nextCursor: null };
  },

  'POST /vehicles'({ state, body }): Vehicle {
    const { regNo, vin, make, model, facilityId, locationText } = createVehicleSchema.parse(body);

    const duplicate = state.vehicles.find((vehicle) => vehicle.regNo === regNo);
    if (duplicate) throw new ApiError('duplicate', { vehicleId: duplicate.id });

    const vehicle = {
      id: randomUUID(),
      regNo,
      vin: vin || null,
      make,
      model,
      facilityId,
      locationText,
      updatedAt: getTimestamp(state),
    };
    state.vehicles.push(vehicle);
    return vehicle;
  },
};
