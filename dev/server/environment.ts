import { DEFAULT_DATABASE_URL } from '@prepline/server/testing/temporaryDatabase';
import path from 'node:path';

import type { ServerStorage } from './developmentServer';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../.data');

export const SERVER_PORT = Number(process.env.PORT || 3000);
export const METRO_PORT = Number(process.env.METRO_PORT || 8081);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function getDevelopmentStorage(): ServerStorage {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const photoDirectory = path.join(DATA_DIRECTORY, `${getDatabaseName(databaseUrl)}-photos`);

  return { databaseUrl, photoDirectory };
}
