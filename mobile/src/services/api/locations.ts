import type { CreateLocationInput, Location, UpdateLocationInput } from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface LocationsApi {
  createLocation(body: CreateLocationInput): Promise<Location>;
  updateLocation(locationId: string, body: UpdateLocationInput): Promise<Location>;
  deleteLocation(locationId: string): Promise<void>;
}

export function createLocationsApi(sendRequest: SendRequest): LocationsApi {
  return {
    createLocation: (body) => sendRequest('POST', '/admin/locations', { body }),
    updateLocation: (locationId, body) =>
      sendRequest('PATCH', `/admin/locations/${locationId}`, { body }),
    deleteLocation: (locationId) => sendRequest('DELETE', `/admin/locations/${locationId}`),
  };
}
