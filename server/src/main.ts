import type { FastifyInstance } from 'fastify';
import { access, constants, mkdir } from 'node:fs/promises';

import { createDirectoryPhotoStore } from './adapters/directoryPhotoStore';
import { createRelayPushSender } from './adapters/relayPushSender';
import { createSmtpMailer } from './adapters/smtpMailer';
import { systemClock } from './adapters/systemClock';
import { readProductionConfig } from './core/config';
import { unwrapQueryError } from './core/databaseErrors';
import { ConfigError } from './core/errors';
import { exitWithError } from './core/exitWithError';
import { createServer } from './createServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function preparePhotoDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new ConfigError(`PHOTO_DIRECTORY must be writable: ${(error as Error).message}`);
  }
}

function rejectListenFailure(error: NodeJS.ErrnoException): never {
  if (error.syscall !== 'listen') throw error;
  throw new ConfigError(`Cannot listen on HOST and PORT: ${error.message}`);
}

function shutDown(app: FastifyInstance, signal: NodeJS.Signals): void {
  app.log.info(`Received ${signal}; finishing running requests and jobs`);

  setTimeout(() => {
    app.log.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();

  // `close` would wait for the keep-alive timeout of each connection that is busy right now.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  app.close().catch(exitWithError);
}

async function runServer(): Promise<void> {
  const config = readProductionConfig(process.env);
  await preparePhotoDirectory(config.photoDirectory);

  const { app, start } = await createServer(config, {
    clock: systemClock,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    photoStore: createDirectoryPhotoStore(config.photoDirectory),
    pushSender: config.pushRelayUrl ? createRelayPushSender(config.pushRelayUrl) : null,
  });
  if (!config.pushRelayUrl) {
    app.log.warn('Push is off because PUSH_RELAY_URL is not set; notices are still stored');
  }

  // graphile-worker does not handle the rejection when a job ends while the database is down.
  process.on('unhandledRejection', (error) => {
    app.log.error({ err: unwrapQueryError(error) }, 'Unhandled rejection');
  });

  // The signal handlers stay installed, because npm forwards a second copy of a terminal's signal.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, (name) => shutDown(app, name));
  await start().catch(rejectListenFailure);
}

await runServer().catch(exitWithError);
