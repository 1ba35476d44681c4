import type { Vehicle, VehicleDetail } from '@prepline/contract';
import { eq } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import type { Database } from '../../core/database';
import { getOnlyRow } from '../../core/errors';
import { vehicles } from '../../models/vehicles';
import { vehicleJson } from '../orders/orderJson';
import { getVehicleHistory } from '../orders/vehicleHistory';
import { getReadableVehicle } from '../scope';

/** Returns an existing vehicle as the API shows it. The caller has checked access. */
export async function getVehicle(database: Database, vehicleId: string): Promise<Vehicle> {
  const rows = await database
    .select({ vehicle: vehicleJson })
    .from(vehicles)
    .where(eq(vehicles.id, vehicleId));
  return getOnlyRow(rows).vehicle;
}

export async function getVehicleDetail(
  { database, user }: RequestContext,
  vehicleId: string,
): Promise<VehicleDetail> {
  await getReadableVehicle(database, user, vehicleId);

  const [vehicle, history] = await Promise.all([
    getVehicle(database, vehicleId),
    getVehicleHistory(database, vehicleId),
  ]);
  return { vehicle, ...history };
}
