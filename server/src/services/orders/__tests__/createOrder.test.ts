import type { CreateOrderInput, ErrorBody, Order } from '@prepline/contract';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createDealerFixture,
  insertVehicle,
  type DealerFixture,
  type TestUser,
} from '../../../../testing/dealerFixture';
import { createOrder } from '../../../../testing/orderFixture';
import { listNotices, syncOrders } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();
let fixture: DealerFixture;

beforeEach(async () => {
  fixture = await createDealerFixture(server);
});

function requestCreation(overrides: Partial<CreateOrderInput>, headers?: Record<string, string>) {
  const input = {
    vehicleId: fixture.vehicle.id,
    stationId: fixture.workshop.id,
    description: 'Timing belt',
    sequence: 1,
    ...overrides,
  };
  return fixture.coordinator.api.request<Order & ErrorBody>('POST', '/orders', input, headers);
}

test('an order without a dependency is bookable', async () => {
  expect((await createOrder(fixture)).status).toBe('bookable');
});

test('an order keeps the ID that the app generated', async () => {
  const id = randomUUID();

  expect((await createOrder(fixture, { id })).id).toBe(id);
});

test('an ID that exists is a duplicate', async () => {
  const { id } = await createOrder(fixture);

  expect(await requestCreation({ id })).toMatchObject({ status: 409, body: { code: 'duplicate' } });
});

test.each(['id', 'vehicleId', 'stationId', 'dependsOnId'] as const)(
  "another dealer's %s is a 404",
  async (field) => {
    const foreignOrder = await createOrder(await createDealerFixture(server));
    const foreignIds = { ...foreignOrder, dependsOnId: foreignOrder.id };

    expect((await requestCreation({ [field]: foreignIds[field] })).status).toBe(404);
  },
);

test("another vehicle's order cannot be a dependency", async () => {
  const otherVehicle = await insertVehicle(server, fixture.facility);
  const otherOrder = await createOrder(fixture, { vehicleId: otherVehicle.id });

  const { body } = await requestCreation({ dependsOnId: otherOrder.id });

  expect(body.fieldErrors).toEqual({ dependsOnId: 'must be an order of the same vehicle' });
});

describe('idempotency', () => {
  const headers = { 'idempotency-key': 'save-1' };

  test('a double save creates one order', async () => {
    const [first, second] = await Promise.all([
      requestCreation({}, headers),
      requestCreation({}, headers),
    ]);

    expect(second.body).toEqual(first.body);
    expect((await syncOrders(fixture.coordinator)).orders).toHaveLength(1);
  });

  test('a double save gives each member one notice', async () => {
    await Promise.all([requestCreation({}, headers), requestCreation({}, headers)]);

    expect(await listNotices(fixture.worker)).toHaveLength(1);
  });

  test('a refused request does not use up its key', async () => {
    await requestCreation({ stationId: randomUUID() }, headers);

    expect((await requestCreation({}, headers)).status).toBe(200);
  });

  test('a key used for another route is refused', async () => {
    const { body: order } = await requestCreation({}, headers);
    const input = { action: 'cancel', version: order.version };

    const { status } = await fixture.coordinator.api.request(
      'PATCH',
      `/orders/${order.id}`,
      input,
      headers,
    );

    expect(status).toBe(400);
  });

  async function pauseTwiceWithOneKey(firstUser: TestUser, secondUser: TestUser): Promise<number> {
    const order = await createOrder(fixture, { status: 'in_progress' });
    const input = { action: 'pause', version: order.version };

    await firstUser.api.send('PATCH', `/orders/${order.id}`, input, headers);
    return (await secondUser.api.request('PATCH', `/orders/${order.id}`, input, headers)).status;
  }

  test('a repeated status change succeeds although its version is stale', async () => {
    expect(await pauseTwiceWithOneKey(fixture.worker, fixture.worker)).toBe(200);
  });

  test("a key does not repeat a colleague's result", async () => {
    expect(await pauseTwiceWithOneKey(fixture.worker, fixture.coordinator)).toBe(409);
  });
});
