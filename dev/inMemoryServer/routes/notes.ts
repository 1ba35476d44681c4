import {
  canDeleteNote,
  createNoteSchema,
  getMediaUrl,
  type Note,
  type UploadedPhoto,
  uploadPhotoSchema,
} from '@prepline/contract';

import { getWritableOrder, markVehicleChanged, recordEvent } from '../orderChanges';
import type { Routes } from '../route';
import { ApiError, getById, getTimestamp, removeById } from '../state';

export const noteRoutes: Routes = {
  'POST /orders/:id/notes'(context): Note {
    const { state, user, params, body } = context;
    const { id, text, photoIds, occurredAt } = createNoteSchema.parse(body);
    const order = getWritableOrder(context, params.id);

    const note: Note = {
      id,
      workOrderId: order.id,
      authorId: user.id,
      authorName: user.displayName,
      text,
      photoIds,
      createdAt: occurredAt ?? getTimestamp(state),
      receivedAt: getTimestamp(state),
    };
    state.notes.unshift(note);
    order.noteCount += 1;

    recordEvent(context, order, { type: 'note', fromValue: null, toValue: id });
    return note;
  },

  'DELETE /orders/:id/notes/:noteId'(context) {
    const { state, user, params } = context;
    const order = getWritableOrder(context, params.id);
    const note = getById(state.notes, params.noteId);

    if (!canDeleteNote(user.id, note, state.getTime())) throw new ApiError('forbidden');

    removeById(state.notes, note.id);
    state.photos = state.photos.filter((photo) => photo.noteId !== note.id);
    order.noteCount -= 1;
    recordEvent(context, order, { type: 'note_deleted', fromValue: note.id, toValue: null });
  },

  'POST /photos'({ state, user, body }): UploadedPhoto {
    const { id, vehicleId, workOrderId, noteId, tag, takenAt } = uploadPhotoSchema.parse(body);
    const mediaUrl = getMediaUrl(id);

    state.photos.unshift({
      id,
      vehicleId: getById(state.vehicles, vehicleId).id,
      workOrderId: workOrderId ?? null,
      noteId: noteId ?? null,
      tag: tag ?? null,
      mediaUrl,
      uploadState: 'uploaded',
      takenAt: takenAt ?? getTimestamp(state),
      authorId: user.id,
      authorName: user.displayName,
    });

    markVehicleChanged(state, vehicleId);
    return { id, mediaUrl };
  },
};
