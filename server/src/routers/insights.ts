import { insightsQuerySchema, insightsSchema } from '@prepline/contract';

import type { Router } from '../core/router';
import { exportInsights } from '../services/insights/exportInsights';
import { getInsights } from '../services/insights/getInsights';

const config = { access: 'coordinator' } as const;

export const insightsRouter: Router = async (app) => {
  app.get(
    '/insights',
    { config, schema: { querystring: insightsQuerySchema, response: { 200: insightsSchema } } },
    ({ serviceContext, query }) => getInsights(serviceContext, query),
  );

  app.get(
    '/insights/export',
    { config, schema: { querystring: insightsQuerySchema } },
    async ({ serviceContext, query }, reply) => {
      const csv = await exportInsights(serviceContext, query);

      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="prepline-${query.days}-days.csv"`)
        .send(csv);
    },
  );
};
