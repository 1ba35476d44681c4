import type { CreateLocationInput, Location, UpdateLocationInput } from '@prepline/contract';
import { and, eq } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { createNotFoundError, getOnlyRow } from '../../core/errors';
import { locations } from '../../models/facilities';
import type { DealerWrite } from '../dealerWrite';
import { getActiveFacility } from '../scope';
import { runAdminWrite } from './adminWrite';
import { createDuplicateHandler } from './duplicateNames';

// Locations are suggestions: a vehicle stores its location as text, which these changes leave alone.

const rejectDuplicateLabel = createDuplicateHandler('locations_label_unique', 'label');

async function getLocation(write: DealerWrite, locationId: string): Promise<Location> {
  const [location] = await write.database
    .select()
    .from(locations)
    .where(and(eq(locations.id, locationId), eq(locations.dealerId, write.dealerId)));

  if (!location) throw createNotFoundError('Location', locationId);
  return location;
}

export function createLocation(
  context: RequestContext,
  input: CreateLocationInput,
): Promise<Location> {
  return runAdminWrite(context, async ({ database, dealerId }) => {
    await getActiveFacility(database, dealerId, input.facilityId);

    return getOnlyRow(
      await database
        .insert(locations)
        .values({ ...input, dealerId })
        .returning()
        .catch(rejectDuplicateLabel),
    );
  });
}

export function updateLocation(
  context: RequestContext,
  locationId: string,
  input: UpdateLocationInput,
): Promise<Location> {
  return runAdminWrite(context, async (write) => {
    const previous = await getLocation(write, locationId);
    const { facilityId = previous.facilityId, label = previous.label } = input;
    await getActiveFacility(write.database, write.dealerId, facilityId);

    await write.database
      .update(locations)
      .set({ facilityId, label })
      .where(eq(locations.id, locationId))
      .catch(rejectDuplicateLabel);
    return { id: locationId, facilityId, label };
  });
}

export function deleteLocation(context: RequestContext, locationId: string): Promise<void> {
  return runAdminWrite(context, async (write) => {
    await getLocation(write, locationId);
    await write.database.delete(locations).where(eq(locations.id, locationId));
  });
}
