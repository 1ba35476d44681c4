import * as z from 'zod';

import { timelineEventSchema } from './event';
import { idSchema } from './fields';
import { noteSchema } from './note';
import { flowStepSchema, orderSchema } from './order';
import { photoSchema } from './photo';
import { preparationSchema, vehicleSchema } from './vehicle';

const vehicleHistorySchema = z.object({
  /** Every order of the vehicle, by preparation (oldest first) and then by sequence. */
  flow: z.array(flowStepSchema),
  /** Newest first. */
  preparations: z.array(preparationSchema),
  /** Every photo of the vehicle, newest first. */
  photos: z.array(photoSchema),
  /** Newest first. */
  timeline: z.array(timelineEventSchema),
});

/**
 * Response of `GET /orders/:id`. `timeline` holds the order's own events and the vehicle's moves
 * during the order's preparation.
 */
export const orderDetailSchema = vehicleHistorySchema.extend({
  order: orderSchema,
  /** Newest first. */
  notes: z.array(noteSchema),
  /** The order's dependency, or else the nearest uncancelled step before it in its preparation. */
  previousStep: z.object({ orderId: idSchema, latestNote: noteSchema.nullable() }).nullable(),
  isReadOnly: z.boolean(),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

/** Response of `GET /vehicles/:id`. */
export const vehicleDetailSchema = vehicleHistorySchema.extend({ vehicle: vehicleSchema });
export type VehicleDetail = z.infer<typeof vehicleDetailSchema>;
