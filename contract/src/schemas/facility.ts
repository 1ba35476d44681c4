import * as z from 'zod';

import { MAX_IDLE_THRESHOLD_HOURS } from '../limits';
import { idSchema, nameInputSchema } from './fields';

export const STATION_KINDS = ['workshop', 'detailing', 'other'] as const;
export type StationKind = (typeof STATION_KINDS)[number];

export const stationSummarySchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  facilityName: z.string(),
  name: z.string(),
  kind: z.enum(STATION_KINDS),
});
export type StationSummary = z.infer<typeof stationSummarySchema>;

export const stationSchema = stationSummarySchema.extend({
  idleThresholdHours: z.int(),
  /** The location of the station's latest check-out. */
  lastLocationText: z.string().nullable(),
});
export type Station = z.infer<typeof stationSchema>;

export const locationSchema = z.object({ id: idSchema, facilityId: idSchema, label: z.string() });
export type Location = z.infer<typeof locationSchema>;

export const facilitySchema = z.object({
  id: idSchema,
  dealerId: idSchema,
  name: z.string(),
  stations: z.array(stationSchema),
  locations: z.array(locationSchema),
});
export type Facility = z.infer<typeof facilitySchema>;

/** Response of `GET /facilities`. */
export const facilityListSchema = z.object({ facilities: z.array(facilitySchema) });
export type FacilityList = z.infer<typeof facilityListSchema>;

/** Body of `POST /admin/facilities` and `PATCH /admin/facilities/:id`. */
export const facilityInputSchema = z.object({ name: nameInputSchema });
export type FacilityInput = z.infer<typeof facilityInputSchema>;

/** Body of `POST /admin/stations`. */
export const createStationSchema = z.object({
  facilityId: idSchema,
  name: nameInputSchema,
  kind: z.enum(STATION_KINDS),
  idleThresholdHours: z.int().min(1).max(MAX_IDLE_THRESHOLD_HOURS).optional(),
});
export type CreateStationInput = z.infer<typeof createStationSchema>;

/** Body of `PATCH /admin/stations/:id`. */
export const updateStationSchema = createStationSchema.partial();
export type UpdateStationInput = z.infer<typeof updateStationSchema>;

/** Body of `POST /admin/locations`. */
export const createLocationSchema = z.object({ facilityId: idSchema, label: nameInputSchema });
export type CreateLocationInput = z.infer<typeof createLocationSchema>;

/** Body of `PATCH /admin/locations/:id`. */
export const updateLocationSchema = createLocationSchema.partial();
export type UpdateLocationInput = z.infer<typeof updateLocationSchema>;
