import type {
  ChecklistItem,
  FlowStep,
  Note,
  Order,
  Preparation,
  StationSummary,
  Vehicle,
} from '@prepline/contract';
import { and, count, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';

import { defineQuery, type Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import {
  buildJsonArray,
  buildJsonObject,
  buildSubquery,
  type JsonFields,
} from '../../core/sqlJson';
import { dealers } from '../../models/dealers';
import { facilities, stations } from '../../models/facilities';
import { notes } from '../../models/notes';
import { checklistItems, orders } from '../../models/orders';
import { users } from '../../models/users';
import { preparations, vehicles } from '../../models/vehicles';

// Each `…Json` expression describes the current row of its table, and needs no join in the query.

export function selectUserName(userId: PgColumn): SQL<string | null> {
  return buildSubquery(users.displayName, { from: users, where: eq(users.id, userId) });
}

export const vehicleJson = buildJsonObject<Vehicle>({
  id: vehicles.id,
  regNo: vehicles.regNo,
  vin: vehicles.vin,
  make: vehicles.make,
  model: vehicles.model,
  facilityId: vehicles.facilityId,
  locationText: vehicles.locationText,
  updatedAt: vehicles.updatedAt,
});

export const preparationJson = buildJsonObject<Preparation>({
  id: preparations.id,
  startedAt: preparations.startedAt,
  dueAt: preparations.dueAt,
  finishedAt: preparations.finishedAt,
});

export const noteJson = buildJsonObject<Note>({
  id: notes.id,
  workOrderId: notes.workOrderId,
  authorId: notes.authorId,
  authorName: selectUserName(notes.authorId),
  text: notes.text,
  photoIds: notes.photoIds,
  createdAt: notes.createdAt,
  receivedAt: notes.receivedAt,
});

const stationJson = buildJsonObject<StationSummary>({
  id: stations.id,
  facilityId: stations.facilityId,
  facilityName: buildSubquery(facilities.name, {
    from: facilities,
    where: eq(facilities.id, stations.facilityId),
  }),
  name: stations.name,
  kind: stations.kind,
});

const checklistItemJson = buildJsonObject<ChecklistItem>({
  id: checklistItems.id,
  label: checklistItems.label,
  completedAt: checklistItems.completedAt,
  completedByName: selectUserName(checklistItems.completedById),
});

export const dependencies = alias(orders, 'dependencies');

const dependencyJson = buildJsonObject<NonNullable<Order['dependency']>>({
  stationName: buildSubquery(stations.name, {
    from: stations,
    where: eq(stations.id, dependencies.stationId),
  }),
  status: dependencies.status,
  bookedStart: dependencies.bookedStart,
});

const orderStation = { from: stations, where: eq(stations.id, orders.stationId) };

export const orderNotes = {
  from: notes,
  where: and(eq(notes.workOrderId, orders.id), isNull(notes.deletedAt)),
};

const flowStepFields: JsonFields<FlowStep> = {
  id: orders.id,
  preparationId: orders.preparationId,
  stationId: orders.stationId,
  station: buildSubquery(stationJson, orderStation),
  description: orders.description,
  sequence: orders.sequence,
  dependsOnId: orders.dependsOnId,
  status: orders.status,
  statusChangedAt: orders.statusChangedAt,
  pauseReason: orders.pauseReason,
  bookedStart: orders.bookedStart,
  bookedMinutes: orders.bookedMinutes,
  workedSeconds: orders.workedSeconds,
  version: orders.version,
  changedById: orders.changedById,
  changedByName: selectUserName(orders.changedById),
};

export const flowStepJson = buildJsonObject<FlowStep>(flowStepFields);

export const orderJson = buildJsonObject<Order>({
  ...flowStepFields,
  vehicleId: orders.vehicleId,
  vehicle: buildSubquery(vehicleJson, { from: vehicles, where: eq(vehicles.id, orders.vehicleId) }),
  facilityId: buildSubquery(stations.facilityId, orderStation),
  dependency: buildSubquery(dependencyJson, {
    from: sql`${orders} as ${dependencies}`,
    where: eq(dependencies.id, orders.dependsOnId),
  }),
  expectedMinutes: orders.expectedMinutes,
  dueAt: buildSubquery(preparations.dueAt, {
    from: preparations,
    where: eq(preparations.id, orders.preparationId),
  }),
  createdAt: orders.createdAt,
  startedAt: orders.startedAt,
  finishedAt: orders.finishedAt,
  closedAt: orders.closedAt,
  noteCount: buildSubquery(count(), orderNotes),
  checklist: buildJsonArray(checklistItemJson, {
    from: checklistItems,
    where: eq(checklistItems.workOrderId, orders.id),
    orderBy: [checklistItems.sequence],
  }),
  revision: buildSubquery(sql`greatest(${orders.revision}, ${dealers.renameRevision})`, {
    from: dealers,
    where: eq(dealers.id, orders.dealerId),
  }),
});

const getOrderQuery = defineQuery((database) =>
  database
    .select({ order: orderJson })
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('order_json'),
);

/** Returns an existing order as the API shows it. The caller has checked access. */
export async function getOrder(database: Database, orderId: string): Promise<Order> {
  return getOnlyRow(await getOrderQuery(database).execute({ orderId })).order;
}
