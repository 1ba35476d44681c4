import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { BaseLogger } from 'pino';

import { ConfigError } from './errors';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
export const CONNECTION_OPTIONS = [
  // With JIT, PostgreSQL compiles a long list's query on every run, which takes longer than running it.
  '-c jit=off',
  // A server that loses its network during a write would hold its dealer's lock until TCP times out.
  '-c idle_in_transaction_session_timeout=30s',
].join(' ');

/** Runs queries, either on the pool or inside a transaction. */
export type Database = NodePgDatabase;
export type PooledDatabase = Database & { $client: pg.Pool };

export function describeConnectionFailure(error: unknown): ConfigError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new ConfigError(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
}

export async function connectDatabase(
  databaseUrl: string,
  logger: Pick<BaseLogger, 'warn'>,
): Promise<PooledDatabase> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: CONNECTION_OPTIONS,
  });

  // Without these listeners a dropped connection is an uncaught exception.
  const logConnectionError = (error: Error): void =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw describeConnectionFailure(error);
  }
  return drizzle(pool, { casing: 'snake_case' });
}

/**
 * Builds a prepared query once per `Database`. Building a drizzle query costs more than running it,
 * so queries on hot paths are defined with this function.
 */
export function defineQuery<Query>(
  buildQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();

  return (database) => {
    const query = queries.get(database) ?? buildQuery(database);
    queries.set(database, query);
    return query;
  };
}

// drizzle's own `transaction` creates a new `Database` each time, which would defeat `defineQuery`.
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

export async function runTransaction<Result>(
  database: PooledDatabase,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const transaction = databasesByClient.get(client) ?? drizzle(client, { casing: 'snake_case' });
  databasesByClient.set(client, transaction);

  try {
    await client.query('begin');
    const result = await run(transaction);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error closes the connection instead of returning it to the pool.
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}
