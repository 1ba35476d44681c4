import { canReadVehicle, canWriteToStation, type OrderDetail } from '@prepline/contract';
import { and, desc, eq, gt, gte, inArray, isNull, lt, min, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { RequestContext } from '../../core/context';
import { defineQuery } from '../../core/database';
import { ApiError, createNotFoundError } from '../../core/errors';
import { buildJsonArray, buildJsonObject, buildSubquery } from '../../core/sqlJson';
import { events } from '../../models/events';
import { notes } from '../../models/notes';
import { orders } from '../../models/orders';
import { preparations, vehicles } from '../../models/vehicles';
import { noteJson, orderJson, orderNotes } from './orderJson';
import { orderPreparationStart, selectVehicleHistory } from './vehicleHistory';

type PreviousStep = NonNullable<OrderDetail['previousStep']>;

// The last check-out follows the preparation's finish, so moves count until the next one starts.
const nextPreparationStart = buildSubquery(min(preparations.startedAt), {
  from: preparations,
  where: and(
    eq(preparations.vehicleId, orders.vehicleId),
    gt(preparations.startedAt, orderPreparationStart),
  ),
});

const isMoveDuringPreparation = and(
  inArray(events.type, ['location', 'facility']).inlineParams(),
  gte(events.at, orderPreparationStart),
  lt(events.at, sql`coalesce(${nextPreparationStart}, 'infinity')`),
);

const newestNoteFirst = [desc(notes.createdAt), desc(notes.receivedAt), notes.id];
const steps = alias(orders, 'steps');

const previousStepJson = buildJsonObject<PreviousStep>({
  orderId: steps.id,
  latestNote: sql`(
    select ${noteJson} from ${notes}
    where ${eq(notes.workOrderId, steps.id)} and ${isNull(notes.deletedAt)}
    order by ${sql.join(newestNoteFirst, sql`, `)} limit 1
  )`,
});

const precedingStepId = sql`(
  select ${steps.id} from ${orders} as ${steps}
  where ${steps.preparationId} = ${orders.preparationId} and ${steps.status} <> 'cancelled'
    and (${steps.sequence}, ${steps.createdAt}, ${steps.id})
      < (${orders.sequence}, ${orders.createdAt}, ${orders.id})
  order by ${steps.sequence} desc, ${steps.createdAt} desc, ${steps.id} desc limit 1
)`;

const getDetailQuery = defineQuery((database) =>
  database
    .select({
      order: orderJson,
      ...selectVehicleHistory(or(eq(events.workOrderId, orders.id), isMoveDuringPreparation)),
      notes: buildJsonArray(noteJson, { ...orderNotes, orderBy: newestNoteFirst }),
      previousStep: buildSubquery<PreviousStep | null>(previousStepJson, {
        from: sql`${orders} as ${steps}`,
        where: eq(steps.id, sql`coalesce(${orders.dependsOnId}, ${precedingStepId})`),
      }),
    })
    .from(orders)
    .innerJoin(vehicles, eq(vehicles.id, orders.vehicleId))
    .where(
      and(
        eq(orders.id, sql.placeholder('orderId')),
        eq(vehicles.dealerId, sql.placeholder('dealerId')),
      ),
    )
    .prepare('order_detail'),
);

export async function getOrderDetail(
  { database, user }: RequestContext,
  orderId: string,
): Promise<OrderDetail> {
  const [detail] = await getDetailQuery(database).execute({ orderId, dealerId: user.dealerId });
  if (!detail) throw createNotFoundError('Order', orderId);

  const flowStationIds = detail.flow.map((step) => step.stationId);
  if (!canReadVehicle(user, flowStationIds)) {
    throw new ApiError(
      'forbidden',
      `The vehicle of order ${orderId} has no order at the user's stations`,
    );
  }
  return { ...detail, isReadOnly: !canWriteToStation(user, detail.order.stationId) };
}
