import { createOrder, getOrderDetail } from '@prepline/server/testing/orderFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';

import { queryKeys } from '@/services/queryKeys';
import { getUserStorageKey } from '@/services/storageKeys';

import { startScenario } from './support/scenario';
import { waitUntil } from './support/testPhone';

const server = await startSuiteServer();

describe('sign-out', () => {
  test('clears the cached orders, queries and images', async () => {
    const { phone } = await startScenario(server);
    await waitUntil(() => phone.services.queryClient.getQueryData(queryKeys.facilities));

    await phone.services.session.signOut();

    expect([...phone.device.values.keys()]).toEqual([]);
    expect(phone.getOrderIds()).toEqual([]);
    expect(phone.services.queryClient.getQueryData(queryKeys.facilities)).toBeUndefined();
    expect(phone.device.imageCacheClearCount).toBe(1);
  });

  test.each(['draft', 'preference'] as const)('keeps the %s scope', async (scope) => {
    const { phone, worker } = await startScenario(server);
    const key = getUserStorageKey(worker.id, scope, 'example');
    phone.device.values.set(key, 'text');

    await phone.services.session.signOut();

    expect(phone.device.values.get(key)).toBe('text');
  });

  test('is not reported as an expired session', async () => {
    const { phone } = await startScenario(server);

    await phone.services.session.signOut();

    expect(phone.services.sessionStore.getState().hasExpired).toBe(false);
  });

  test('aborts a request in flight', async () => {
    const { phone } = await startScenario(server);
    const hold = phone.proxy.holdResponses('GET /notices');
    const request = phone.services.api.notices.listNotices().catch((error: unknown) => error);
    await hold.reached;

    await phone.services.session.signOut();

    expect(await request).toMatchObject({ code: 'session_ended' });
  });

  test('during a token refresh leaves no token behind', async () => {
    const { phone } = await startScenario(server);
    server.clock.advanceTime({ minutes: 16 });
    const hold = phone.proxy.holdResponses('POST /auth/refresh');
    void phone.services.syncOrders();
    await hold.reached;

    await phone.services.session.signOut();
    hold.release();
    await phone.restartApp();

    expect(phone.device.refreshToken).toBeNull();
  });

  test('reaches the server when the keychain cannot store it as pending', async () => {
    const { phone } = await startScenario(server);
    const { tokenStore } = phone.services.adapters;
    vi.spyOn(tokenStore, 'writePendingSignOuts').mockRejectedValue(new Error('The disk is full'));

    await phone.services.session.signOut();

    await expect.poll(() => phone.proxy.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  test('made offline reaches the server on reconnect, with nobody signed in', async () => {
    const { phone, worker } = await startScenario(server);
    const { refreshToken } = phone.device;
    phone.setConnected(false);
    await phone.services.session.signOut();
    await phone.restartApp();

    phone.setConnected(true);
    await waitUntil(() => phone.device.pendingSignOuts.length === 0);

    expect((await worker.api.request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  });
});

describe('a colleague on the same phone', () => {
  test("never receives the previous user's late response", async () => {
    const { phone, fixture, detailer } = await startScenario(server);
    await createOrder(fixture);
    const hold = phone.proxy.holdResponses('GET /orders');
    void phone.services.syncOrders();
    await hold.reached;

    await phone.services.session.signOut();
    hold.release();
    await phone.signIn(detailer);

    expect(phone.getOrderIds()).toEqual([]);
  });

  test("neither sees nor sends the previous user's photo", async () => {
    const { phone, order, coordinator } = await startScenario(server);
    phone.setConnected(false);
    await phone.addPhoto(order);
    await phone.services.session.signOut();

    phone.setConnected(true);
    await phone.signIn(coordinator);
    await phone.drainOutbox();

    expect(phone.getDetail(order)?.photos).toEqual([]);
    expect(phone.proxy.getRequests('POST /photos')).toEqual([]);
  });

  test('leaves that photo to upload under its author, who returns', async () => {
    const { phone, order, coordinator, worker } = await startScenario(server);
    phone.setConnected(false);
    await phone.addPhoto(order);
    await phone.services.session.signOut();
    phone.setConnected(true);
    await phone.signIn(coordinator);
    await phone.services.session.signOut();

    await phone.signIn(worker);
    await phone.drainOutbox();

    expect((await getOrderDetail(worker, order)).photos).toMatchObject([{ authorId: worker.id }]);
  });

  test('keeps the push token of a user whose offline sign-out arrives later', async () => {
    const { phone, fixture, detailing, detailer } = await startScenario(server);
    const pushToken = { token: randomUUID(), platform: 'ios' } as const;
    await phone.services.api.me.registerPushToken(pushToken);
    phone.proxy.injectFault('POST /auth/sign-out', 'lost_request');
    await phone.services.session.signOut();
    await phone.signIn(detailer);
    await phone.services.api.me.registerPushToken(pushToken);

    phone.proxy.clearFaults();
    phone.setConnected(true);
    await waitUntil(() => phone.device.pendingSignOuts.length === 0);
    await createOrder(fixture, { description: 'For the previous user' });
    const order = await createOrder(fixture, { stationId: detailing.id });

    await expect
      .poll(() => server.sentPushes.filter(({ token }) => token === pushToken.token))
      .toMatchObject([{ data: { orderId: order.id } }]);
  });
});

describe('a sign-out that could not remove the stored user', () => {
  test("never lets that user's note be sent with the next user's token", async () => {
    const { phone, order, worker, coordinator } = await startScenario(server);
    phone.setConnected(false);
    await phone.addNote(order);
    const storedUser = phone.device.values.get('session:user')!;
    await phone.services.session.signOut();
    phone.device.values.set('session:user', storedUser);
    phone.device.refusedKeyPattern = /^session:user$/;
    phone.setConnected(true);

    await Promise.allSettled([phone.signIn(coordinator)]);
    await phone.restartApp();
    await phone.drainOutbox();

    expect((await getOrderDetail(worker, order)).notes).toEqual([]);
  });
});
