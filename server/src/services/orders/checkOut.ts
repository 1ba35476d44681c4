import type { CheckOutInput, Order } from '@prepline/contract';
import { and, eq } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import type { Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { facilities, locations, stations } from '../../models/facilities';
import { getReadableVehicle, type FacilityRow, type VehicleRow } from '../scope';
import { changeVehicleLocation } from '../vehicles/location';
import { validateAction } from './orderActions';
import { getNextVersion, runOrderWrite } from './orderWrite';
import { applyStatusChange } from './statusChanges';

async function getStationFacility(database: Database, stationId: string): Promise<FacilityRow> {
  const rows = await database
    .select({ facility: facilities })
    .from(stations)
    .innerJoin(facilities, eq(facilities.id, stations.facilityId))
    .where(eq(stations.id, stationId));
  return getOnlyRow(rows).facility;
}

/** Resolves to false when `locationText` is where the vehicle already stands at another facility. */
async function isLocationAtFacility(
  database: Database,
  facility: FacilityRow,
  vehicle: VehicleRow,
  locationText: string,
): Promise<boolean> {
  // A finished order does not block archiving its station and then the facility.
  if (facility.archivedAt !== null) return false;
  if (facility.id === vehicle.facilityId || locationText !== vehicle.locationText) return true;

  const isListed = and(eq(locations.facilityId, facility.id), eq(locations.label, locationText));
  return (await database.$count(locations, isListed)) > 0;
}

export function checkOutOrder(
  context: RequestContext,
  orderId: string,
  { locationText, version }: CheckOutInput,
): Promise<Order> {
  return runOrderWrite(context, orderId, async (write, order) => {
    const { database } = write;
    const status = validateAction(context.user, order, { action: 'check_out', version });

    await applyStatusChange(write, order, {
      status,
      at: write.now,
      authorId: write.authorId,
      changes: getNextVersion(write, order),
    });

    const vehicle = await getReadableVehicle(database, context.user, order.vehicleId);
    const facility = await getStationFacility(database, order.stationId);
    const isAtStationFacility = await isLocationAtFacility(
      database,
      facility,
      vehicle,
      locationText,
    );

    if (isAtStationFacility) {
      await database
        .update(stations)
        .set({ lastLocationText: locationText })
        .where(eq(stations.id, order.stationId));
    }

    const facilityId = isAtStationFacility ? facility.id : vehicle.facilityId;
    await changeVehicleLocation(write, vehicle, { facilityId, locationText, workOrderId: orderId });
  });
}
