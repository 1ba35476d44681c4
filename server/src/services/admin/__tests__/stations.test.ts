import type { OrderSync } from '@prepline/contract';
import { expect, test } from 'vitest';

import {
  createDealerFixture,
  insertFacility,
  type DealerFixture,
} from '../../../../testing/dealerFixture';
import { createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

function createStation({ coordinator, facility }: DealerFixture, name: string) {
  return coordinator.api.request('POST', '/admin/stations', {
    facilityId: facility.id,
    name,
    kind: 'other',
  });
}

function updateWorkshop({ coordinator, workshop }: DealerFixture, input: object) {
  return coordinator.api.request('PATCH', `/admin/stations/${workshop.id}`, input);
}

function deleteWorkshop({ coordinator, workshop }: DealerFixture) {
  return coordinator.api.request('DELETE', `/admin/stations/${workshop.id}`);
}

test('a new station has the default idle threshold and no last location', async () => {
  const fixture = await createDealerFixture(server);

  expect((await createStation(fixture, ' Photo booth ')).body).toEqual({
    id: expect.any(String),
    facilityId: fixture.facility.id,
    facilityName: 'North site',
    name: 'Photo booth',
    kind: 'other',
    idleThresholdHours: 48,
    lastLocationText: null,
  });
});

test('a station name is unique within its facility whatever its letter case', async () => {
  expect(await createStation(await createDealerFixture(server), 'WORKSHOP')).toMatchObject({
    status: 409,
    body: { code: 'duplicate', fieldErrors: { name: 'is already in use' } },
  });
});

test('two facilities can have a station with the same name', async () => {
  const fixture = await createDealerFixture(server);
  const facility = await insertFacility(server, fixture.dealerId, 'South site');

  expect((await createStation({ ...fixture, facility }, 'Workshop')).status).toBe(200);
});

test.each([{}, { name: 'WORKSHOP' }, { kind: 'other' }, { idleThresholdHours: 8 }])(
  'the update %j changes only its own fields',
  async (input) => {
    const { body } = await updateWorkshop(await createDealerFixture(server), input);

    expect(body).toMatchObject({
      name: 'Workshop',
      kind: 'workshop',
      idleThresholdHours: 48,
      ...input,
    });
  },
);

test("a station's new name reaches its orders in the next sync", async () => {
  const fixture = await createDealerFixture(server);
  await createOrder(fixture);
  const { cursor } = await fixture.worker.api.send<OrderSync>('GET', '/orders');

  await updateWorkshop(fixture, { name: 'Service hall' });

  expect(await fixture.worker.api.send('GET', `/orders?since=${cursor}`)).toMatchObject({
    orders: [{ station: { name: 'Service hall' } }],
  });
});

test('a station that moves to another facility loses its last location', async () => {
  const fixture = await createDealerFixture(server);
  await createOrder(fixture, { status: 'checked_out' });
  const facility = await insertFacility(server, fixture.dealerId, 'South site');

  const { body } = await updateWorkshop(fixture, { facilityId: facility.id });

  expect(body).toMatchObject({ facilityName: 'South site', lastLocationText: null });
});

test.each(['bookable', 'booked', 'in_progress', 'paused'] as const)(
  'deleting a station with a %s order is refused with the count',
  async (status) => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture, { status });

    expect(await deleteWorkshop(fixture)).toMatchObject({
      status: 409,
      body: { code: 'in_use', details: { reason: 'station_has_open_orders', count: 1 } },
    });
  },
);

test.each(['done', 'checked_out', 'cancelled'] as const)(
  'a station with only a %s order can be deleted',
  async (status) => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture, { status });

    expect((await deleteWorkshop(fixture)).status).toBe(204);
  },
);

test('deleting a station that templates use is refused with their names', async () => {
  const fixture = await createDealerFixture(server);
  const step = { stationId: fixture.workshop.id, description: 'Service' };
  await fixture.coordinator.api.send('POST', '/admin/templates', {
    name: 'Used car',
    steps: [step, step],
  });

  expect(await deleteWorkshop(fixture)).toMatchObject({
    status: 409,
    body: { details: { reason: 'station_in_templates', count: 1, names: ['Used car'] } },
  });
});

test("history keeps a deleted station's name", async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture, { status: 'checked_out' });

  await deleteWorkshop(fixture);

  expect((await getOrderDetail(fixture.coordinator, order)).order.station.name).toBe('Workshop');
});

test("a deleted station's orders leave its former members' lists", async () => {
  const fixture = await createDealerFixture(server);
  await createOrder(fixture, { status: 'checked_out' });
  const { cursor } = await fixture.worker.api.send<OrderSync>('GET', '/orders');

  await deleteWorkshop(fixture);

  expect(await fixture.worker.api.send('GET', `/orders?since=${cursor}`)).toMatchObject({
    isFullSync: true,
    orders: [],
  });
});

test('a deleted station cannot be updated', async () => {
  const fixture = await createDealerFixture(server);

  await deleteWorkshop(fixture);

  expect((await updateWorkshop(fixture, { name: 'Service hall' })).status).toBe(404);
});

test("a deleted station's name can be used again", async () => {
  const fixture = await createDealerFixture(server);

  await deleteWorkshop(fixture);

  expect((await createStation(fixture, 'Workshop')).status).toBe(200);
});
