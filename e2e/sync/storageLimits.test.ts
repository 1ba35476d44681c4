import type { Order } from '@prepline/contract';
import { createDealerFixture, insertVehicle } from '@prepline/server/testing/dealerFixture';
import { createOrder, getOrderDetail } from '@prepline/server/testing/orderFixture';
import { createNote } from '@prepline/server/testing/photoFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { sortOrdersByGroup } from '@/lib/orderList';

import { startScenario } from './support/scenario';
import { TestPhone } from './support/testPhone';

const server = await startSuiteServer();
const CACHE_LIMIT_BYTES = 3_000_000;

describe('300 orders with five 2,000-character notes each, after a restart offline', () => {
  const phone = new TestPhone(server);
  let sortedOrders: Order[];

  beforeAll(async () => {
    const fixture = await createDealerFixture(server);
    const orders: Order[] = [];

    while (orders.length < 300) {
      const vehicle = await insertVehicle(server, fixture.facility);
      const order = await createOrder(fixture, { vehicleId: vehicle.id });
      const addNote = () => createNote(fixture.worker, order, { text: 'å'.repeat(2_000) });

      await Promise.all(Array.from({ length: 5 }, addNote));
      orders.push(order);
    }
    sortedOrders = sortOrdersByGroup(orders);

    await phone.proxy.start();
    await phone.launchApp();
    await phone.signIn(fixture.worker);
    phone.setConnected(false);
    await phone.restartApp();
  }, 300_000);

  afterAll(() => phone.shutDown());

  test('the whole list is shown', () => {
    expect(phone.getOrderIds()).toHaveLength(300);
  });

  test('the cache is under 3 MB', () => {
    expect(phone.device.getUsedBytes(':cache:')).toBeLessThan(CACHE_LIMIT_BYTES);
  });

  test('the details of the first 200 open orders were prefetched, in group order', () => {
    const urls = phone.proxy.getRequests('GET /orders/:id').map(({ url }) => url);

    expect(urls).toEqual(sortedOrders.slice(0, 200).map(({ id }) => `/orders/${id}`));
  });

  test('the budget is filled with the details of the first orders, one key each', () => {
    const storedIds = phone.device.getKeys(':detail:').map((key) => key.split(':').at(-1));
    const firstIds = sortedOrders.slice(0, storedIds.length).map(({ id }) => id);

    expect(phone.device.getUsedBytes(':cache:')).toBeGreaterThan(0.9 * CACHE_LIMIT_BYTES);
    expect(storedIds.sort()).toEqual(firstIds.sort());
  });

  test('a note can be queued', async () => {
    await phone.addNote(sortedOrders[299]!, 'x'.repeat(2_000));

    expect(phone.getUnsentItems()).toHaveLength(1);
  });
});

describe('a list of 2,000 orders', () => {
  async function syncOrders(phone: TestPhone, orders: Order[], isFullSync: boolean) {
    const body = JSON.stringify({ orders, cursor: 'cursor', isFullSync });

    phone.proxy.injectFault('GET /orders', { status: 200, body }, 1);
    await phone.syncAndSave();
  }

  /** The copies are closed, so that no detail is prefetched for them. */
  async function startWithCopies(changes: Partial<Order> = {}) {
    const { phone, order } = await startScenario(server, { status: 'done' });
    const orders = Array.from({ length: 2_000 }, () => ({
      ...order,
      ...changes,
      id: randomUUID(),
    }));

    await syncOrders(phone, orders, true);
    return { phone, orders };
  }

  test('is shown in full after a restart offline', async () => {
    const { phone } = await startWithCopies();

    phone.setConnected(false);
    await phone.restartApp();

    expect(phone.getOrderIds()).toHaveLength(2_000);
  });

  test('stores one changed order by rewriting one shard and then the cursor', async () => {
    const { phone, orders } = await startWithCopies();
    phone.device.writtenKeys = [];

    await syncOrders(phone, [{ ...orders[0]!, revision: 1_000 }], false);

    const names = phone.device.writtenKeys.map((key) => key.split(':').at(-1));
    expect([...new Set(names)]).toEqual([expect.stringMatching(/^\d+$/), 'manifest']);
  });

  test('keeps the cache under 3 MB when its orders alone exceed that', async () => {
    const { phone } = await startWithCopies({ description: 'å'.repeat(500) });

    expect(phone.device.getUsedBytes(':cache:')).toBeLessThan(CACHE_LIMIT_BYTES);
  });

  test('is fetched in full at launch when it was stored in part', async () => {
    const { phone } = await startWithCopies({ description: 'å'.repeat(500) });
    phone.proxy.requests = [];

    await phone.restartApp();
    await phone.syncAndSave();

    expect(phone.proxy.getRequests('GET /orders')[0]?.url).toBe('/orders');
  });
});

describe('when storage is full', () => {
  test('the cache is evicted so that a note is stored', async () => {
    const { phone, order } = await startScenario(server);
    phone.setConnected(false);
    phone.device.capacityBytes = phone.device.getUsedBytes();

    await phone.addNote(order);

    expect(phone.device.getKeys(':outbox:')).toHaveLength(1);
    expect(phone.device.getKeys(':detail:')).toEqual([]);
  });

  test('a note that cannot be stored is rejected, and never shown as pending', async () => {
    const { phone, order } = await startScenario(server);
    phone.device.capacityBytes = 0;

    await expect(phone.addNote(order)).rejects.toMatchObject({ code: 'storage_full' });

    expect(phone.getDetail(order)?.notes).toEqual([]);
  });

  test('a note whose photo cannot be stored is rolled back, and keeps its file', async () => {
    const { phone, order } = await startScenario(server);
    const photoId = phone.createPhotoFile();
    const note = { id: randomUUID(), text: 'Dent', photoIds: [photoId] };
    phone.device.refusedKeyPattern = new RegExp(photoId);

    await expect(phone.services.orderCommands.addNote(order, note)).rejects.toThrow();

    expect(phone.device.getKeys(':outbox:')).toEqual([]);
    expect(phone.device.photos.has(photoId)).toBe(true);
  });

  test('items that are already queued are still sent', async () => {
    const { phone, order, worker } = await startScenario(server);
    phone.setConnected(false);
    await phone.changeStatus(order, 'pause', 'resume', 'finish');

    phone.device.refusedKeyPattern = /./;
    phone.setConnected(true);
    await phone.drainOutbox();

    expect((await getOrderDetail(worker, order)).order.status).toBe('done');
  });
});
