import { afterAll, afterEach } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Starts one server for a Vitest file. Tests stay independent by each creating their own dealer. */
export async function startSuiteServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);

  afterEach(() => server.clock.resetTime());
  afterAll(() => server.stop());
  return server;
}
