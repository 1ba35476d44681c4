import type { Facility, FacilityInput, FacilityList } from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface FacilitiesApi {
  listFacilities(): Promise<FacilityList>;
  createFacility(body: FacilityInput): Promise<Facility>;
  updateFacility(facilityId: string, body: FacilityInput): Promise<Facility>;
  deleteFacility(facilityId: string): Promise<void>;
}

export function createFacilitiesApi(sendRequest: SendRequest): FacilitiesApi {
  return {
    listFacilities: () => sendRequest('GET', '/facilities'),
    createFacility: (body) => sendRequest('POST', '/admin/facilities', { body }),
    updateFacility: (facilityId, body) =>
      sendRequest('PATCH', `/admin/facilities/${facilityId}`, { body }),
    deleteFacility: (facilityId) => sendRequest('DELETE', `/admin/facilities/${facilityId}`),
  };
}
