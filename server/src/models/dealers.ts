import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, revisionColumn, timeColumn } from './columns';

export const dealers = pgTable('dealers', {
  id: idColumn(),
  name: text().notNull(),
  revision: revisionColumn(),
  /** The revision of the last rename. It counts as a change to every order. */
  renameRevision: revisionColumn(),
  createdAt: timeColumn().notNull(),
});

export const dealerIdColumn = () =>
  uuid()
    .notNull()
    .references(() => dealers.id);
