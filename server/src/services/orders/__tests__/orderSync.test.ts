import { orderSyncSchema, type Order, type OrderSync } from '@prepline/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createDealerFixture,
  insertUser,
  insertVehicle,
  type DealerFixture,
} from '../../../../testing/dealerFixture';
import { changeStatus, createOrder } from '../../../../testing/orderFixture';
import { editOrder, syncOrders } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { dealers } from '../../../models/dealers';

const server = await startSuiteServer();
let fixture: DealerFixture;

beforeEach(async () => {
  fixture = await createDealerFixture(server);
});

const listIds = ({ orders }: OrderSync) => orders.map(({ id }) => id).sort();

function updateWorker(changes: object): Promise<unknown> {
  return fixture.coordinator.api.send('PATCH', `/admin/members/${fixture.worker.id}`, changes);
}

describe('a full sync', () => {
  test('has exactly the fields of the contract', async () => {
    const first = await createOrder(fixture, { status: 'checked_out', checklist: ['Oil'] });
    await createOrder(fixture, { status: 'booked', dependsOnId: first.id, expectedMinutes: 30 });

    const sync = await syncOrders(fixture.worker);

    expect(orderSyncSchema.parse(sync)).toEqual(sync);
  });

  test("gives a worker only their stations' orders", async () => {
    const order = await createOrder(fixture);
    await createOrder(fixture, { stationId: fixture.detailing.id });

    expect(listIds(await syncOrders(fixture.worker))).toEqual([order.id]);
  });

  test('gives a worker without stations nothing', async () => {
    await createOrder(fixture);
    const worker = await insertUser(server, { dealerId: fixture.dealerId });

    expect(listIds(await syncOrders(worker))).toEqual([]);
  });

  test("gives a coordinator all of the dealer's orders and no other's", async () => {
    const first = await createOrder(fixture);
    const second = await createOrder(fixture, { stationId: fixture.detailing.id });
    await createOrder(await createDealerFixture(server));

    expect(listIds(await syncOrders(fixture.coordinator))).toEqual([first.id, second.id].sort());
  });

  test.each([
    ['done', 167, 1],
    ['done', 169, 0],
    ['checked_out', 169, 0],
    ['cancelled', 167, 1],
    ['cancelled', 169, 0],
    ['paused', 169, 1],
  ] as const)('lists a %s order %i hours later %i times', async (status, hours, expectedCount) => {
    server.clock.setTime('2030-05-06T08:00:00Z');
    await createOrder(fixture, { status });
    server.clock.advanceTime({ hours });

    expect((await syncOrders(fixture.worker)).orders).toHaveLength(expectedCount);
  });

  test.each(['999999', '-1', '1.5', '', 'yesterday', '9'.repeat(40)])(
    'answers the cursor "%s"',
    async (cursor) => {
      await createOrder(fixture);

      expect(await syncOrders(fixture.worker, cursor)).toMatchObject({
        isFullSync: true,
        orders: [expect.anything()],
      });
    },
  );

  test("follows a membership swap, with the new station's older orders", async () => {
    await createOrder(fixture);
    const detailingOrder = await createOrder(fixture, { stationId: fixture.detailing.id });
    const { cursor } = await syncOrders(fixture.worker);

    await updateWorker({ stationIds: [fixture.detailing.id] });

    expect(await syncOrders(fixture.worker, cursor)).toMatchObject({
      isFullSync: true,
      orders: [{ id: detailingOrder.id }],
    });
  });

  test('follows a change of role', async () => {
    const { cursor } = await syncOrders(fixture.worker);

    await updateWorker({ role: 'coordinator' });

    expect((await syncOrders(fixture.worker, cursor)).isFullSync).toBe(true);
  });

  test("follows a station's rename, with its orders at a higher revision", async () => {
    const order = await createOrder(fixture);
    const { cursor } = await syncOrders(fixture.worker);

    await fixture.coordinator.api.send('PATCH', `/admin/stations/${order.stationId}`, {
      name: 'Service',
    });

    const { orders } = await syncOrders(fixture.worker, cursor);
    expect(orders).toMatchObject([{ station: { name: 'Service' } }]);
    expect(orders[0]?.revision).toBeGreaterThan(order.revision);
  });

  test("follows an order's move to another station", async () => {
    const order = await createOrder(fixture);
    const { cursor } = await syncOrders(fixture.worker);

    await editOrder(fixture.coordinator, order, { stationId: fixture.detailing.id });

    expect(await syncOrders(fixture.worker, cursor)).toMatchObject({
      isFullSync: true,
      orders: [],
    });
  });
});

