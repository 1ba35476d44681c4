import { PUSH_PLATFORMS } from '@prepline/contract';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { idColumn, timeColumn } from './columns';
import { userIdColumn } from './users';

export const pushPlatform = pgEnum('push_platform', PUSH_PLATFORMS);

/** Deleting a row ends the session. */
export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: userIdColumn().notNull(),
    createdAt: timeColumn().notNull(),
    expiresAt: timeColumn().notNull(),
    codeVerifiedAt: timeColumn(),
    pushToken: text().unique(),
    pushPlatform: pushPlatform(),
  },
  (table) => [
    index().on(table.userId),
    check(
      'sessions_push_token_has_platform',
      sql`(${table.pushToken} is null) = (${table.pushPlatform} is null)`,
    ),
  ],
);
