import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, revisionColumn, timeColumn } from './columns';

export const dealers = pgTable('dealers', {
  id: idColumn(),
  name: text().notNull(),
  revision: revisionColumn(),
  createdAt: timeColumn().notNull(),
});

export const dealerIdColumn = () =>
  uuid()
    .notNull()
    .references(() => dealers.id);
