import {
  getMediaUrl,
  type Photo,
  type TimelineEvent,
  type VehicleDetail,
} from '@prepline/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { defineQuery, type Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { buildJsonArray, buildJsonObject, buildSubquery } from '../../core/sqlJson';
import { events } from '../../models/events';
import { orders } from '../../models/orders';
import { photos } from '../../models/photos';
import { preparations, vehicles } from '../../models/vehicles';
import { flowStepJson, preparationJson, selectUserName } from './orderJson';

export type VehicleHistory = Omit<VehicleDetail, 'vehicle'>;
type HistorySelection = { [Key in keyof VehicleHistory]: SQL<VehicleHistory[Key]> };

const photoJson = buildJsonObject<Photo>({
  id: photos.id,
  vehicleId: photos.vehicleId,
  workOrderId: photos.workOrderId,
  noteId: photos.noteId,
  tag: photos.tag,
  mediaUrl: sql`${getMediaUrl('')} || ${photos.id}`.inlineParams(),
  uploadState: sql`'uploaded'`,
  takenAt: photos.takenAt,
  authorId: photos.authorId,
  authorName: selectUserName(photos.authorId),
});

const eventJson = buildJsonObject<TimelineEvent>({
  id: events.id,
  workOrderId: events.workOrderId,
  vehicleId: events.vehicleId,
  type: events.type,
  fromValue: events.fromValue,
  toValue: events.toValue,
  authorId: events.authorId,
  authorName: selectUserName(events.authorId),
  at: events.at,
});

export const orderPreparationStart = buildSubquery<Date>(preparations.startedAt.getSQL(), {
  from: preparations,
  where: eq(preparations.id, orders.preparationId),
});

/** Selects the history of the query's current `vehicles` row. */
export function selectVehicleHistory(eventFilter?: SQL): HistorySelection {
  return {
    flow: buildJsonArray(flowStepJson, {
      from: orders,
      where: eq(orders.vehicleId, vehicles.id),
      orderBy: [orderPreparationStart, orders.sequence, orders.createdAt, orders.id],
    }),
    preparations: buildJsonArray(preparationJson, {
      from: preparations,
      where: eq(preparations.vehicleId, vehicles.id),
      orderBy: [desc(preparations.startedAt), desc(preparations.finishedAt)],
    }),
    photos: buildJsonArray(photoJson, {
      from: photos,
      where: eq(photos.vehicleId, vehicles.id),
      orderBy: [desc(photos.takenAt), photos.id],
    }),
    timeline: buildJsonArray(eventJson, {
      from: events,
      where: and(eq(events.vehicleId, vehicles.id), eventFilter),
      orderBy: [desc(events.at), desc(events.insertionIndex)],
    }),
  };
}

const getHistoryQuery = defineQuery((database) =>
  database
    .select(selectVehicleHistory())
    .from(vehicles)
    .where(eq(vehicles.id, sql.placeholder('vehicleId')))
    .prepare('vehicle_history'),
);

/** The caller has checked access to the vehicle. */
export async function getVehicleHistory(
  database: Database,
  vehicleId: string,
): Promise<VehicleHistory> {
  return getOnlyRow(await getHistoryQuery(database).execute({ vehicleId }));
}
