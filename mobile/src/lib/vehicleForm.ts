import { createVehicleSchema, type Facility, type VehicleDetail } from '@prepline/contract';
import type * as z from 'zod';

export const vehicleFactsFormSchema = createVehicleSchema.pick({
  regNo: true,
  vin: true,
  make: true,
  model: true,
  dueAt: true,
});
export type VehicleFactsFormValues = z.infer<typeof vehicleFactsFormSchema>;

export interface VehicleLocation {
  facilityId: string;
  locationText: string;
}

interface LastUsedLocation {
  lastFacilityId: string | null;
  lastLocationText: string;
}

/** Returns the last used location, or the first facility alone when that one no longer exists. */
export function getDefaultLocation(
  facilities: readonly Facility[],
  { lastFacilityId, lastLocationText }: LastUsedLocation,
): VehicleLocation {
  const lastFacility = facilities.find(({ id }) => id === lastFacilityId);

  if (!lastFacility) return { facilityId: facilities[0]?.id ?? '', locationText: '' };
  return { facilityId: lastFacility.id, locationText: lastLocationText };
}

export function getVehicleFacts({ vehicle, preparations }: VehicleDetail): VehicleFactsFormValues {
  const { regNo, vin, make, model } = vehicle;
  return { regNo, vin: vin ?? '', make, model, dueAt: preparations[0]?.dueAt ?? null };
}
