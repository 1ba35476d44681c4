import { EVENT_TYPES } from '@prepline/contract';
import { index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { idColumn, insertionIndexColumn, timeColumn } from './columns';
import { orderIdColumn } from './orders';
import { userIdColumn } from './users';
import { vehicleIdColumn } from './vehicles';

export const eventType = pgEnum('event_type', EVENT_TYPES);

export const events = pgTable(
  'events',
  {
    id: idColumn(),
    insertionIndex: insertionIndexColumn(),
    vehicleId: vehicleIdColumn(),
    workOrderId: orderIdColumn(),
    type: eventType().notNull(),
    fromValue: text(),
    toValue: text(),
    authorId: userIdColumn(),
    at: timeColumn().notNull(),
  },
  (table) => [index().on(table.vehicleId), index().on(table.workOrderId)],
);
