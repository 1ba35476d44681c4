import { MAX_JSON_BODY_BYTES } from '@prepline/contract';
import Fastify, { type FastifyInstance, type RouteOptions } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';

import { createAccessTokens } from './core/accessTokens';
import { registerAuthentication } from './core/authentication';
import type { ServerConfig } from './core/config';
import type { ServerAdapters, ServerContext } from './core/context';
import { connectDatabase } from './core/database';
import { handleError, handleUnknownRoute } from './core/errorHandler';
import { migrateDatabase } from './core/migrations';
import { registerPlugins } from './core/plugins';
import { compileValidator } from './core/validation';
import { startJobRunner } from './jobs/jobRunner';
import { ROUTERS } from './routers';

export interface Server {
  /** `app.close()` finishes running requests and jobs, then closes the database pool. */
  app: FastifyInstance;
  context: ServerContext;
  routes: RouteOptions[];
  /** Starts the jobs and listens. Resolves to the server's URL. */
  start(): Promise<string>;
}

/** Connects to the database, migrates it and registers every route. */
export async function createServer(
  config: ServerConfig,
  adapters: ServerAdapters,
): Promise<Server> {
  const app = Fastify({
    logger: { level: config.logLevel },
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  await registerPlugins(app, config);

  const database = await connectDatabase(config.databaseUrl, app.log);
  await migrateDatabase(database);

  const accessTokens = createAccessTokens(app.jwt, adapters.clock);
  const context: ServerContext = { ...adapters, config, database, accessTokens, logger: app.log };

  let stopJobs: (() => Promise<void>) | undefined;
  app.addHook('onClose', async () => {
    await stopJobs?.();
    await database.$client.end();
  });

  const routes: RouteOptions[] = [];
  app.addHook('onRoute', (route) => void routes.push(route));
  registerAuthentication(app, context);
  for (const router of ROUTERS) await app.register(router, { context });

  async function start(): Promise<string> {
    const jobRunner = await startJobRunner(context);
    stopJobs = () => jobRunner.stop();
    return app.listen({ host: config.host, port: config.port });
  }

  return { app, context, routes, start };
}
