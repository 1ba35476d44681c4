import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { timeColumn } from './columns';

/** One fixed window per limit and subject. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timeColumn().notNull(),
});
