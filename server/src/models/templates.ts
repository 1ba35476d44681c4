import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { idColumn } from './columns';
import { dealerIdColumn } from './dealers';
import { stationIdColumn } from './facilities';

export const flowTemplates = pgTable(
  'flow_templates',
  {
    id: idColumn(),
    dealerId: dealerIdColumn(),
    name: text().notNull(),
  },
  (table) => [
    uniqueIndex('flow_templates_name_unique').on(table.dealerId, sql`lower(${table.name})`),
  ],
);

export const templateSteps = pgTable(
  'template_steps',
  {
    templateId: uuid()
      .notNull()
      .references(() => flowTemplates.id, { onDelete: 'cascade' }),
    sequence: integer().notNull(),
    stationId: stationIdColumn(),
    description: text().notNull(),
    expectedMinutes: integer(),
    checklist: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.templateId, table.sequence] }),
    index().on(table.stationId),
  ],
);
