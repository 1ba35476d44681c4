import {
  applyTemplateSchema,
  boardQuerySchema,
  boardSchema,
  createVehicleSchema,
  idParamsSchema,
  moveVehicleSchema,
  startPreparationSchema,
  updateVehicleSchema,
  vehicleDetailSchema,
  vehicleModelListSchema,
  vehiclePageSchema,
  vehicleSchema,
  vehicleSearchQuerySchema,
} from '@prepline/contract';

import type { Router } from '../core/router';
import { getBoard } from '../services/vehicles/getBoard';
import { listModels } from '../services/vehicles/listModels';
import { applyTemplate, startPreparation } from '../services/vehicles/preparations';
import { getVehicleDetail } from '../services/vehicles/readVehicle';
import { searchVehicles } from '../services/vehicles/searchVehicles';
import { createVehicle, moveVehicle, updateVehicle } from '../services/vehicles/writeVehicles';

const coordinatorConfig = { access: 'coordinator' } as const;
const vehicleWriteSchema = { params: idParamsSchema, response: { 200: vehicleSchema } };

export const vehiclesRouter: Router = async (app) => {
  app.get(
    '/vehicles',
    { schema: { querystring: vehicleSearchQuerySchema, response: { 200: vehiclePageSchema } } },
    ({ serviceContext, query }) => searchVehicles(serviceContext, query),
  );

  app.get(
    '/vehicles/board',
    {
      config: coordinatorConfig,
      schema: { querystring: boardQuerySchema, response: { 200: boardSchema } },
    },
    ({ serviceContext, query }) => getBoard(serviceContext, query),
  );

  app.get(
    '/vehicles/models',
    { config: coordinatorConfig, schema: { response: { 200: vehicleModelListSchema } } },
    ({ serviceContext }) => listModels(serviceContext),
  );

  app.get(
    '/vehicles/:id',
    { schema: { params: idParamsSchema, response: { 200: vehicleDetailSchema } } },
    ({ serviceContext, params }) => getVehicleDetail(serviceContext, params.id),
  );

  app.post(
    '/vehicles',
    {
      config: coordinatorConfig,
      schema: { body: createVehicleSchema, response: { 200: vehicleSchema } },
    },
    ({ serviceContext, body }) => createVehicle(serviceContext, body),
  );

  app.patch(
    '/vehicles/:id',
    { config: coordinatorConfig, schema: { ...vehicleWriteSchema, body: updateVehicleSchema } },
    ({ serviceContext, params, body }) => updateVehicle(serviceContext, params.id, body),
  );

  app.post(
    '/vehicles/:id/move',
    { schema: { ...vehicleWriteSchema, body: moveVehicleSchema } },
    ({ serviceContext, params, body }) => moveVehicle(serviceContext, params.id, body),
  );

  app.post(
    '/vehicles/:id/preparations',
    { config: coordinatorConfig, schema: { ...vehicleWriteSchema, body: startPreparationSchema } },
    ({ serviceContext, params, body }) => startPreparation(serviceContext, params.id, body),
  );

  app.post(
    '/vehicles/:id/apply-template',
    { config: coordinatorConfig, schema: { ...vehicleWriteSchema, body: applyTemplateSchema } },
    ({ serviceContext, params, body }) => applyTemplate(serviceContext, params.id, body),
  );
};
