import type { CreateNoteInput, Note } from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface NotesApi {
  createNote(orderId: string, body: CreateNoteInput, idempotencyKey: string): Promise<Note>;
  deleteNote(orderId: string, noteId: string, idempotencyKey: string): Promise<void>;
}

export function createNotesApi(sendRequest: SendRequest): NotesApi {
  return {
    createNote: (orderId, body, idempotencyKey) =>
      sendRequest('POST', `/orders/${orderId}/notes`, { body, idempotencyKey }),
    deleteNote: (orderId, noteId, idempotencyKey) =>
      sendRequest('DELETE', `/orders/${orderId}/notes/${noteId}`, { idempotencyKey }),
  };
}
