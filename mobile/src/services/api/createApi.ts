import type { PhotoFiles } from '@/device/photoFiles';

import { createFacilitiesApi, type FacilitiesApi } from './facilities';
import type { SendRequest } from './httpClient';
import { createInsightsApi, type InsightsApi } from './insights';
import { createLocationsApi, type LocationsApi } from './locations';
import { createMeApi, type MeApi } from './me';
import { createMembersApi, type MembersApi } from './members';
import { createNotesApi, type NotesApi } from './notes';
import { createNoticesApi, type NoticesApi } from './notices';
import { createOrdersApi, type OrdersApi } from './orders';
import { createPhotosApi, type PhotosApi } from './photos';
import { createStationsApi, type StationsApi } from './stations';
import { createTemplatesApi, type TemplatesApi } from './templates';
import { createVehiclesApi, type VehiclesApi } from './vehicles';

/** The routes that need a session. Every method rejects with a `RequestError`. */
export interface Api {
  facilities: FacilitiesApi;
  insights: InsightsApi;
  locations: LocationsApi;
  me: MeApi;
  members: MembersApi;
  notes: NotesApi;
  notices: NoticesApi;
  orders: OrdersApi;
  photos: PhotosApi;
  stations: StationsApi;
  templates: TemplatesApi;
  vehicles: VehiclesApi;
}

export function createApi(sendRequest: SendRequest, photoFiles: PhotoFiles): Api {
  return {
    facilities: createFacilitiesApi(sendRequest),
    insights: createInsightsApi(sendRequest),
    locations: createLocationsApi(sendRequest),
    me: createMeApi(sendRequest),
    members: createMembersApi(sendRequest),
    notes: createNotesApi(sendRequest),
    notices: createNoticesApi(sendRequest),
    orders: createOrdersApi(sendRequest),
    photos: createPhotosApi(sendRequest, photoFiles),
    stations: createStationsApi(sendRequest),
    templates: createTemplatesApi(sendRequest),
    vehicles: createVehiclesApi(sendRequest),
  };
}
