import { index, integer, pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timeColumn } from './columns';
import { accounts, userIdColumn } from './users';

export const mailKind = pgEnum('mail_kind', ['sign_in_code', 'invitation']);

/** Mail that the SMTP server has not accepted yet. Its text is composed at each attempt. */
export const pendingMail = pgTable(
  'pending_mail',
  {
    id: idColumn(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    kind: mailKind().notNull(),
    invitedById: userIdColumn(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timeColumn().notNull(),
  },
  (table) => [unique().on(table.accountId, table.kind), index().on(table.nextAttemptAt)],
);
