import { insertVehicle } from '@prepline/server/testing/dealerFixture';
import { changeStatus, createOrder } from '@prepline/server/testing/orderFixture';
import { createNote } from '@prepline/server/testing/photoFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { describe, expect, test } from 'vitest';

import { queryKeys } from '@/services/queryKeys';
import { selectIsOffline } from '@/services/state';

import { setMemberships, startScenario } from './support/scenario';
import { waitUntil, type TestPhone } from './support/testPhone';

const server = await startSuiteServer();

async function restartOffline(phone: TestPhone): Promise<void> {
  await phone.services.waitUntilIdle();
  phone.setConnected(false);
  await phone.restartApp();
}

function replaceValues(phone: TestPhone, keyPart: string | RegExp, text: string): void {
  const keys = phone.device.getKeys(':cache:').filter((key) => key.match(keyPart));
  for (const key of keys) phone.device.values.set(key, text);
}

describe('the list', () => {
  test('continues from its stored cursor after a restart', async () => {
    const { phone } = await startScenario(server);
    phone.proxy.requests = [];

    await phone.restartApp();
    await phone.syncAndSave();

    expect(phone.proxy.getRequests('GET /orders')[0]?.url).toContain('since=');
  });

  test('keeps the time of its last sync across a restart', async () => {
    const { phone } = await startScenario(server);
    phone.device.clock.advanceTime({ minutes: 1 });
    await phone.syncAndSave();
    const syncTime = phone.device.clock.getTime();
    phone.device.clock.advanceTime({ hours: 1 });

    await restartOffline(phone);

    expect(phone.services.ordersStore.getState().savedAt).toEqual(syncTime);
  });

  test('loses no change when its rows could not be stored', async () => {
    const { phone, order, coordinator } = await startScenario(server);
    phone.device.refusedKeyPattern = /:list:\d|:detail:/;
    await changeStatus(coordinator, order, 'pause');
    await phone.syncAndSave();
    phone.proxy.injectFault('GET /orders/:id', 'lost_request');

    await phone.restartApp();
    await phone.services.syncOrders();

    expect(phone.getOrder(order).status).toBe('paused');
  });

  test('is fetched in full when a part of it is unreadable', async () => {
    const { phone, order } = await startScenario(server);
    phone.killApp();
    replaceValues(phone, /:list:\d/, '{"formatVer');

    await phone.launchApp();
    await phone.syncAndSave();

    expect(phone.getOrderIds()).toEqual([order.id]);
  });

  test('drops an order 7 days after it was closed, also offline', async () => {
    const { phone } = await startScenario(server, { status: 'done' });
    phone.device.clock.advanceTime({ days: 7, minutes: 1 });

    await restartOffline(phone);

    expect(phone.getOrderIds()).toEqual([]);
  });

  test('gets its closed orders back when a clock that was ahead is corrected', async () => {
    const { phone, order } = await startScenario(server, { status: 'done' });
    phone.device.clock.advanceTime({ years: 1 });
    await phone.syncAndSave();

    phone.device.clock.resetTime();
    await phone.services.syncOrders();

    expect(phone.getOrderIds()).toEqual([order.id]);
  });

  test('keeps the identity of an order that a sync did not change', async () => {
    const { phone, order, fixture, facility } = await startScenario(server);
    const shownOrder = phone.getOrder(order);
    await createOrder(fixture, { vehicleId: (await insertVehicle(server, facility)).id });

    await phone.syncAndSave();

    expect(phone.getOrder(order)).toBe(shownOrder);
  });

  test('counts as offline while the server is unreachable', async () => {
    const { phone } = await startScenario(server);
    phone.proxy.isReachable = false;

    await phone.services.syncOrders();

    expect(selectIsOffline(phone.services.connectionStore.getState())).toBe(true);
  });
});

