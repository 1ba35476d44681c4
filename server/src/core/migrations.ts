import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { PooledDatabase } from './database';

// Resolved through the package, because the bundle and the source sit at different depths.
const packageFile = createRequire(import.meta.url).resolve('@prepline/server/package.json');
const MIGRATIONS_DIRECTORY = path.join(path.dirname(packageFile), 'migrations');

/** Holds an advisory lock, so servers that start together migrate one after the other. */
export async function migrateDatabase(database: PooledDatabase): Promise<void> {
  const client = await database.$client.connect();

  try {
    await client.query(`select pg_advisory_lock(hashtext('prepline_migrations'))`);
    // The vehicle search index needs pg_trgm, and a drizzle model cannot declare an extension.
    await client.query('create extension if not exists pg_trgm');
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runJobQueueMigrations({ pgPool: database.$client });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
