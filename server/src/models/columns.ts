import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

export const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const revisionColumn = () => bigint({ mode: 'number' }).notNull().default(0);

/** Breaks ties between rows that have the same time. */
export const insertionIndexColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
