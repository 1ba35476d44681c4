import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../dev');

export function getPreviewOrigin(): string {
  return new URL(process.env.PREVIEW_URL ?? '').origin;
}

/**
 * Global set-up: exports the preview, serves it and sets `PREVIEW_URL` for the workers.
 * A `PREVIEW_URL` that is already set names a running preview, which is used instead.
 */
export default async function servePreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  await promisify(execFile)('npm', ['run', 'export-preview'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const server = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
