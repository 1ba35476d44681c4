import {
  ATTENTION_REASONS,
  ORDER_STATUSES,
  type Board,
  type Insights,
  type NoticePage,
  type OrderSync,
  type User,
  type VehicleDetail,
  type VehiclePage,
} from '@prepline/contract';
import { ApiClient } from '@prepline/server/testing/apiClient';
import { createTemporaryDatabase } from '@prepline/server/testing/temporaryDatabase';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { createDevelopmentServer, type DevelopmentServer } from '../../server/developmentServer';
import { signInUser } from '../../server/signInUser';
import { RETURNING_CAR } from '../finishedCars';
import { seedDatabase } from '../seedDatabase';
import { TEST_LOGINS, TEST_PASSWORD, type LoginName } from '../testLogins';

const NOW = new Date(2027, 2, 30, 14, 52);
const SEED_TIMEOUT_MS = 240_000;

let server: DevelopmentServer;

beforeAll(async () => {
  const database = await createTemporaryDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'prepline-photos-'));
  const storage = { databaseUrl: database.url, photoDirectory };

  await seedDatabase(storage, NOW);
  server = await createDevelopmentServer({ ...storage, clock: { getTime: () => NOW } });

  return async () => {
    await server.app.close();
    await database.drop();
    await rm(photoDirectory, { recursive: true });
  };
}, SEED_TIMEOUT_MS);

async function getAs<Body>(name: LoginName, url: string): Promise<Body> {
  const { api } = await signInUser(server, TEST_LOGINS[name].email);
  return api.send('GET', url);
}

test.each([
  ['omar', 200],
  ['sara', 200],
  ['mika', 200],
  ['jonas', 200],
  ['nina', 200],
  ['erik', 403],
] as const)('the test password of %s gives the status %i', async (name, expectedStatus) => {
  const credentials = { email: TEST_LOGINS[name].email, password: TEST_PASSWORD };

  const { status } = await new ApiClient(server).request('POST', '/auth/password', credentials);

  expect(status).toBe(expectedStatus);
});

test('the list has an order in every status', async () => {
  const { orders } = await getAs<OrderSync>('omar', '/orders');

  expect(new Set(orders.map((order) => order.status))).toEqual(new Set(ORDER_STATUSES));
});

test('the board has a car for every reason to need attention', async () => {
  const { entries } = await getAs<Board>('omar', '/vehicles/board');

  const reasons = entries.flatMap((entry) => entry.attentionReasons);
  expect(new Set(reasons)).toEqual(new Set(ATTENTION_REASONS));
});

test('the lead time is shorter than in the period before', async () => {
  const insights = await getAs<Insights>('omar', '/insights?days=30&timeZone=UTC');

  expect(insights.leadTimeHours).toBeLessThan(insights.previousLeadTimeHours ?? 0);
});

test('the returning car has two preparations', async () => {
  const { vehicles } = await getAs<VehiclePage>('omar', `/vehicles?search=${RETURNING_CAR.regNo}`);

  const { preparations } = await getAs<VehicleDetail>('omar', `/vehicles/${vehicles[0]?.id}`);

  expect(preparations).toHaveLength(2);
});

test('Sara has stations in two facilities', async () => {
  const { stations } = await getAs<User>('sara', '/me');

  expect(new Set(stations.map((station) => station.facilityId)).size).toBe(2);
});

test('Sara has both read and unread notices', async () => {
  const { notices } = await getAs<NoticePage>('sara', '/notices');

  expect(new Set(notices.map((notice) => notice.read))).toEqual(new Set([true, false]));
});

test('the second dealer has no orders', async () => {
  expect((await getAs<OrderSync>('nina', '/orders')).orders).toEqual([]);
});
