import type { CreateNoteInput, Note } from '@prepline/contract';
import { eq } from 'drizzle-orm';

import type { RequestContext, SessionUser } from '../../core/context';
import type { Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { notes } from '../../models/notes';
import { users } from '../../models/users';
import { createTakenIdError } from '../clientIds';
import { runUserWrite } from '../dealerWrite';
import { resolveOccurredAt } from '../deviceTime';
import { recordEvent } from '../events';
import { noteJson } from '../orders/orderJson';
import { getWritableOrder } from '../orders/orderRows';
import { markVehicleChanged } from '../revisions';

/** Resolves to true for a retry. Rejects when `noteId` belongs to a different note. */
async function isNoteStored(
  database: Database,
  user: SessionUser,
  orderId: string,
  noteId: string,
): Promise<boolean> {
  const [note] = await database
    .select({ authorId: notes.authorId, workOrderId: notes.workOrderId, dealerId: users.dealerId })
    .from(notes)
    .innerJoin(users, eq(users.id, notes.authorId))
    .where(eq(notes.id, noteId));

  if (!note) return false;
  if (note.authorId === user.id && note.workOrderId === orderId) return true;
  throw createTakenIdError('Note', noteId, note.dealerId === user.dealerId);
}

async function getNote(database: Database, noteId: string): Promise<Note> {
  const rows = await database.select({ note: noteJson }).from(notes).where(eq(notes.id, noteId));
  return getOnlyRow(rows).note;
}

/** A retry of a note that was deleted meanwhile succeeds with the emptied note. */
export async function createNote(
  context: RequestContext,
  orderId: string,
  input: CreateNoteInput,
): Promise<Note> {
  const { user } = context;

  // The write returns only the ID, so that no idempotency record keeps a deleted note's text.
  const { id } = await runUserWrite(context, async (write) => {
    if (await isNoteStored(write.database, user, orderId, input.id)) return { id: input.id };

    const order = await getWritableOrder(write.database, user, orderId);
    const createdAt = resolveOccurredAt(input, order.createdAt, write.now);

    await write.database.insert(notes).values({
      id: input.id,
      workOrderId: orderId,
      authorId: user.id,
      text: input.text,
      photoIds: [...new Set(input.photoIds)],
      createdAt,
      receivedAt: write.now,
    });
    await recordEvent(write, {
      vehicleId: order.vehicleId,
      workOrderId: orderId,
      type: 'note',
      toValue: input.id,
      at: createdAt,
    });
    await markVehicleChanged(write, order.vehicleId);
    return { id: input.id };
  });

  return getNote(context.database, id);
}
