import { canDeleteNote, NOTE_DELETION_WINDOW_HOURS } from '@prepline/contract';
import { and, eq } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { ApiError, createNotFoundError } from '../../core/errors';
import { notes } from '../../models/notes';
import { photos } from '../../models/photos';
import { runUserWrite } from '../dealerWrite';
import { recordEvent } from '../events';
import { getWritableOrder } from '../orders/orderRows';
import { deletePhotoFiles } from '../photos/photoFiles';
import { markVehicleChanged } from '../revisions';

export async function deleteNote(
  context: RequestContext,
  orderId: string,
  noteId: string,
): Promise<void> {
  const { user } = context;

  const deletedPhotos = await runUserWrite(context, async (write) => {
    const { database, now } = write;
    const { vehicleId } = await getWritableOrder(database, user, orderId);
    const isTargetNote = and(eq(notes.id, noteId), eq(notes.workOrderId, orderId));
    const [note] = await database.select().from(notes).where(isTargetNote);

    if (!note) throw createNotFoundError('Note', noteId);
    if (note.deletedAt !== null && note.authorId === user.id) return [];
    if (!canDeleteNote(user.id, note, now)) {
      throw new ApiError(
        'forbidden',
        `Only its author can delete a note, within ${NOTE_DELETION_WINDOW_HOURS} hours`,
      );
    }

    await database
      .update(notes)
      .set({ text: '', photoIds: [], deletedAt: now })
      .where(isTargetNote);
    await recordEvent(write, {
      vehicleId,
      workOrderId: orderId,
      type: 'note_deleted',
      fromValue: noteId,
    });
    await markVehicleChanged(write, vehicleId);
    return database
      .delete(photos)
      .where(eq(photos.noteId, noteId))
      .returning({ fileKey: photos.fileKey });
  });

  for (const { fileKey } of deletedPhotos) await deletePhotoFiles(context, fileKey);
}
