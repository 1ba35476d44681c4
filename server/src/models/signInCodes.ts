import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timeColumn } from './columns';
import { accounts } from './users';

export const signInCodes = pgTable('sign_in_codes', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  /** Null until the mail job generates the code, so that its plain text is never stored. */
  codeHash: text(),
  guessCount: integer().notNull().default(0),
  expiresAt: timeColumn().notNull(),
});
