import {
  createDevelopmentServer,
  type DevelopmentServer,
} from '@prepline/dev/server/developmentServer';
import type { Clock } from '@prepline/server/adapters/clock';

import { getPreviewOrigin } from './servePreview';
import type { TemporaryStorage } from './temporaryStorage';

export interface PreviewServer extends DevelopmentServer {
  url: string;
}

/** Runs `provideServer` with a listening server that the preview may call, then deletes `storage`. */
export async function runWithServer(
  storage: TemporaryStorage,
  clock: Clock,
  provideServer: (server: PreviewServer) => Promise<void>,
): Promise<void> {
  let server: DevelopmentServer | undefined;

  try {
    const config = { corsOrigins: [getPreviewOrigin()] };
    server = await createDevelopmentServer({ ...storage, clock, config });
    await provideServer({ ...server, url: await server.start() });
  } finally {
    await server?.app.close();
    await storage.delete();
  }
}
