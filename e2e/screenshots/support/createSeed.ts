import { seedDatabase } from '@prepline/dev/seed/seedDatabase';
import type { ServerStorage } from '@prepline/dev/server/developmentServer';

import { createTemporaryStorage } from '../../support/temporaryStorage';

/** Every scene starts on this Wednesday morning, so its pictures are the same on any day. */
export const SCENE_TIME = new Date('2027-01-13T09:42:00+01:00');

export function getSeedStorage(): ServerStorage {
  return JSON.parse(process.env.SCREENSHOT_SEED ?? '');
}

/** Global set-up: seeds the storage that each scene copies, unless `SCREENSHOT_SEED` names one. */
export default async function createSeed(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.SCREENSHOT_SEED) return undefined;

  const storage = await createTemporaryStorage();
  await seedDatabase(storage, SCENE_TIME).catch(async (error: unknown) => {
    await storage.delete();
    throw error;
  });

  process.env.SCREENSHOT_SEED = JSON.stringify(storage);
  return storage.delete;
}
