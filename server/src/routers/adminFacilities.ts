import {
  createLocationSchema,
  createStationSchema,
  facilityInputSchema,
  facilitySchema,
  idParamsSchema,
  locationSchema,
  stationSchema,
  updateLocationSchema,
  updateStationSchema,
} from '@prepline/contract';

import { NO_CONTENT } from '../core/responses';
import type { Router } from '../core/router';
import { archiveFacility, createFacility, renameFacility } from '../services/admin/facilities';
import { createLocation, deleteLocation, updateLocation } from '../services/admin/locations';
import { archiveStation, createStation, updateStation } from '../services/admin/stations';

const config = { access: 'coordinator' } as const;
const params = idParamsSchema;

export const adminFacilitiesRouter: Router = async (app) => {
  app.post(
    '/admin/facilities',
    { config, schema: { body: facilityInputSchema, response: { 200: facilitySchema } } },
    (request) => createFacility(request.serviceContext, request.body),
  );

  app.patch(
    '/admin/facilities/:id',
    { config, schema: { params, body: facilityInputSchema, response: { 200: facilitySchema } } },
    (request) => renameFacility(request.serviceContext, request.params.id, request.body),
  );

  app.delete(
    '/admin/facilities/:id',
    { config, schema: { params, response: NO_CONTENT } },
    async (request, reply) => {
      await archiveFacility(request.serviceContext, request.params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/admin/stations',
    { config, schema: { body: createStationSchema, response: { 200: stationSchema } } },
    (request) => createStation(request.serviceContext, request.body),
  );

  app.patch(
    '/admin/stations/:id',
    { config, schema: { params, body: updateStationSchema, response: { 200: stationSchema } } },
    (request) => updateStation(request.serviceContext, request.params.id, request.body),
  );

  app.delete(
    '/admin/stations/:id',
    { config, schema: { params, response: NO_CONTENT } },
    async (request, reply) => {
      await archiveStation(request.serviceContext, request.params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/admin/locations',
    { config, schema: { body: createLocationSchema, response: { 200: locationSchema } } },
    (request) => createLocation(request.serviceContext, request.body),
  );

  app.patch(
    '/admin/locations/:id',
    { config, schema: { params, body: updateLocationSchema, response: { 200: locationSchema } } },
    (request) => updateLocation(request.serviceContext, request.params.id, request.body),
  );

  app.delete(
    '/admin/locations/:id',
    { config, schema: { params, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteLocation(request.serviceContext, request.params.id);
      return reply.status(204).send();
    },
  );
};
