import type { VehiclePage } from '@prepline/contract';
import { expect, test } from 'vitest';

import {
  createDealerFixture,
  insertFacility,
  insertVehicle,
  type TestUser,
} from '../../../../testing/dealerFixture';
import { createOrder } from '../../../../testing/orderFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { VEHICLE_PAGE_SIZE } from '../searchVehicles';

const server = await startSuiteServer();

function getPage(user: TestUser, query: Record<string, string> = {}): Promise<VehiclePage> {
  return user.api.send('GET', `/vehicles?${new URLSearchParams(query)}`);
}

async function findRegNos(user: TestUser, query?: Record<string, string>): Promise<string[]> {
  return (await getPage(user, query)).vehicles.map((vehicle) => vehicle.regNo);
}

test.each([
  ['bc 1', ['ABC123']],
  ['abc-123', ['ABC123']],
  ['an318', ['ÅSA1']],
  ['ås', ['ÅSA1']],
  ['asa', []],
  ['%', []],
  ['A_C', []],
  ['\\', []],
])('a search for "%s" finds %j', async (search, expected) => {
  const { coordinator, facility } = await createDealerFixture(server);
  await insertVehicle(server, facility, { regNo: 'ÅSA1', vin: '1N6AA0ED4AN318993' });

  expect(await findRegNos(coordinator, { search })).toEqual(expected);
});

test('the most recent arrival comes first', async () => {
  const { coordinator, facility } = await createDealerFixture(server);
  server.clock.advanceTime({ hours: 1 });
  await insertVehicle(server, facility, { regNo: 'NEW1' });

  expect(await findRegNos(coordinator)).toEqual(['NEW1', 'ABC123']);
});

test('a worker finds only vehicles with an order at their stations', async () => {
  const fixture = await createDealerFixture(server);
  const other = await insertVehicle(server, fixture.facility);
  await createOrder(fixture);
  await createOrder(fixture, { vehicleId: other.id, stationId: fixture.detailing.id });

  expect(await findRegNos(fixture.worker)).toEqual(['ABC123']);
});

test('the facility filter keeps the vehicles that are there', async () => {
  const { coordinator, dealerId } = await createDealerFixture(server);
  const southSite = await insertFacility(server, dealerId, 'South site');
  await insertVehicle(server, southSite, { regNo: 'SOUTH1' });

  expect(await findRegNos(coordinator, { facilityId: southSite.id })).toEqual(['SOUTH1']);
});

test.each([
  ['finished', ['ABC123']],
  ['in_preparation', ['OPEN1']],
])('the state %s lists %j', async (state, expected) => {
  const fixture = await createDealerFixture(server);
  await createOrder(fixture, { status: 'done' });
  await insertVehicle(server, fixture.facility, { regNo: 'OPEN1' });

  expect(await findRegNos(fixture.coordinator, { state })).toEqual(expected);
});

test('a returning vehicle is listed once, with its latest preparation', async () => {
  const fixture = await createDealerFixture(server);
  await createOrder(fixture, { status: 'done' });
  await fixture.coordinator.api.send('POST', `/vehicles/${fixture.vehicle.id}/preparations`);

  const { vehicles } = await getPage(fixture.coordinator);

  expect(vehicles).toMatchObject([{ preparation: { finishedAt: null } }]);
});

test('pages list each vehicle once, also when all arrived at the same time', async () => {
  server.clock.setTime('2026-03-02T08:00:00Z');
  const { coordinator, facility } = await createDealerFixture(server);
  for (let index = 0; index < VEHICLE_PAGE_SIZE; index += 1) {
    await insertVehicle(server, facility, { regNo: `PAGE${index}` });
  }

  const firstPage = await getPage(coordinator);
  const lastPage = await getPage(coordinator, { cursor: firstPage.nextCursor! });

  const ids = [...firstPage.vehicles, ...lastPage.vehicles].map((vehicle) => vehicle.id);
  expect(new Set(ids).size).toBe(VEHICLE_PAGE_SIZE + 1);
  expect(lastPage).toMatchObject({ vehicles: [{}], nextCursor: null });
});

test('a malformed cursor is refused', async () => {
  const { coordinator } = await createDealerFixture(server);

  expect((await coordinator.api.request('GET', '/vehicles?cursor=a_b')).status).toBe(400);
});
