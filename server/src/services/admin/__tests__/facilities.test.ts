import type { Facility, FacilityList, Location, OrderSync } from '@prepline/contract';
import { expect, test } from 'vitest';

import {
  createDealerFixture,
  insertFacility,
  type DealerFixture,
  type TestUser,
} from '../../../../testing/dealerFixture';
import { createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

async function listFacilities({ api }: TestUser) {
  return (await api.send<FacilityList>('GET', '/facilities')).facilities;
}

function createLocation({ coordinator, facility }: DealerFixture, label: string) {
  return coordinator.api.send<Location>('POST', '/admin/locations', {
    facilityId: facility.id,
    label,
  });
}

test("a worker lists the dealer's facilities with all their stations", async () => {
  const { worker, facility } = await createDealerFixture(server);
  await createDealerFixture(server);

  expect(await listFacilities(worker)).toMatchObject([
    { id: facility.id, stations: [{ name: 'Detailing' }, { name: 'Workshop' }], locations: [] },
  ]);
});

test('a new facility is listed under its trimmed name', async () => {
  const { coordinator } = await createDealerFixture(server);

  const facility = await coordinator.api.send('POST', '/admin/facilities', {
    name: ' South site ',
  });

  expect(facility).toMatchObject({ name: 'South site' });
  expect(await listFacilities(coordinator)).toContainEqual(facility);
});

test('a facility name is unique whatever its letter case', async () => {
  const { coordinator } = await createDealerFixture(server);
  await coordinator.api.send('POST', '/admin/facilities', { name: 'Åby' });

  expect(
    await coordinator.api.request('POST', '/admin/facilities', { name: 'åBY ' }),
  ).toMatchObject({
    status: 409,
    body: { code: 'duplicate', fieldErrors: { name: 'is already in use' } },
  });
});

test("a facility cannot be renamed to another's name", async () => {
  const { coordinator, dealerId } = await createDealerFixture(server);
  const { id } = await insertFacility(server, dealerId, 'South site');

  const response = await coordinator.api.request('PATCH', `/admin/facilities/${id}`, {
    name: 'north site',
  });

  expect(response.status).toBe(409);
});

test('a name of 61 characters is refused with the limit', async () => {
  const { coordinator } = await createDealerFixture(server);

  const response = await coordinator.api.request('POST', '/admin/facilities', {
    name: 'x'.repeat(61),
  });

  expect(response).toMatchObject({
    status: 400,
    body: { fieldErrors: { name: expect.stringContaining('60') } },
  });
});

test("a facility's new name reaches its orders in the next sync", async () => {
  const fixture = await createDealerFixture(server);
  const { coordinator, worker, facility } = fixture;
  await createOrder(fixture);
  const { cursor } = await worker.api.send<OrderSync>('GET', '/orders');

  await coordinator.api.send('PATCH', `/admin/facilities/${facility.id}`, { name: 'Main site' });

  expect(await worker.api.send('GET', `/orders?since=${cursor}`)).toMatchObject({
    orders: [{ station: { facilityName: 'Main site' } }],
  });
});

test('deleting a facility with stations is refused with their count and names', async () => {
  const { coordinator, facility } = await createDealerFixture(server);

  expect(await coordinator.api.request('DELETE', `/admin/facilities/${facility.id}`)).toMatchObject(
    {
      status: 409,
      body: {
        code: 'in_use',
        details: { reason: 'facility_has_stations', count: 2, names: ['Detailing', 'Workshop'] },
      },
    },
  );
});

test('a facility can be deleted once its stations are', async () => {
  const { coordinator, facility, workshop, detailing } = await createDealerFixture(server);
  await coordinator.api.send('DELETE', `/admin/stations/${workshop.id}`);
  await coordinator.api.send('DELETE', `/admin/stations/${detailing.id}`);

  await coordinator.api.send('DELETE', `/admin/facilities/${facility.id}`);

  expect(await listFacilities(coordinator)).toEqual([]);
});

test("history keeps a deleted facility's name", async () => {
  const fixture = await createDealerFixture(server);
  const { coordinator, facility, workshop, detailing } = fixture;
  const order = await createOrder(fixture, { status: 'checked_out' });
  await coordinator.api.send('DELETE', `/admin/stations/${workshop.id}`);
  await coordinator.api.send('DELETE', `/admin/stations/${detailing.id}`);

  await coordinator.api.send('DELETE', `/admin/facilities/${facility.id}`);

  expect((await getOrderDetail(coordinator, order)).order.station.facilityName).toBe('North site');
});

test("a deleted facility's name can be used again", async () => {
  const { coordinator, dealerId } = await createDealerFixture(server);
  const { id, name } = await insertFacility(server, dealerId, 'South site');
  await coordinator.api.send('DELETE', `/admin/facilities/${id}`);

  const facility = await coordinator.api.send<Facility>('POST', '/admin/facilities', { name });

  expect(facility.id).not.toBe(id);
});

test('locations are listed in natural order', async () => {
  const fixture = await createDealerFixture(server);

  for (const label of ['Bay 10', 'bay 2', 'Apron']) await createLocation(fixture, label);

  expect(await listFacilities(fixture.worker)).toMatchObject([
    { locations: [{ label: 'Apron' }, { label: 'bay 2' }, { label: 'Bay 10' }] },
  ]);
});

test('a location label is unique within its facility whatever its letter case', async () => {
  const fixture = await createDealerFixture(server);
  const { facilityId } = await createLocation(fixture, 'Lot A');

  const response = await fixture.coordinator.api.request('POST', '/admin/locations', {
    facilityId,
    label: 'lot a',
  });

  expect(response).toMatchObject({
    status: 409,
    body: { fieldErrors: { label: 'is already in use' } },
  });
});

test('two facilities can have a location with the same label', async () => {
  const fixture = await createDealerFixture(server);
  const facility = await insertFacility(server, fixture.dealerId, 'South site');
  await createLocation(fixture, 'Lot A');

  expect(await createLocation({ ...fixture, facility }, 'Lot A')).toMatchObject({
    facilityId: facility.id,
  });
});

test('a location can be renamed', async () => {
  const fixture = await createDealerFixture(server);
  const { id } = await createLocation(fixture, 'Lot A');

  await fixture.coordinator.api.send('PATCH', `/admin/locations/${id}`, { label: 'Lot B' });

  expect(await listFacilities(fixture.worker)).toMatchObject([
    { locations: [{ id, label: 'Lot B' }] },
  ]);
});

test('a deleted location leaves the list', async () => {
  const fixture = await createDealerFixture(server);
  const { id } = await createLocation(fixture, 'Lot A');

  await fixture.coordinator.api.send('DELETE', `/admin/locations/${id}`);

  expect(await listFacilities(fixture.worker)).toMatchObject([{ locations: [] }]);
});
