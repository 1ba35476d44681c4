import type { Facility, FacilityInput } from '@prepline/contract';
import { and, eq, isNull } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import type { Database } from '../../core/database';
import { ApiError, createNotFoundError, getOnlyRow } from '../../core/errors';
import { facilities, locations, stations } from '../../models/facilities';
import type { DealerWrite } from '../dealerWrite';
import { compareNames } from '../nameOrder';
import { markListedOrdersChanged } from '../revisions';
import { getActiveFacility } from '../scope';
import { runAdminWrite } from './adminWrite';
import { createDuplicateHandler } from './duplicateNames';

const rejectDuplicateName = createDuplicateHandler('facilities_name_unique', 'name');

export async function listFacilities(database: Database, dealerId: string): Promise<Facility[]> {
  const facilityRows = await database
    .select()
    .from(facilities)
    .where(and(eq(facilities.dealerId, dealerId), isNull(facilities.archivedAt)));
  const stationRows = await database
    .select()
    .from(stations)
    .where(and(eq(stations.dealerId, dealerId), isNull(stations.archivedAt)));
  const locationRows = await database
    .select()
    .from(locations)
    .where(eq(locations.dealerId, dealerId));

  facilityRows.sort((first, second) => compareNames(first.name, second.name));
  stationRows.sort((first, second) => compareNames(first.name, second.name));
  locationRows.sort((first, second) => compareNames(first.label, second.label));

  return facilityRows.map(({ id, name }) => ({
    id,
    dealerId,
    name,
    stations: stationRows
      .filter((station) => station.facilityId === id)
      .map((station) => ({ ...station, facilityName: name })),
    locations: locationRows.filter((location) => location.facilityId === id),
  }));
}

async function getFacility(write: DealerWrite, facilityId: string): Promise<Facility> {
  const dealerFacilities = await listFacilities(write.database, write.dealerId);
  const facility = dealerFacilities.find(({ id }) => id === facilityId);

  if (!facility) throw createNotFoundError('Facility', facilityId);
  return facility;
}

export function createFacility(context: RequestContext, input: FacilityInput): Promise<Facility> {
  return runAdminWrite(context, async ({ database, dealerId }) => {
    const { id, name } = getOnlyRow(
      await database
        .insert(facilities)
        .values({ dealerId, name: input.name })
        .returning()
        .catch(rejectDuplicateName),
    );

    return { id, dealerId, name, stations: [], locations: [] };
  });
}

export function renameFacility(
  context: RequestContext,
  facilityId: string,
  { name }: FacilityInput,
): Promise<Facility> {
  return runAdminWrite(context, async (write) => {
    await getActiveFacility(write.database, write.dealerId, facilityId);
    await write.database
      .update(facilities)
      .set({ name })
      .where(eq(facilities.id, facilityId))
      .catch(rejectDuplicateName);

    await markListedOrdersChanged(write);
    return getFacility(write, facilityId);
  });
}

export function archiveFacility(context: RequestContext, facilityId: string): Promise<void> {
  return runAdminWrite(context, async (write) => {
    const facility = await getFacility(write, facilityId);
    const names = facility.stations.map(({ name }) => name);

    if (names.length > 0) {
      throw new ApiError('in_use', `Facility ${facilityId} has ${names.length} stations`, {
        details: { reason: 'facility_has_stations', count: names.length, names },
      });
    }

    await write.database.delete(locations).where(eq(locations.facilityId, facilityId));
    await write.database
      .update(facilities)
      .set({ archivedAt: write.now })
      .where(eq(facilities.id, facilityId));
  });
}
