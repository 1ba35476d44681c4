import { canJoinPreparation } from '@prepline/contract';
import { desc, eq, sql } from 'drizzle-orm';

import { defineQuery, type Database } from '../core/database';
import { getOnlyRow } from '../core/errors';
import { orders } from '../models/orders';
import { preparations } from '../models/vehicles';
import type { DealerWrite } from './dealerWrite';
import { recordEvent } from './events';

export type PreparationRow = typeof preparations.$inferSelect;

interface NewPreparation {
  vehicleId: string;
  dueAt?: Date | null;
  templateName?: string;
}

/** Every vehicle has a preparation, because creating a vehicle starts one. */
export async function getLatestPreparation(
  database: Database,
  vehicleId: string,
): Promise<PreparationRow> {
  const rows = await database
    .select()
    .from(preparations)
    .where(eq(preparations.vehicleId, vehicleId))
    .orderBy(desc(preparations.startedAt), desc(preparations.finishedAt))
    .limit(1);
  return getOnlyRow(rows);
}

export async function insertPreparation(
  write: DealerWrite,
  { vehicleId, dueAt, templateName }: NewPreparation,
): Promise<PreparationRow> {
  const rows = await write.database
    .insert(preparations)
    .values({ dealerId: write.dealerId, vehicleId, startedAt: write.now, dueAt })
    .returning();

  await recordEvent(write, { vehicleId, type: 'preparation_started', toValue: templateName });
  return getOnlyRow(rows);
}

/** Returns the preparation that a new order joins: the latest, reopened if needed, or a new one. */
export async function openPreparation(
  write: DealerWrite,
  vehicleId: string,
): Promise<PreparationRow> {
  const latest = await getLatestPreparation(write.database, vehicleId);

  if (!canJoinPreparation(latest, write.now)) return insertPreparation(write, { vehicleId });

  if (latest.finishedAt !== null) {
    await write.database
      .update(preparations)
      .set({ finishedAt: null })
      .where(eq(preparations.id, latest.id));
  }
  return { ...latest, finishedAt: null };
}

const getUpdateFinishQuery = defineQuery((database) =>
  database
    .update(preparations)
    .set({
      finishedAt: sql`(
        select max(${orders.closedAt}) from ${orders}
        where ${orders.preparationId} = ${preparations.id}
        having bool_and(${orders.closedAt} is not null)
      )`,
    })
    .where(eq(preparations.id, sql.placeholder('preparationId')))
    .prepare('update_preparation_finish'),
);

/** Finishes the preparation when none of its orders is open. Call it after closing an order. */
export async function updatePreparationFinish(
  write: DealerWrite,
  preparationId: string,
): Promise<void> {
  await getUpdateFinishQuery(write.database).execute({ preparationId });
}
