import * as z from 'zod';

import { MAX_NOTE_LENGTH, MAX_NOTE_PHOTO_COUNT } from '../limits';
import { normalizeText } from '../rules/normalization';
import { deviceTimesSchema, identifyRule, idSchema, timestampSchema } from './fields';

export const noteSchema = z.object({
  id: idSchema,
  workOrderId: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  text: z.string(),
  /** Includes photos that have not arrived yet. */
  photoIds: z.array(idSchema),
  /** When the author wrote the note. */
  createdAt: timestampSchema,
  /** When the server stored the note; the deletion window starts here. */
  receivedAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;

const noteTextSchema = z.string().overwrite(normalizeText).max(MAX_NOTE_LENGTH);

export function hasNoteContent(text: string, photoCount: number): boolean {
  return normalizeText(text) !== '' || photoCount > 0;
}

/** Body of `POST /orders/:id/notes`. */
export const createNoteSchema = deviceTimesSchema
  .extend({
    id: idSchema,
    text: noteTextSchema,
    photoIds: z.array(idSchema).max(MAX_NOTE_PHOTO_COUNT),
  })
  .refine((note) => hasNoteContent(note.text, note.photoIds.length), {
    ...identifyRule('emptyNote'),
    path: ['text'],
  });
export type CreateNoteInput = z.infer<typeof createNoteSchema>;

export const noteParamsSchema = z.object({ id: idSchema, noteId: idSchema });
