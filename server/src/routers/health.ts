import { sql } from 'drizzle-orm';
import * as z from 'zod';

import type { Router } from '../core/router';

const routeOptions = {
  config: { access: 'public' },
  logLevel: 'warn',
  schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
} as const;

export const healthRouter: Router = async (app, { context }) => {
  app.get('/health/live', routeOptions, () => ({ status: 'ok' as const }));

  app.get('/health/ready', routeOptions, async () => {
    await context.database.execute(sql`select 1`);
    return { status: 'ok' as const };
  });

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
};
