import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDirectoryPhotoStore } from '../src/adapters/directoryPhotoStore';
import type { MailMessage } from '../src/adapters/mailer';
import type { PushMessage } from '../src/adapters/pushSender';
import type { ServerConfig } from '../src/core/config';
import type { ServerAdapters } from '../src/core/context';
import { createServer, type Server } from '../src/createServer';
import { createTemporaryDatabase } from './temporaryDatabase';
import { TestClock } from './testClock';

export const TEST_JWT_SECRET = 'test-secret-0123456789-abcdefghijklmnopqrstuvwxyz';

export interface TestServerOptions {
  config?: Partial<ServerConfig>;
  adapters?: Partial<ServerAdapters>;
}

export interface TestServer extends Server {
  url: string;
  clock: TestClock;
  photoDirectory: string;
  sentMail: MailMessage[];
  sentPushes: PushMessage[];
  /** Closes the server and deletes its database and photos. */
  stop(): Promise<void>;
}

/** Starts the real server, with its jobs, on a temporary database and a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'prepline-photos-'));
  const clock = new TestClock();
  const sentMail: MailMessage[] = [];
  const sentPushes: PushMessage[] = [];

  const config: ServerConfig = {
    databaseUrl: temporaryDatabase.url,
    jwtSecret: TEST_JWT_SECRET,
    host: '127.0.0.1',
    port: 0,
    trustedProxies: [],
    corsOrigins: [],
    logLevel: process.env.LOG_LEVEL ?? 'silent',
    ...options.config,
  };
  const adapters: ServerAdapters = {
    clock,
    photoStore: createDirectoryPhotoStore(photoDirectory),
    mailer: { sendMail: async (message) => void sentMail.push(message) },
    pushSender: {
      async sendPushes(messages) {
        sentPushes.push(...messages);
        return [];
      },
    },
    ...options.adapters,
  };

  const server = await createServer(config, adapters).catch(async (error: unknown) => {
    await temporaryDatabase.drop();
    throw error;
  });

  async function stop(): Promise<void> {
    await server.app.close();
    await temporaryDatabase.drop();
    await rm(photoDirectory, { recursive: true, force: true });
  }

  return {
    ...server,
    url: await server.start(),
    clock,
    photoDirectory,
    sentMail,
    sentPushes,
    stop,
  };
}
