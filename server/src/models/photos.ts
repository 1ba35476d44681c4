import { PHOTO_TAGS } from '@prepline/contract';
import { index, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timeColumn } from './columns';
import { notes } from './notes';
import { orderIdColumn } from './orders';
import { userIdColumn } from './users';
import { vehicleIdColumn } from './vehicles';

export const photoTag = pgEnum('photo_tag', PHOTO_TAGS);

export const photos = pgTable(
  'photos',
  {
    id: idColumn(),
    vehicleId: vehicleIdColumn(),
    workOrderId: orderIdColumn(),
    noteId: uuid().references(() => notes.id),
    tag: photoTag(),
    /** Names the photo's files in the `PhotoStore`. The server generates it. */
    fileKey: uuid().notNull().unique(),
    takenAt: timeColumn().notNull(),
    authorId: userIdColumn().notNull(),
  },
  (table) => [index().on(table.vehicleId), index().on(table.noteId)],
);
