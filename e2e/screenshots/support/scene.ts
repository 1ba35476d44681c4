import { test as baseTest, type Page } from '@playwright/test';
import type { Order, OrderSync } from '@prepline/contract';
import type { StationName } from '@prepline/dev/seed/dealerLayout';
import { TEST_LOGINS, type LoginName } from '@prepline/dev/seed/testLogins';
import { signInUser, type SignedInUser } from '@prepline/dev/server/signInUser';
import type { Clock } from '@prepline/server/adapters/clock';
import path from 'node:path';

import { runWithApp, type OpenApp, type OpenAppOptions } from '../../support/appLauncher';
import { runWithServer, type PreviewServer } from '../../support/previewServer';
import { copyStorage } from '../../support/temporaryStorage';
import { captureScene } from './captureScene';
import { getSeedStorage, SCENE_TIME } from './createSeed';
import { createLongTextDealer, type LongTextDealer } from './longTextDealer';
import { trackPhotoRequests } from './waitForRendering';

export { expect } from '@playwright/test';

export interface SceneContext {
  /** A server of the scene's own, on a copy of the seed. */
  server: PreviewServer;
  openApp(user: LoginName | { email: string } | null, options?: OpenAppOptions): Promise<Page>;
  /** Returns a seeded user, whose `api` calls the server. */
  signIn(name: LoginName): Promise<SignedInUser>;
  getOrder(regNo: string, stationName: StationName): Promise<Order>;
  createLongTextDealer(): Promise<LongTextDealer>;
}

function startSceneClock(): Clock {
  const offsetMs = SCENE_TIME.getTime() - Date.now();
  return { getTime: () => new Date(Date.now() + offsetMs) };
}

function createSceneContext(server: PreviewServer, openApp: OpenApp): SceneContext {
  const signIn = (name: LoginName): Promise<SignedInUser> =>
    signInUser(server, TEST_LOGINS[name].email);

  return {
    server,
    signIn,
    createLongTextDealer: () => createLongTextDealer(server),

    openApp: (user, options) =>
      openApp(typeof user === 'string' ? TEST_LOGINS[user] : user, {
        ...options,
        async beforeLoad(page) {
          trackPhotoRequests(page);
          await page.clock.setSystemTime(server.context.clock.getTime());
          await options?.beforeLoad?.(page);
        },
      }),

    async getOrder(regNo, stationName) {
      const { orders } = await (await signIn('omar')).api.send<OrderSync>('GET', '/orders');
      const order = orders.find(
        ({ vehicle, station }) => vehicle.regNo === regNo && station.name === stationName,
      );

      if (!order) throw new Error(`${regNo} has no listed order at the station ${stationName}`);
      return order;
    },
  };
}

const test = baseTest.extend<{ server: PreviewServer; openApp: OpenApp }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  server: async ({}, provide) =>
    runWithServer(await copyStorage(getSeedStorage()), startSceneClock(), provide),
  openApp: ({ browser, server }, provide) => runWithApp(browser, server, provide),
});

/** `showState` brings a screen into one state, waits until that is visible and returns its page. */
export function defineScene(
  name: string,
  showState: (context: SceneContext) => Promise<Page>,
): void {
  test(name, async ({ server, openApp }, { titlePath: [sceneFile = ''] }) => {
    const page = await showState(createSceneContext(server, openApp));
    await captureScene(page, path.basename(sceneFile, '.scenes.ts'), name);
  });
}