describe('after a membership is removed', () => {
  test('a full sync drops the order and its cached detail', async () => {
    const { phone, order, fixture, worker } = await startScenario(server);
    await setMemberships(fixture, worker, []);

    await phone.syncAndSave();
    await restartOffline(phone);

    expect(phone.getDetail(order)).toBeNull();
  });

  test('a refused detail drops the order from the list', async () => {
    const { phone, order, fixture, worker } = await startScenario(server);
    await setMemberships(fixture, worker, []);

    phone.services.watchDetail(order.id);

    await expect.poll(() => phone.getOrderIds()).toEqual([]);
  });

  test('a late response to a change does not bring the order back', async () => {
    const { phone, order, fixture, worker } = await startScenario(server);
    const hold = phone.proxy.holdResponses('PATCH /orders/:id');
    await phone.changeStatus(order, 'pause');
    await hold.reached;
    await setMemberships(fixture, worker, []);
    await phone.services.syncOrders();

    hold.release();
    await phone.drainOutbox();

    expect(phone.getOrderIds()).toEqual([]);
  });

  test('an open detail becomes read-only if the vehicle stays visible', async () => {
    const { phone, order, fixture, worker, detailing } = await startScenario(server);
    await createOrder(fixture, { stationId: detailing.id });
    phone.services.watchDetail(order.id);
    await setMemberships(fixture, worker, [detailing.id]);

    await phone.syncAndSave();

    await expect.poll(() => phone.getDetail(order)?.isReadOnly).toBe(true);
  });
});

describe('details', () => {
  test('an order that was never opened opens offline', async () => {
    const { phone, order, coordinator } = await startScenario(server);
    await createNote(coordinator, order, { text: 'Keys at reception' });
    await phone.syncAndSave();

    await restartOffline(phone);

    expect(phone.getDetail(order)?.notes).toMatchObject([{ text: 'Keys at reception' }]);
  });

  test('an order without a cached detail opens offline with its row', async () => {
    const { phone, order } = await startScenario(server, { status: 'done' });

    await restartOffline(phone);

    expect(phone.getDetail(order)).toMatchObject({ isPartial: true, order: { status: 'done' } });
  });

  test.each(['not JSON', '{"formatVersion":0,"value":{}}'])(
    'a detail stored as %s is fetched again',
    async (text) => {
      const { phone, order } = await startScenario(server);
      phone.killApp();
      replaceValues(phone, ':detail:', text);

      await phone.launchApp();
      await phone.syncAndSave();

      expect(phone.getDetail(order)?.isPartial).toBe(false);
    },
  );

  test('the error of a detail that was opened offline clears on reconnect', async () => {
    const { phone, order } = await startScenario(server);
    const hasError = () => phone.services.ordersStore.getState().detailErrors.has(order.id);
    phone.setConnected(false);
    phone.services.watchDetail(order.id);
    await waitUntil(hasError);

    phone.setConnected(true);

    await expect.poll(hasError).toBe(false);
  });

  test('a change prefetches only the detail that changed', async () => {
    const { phone, order, fixture, facility, coordinator } = await startScenario(server);
    await createOrder(fixture, { vehicleId: (await insertVehicle(server, facility)).id });
    await phone.syncAndSave();
    phone.proxy.requests = [];

    await createNote(coordinator, order);
    await phone.syncAndSave();

    const urls = phone.proxy.getRequests('GET /orders/:id').map(({ url }) => url);
    expect(urls).toEqual([`/orders/${order.id}`]);
  });

  test('the prefetch waits while the outbox is sending', async () => {
    const { phone, order, fixture } = await startScenario(server);
    const hold = phone.proxy.holdRequests('POST /photos');
    await phone.addPhoto(order);
    await hold.reached;
    await createOrder(fixture);
    phone.proxy.requests = [];

    await phone.services.syncOrders();
    await phone.services.syncOrders();

    expect(phone.proxy.getRequests('GET /orders/:id')).toEqual([]);
  });
});

describe('queries', () => {
  test('facilities are readable offline without having been opened', async () => {
    const { phone } = await startScenario(server);
    await waitUntil(() => phone.services.queryClient.getQueryData(queryKeys.facilities));

    await restartOffline(phone);

    expect(phone.services.queryClient.getQueryData(queryKeys.facilities)).toMatchObject({
      facilities: [{ name: 'North site' }],
    });
  });

  test('only the first page of notices is stored', async () => {
    const { phone } = await startScenario(server);
    const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };
    phone.services.queryClient.setQueryData(queryKeys.notices, data);

    await restartOffline(phone);

    expect(phone.services.queryClient.getQueryData(queryKeys.notices)).toEqual({
      pages: ['first'],
      pageParams: [null],
    });
  });

  test('a query offline fails with a network error', async () => {
    const { phone } = await startScenario(server);
    const { queryClient, api } = phone.services;
    phone.setConnected(false);

    const notices = queryClient.fetchQuery({
      queryKey: queryKeys.notices,
      queryFn: () => api.notices.listNotices(),
    });

    await expect(notices).rejects.toMatchObject({ code: 'network' });
  });
});
