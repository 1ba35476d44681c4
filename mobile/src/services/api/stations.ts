import type {
  BookingList,
  BookingQuery,
  CreateStationInput,
  Station,
  UpdateStationInput,
} from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface StationsApi {
  listBookings(stationId: string, query: BookingQuery): Promise<BookingList>;
  createStation(body: CreateStationInput): Promise<Station>;
  updateStation(stationId: string, body: UpdateStationInput): Promise<Station>;
  deleteStation(stationId: string): Promise<void>;
}

export function createStationsApi(sendRequest: SendRequest): StationsApi {
  return {
    listBookings: (stationId, query) =>
      sendRequest('GET', `/stations/${stationId}/bookings`, { query }),
    createStation: (body) => sendRequest('POST', '/admin/stations', { body }),
    updateStation: (stationId, body) =>
      sendRequest('PATCH', `/admin/stations/${stationId}`, { body }),
    deleteStation: (stationId) => sendRequest('DELETE', `/admin/stations/${stationId}`),
  };
}
