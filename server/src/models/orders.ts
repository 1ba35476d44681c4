import { ORDER_STATUSES, PAUSE_REASONS } from '@prepline/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, revisionColumn, timeColumn } from './columns';
import { dealerIdColumn } from './dealers';
import { stationIdColumn } from './facilities';
import { userIdColumn } from './users';
import { preparations, vehicleIdColumn } from './vehicles';

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);
export const pauseReason = pgEnum('pause_reason', PAUSE_REASONS);

export const orders = pgTable(
  'orders',
  {
    id: idColumn(),
    dealerId: dealerIdColumn(),
    vehicleId: vehicleIdColumn(),
    preparationId: uuid()
      .notNull()
      .references(() => preparations.id),
    stationId: stationIdColumn(),
    description: text().notNull(),
    sequence: integer().notNull(),
    dependsOnId: uuid(),
    status: orderStatus().notNull(),
    statusChangedAt: timeColumn().notNull(),
    pauseReason: pauseReason(),
    expectedMinutes: integer(),
    bookedStart: timeColumn(),
    bookedMinutes: integer(),
    /** Whether the current booking has given its `ready` notice. */
    hasReadyNotice: boolean().notNull().default(false),
    workedSeconds: integer().notNull().default(0),
    createdAt: timeColumn().notNull(),
    startedAt: timeColumn(),
    finishedAt: timeColumn(),
    closedAt: timeColumn(),
    version: integer().notNull().default(1),
    changedById: userIdColumn(),
    revision: revisionColumn(),
  },
  (table) => [
    unique('orders_vehicle_order_unique').on(table.vehicleId, table.id),
    foreignKey({
      name: 'orders_dependency_on_same_vehicle',
      columns: [table.vehicleId, table.dependsOnId],
      foreignColumns: [table.vehicleId, table.id],
    }),
    index().on(table.dealerId, table.revision),
    index().on(table.dealerId, table.closedAt),
    index().on(table.preparationId),
    index().on(table.stationId, table.bookedStart),
    index('orders_booked_index')
      .on(table.bookedStart)
      .where(sql`${table.status} = 'booked'`),
    check('orders_no_self_dependency', sql`${table.dependsOnId} <> ${table.id}`),
    check(
      'orders_booked_minutes_step',
      sql`${table.bookedMinutes} between 15 and 480 and ${table.bookedMinutes} % 15 = 0`,
    ),
    check(
      'orders_booking_complete',
      sql`(${table.bookedStart} is null) = (${table.bookedMinutes} is null)`,
    ),
    check(
      'orders_booked_has_start',
      sql`${table.status} not in ('booked', 'ready') or ${table.bookedStart} is not null`,
    ),
    check(
      'orders_closed_has_time',
      sql`(${table.status} in ('done', 'checked_out', 'cancelled')) = (${table.closedAt} is not null)`,
    ),
  ],
);

export const orderIdColumn = () => uuid().references(() => orders.id);

export const checklistItems = pgTable(
  'checklist_items',
  {
    id: idColumn(),
    workOrderId: orderIdColumn().notNull(),
    sequence: integer().notNull(),
    label: text().notNull(),
    completedAt: timeColumn(),
    completedById: userIdColumn(),
  },
  (table) => [index().on(table.workOrderId)],
);
