import { isNull, sql } from 'drizzle-orm';
import { check, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timeColumn } from './columns';
import { dealerIdColumn } from './dealers';
import { facilityIdColumn } from './facilities';

export const vehicles = pgTable(
  'vehicles',
  {
    id: idColumn(),
    dealerId: dealerIdColumn(),
    regNo: text().notNull(),
    vin: text(),
    make: text().notNull(),
    model: text().notNull(),
    facilityId: facilityIdColumn(),
    locationText: text().notNull(),
    updatedAt: timeColumn().notNull(),
  },
  (table) => [
    unique('vehicles_reg_no_unique').on(table.dealerId, table.regNo),
    index().on(table.dealerId, table.updatedAt),
    // Without `fastupdate` a search never has to scan a list of pending entries.
    index('vehicles_search_index')
      .using('gin', table.regNo.op('gin_trgm_ops'), table.vin.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
    check('vehicles_reg_no_length', sql`char_length(${table.regNo}) between 2 and 7`),
    check('vehicles_vin_format', sql`${table.vin} ~ '^[A-HJ-NPR-Z0-9]{17}$'`),
  ],
);

export const vehicleIdColumn = () =>
  uuid()
    .notNull()
    .references(() => vehicles.id);

export const preparations = pgTable(
  'preparations',
  {
    id: idColumn(),
    dealerId: dealerIdColumn(),
    vehicleId: vehicleIdColumn(),
    startedAt: timeColumn().notNull(),
    dueAt: timeColumn(),
    finishedAt: timeColumn(),
  },
  (table) => [
    index().on(table.vehicleId, table.startedAt),
    index().on(table.dealerId, table.finishedAt),
    index('preparations_recency_index').on(
      table.dealerId,
      sql`coalesce(${table.finishedAt}, ${table.startedAt})`,
      table.id,
    ),
    uniqueIndex('preparations_one_unfinished').on(table.vehicleId).where(isNull(table.finishedAt)),
  ],
);
