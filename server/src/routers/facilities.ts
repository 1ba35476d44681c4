import { facilityListSchema } from '@prepline/contract';

import type { Router } from '../core/router';
import { listFacilities } from '../services/admin/facilities';

export const facilitiesRouter: Router = async (app, { context }) => {
  app.get(
    '/facilities',
    { schema: { response: { 200: facilityListSchema } } },
    async (request) => ({
      facilities: await listFacilities(context.database, request.serviceContext.user.dealerId),
    }),
  );
};
