import type { UploadPhotoInput } from '@prepline/contract';
import { and, eq } from 'drizzle-orm';

import type { SessionUser } from '../../core/context';
import type { Database } from '../../core/database';
import { ApiError, createFieldError, createNotFoundError } from '../../core/errors';
import { notes } from '../../models/notes';
import { photos } from '../../models/photos';
import { users } from '../../models/users';
import { createTakenIdError } from '../clientIds';
import { getWritableOrder } from '../orders/orderRows';
import { getLatestPreparation } from '../preparationState';
import { getReadableVehicle } from '../scope';

type NoteRow = typeof notes.$inferSelect;

export interface PhotoTarget {
  workOrderId: string | null;
  /** The lower bound for the photo's `takenAt`. */
  earliestTime: Date;
}

function createMismatchError(field: keyof UploadPhotoInput, problem: string): ApiError {
  return createFieldError('invalid_input', { field, problem });
}

/** Resolves to true for a retry. Rejects when the ID belongs to a different photo. */
async function isPhotoStored(
  database: Database,
  user: SessionUser,
  { id, vehicleId }: UploadPhotoInput,
): Promise<boolean> {
  const [photo] = await database
    .select({ authorId: photos.authorId, vehicleId: photos.vehicleId, dealerId: users.dealerId })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.authorId))
    .where(eq(photos.id, id));

  if (!photo) return false;
  if (photo.authorId === user.id && photo.vehicleId === vehicleId) return true;
  throw createTakenIdError('Photo', id, photo.dealerId === user.dealerId);
}

async function getOwnNote(database: Database, user: SessionUser, noteId: string): Promise<NoteRow> {
  const [row] = await database
    .select({ note: notes })
    .from(notes)
    .innerJoin(users, eq(users.id, notes.authorId))
    .where(and(eq(notes.id, noteId), eq(users.dealerId, user.dealerId)));

  if (!row) throw createNotFoundError('Note', noteId);
  if (row.note.authorId !== user.id) {
    throw new ApiError('forbidden', `Only its author can add a photo to note ${noteId}`);
  }
  return row.note;
}

/**
 * Checks that the user may store the photo. Resolves to null when there is nothing to store: the
 * photo has arrived before, or its note has been deleted.
 */
export async function resolvePhotoTarget(
  database: Database,
  user: SessionUser,
  input: UploadPhotoInput,
): Promise<PhotoTarget | null> {
  if (await isPhotoStored(database, user, input)) return null;

  const vehicle = await getReadableVehicle(database, user, input.vehicleId);
  const note = input.noteId ? await getOwnNote(database, user, input.noteId) : null;
  if (note?.deletedAt) return null;

  const workOrderId = input.workOrderId ?? note?.workOrderId;
  if (workOrderId === undefined) {
    const { startedAt } = await getLatestPreparation(database, vehicle.id);
    return { workOrderId: null, earliestTime: startedAt };
  }

  const order = await getWritableOrder(database, user, workOrderId);
  if (order.vehicleId !== vehicle.id) {
    throw createMismatchError('workOrderId', `must be an order of vehicle ${vehicle.id}`);
  }
  if (note && note.workOrderId !== order.id) {
    throw createMismatchError('noteId', `must be a note of order ${order.id}`);
  }
  if (note && !note.photoIds.includes(input.id)) {
    throw createMismatchError('id', `must be among the photoIds of note ${note.id}`);
  }
  return { workOrderId, earliestTime: order.createdAt };
}
