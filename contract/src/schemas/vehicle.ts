import * as z from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import {
  isValidRegNo,
  isValidVin,
  normalizeIdentifier,
  normalizeName,
} from '../rules/normalization';
import {
  cursorInputSchema,
  identifyRule,
  idSchema,
  nameInputSchema,
  timeInputSchema,
  timestampSchema,
} from './fields';

export const vehicleSchema = z.object({
  id: idSchema,
  regNo: z.string(),
  vin: z.string().nullable(),
  make: z.string(),
  model: z.string(),
  facilityId: idSchema,
  locationText: z.string(),
  updatedAt: timestampSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const preparationSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  /** The last instant of the due date, in the time zone of the coordinator who set it. */
  dueAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
});
export type Preparation = z.infer<typeof preparationSchema>;

const optionalNameSchema = z.string().overwrite(normalizeName).max(MAX_NAME_LENGTH);

/** Only `regNo` must be filled in. An empty `vin` means none. */
const vehicleFactsSchema = z.object({
  regNo: z.string().overwrite(normalizeIdentifier).refine(isValidRegNo, identifyRule('regNo')),
  vin: z
    .string()
    .overwrite(normalizeIdentifier)
    .refine((vin) => vin === '' || isValidVin(vin), identifyRule('vin'))
    .nullish(),
  make: optionalNameSchema,
  model: optionalNameSchema,
  dueAt: timeInputSchema.nullish(),
});

/** Body of `POST /vehicles`, which also starts the vehicle's first preparation. */
export const createVehicleSchema = vehicleFactsSchema.extend({
  facilityId: idSchema,
  locationText: optionalNameSchema,
  templateId: idSchema.nullish(),
});
export type CreateVehicleInput = z.infer<typeof createVehicleSchema>;

/** Body of `PATCH /vehicles/:id`. `dueAt` applies to the latest preparation. */
export const updateVehicleSchema = vehicleFactsSchema.partial();
export type UpdateVehicleInput = z.infer<typeof updateVehicleSchema>;

/** Body of `POST /vehicles/:id/move`. */
export const moveVehicleSchema = z.object({ facilityId: idSchema, locationText: nameInputSchema });
export type MoveVehicleInput = z.infer<typeof moveVehicleSchema>;

/** Body of `POST /vehicles/:id/preparations`, for a vehicle whose latest preparation is finished. */
export const startPreparationSchema = z.object({
  templateId: idSchema.nullish(),
  dueAt: timeInputSchema.nullish(),
});
export type StartPreparationInput = z.infer<typeof startPreparationSchema>;

/** Body of `POST /vehicles/:id/apply-template`, which appends the steps to the vehicle's flow. */
export const applyTemplateSchema = z.object({ templateId: idSchema });
export type ApplyTemplateInput = z.infer<typeof applyTemplateSchema>;

/** Query of `GET /vehicles`. `search` is part of a registration number or VIN. */
export const vehicleSearchQuerySchema = z.object({
  search: z.string().overwrite(normalizeIdentifier).max(MAX_NAME_LENGTH).optional(),
  facilityId: idSchema.optional(),
  state: z.enum(['in_preparation', 'finished']).optional(),
  cursor: cursorInputSchema.optional(),
});
export type VehicleSearchQuery = z.infer<typeof vehicleSearchQuerySchema>;

/** `preparation` is the vehicle's latest. */
export const vehicleSearchResultSchema = vehicleSchema.extend({ preparation: preparationSchema });
export type VehicleSearchResult = z.infer<typeof vehicleSearchResultSchema>;

/** Response of `GET /vehicles`. */
export const vehiclePageSchema = z.object({
  vehicles: z.array(vehicleSearchResultSchema),
  nextCursor: z.string().nullable(),
});
export type VehiclePage = z.infer<typeof vehiclePageSchema>;

/** Response of `GET /vehicles/models`: what the dealer has entered before, most used first. */
export const vehicleModelListSchema = z.object({
  models: z.array(z.object({ make: z.string(), model: z.string() })),
});
export type VehicleModelList = z.infer<typeof vehicleModelListSchema>;
