import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timeColumn } from './columns';
import { orderIdColumn } from './orders';
import { userIdColumn } from './users';

/** A deleted note keeps an emptied row, so that a late retry cannot create it again. */
export const notes = pgTable(
  'notes',
  {
    id: idColumn(),
    workOrderId: orderIdColumn().notNull(),
    authorId: userIdColumn().notNull(),
    text: text().notNull(),
    photoIds: uuid().array().notNull(),
    createdAt: timeColumn().notNull(),
    receivedAt: timeColumn().notNull(),
    deletedAt: timeColumn(),
  },
  (table) => [
    index().on(table.workOrderId),
    check('notes_text_length', sql`char_length(${table.text}) <= 2000`),
  ],
);