describe('a delta', () => {
  let order: Order;
  let cursor: string;

  beforeEach(async () => {
    order = await createOrder(fixture, { status: 'in_progress' });
    ({ cursor } = await syncOrders(fixture.worker));
  });

  function addNote(): Promise<unknown> {
    const note = { id: randomUUID(), text: 'Pads are worn', photoIds: [] };
    return fixture.worker.api.send('POST', `/orders/${order.id}/notes`, note);
  }

  test('is empty when nothing changed', async () => {
    expect(await syncOrders(fixture.worker, cursor)).toEqual({
      orders: [],
      cursor,
      isFullSync: false,
    });
  });

  test('needs only the session query when nothing changed', async () => {
    const querySpy = vi.spyOn(server.context.database.$client, 'query');

    await syncOrders(fixture.worker, cursor);

    const queryNames = querySpy.mock.calls.map(([query]) => (query as { name?: string }).name);
    querySpy.mockRestore();
    expect(queryNames.filter(Boolean)).toEqual(['session_user']);
  });

  test('holds only the changed orders', async () => {
    const vehicleId = (await insertVehicle(server, fixture.facility)).id;
    const newOrder = await createOrder(fixture, { vehicleId });

    expect(await syncOrders(fixture.worker, cursor)).toMatchObject({
      isFullSync: false,
      orders: [{ id: newOrder.id }],
    });
  });

  test('holds an order whose flow changed', async () => {
    await createOrder(fixture, { stationId: fixture.detailing.id });

    expect(listIds(await syncOrders(fixture.worker, cursor))).toEqual([order.id]);
  });

  test('holds an order with a new note, at the same version', async () => {
    await addNote();

    expect((await syncOrders(fixture.worker, cursor)).orders).toMatchObject([
      { noteCount: 1, version: order.version },
    ]);
  });

  test('reports a finish to a phone that was away for more than 7 days', async () => {
    await changeStatus(fixture.coordinator, order, 'finish');
    server.clock.advanceTime({ days: 8 });

    expect((await syncOrders(fixture.worker, cursor)).orders).toMatchObject([{ status: 'done' }]);
  });

  test('reports a finish that was queued more than 7 days ago', async () => {
    server.clock.advanceTime({ days: 8 });

    await fixture.coordinator.api.send('PATCH', `/orders/${order.id}`, {
      action: 'finish',
      version: order.version,
      occurredAt: order.startedAt,
    });

    expect((await syncOrders(fixture.worker, cursor)).orders).toMatchObject([{ status: 'done' }]);
  });

  test.each([
    [2_000, false],
    [2_001, true],
  ])('over %i revisions becomes a full sync: %s', async (revisionCount, isFullSync) => {
    await server.context.database
      .update(dealers)
      .set({ revision: Number(cursor) + revisionCount })
      .where(eq(dealers.id, fixture.dealerId));

    expect((await syncOrders(fixture.worker, cursor)).isFullSync).toBe(isFullSync);
  });
});

test('a polling reader misses no change of concurrent writers', async () => {
  // Each write is the last to its vehicle, so no later change can make up for a missed one.
  async function createOrders(): Promise<string[]> {
    const orderIds = [];
    for (let index = 0; index < 8; index++) {
      const vehicleId = (await insertVehicle(server, fixture.facility)).id;
      orderIds.push((await createOrder(fixture, { vehicleId })).id);
    }
    return orderIds;
  }

  const syncedIds: string[] = [];
  let cursor: string | undefined;
  async function pollOnce(): Promise<void> {
    const sync = await syncOrders(fixture.worker, cursor);
    syncedIds.push(...listIds(sync));
    cursor = sync.cursor;
  }

  let isWriting = true;
  const writers = Promise.all(Array.from({ length: 16 }, createOrders)).finally(() => {
    isWriting = false;
  });
  while (isWriting) await pollOnce();
  await pollOnce();

  expect(new Set(syncedIds)).toEqual(new Set((await writers).flat()));
});
