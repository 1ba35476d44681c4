import { createNoteSchema, idParamsSchema, noteParamsSchema, noteSchema } from '@prepline/contract';

import { NO_CONTENT } from '../core/responses';
import type { Router } from '../core/router';
import { createNote } from '../services/notes/createNote';
import { deleteNote } from '../services/notes/deleteNote';

export const notesRouter: Router = async (app) => {
  app.post(
    '/orders/:id/notes',
    { schema: { params: idParamsSchema, body: createNoteSchema, response: { 200: noteSchema } } },
    ({ serviceContext, params, body }) => createNote(serviceContext, params.id, body),
  );

  app.delete(
    '/orders/:id/notes/:noteId',
    { schema: { params: noteParamsSchema, response: NO_CONTENT } },
    async ({ serviceContext, params }, reply) => {
      await deleteNote(serviceContext, params.id, params.noteId);
      return reply.status(204).send();
    },
  );
};
