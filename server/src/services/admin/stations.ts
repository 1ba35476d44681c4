import type { CreateStationInput, Station, UpdateStationInput } from '@prepline/contract';
import { and, eq, isNull } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import type { Database } from '../../core/database';
import { ApiError, getOnlyRow } from '../../core/errors';
import { stations } from '../../models/facilities';
import { orders } from '../../models/orders';
import { flowTemplates, templateSteps } from '../../models/templates';
import { memberships } from '../../models/users';
import { compareNames } from '../nameOrder';
import { markListedOrdersChanged } from '../revisions';
import { getActiveFacility, getActiveStation } from '../scope';
import { markAccessChanged, runAdminWrite } from './adminWrite';
import { createDuplicateHandler } from './duplicateNames';

const rejectDuplicateName = createDuplicateHandler('stations_name_unique', 'name');

export function createStation(
  context: RequestContext,
  input: CreateStationInput,
): Promise<Station> {
  return runAdminWrite(context, async ({ database, dealerId }) => {
    const facility = await getActiveFacility(database, dealerId, input.facilityId);
    const station = getOnlyRow(
      await database
        .insert(stations)
        .values({ ...input, dealerId })
        .returning()
        .catch(rejectDuplicateName),
    );

    return { ...station, facilityName: facility.name };
  });
}

export function updateStation(
  context: RequestContext,
  stationId: string,
  input: UpdateStationInput,
): Promise<Station> {
  return runAdminWrite(context, async (write) => {
    const { database, dealerId } = write;
    const previous = await getActiveStation(database, dealerId, stationId);
    const { facilityId = previous.facilityId } = input;
    const facility = await getActiveFacility(database, dealerId, facilityId);

    // The location of the last check-out belongs to the previous facility.
    const lastLocationText = facilityId === previous.facilityId ? previous.lastLocationText : null;
    const station = getOnlyRow(
      await database
        .update(stations)
        .set({ ...input, lastLocationText })
        .where(eq(stations.id, stationId))
        .returning()
        .catch(rejectDuplicateName),
    );

    await markListedOrdersChanged(write);
    return { ...station, facilityName: facility.name };
  });
}

async function assertNoOpenOrders(database: Database, stationId: string): Promise<void> {
  const count = await database.$count(
    orders,
    and(eq(orders.stationId, stationId), isNull(orders.closedAt)),
  );
  if (count === 0) return;

  throw new ApiError('in_use', `Station ${stationId} has ${count} open orders`, {
    details: { reason: 'station_has_open_orders', count },
  });
}

async function assertNotInTemplates(database: Database, stationId: string): Promise<void> {
  const templates = await database
    .selectDistinct({ name: flowTemplates.name })
    .from(templateSteps)
    .innerJoin(flowTemplates, eq(flowTemplates.id, templateSteps.templateId))
    .where(eq(templateSteps.stationId, stationId));
  if (templates.length === 0) return;

  const names = templates.map(({ name }) => name).sort(compareNames);
  throw new ApiError('in_use', `Station ${stationId} is a step of ${names.length} templates`, {
    details: { reason: 'station_in_templates', count: names.length, names },
  });
}

export function archiveStation(context: RequestContext, stationId: string): Promise<void> {
  return runAdminWrite(context, async (write) => {
    const { database } = write;
    await getActiveStation(database, write.dealerId, stationId);
    await assertNoOpenOrders(database, stationId);
    await assertNotInTemplates(database, stationId);

    await database
      .update(stations)
      .set({ archivedAt: write.now })
      .where(eq(stations.id, stationId));

    const formerMembers = await database
      .delete(memberships)
      .where(eq(memberships.stationId, stationId))
      .returning();
    await markAccessChanged(
      write,
      formerMembers.map(({ userId }) => userId),
    );
  });
}
