import { ROLES } from '@prepline/contract';
import { isNull } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, revisionColumn, timeColumn } from './columns';
import { dealerIdColumn } from './dealers';
import { stationIdColumn } from './facilities';

export const role = pgEnum('role', ROLES);

/** Credentials. An account outlives its users and has at most one active user. */
export const accounts = pgTable('accounts', {
  id: idColumn(),
  email: text().notNull().unique(),
  passwordHash: text(),
});

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    authId: uuid()
      .notNull()
      .references(() => accounts.id),
    dealerId: dealerIdColumn(),
    displayName: text().notNull(),
    role: role().notNull(),
    notifyEnabled: boolean().notNull().default(true),
    /** A cursor below this dealer revision gets a full sync. */
    visibilityRevision: revisionColumn(),
    firstSignedInAt: timeColumn(),
    removedAt: timeColumn(),
  },
  (table) => [
    index().on(table.dealerId),
    uniqueIndex('users_active_account_unique').on(table.authId).where(isNull(table.removedAt)),
  ],
);

export const userIdColumn = () => uuid().references(() => users.id);

export const memberships = pgTable(
  'memberships',
  {
    id: idColumn(),
    userId: userIdColumn().notNull(),
    stationId: stationIdColumn(),
  },
  (table) => [unique().on(table.userId, table.stationId), index().on(table.stationId)],
);
