import * as z from 'zod';

import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_DESCRIPTION_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
} from '../limits';
import { BOOKING_STEP_MINUTES, MAX_BOOKING_MINUTES, MIN_BOOKING_MINUTES } from '../rules/booking';
import { normalizeEmail, normalizeName, normalizeText } from '../rules/normalization';

/**
 * Rules that zod has no issue code for. A failed rule names itself in the issue's `params.rule`:
 * the server answers with the text below, and the app shows its own translation.
 */
export const VALIDATION_RULES = {
  regNo: 'must have 2 to 7 letters and digits',
  vin: 'must have exactly 17 letters and digits, excluding I, O and Q',
  code: 'must have 6 digits',
  bookingStep: 'must be on a 15-minute step',
  emptyNote: 'must not be empty unless photoIds has an entry',
  timeRange: 'must be between the years 1970 and 2999',
  timeZone: 'must be an IANA time zone name',
} as const;
export type ValidationRule = keyof typeof VALIDATION_RULES;

export function identifyRule(rule: ValidationRule): { params: { rule: ValidationRule } } {
  return { params: { rule } };
}

const MAX_POSTGRES_INTEGER = 2_147_483_647;

function isInSupportedRange(time: string): boolean {
  const year = new Date(time).getUTCFullYear();
  return year >= 1970 && year <= 2999;
}

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();

export const timeInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInSupportedRange, identifyRule('timeRange'));
export const nameInputSchema = z.string().overwrite(normalizeName).min(1).max(MAX_NAME_LENGTH);
export const descriptionInputSchema = z
  .string()
  .overwrite(normalizeText)
  .min(1)
  .max(MAX_DESCRIPTION_LENGTH);
export const emailInputSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());
export const versionInputSchema = z.int().min(0).max(MAX_POSTGRES_INTEGER);
export const cursorInputSchema = z.string().max(200);
export const checklistInputSchema = z.array(nameInputSchema).max(MAX_CHECKLIST_ITEM_COUNT);
export const bookingMinutesSchema = z
  .int()
  .min(MIN_BOOKING_MINUTES)
  .max(MAX_BOOKING_MINUTES)
  .multipleOf(BOOKING_STEP_MINUTES);

/** Both times come from the phone's clock; the server corrects `occurredAt` by the clock offset. */
export const deviceTimesSchema = z.object({
  occurredAt: timeInputSchema.optional(),
  sentAt: timeInputSchema.optional(),
});
export type DeviceTimes = z.infer<typeof deviceTimesSchema>;

export const idParamsSchema = z.object({ id: idSchema });
