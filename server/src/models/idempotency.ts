import { index, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { timeColumn } from './columns';
import { userIdColumn } from './users';

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    userId: userIdColumn().notNull(),
    key: text().notNull(),
    /** The method and path of the request that used the key. */
    target: text().notNull(),
    result: json(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);
