import { systemClock } from '@prepline/server/adapters/systemClock';
import { dealers } from '@prepline/server/models/dealers';
import { runMaintenanceQuery } from '@prepline/server/testing/temporaryDatabase';
import { rm } from 'node:fs/promises';
import { escapeIdentifier, escapeLiteral } from 'pg';

import { seedDatabase } from '../seed/seedDatabase';
import { createDevelopmentServer, type ServerStorage } from './developmentServer';
import { getDatabaseName } from './environment';

// The seed is many transactions, so a comment on the database marks one that was interrupted.
const INCOMPLETE_SEED_COMMENT = 'Prepline seed in progress';

/** Resolves to undefined when the database does not exist. */
async function findDatabase(name: string): Promise<{ comment: string | null } | undefined> {
  const { rows } = await runMaintenanceQuery(
    `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
    [name],
  );
  return rows[0];
}

async function setDatabaseComment(name: string, comment: string): Promise<void> {
  await runMaintenanceQuery(
    `comment on database ${escapeIdentifier(name)} is ${escapeLiteral(comment)}`,
  );
}

async function countDealers(storage: ServerStorage): Promise<number> {
  const { app, context } = await createDevelopmentServer({ ...storage, clock: systemClock });

  try {
    return await context.database.$count(dealers);
  } finally {
    await app.close();
  }
}

/** Creates and migrates the database, and seeds it unless it has a dealer. */
export async function prepareDatabase(
  storage: ServerStorage,
  { shouldReset }: { shouldReset: boolean },
): Promise<void> {
  const name = getDatabaseName(storage.databaseUrl);
  const database = await findDatabase(name);

  if (shouldReset || !database || database.comment === INCOMPLETE_SEED_COMMENT) {
    await runMaintenanceQuery(`drop database if exists ${escapeIdentifier(name)} with (force)`);
    await runMaintenanceQuery(`create database ${escapeIdentifier(name)}`);
    await rm(storage.photoDirectory, { recursive: true, force: true });
  }
  if ((await countDealers(storage)) > 0) return;

  console.log(`Seeding ${name} with three months of work…`);
  await setDatabaseComment(name, INCOMPLETE_SEED_COMMENT);
  await seedDatabase(storage, new Date());
  await setDatabaseComment(name, '');
}
