import type { ServerStorage } from '@prepline/dev/server/developmentServer';
import { getDatabaseName } from '@prepline/dev/server/environment';
import {
  createTemporaryDatabase,
  runMaintenanceQuery,
} from '@prepline/server/testing/temporaryDatabase';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface TemporaryStorage extends ServerStorage {
  delete(): Promise<void>;
}

async function addPhotoDirectory(databaseUrl: string): Promise<TemporaryStorage> {
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'prepline-photos-'));

  return {
    databaseUrl,
    photoDirectory,
    async delete() {
      await runMaintenanceQuery(`drop database ${getDatabaseName(databaseUrl)} with (force)`);
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}

export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  return addPhotoDirectory((await createTemporaryDatabase()).url);
}

/** PostgreSQL copies a database only while nothing is connected to it. */
export async function copyStorage(source: ServerStorage): Promise<TemporaryStorage> {
  const sourceName = getDatabaseName(source.databaseUrl);
  const name = `${sourceName}_${randomUUID().slice(0, 8)}`;
  await runMaintenanceQuery(`create database ${name} template ${sourceName}`);

  const url = new URL(source.databaseUrl);
  url.pathname = name;

  const storage = await addPhotoDirectory(url.href);
  await cp(source.photoDirectory, storage.photoDirectory, { recursive: true });
  return storage;
}
