import * as z from 'zod';

import { idSchema } from './fields';
import { flowStepSchema, orderStatusSchema } from './order';
import { preparationSchema, vehicleSchema } from './vehicle';

/** In order of urgency. */
export const ATTENTION_REASONS = ['overdue', 'missed_booking', 'idle'] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export const boardEntrySchema = z.object({
  vehicle: vehicleSchema,
  preparation: preparationSchema,
  /** The status of each uncancelled step, in sequence order. */
  stepStatuses: z.array(orderStatusSchema),
  /** Null while the preparation has no orders. */
  currentStep: flowStepSchema.nullable(),
  /** In order of urgency; empty when the vehicle needs no attention. */
  attentionReasons: z.array(z.enum(ATTENTION_REASONS)),
});
export type BoardEntry = z.infer<typeof boardEntrySchema>;

/** Query of `GET /vehicles/board`. */
export const boardQuerySchema = z.object({ facilityId: idSchema.optional() });
export type BoardQuery = z.infer<typeof boardQuerySchema>;

/** Response of `GET /vehicles/board`: every vehicle in preparation, those needing attention first. */
export const boardSchema = z.object({ entries: z.array(boardEntrySchema) });
export type Board = z.infer<typeof boardSchema>;
