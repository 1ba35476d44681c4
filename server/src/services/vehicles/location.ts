import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../../core/errors';
import { facilities } from '../../models/facilities';
import { vehicles } from '../../models/vehicles';
import type { DealerWrite } from '../dealerWrite';
import { recordEvent } from '../events';
import { markVehicleChanged } from '../revisions';

interface VehicleLocation {
  facilityId: string;
  locationText: string;
}

async function getFacilityName(write: DealerWrite, facilityId: string): Promise<string> {
  const rows = await write.database
    .select({ name: facilities.name })
    .from(facilities)
    .where(eq(facilities.id, facilityId));
  return getOnlyRow(rows).name;
}

/** Does nothing when the vehicle is already there. The caller checks access to the facility. */
export async function changeVehicleLocation(
  write: DealerWrite,
  vehicle: VehicleLocation & { id: string },
  { facilityId, locationText, workOrderId }: VehicleLocation & { workOrderId?: string | null },
): Promise<void> {
  const isFacilityChanged = facilityId !== vehicle.facilityId;
  const isLocationChanged = locationText !== vehicle.locationText;
  if (!isFacilityChanged && !isLocationChanged) return;

  await write.database
    .update(vehicles)
    .set({ facilityId, locationText, updatedAt: write.now })
    .where(eq(vehicles.id, vehicle.id));

  if (isFacilityChanged) {
    await recordEvent(write, {
      vehicleId: vehicle.id,
      workOrderId,
      type: 'facility',
      fromValue: await getFacilityName(write, vehicle.facilityId),
      toValue: await getFacilityName(write, facilityId),
    });
  }
  if (isLocationChanged) {
    await recordEvent(write, {
      vehicleId: vehicle.id,
      workOrderId,
      type: 'location',
      fromValue: vehicle.locationText || null,
      toValue: locationText,
    });
  }
  await markVehicleChanged(write, vehicle.id);
}
