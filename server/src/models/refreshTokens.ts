import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions } from './sessions';

/** Holds only valid tokens: per session, the one used last and its successors. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    predecessorHash: text(),
  },
  (table) => [index().on(table.sessionId)],
);
