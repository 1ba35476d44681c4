import * as z from 'zod';

import { idSchema, timeInputSchema, timestampSchema } from './fields';

export const PHOTO_TAGS = [
  'front',
  'rear',
  'left',
  'right',
  'interior',
  'damage',
  'other',
] as const;
export type PhotoTag = (typeof PHOTO_TAGS)[number];

const UPLOAD_STATES = ['pending', 'uploaded', 'failed'] as const;

export const photoSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  workOrderId: idSchema.nullable(),
  noteId: idSchema.nullable(),
  tag: z.enum(PHOTO_TAGS).nullable(),
  mediaUrl: z.string(),
  /** The server lists only `uploaded` photos; the other states exist on the author's phone. */
  uploadState: z.enum(UPLOAD_STATES),
  takenAt: timestampSchema,
  authorId: idSchema,
  authorName: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

/** The text fields of the multipart body of `POST /photos`; the image is the `file` part. */
export const uploadPhotoSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  workOrderId: idSchema.optional(),
  noteId: idSchema.optional(),
  tag: z.enum(PHOTO_TAGS).optional(),
  takenAt: timeInputSchema.optional(),
  sentAt: timeInputSchema.optional(),
});
export type UploadPhotoInput = z.infer<typeof uploadPhotoSchema>;

export const uploadedPhotoSchema = photoSchema.pick({ id: true, mediaUrl: true });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Query of `GET /photos/:id`. */
export const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

export function getMediaUrl(photoId: string): string {
  return `/photos/${photoId}`;
}
