import * as z from 'zod';

import { idSchema, timestampSchema } from './fields';

/** Each comment describes the type's `fromValue` and `toValue`. */
export const EVENT_TYPES = [
  /** Statuses; `fromValue` is null when the order is created. */
  'status',
  /** Intervals from `formatSlotInterval`; `fromValue` is null for the first booking. */
  'booking',
  /** `toValue` is the note ID. */
  'note',
  /** `fromValue` is the note ID. */
  'note_deleted',
  /** `toValue` is the tag, or null. */
  'photo',
  /** Location texts. */
  'location',
  /** Facility names, when a vehicle moves to another facility. */
  'facility',
  /** `toValue` is the reason, or null when it is cleared. */
  'pause_reason',
  /** `toValue` is the item's label. */
  'checklist_completed',
  /** `toValue` is the item's label. */
  'checklist_reopened',
  /** No values. */
  'checklist_changed',
  /** Descriptions. */
  'description_changed',
  /** Station names. */
  'station_changed',
  /** The dependencies' station names, or null for none. */
  'dependency_changed',
  /** Expected minutes, or null for none. */
  'duration_changed',
  /** `toValue` is the template's name, or null. */
  'preparation_started',
  /** ISO times, or null for none. */
  'due_date_changed',
  /** Registration number, make, model and VIN, separated by spaces. */
  'vehicle_changed',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const timelineEventSchema = z.object({
  id: idSchema,
  workOrderId: idSchema.nullable(),
  vehicleId: idSchema,
  type: z.enum(EVENT_TYPES),
  fromValue: z.string().nullable(),
  toValue: z.string().nullable(),
  /** Null for an automatic event. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  at: timestampSchema,
});
export type TimelineEvent = z.infer<typeof timelineEventSchema>;
