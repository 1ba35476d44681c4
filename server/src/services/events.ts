import type { EventType } from '@prepline/contract';
import { sql } from 'drizzle-orm';

import { defineQuery } from '../core/database';
import { events } from '../models/events';
import type { DealerWrite } from './dealerWrite';

export interface NewEvent {
  vehicleId: string;
  type: EventType;
  workOrderId?: string | null;
  fromValue?: string | null;
  toValue?: string | null;
  /** Defaults to the write's author. Pass null for an automatic consequence of a user's write. */
  authorId?: string | null;
  /** Defaults to the write's time. */
  at?: Date;
}

const getInsertEventQuery = defineQuery((database) =>
  database
    .insert(events)
    .values({
      vehicleId: sql.placeholder('vehicleId'),
      workOrderId: sql.placeholder('workOrderId'),
      type: sql.placeholder('type'),
      fromValue: sql.placeholder('fromValue'),
      toValue: sql.placeholder('toValue'),
      authorId: sql.placeholder('authorId'),
      at: sql.placeholder('at'),
    })
    .prepare('insert_event'),
);

export async function recordEvent(write: DealerWrite, event: NewEvent): Promise<void> {
  const {
    vehicleId,
    type,
    workOrderId = null,
    fromValue = null,
    toValue = null,
    authorId = write.authorId,
    at = write.now,
  } = event;

  await getInsertEventQuery(write.database).execute({
    vehicleId,
    type,
    workOrderId,
    fromValue,
    toValue,
    authorId,
    at,
  });
}
