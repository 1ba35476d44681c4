import { systemClock } from '@prepline/server/adapters/systemClock';
import { dealers } from '@prepline/server/models/dealers';
import { insertDealer } from '@prepline/server/testing/dealerFixture';
import { createTemporaryDatabase } from '@prepline/server/testing/temporaryDatabase';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';

import { seedDatabase } from '../../seed/seedDatabase';
import {
  createDevelopmentServer,
  type DevelopmentServer,
  type ServerStorage,
} from '../developmentServer';
import { prepareDatabase } from '../prepareDatabase';

vi.mock('../../seed/seedDatabase', () => ({ seedDatabase: vi.fn() }));

let storage: ServerStorage;
let dropDatabase: () => Promise<void>;

async function runOnServer<Result>(run: (server: DevelopmentServer) => PromiseLike<Result>) {
  const server = await createDevelopmentServer({ ...storage, clock: systemClock });
  const result = await run(server);

  await server.app.close();
  return result;
}

const addDealer = async () => void (await runOnServer(insertDealer));
const countDealers = () => runOnServer(({ context }) => context.database.$count(dealers));

beforeEach(async () => {
  const { name, url, drop } = await createTemporaryDatabase();
  storage = { databaseUrl: url, photoDirectory: path.join(tmpdir(), name) };
  dropDatabase = drop;

  vi.mocked(seedDatabase).mockReset().mockImplementation(addDealer);
  return drop;
});

test('a database that does not exist is created and seeded', async () => {
  await dropDatabase();

  await prepareDatabase(storage, { shouldReset: false });

  expect(await countDealers()).toBe(1);
});

test('a second start keeps what changed after the seed', async () => {
  await prepareDatabase(storage, { shouldReset: false });
  await addDealer();

  await prepareDatabase(storage, { shouldReset: false });

  expect(await countDealers()).toBe(2);
});

test('a database that has a dealer of its own gets no test logins', async () => {
  await addDealer();

  await prepareDatabase(storage, { shouldReset: false });

  expect(seedDatabase).not.toHaveBeenCalled();
});

test('a reset discards what changed after the seed', async () => {
  await prepareDatabase(storage, { shouldReset: false });
  await addDealer();

  await prepareDatabase(storage, { shouldReset: true });

  expect(await countDealers()).toBe(1);
});

test('an interrupted seed starts again on an empty database', async () => {
  vi.mocked(seedDatabase).mockImplementationOnce(async () => {
    await addDealer();
    await addDealer();
    throw new Error('interrupted');
  });
  await expect(prepareDatabase(storage, { shouldReset: false })).rejects.toThrow('interrupted');

  await prepareDatabase(storage, { shouldReset: false });

  expect(await countDealers()).toBe(1);
});
