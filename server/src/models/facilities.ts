import { DEFAULT_IDLE_THRESHOLD_HOURS, STATION_KINDS } from '@prepline/contract';
import { isNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, timeColumn } from './columns';
import { dealerIdColumn } from './dealers';

export const stationKind = pgEnum('station_kind', STATION_KINDS);

export const facilities = pgTable(
  'facilities',
  {
    id: idColumn(),
    dealerId: dealerIdColumn(),
    name: text().notNull(),
    archivedAt: timeColumn(),
  },
  (table) => [
    uniqueIndex('facilities_name_unique')
      .on(table.dealerId, sql`lower(${table.name})`)
      .where(isNull(table.archivedAt)),
    check('facilities_name_length', sql`char_length(${table.name}) between 1 and 60`),
  ],
);

export const facilityIdColumn = () =>
  uuid()
    .notNull()
    .references(() => facilities.id);

export const stations = pgTable(
  'stations',
  {
    id: idColumn(),
    dealerId: dealerIdColumn(),
    facilityId: facilityIdColumn(),
    name: text().notNull(),
    kind: stationKind().notNull(),
    idleThresholdHours: integer().notNull().default(DEFAULT_IDLE_THRESHOLD_HOURS),
    lastLocationText: text(),
    archivedAt: timeColumn(),
  },
  (table) => [
    index().on(table.dealerId),
    uniqueIndex('stations_name_unique')
      .on(table.facilityId, sql`lower(${table.name})`)
      .where(isNull(table.archivedAt)),
    check('stations_name_length', sql`char_length(${table.name}) between 1 and 60`),
    check('stations_idle_threshold_positive', sql`${table.idleThresholdHours} > 0`),
  ],
);

export const stationIdColumn = () =>
  uuid()
    .notNull()
    .references(() => stations.id);

export const locations = pgTable(
  'locations',
  {
    id: idColumn(),
    dealerId: dealerIdColumn(),
    facilityId: facilityIdColumn(),
    label: text().notNull(),
  },
  (table) => [
    index().on(table.dealerId),
    uniqueIndex('locations_label_unique').on(table.facilityId, sql`lower(${table.label})`),
    check('locations_label_length', sql`char_length(${table.label}) between 1 and 60`),
  ],
);
