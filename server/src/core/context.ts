import type { Actor } from '@prepline/contract';
import type { BaseLogger } from 'pino';

import type { Clock } from '../adapters/clock';
import type { Mailer } from '../adapters/mailer';
import type { PhotoStore } from '../adapters/photoStore';
import type { PushSender } from '../adapters/pushSender';
import type { AccessTokens } from './accessTokens';
import type { ServerConfig } from './config';
import type { PooledDatabase } from './database';

export interface ServerAdapters {
  clock: Clock;
  mailer: Mailer;
  photoStore: PhotoStore;
  /** Null turns push off; notices are still stored. */
  pushSender: PushSender | null;
}

/** What services and jobs work with. */
export interface ServerContext extends ServerAdapters {
  config: ServerConfig;
  database: PooledDatabase;
  accessTokens: AccessTokens;
  logger: Pick<BaseLogger, 'debug' | 'info' | 'warn' | 'error'>;
}

/** The signed-in user, read from the database on each request. */
export interface SessionUser extends Actor {
  sessionId: string;
  dealerId: string;
  /** A cursor below this revision misses a visibility change or a rename, and gets a full sync. */
  fullSyncRevision: number;
  /** The dealer's revision when the request was authenticated, before any other row was read. */
  dealerRevision: number;
}

export interface Idempotency {
  key: string;
  target: string;
}

/** The context of an authenticated request. */
export interface RequestContext extends ServerContext {
  user: SessionUser;
  idempotency: Idempotency | null;
}
