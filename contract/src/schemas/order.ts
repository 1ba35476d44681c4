import * as z from 'zod';

import { ORDER_STATUSES } from '../rules/transitions';
import { stationSummarySchema } from './facility';
import { cursorInputSchema, idSchema, timeInputSchema, timestampSchema } from './fields';
import { vehicleSchema } from './vehicle';

export const PAUSE_REASONS = ['parts', 'approval', 'break', 'other'] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

export const orderStatusSchema = z.enum(ORDER_STATUSES);

export const checklistItemSchema = z.object({
  id: idSchema,
  label: z.string(),
  completedAt: timestampSchema.nullable(),
  completedByName: z.string().nullable(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** An order as one step of its vehicle's flow. */
export const flowStepSchema = z.object({
  id: idSchema,
  preparationId: idSchema,
  stationId: idSchema,
  station: stationSummarySchema,
  description: z.string(),
  sequence: z.int(),
  dependsOnId: idSchema.nullable(),
  status: orderStatusSchema,
  statusChangedAt: timestampSchema,
  pauseReason: z.enum(PAUSE_REASONS).nullable(),
  bookedStart: timestampSchema.nullable(),
  bookedMinutes: z.int().nullable(),
  /** Seconds worked up to `statusChangedAt`; `getWorkedSeconds` adds the running interval. */
  workedSeconds: z.int(),
  /** Counts the changes that people make to the order itself. */
  version: z.int(),
  /** The person who last changed `version`. */
  changedById: idSchema.nullable(),
  changedByName: z.string().nullable(),
});
export type FlowStep = z.infer<typeof flowStepSchema>;

export const orderSchema = flowStepSchema.extend({
  vehicleId: idSchema,
  vehicle: vehicleSchema,
  facilityId: idSchema,
  dependency: z
    .object({
      stationName: z.string(),
      status: orderStatusSchema,
      bookedStart: timestampSchema.nullable(),
    })
    .nullable(),
  /** The default duration of a booking, from the template step. */
  expectedMinutes: z.int().nullable(),
  dueAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  /** The time at which the order became `done` or `cancelled`. */
  closedAt: timestampSchema.nullable(),
  noteCount: z.int(),
  checklist: z.array(checklistItemSchema),
  /** The dealer revision at which the order or anything in its detail last changed. */
  revision: z.int(),
});
export type Order = z.infer<typeof orderSchema>;

/** Query of `GET /orders`. */
export const orderSyncQuerySchema = z.object({ since: cursorInputSchema.optional() });

/** Response of `GET /orders`. A full sync replaces the list; any other is merged into it. */
export const orderSyncSchema = z.object({
  orders: z.array(orderSchema),
  cursor: z.string(),
  isFullSync: z.boolean(),
});
export type OrderSync = z.infer<typeof orderSyncSchema>;

/** Query of `GET /stations/:id/bookings`. */
export const bookingQuerySchema = z.object({ from: timeInputSchema, to: timeInputSchema });
export type BookingQuery = z.infer<typeof bookingQuerySchema>;

export const bookingSchema = z.object({
  orderId: idSchema,
  regNo: z.string(),
  description: z.string(),
  status: orderStatusSchema,
  bookedStart: timestampSchema,
  bookedMinutes: z.int(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** Response of `GET /stations/:id/bookings`: uncancelled bookings that intersect the range. */
export const bookingListSchema = z.object({ bookings: z.array(bookingSchema) });
export type BookingList = z.infer<typeof bookingListSchema>;
