import { test as baseTest } from '@playwright/test';
import {
  createDealerFixture,
  insertDealer,
  insertUser,
  type DealerFixture,
  type TestUser,
} from '@prepline/server/testing/dealerFixture';
import { TestClock } from '@prepline/server/testing/testClock';

import { runWithApp, type OpenApp } from './appLauncher';
import { runWithServer, type PreviewServer } from './previewServer';
import { createTemporaryStorage } from './temporaryStorage';

export { expect } from '@playwright/test';

interface WorkerFixtures {
  workerClock: TestClock;
  /** The real server, on a temporary database that the tests of one worker share. */
  server: PreviewServer;
}

interface TestFixtures {
  /** The server's clock. It follows the system clock until it is set, and again after the test. */
  serverClock: TestClock;
  /** A new dealer with one facility, two stations, a vehicle, a coordinator and two workers. */
  dealer: DealerFixture;
  /** The coordinator of a new dealer that has nothing else. */
  emptyDealerCoordinator: TestUser;
  openApp: OpenApp;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  workerClock: [({}, provide) => provide(new TestClock()), { scope: 'worker' }],

  server: [
    async ({ workerClock }, provide) =>
      runWithServer(await createTemporaryStorage(), workerClock, provide),
    { scope: 'worker' },
  ],

  async serverClock({ workerClock }, provide) {
    await provide(workerClock);
    workerClock.resetTime();
  },

  dealer: async ({ server }, provide) => provide(await createDealerFixture(server)),

  async emptyDealerCoordinator({ server }, provide) {
    const dealerId = await insertDealer(server);
    await provide(
      await insertUser(server, { dealerId, role: 'coordinator', displayName: 'Omar Berg' }),
    );
  },

  openApp: ({ browser, server }, provide) => runWithApp(browser, server, provide),
});
