import type { BookingQuery, InsightsQuery, VehicleSearchQuery } from '@prepline/contract';

/** Keys of the server data that TanStack Query holds. Orders are not here: the sync code holds them. */
export const queryKeys = {
  facilities: ['facilities'],
  notices: ['notices'],
  members: ['members'],
  templates: ['templates'],
  vehicles: ['vehicles'],
  vehicleModels: ['vehicles', 'models'],
  getVehicleKey: (vehicleId: string) => ['vehicles', 'detail', vehicleId],
  getVehicleSearchKey: (query: VehicleSearchQuery) => ['vehicles', 'search', query],
  getBoardKey: (facilityId: string | null) => ['vehicles', 'board', facilityId],
  getBookingsKey: (stationId: string, query: BookingQuery) => ['bookings', stationId, query],
  getInsightsKey: (query: InsightsQuery) => ['insights', query],
} as const;
