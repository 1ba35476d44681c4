import { describe, expect, test } from 'vitest';

import { ApiClient } from '../../testing/apiClient';
import { insertUser } from '../../testing/dealerFixture';
import { createRouteFixture, type RouteIds } from '../../testing/routeFixture';
import { sendRouteRequest } from '../../testing/routeRequest';
import {
  ALL_SAMPLES,
  AUTHENTICATED_SAMPLES,
  COORDINATOR_SAMPLES,
  createSampleInput,
  getPermittedClient,
  MEMBER_SAMPLES,
  PUBLIC_SAMPLES,
  STATION_SAMPLES,
} from '../../testing/routeSamples';
import { startSuiteServer } from '../../testing/suiteServer';

const server = await startSuiteServer();
// Refused requests and reads change nothing, so their tests share these dealers.
const dealer = await createRouteFixture(server);
const otherDealer = await createRouteFixture(server);

const removedMember = await insertUser(server, { dealerId: dealer.dealerId, role: 'coordinator' });
await dealer.coordinator.api.send('DELETE', `/admin/members/${removedMember.id}`);

function listRoutes(routes: typeof server.routes) {
  return routes.map(({ method, url }) => `${method} ${url}`).sort();
}

function sendSample(api: ApiClient, route: string, fixture = dealer) {
  return sendRouteRequest(api, route, createSampleInput(route, fixture));
}

/** Lists the fixture rows that the route's sample refers to. */
function listIdNames(route: string) {
  const input = JSON.stringify(createSampleInput(route, dealer));
  const idNames = Object.keys(dealer.ids) as (keyof RouteIds)[];

  return idNames.filter((idName) => input.includes(dealer.ids[idName]));
}

test('every registered route has a sample in testing/routeSamples.ts', () => {
  expect(listRoutes(server.routes)).toEqual(Object.keys(ALL_SAMPLES).sort());
});

test('only the expected routes are public', () => {
  const publicRoutes = server.routes.filter(({ config }) => config?.access === 'public');

  expect(listRoutes(publicRoutes)).toEqual(Object.keys(PUBLIC_SAMPLES).sort());
});

describe.each(Object.keys(AUTHENTICATED_SAMPLES))('%s', (route) => {
  test('accepts a permitted user', async () => {
    const fixture = await createRouteFixture(server);

    const { status, body } = await sendSample(getPermittedClient(route, fixture), route, fixture);

    expect(status, body.message).toBeLessThan(300);
  });

  test('answers 401 without a token', async () => {
    expect((await sendSample(new ApiClient(server), route)).status).toBe(401);
  });

  test("answers 401 to a removed member's token", async () => {
    expect((await sendSample(removedMember.api, route)).status).toBe(401);
  });
});

test.each(Object.keys(COORDINATOR_SAMPLES))('%s answers 403 to a worker', async (route) => {
  expect((await sendSample(dealer.worker.api, route)).status).toBe(403);
});

test.each(Object.keys(STATION_SAMPLES))(
  "%s answers 403 to another station's worker",
  async (route) => {
    expect((await sendSample(dealer.detailer.api, route)).status).toBe(403);
  },
);

const routesWithIds = Object.keys(AUTHENTICATED_SAMPLES).filter(
  (route) => listIdNames(route).length > 0,
);

test.each(routesWithIds)("%s answers 404 to another dealer's coordinator", async (route) => {
  expect((await sendSample(otherDealer.coordinator.api, route)).status).toBe(404);
});

test.each(
  routesWithIds.flatMap((route) => listIdNames(route).map((idName) => [route, idName] as const)),
)("%s answers 404 to the ID of another dealer's %s", async (route, idName) => {
  const ids = { ...dealer.ids, [idName]: otherDealer.ids[idName] };

  const response = await sendSample(getPermittedClient(route, dealer), route, { ...dealer, ids });

  expect(response.status).toBe(404);
});

// The CSV export holds no IDs.
const listingRoutes = Object.keys({ ...MEMBER_SAMPLES, ...COORDINATOR_SAMPLES }).filter(
  (route) => route.startsWith('GET') && !route.endsWith('export'),
);

test.each(listingRoutes)("%s lists none of another dealer's rows", async (route) => {
  const otherIds = new RegExp(Object.values(otherDealer.ids).join('|'));
  const path = route.replace('GET ', '');

  const body = await dealer.coordinator.api.send('GET', `${path}?days=30`);

  expect(JSON.stringify(body)).not.toMatch(otherIds);
});
