import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { describeConnectionFailure } from '../src/core/database';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/prepline_dev';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on the `postgres` database of the server that `DATABASE_URL` names. */
export async function runMaintenanceQuery(
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: unknown) => {
    throw describeConnectionFailure(error);
  });

  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `prepline_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${name}`);

  return {
    name,
    url: getDatabaseUrl(name),
    drop: async () => void (await runMaintenanceQuery(`drop database ${name} with (force)`)),
  };
}
