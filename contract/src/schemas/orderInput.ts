import * as z from 'zod';

import { MAX_SEQUENCE } from '../limits';
import { isOnBookingStep } from '../rules/booking';
import { STATUS_ACTIONS } from '../rules/transitions';
import {
  bookingMinutesSchema,
  checklistInputSchema,
  descriptionInputSchema,
  deviceTimesSchema,
  identifyRule,
  idSchema,
  nameInputSchema,
  timeInputSchema,
  versionInputSchema,
} from './fields';
import { PAUSE_REASONS } from './order';

/** The work of one step, as an order and a template both describe it. */
export const stepInputSchema = z.object({
  stationId: idSchema,
  description: descriptionInputSchema,
  expectedMinutes: bookingMinutesSchema.nullish(),
  checklist: checklistInputSchema.optional(),
});
export type StepInput = z.infer<typeof stepInputSchema>;

/** Body of `POST /orders`. */
export const createOrderSchema = stepInputSchema.extend({
  id: idSchema.optional(),
  vehicleId: idSchema,
  sequence: z.int().min(0).max(MAX_SEQUENCE),
  dependsOnId: idSchema.nullish(),
});
export type CreateOrderInput = z.infer<typeof createOrderSchema>;

/** Body of `POST /orders/:id/edit`, for an order that has not started. */
export const editOrderSchema = stepInputSchema.partial().extend({
  dependsOnId: idSchema.nullish(),
  version: versionInputSchema,
});
export type EditOrderInput = z.infer<typeof editOrderSchema>;

/** Body of `POST /orders/:id/insert-before`. `version` is the existing order's; `id` the new one's. */
export const insertOrderSchema = stepInputSchema.extend({
  id: idSchema.optional(),
  version: versionInputSchema,
});
export type InsertOrderInput = z.infer<typeof insertOrderSchema>;

/** Body of `PATCH /orders/:id`. */
export const changeStatusSchema = deviceTimesSchema.extend({
  action: z.enum(STATUS_ACTIONS),
  version: versionInputSchema,
});
export type ChangeStatusInput = z.infer<typeof changeStatusSchema>;

/** Body of `POST /orders/:id/book`. */
export const bookOrderSchema = z.object({
  bookedStart: timeInputSchema.refine(
    (time) => isOnBookingStep(new Date(time)),
    identifyRule('bookingStep'),
  ),
  bookedMinutes: bookingMinutesSchema,
  version: versionInputSchema,
});
export type BookOrderInput = z.infer<typeof bookOrderSchema>;

/** Body of `POST /orders/:id/start-now`. */
export const startNowSchema = z.object({ version: versionInputSchema });
export type StartNowInput = z.infer<typeof startNowSchema>;

/** Body of `POST /orders/:id/checkout`. */
export const checkOutSchema = z.object({
  locationText: nameInputSchema,
  version: versionInputSchema,
});
export type CheckOutInput = z.infer<typeof checkOutSchema>;

/** Body of `PUT /orders/:id/pause-reason`. It neither checks nor changes `version`. */
export const setPauseReasonSchema = deviceTimesSchema.extend({
  reason: z.enum(PAUSE_REASONS).nullable(),
});
export type SetPauseReasonInput = z.infer<typeof setPauseReasonSchema>;

export const checklistItemParamsSchema = z.object({ id: idSchema, itemId: idSchema });

/** Body of `PUT /orders/:id/checklist/:itemId`. It neither checks nor changes `version`. */
export const completeChecklistItemSchema = deviceTimesSchema.extend({ isCompleted: z.boolean() });
export type CompleteChecklistItemInput = z.infer<typeof completeChecklistItemSchema>;
