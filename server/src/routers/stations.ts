import { bookingListSchema, bookingQuerySchema, idParamsSchema } from '@prepline/contract';

import type { Router } from '../core/router';
import { listStationBookings } from '../services/orders/stationBookings';

export const stationsRouter: Router = async (app) => {
  app.get(
    '/stations/:id/bookings',
    {
      schema: {
        params: idParamsSchema,
        querystring: bookingQuerySchema,
        response: { 200: bookingListSchema },
      },
    },
    ({ serviceContext, params, query }) => listStationBookings(serviceContext, params.id, query),
  );
};
