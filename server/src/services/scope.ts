import { canReadVehicle } from '@prepline/contract';
import { and, eq, isNull } from 'drizzle-orm';

import type { SessionUser } from '../core/context';
import type { Database } from '../core/database';
import { ApiError, createNotFoundError } from '../core/errors';
import { facilities, stations } from '../models/facilities';
import { orders } from '../models/orders';
import { vehicles } from '../models/vehicles';

// Each function finds a row within one dealer, so another dealer's ID is a 404 like an unknown one.

export type FacilityRow = typeof facilities.$inferSelect;
export type StationRow = typeof stations.$inferSelect;
export type VehicleRow = typeof vehicles.$inferSelect;

export async function getActiveFacility(
  database: Database,
  dealerId: string,
  facilityId: string,
): Promise<FacilityRow> {
  const [facility] = await database
    .select()
    .from(facilities)
    .where(
      and(
        eq(facilities.id, facilityId),
        eq(facilities.dealerId, dealerId),
        isNull(facilities.archivedAt),
      ),
    );

  if (!facility) throw createNotFoundError('Facility', facilityId);
  return facility;
}

/** Unlike `getActiveFacility`, accepts an archived facility, which still has a history to filter. */
export async function assertFacilityFilter(
  database: Database,
  dealerId: string,
  facilityId: string | undefined,
): Promise<void> {
  if (facilityId === undefined) return;

  const isMatch = and(eq(facilities.id, facilityId), eq(facilities.dealerId, dealerId));
  const matchCount = await database.$count(facilities, isMatch);
  if (matchCount === 0) throw createNotFoundError('Facility', facilityId);
}

export async function getActiveStation(
  database: Database,
  dealerId: string,
  stationId: string,
): Promise<StationRow> {
  const [station] = await database
    .select()
    .from(stations)
    .where(
      and(eq(stations.id, stationId), eq(stations.dealerId, dealerId), isNull(stations.archivedAt)),
    );

  if (!station) throw createNotFoundError('Station', stationId);
  return station;
}

export async function getReadableVehicle(
  database: Database,
  user: SessionUser,
  vehicleId: string,
): Promise<VehicleRow> {
  const rows = await database
    .select({ vehicle: vehicles, stationId: orders.stationId })
    .from(vehicles)
    .leftJoin(orders, eq(orders.vehicleId, vehicles.id))
    .where(and(eq(vehicles.id, vehicleId), eq(vehicles.dealerId, user.dealerId)));

  const vehicle = rows[0]?.vehicle;
  if (!vehicle) throw createNotFoundError('Vehicle', vehicleId);

  const orderStationIds = rows.flatMap(({ stationId }) => stationId ?? []);
  if (!canReadVehicle(user, orderStationIds)) {
    throw new ApiError('forbidden', `Vehicle ${vehicleId} has no order at the user's stations`);
  }
  return vehicle;
}
