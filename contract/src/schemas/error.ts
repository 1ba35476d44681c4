import * as z from 'zod';

export const ERROR_STATUS_CODES = {
  invalid_input: 400,
  time_in_past: 400,
  unauthorized: 401,
  wrong_code: 401,
  wrong_password: 401,
  not_linked: 403,
  forbidden: 403,
  /** `PUT /me/password` without the correct current password or a recent code sign-in. */
  reauthentication_required: 403,
  not_found: 404,
  version_conflict: 409,
  duplicate: 409,
  in_use: 409,
  too_large: 413,
  unsupported_media_type: 415,
  invalid_transition: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

const REFUSAL_REASONS = [
  'station_has_open_orders',
  'station_in_templates',
  'facility_has_stations',
  'last_coordinator',
  'email_at_other_dealer',
  'preparation_in_progress',
  'dependency_cycle',
] as const;

export const errorDetailsSchema = z.object({
  reason: z.enum(REFUSAL_REASONS).optional(),
  /** The number of records that block the request. */
  count: z.int().optional(),
  /** The names of the records that block the request. */
  names: z.array(z.string()).optional(),
  /** The vehicle that already has the registration number. */
  vehicleId: z.uuid().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
  details: errorDetailsSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
