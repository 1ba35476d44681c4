import { NOTICE_KINDS } from '@prepline/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, insertionIndexColumn, timeColumn } from './columns';
import { orderIdColumn } from './orders';
import { userIdColumn } from './users';

export const noticeKind = pgEnum('notice_kind', NOTICE_KINDS);

export const notices = pgTable(
  'notices',
  {
    id: idColumn(),
    insertionIndex: insertionIndexColumn(),
    userId: userIdColumn().notNull(),
    workOrderId: orderIdColumn().notNull(),
    kind: noticeKind().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    at: timeColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.insertionIndex),
    index('notices_unread_index')
      .on(table.userId)
      .where(sql`not ${table.read}`),
  ],
);

/** A notice that has yet to reach one session's phone. The row is deleted once it has. */
export const pendingPushes = pgTable('pending_pushes', {
  id: idColumn(),
  noticeId: uuid()
    .notNull()
    .references(() => notices.id, { onDelete: 'cascade' }),
  /** Not a foreign key, because a concurrent sign-out would then fail a colleague's write. */
  sessionId: uuid().notNull(),
  attemptCount: integer().notNull().default(0),
  /** Null before the first attempt. During an attempt it is the end of the sender's lease. */
  nextAttemptAt: timeColumn(),
});
