import { changeStatus, createOrder } from '@prepline/server/testing/orderFixture';
import { createNote } from '@prepline/server/testing/photoFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { QueryObserver, type QueryKey } from '@tanstack/react-query';
import { once } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { queryKeys } from '@/services/queryKeys';
import { POLL_INTERVAL_MS } from '@/services/sync/syncScheduler';

import { startScenario, type Scenario } from './support/scenario';
import { waitUntil, type TestPhone } from './support/testPhone';

const server = await startSuiteServer();

/** Replaces `setInterval`, so that the phone polls only when the test advances the timers. */
function controlPolling(): void {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}

async function startLiveScenario(): Promise<Scenario> {
  controlPolling();
  const scenario = await startScenario(server, undefined, { hasLiveUpdates: true });

  await waitUntil(() => scenario.phone.device.hasLiveMessage);
  await scenario.phone.syncAndSave();
  return scenario;
}

/** Mounts a query as a screen would, and resolves to its fetch function after the first fetch. */
async function observeQuery(phone: TestPhone, queryKey: QueryKey) {
  const queryFn = vi.fn(async () => 'data');
  const observer = new QueryObserver(phone.services.queryClient, { queryKey, queryFn });

  onTestFinished(observer.subscribe(() => undefined));
  await waitUntil(() => observer.getCurrentResult().isSuccess);
  return queryFn;
}

describe('with the socket connected', () => {
  test("a colleague's change reaches the list", async () => {
    const { phone, order, coordinator } = await startLiveScenario();

    await changeStatus(coordinator, order, 'pause');

    await expect.poll(() => phone.getOrder(order).status).toBe('paused');
  });

  test("a colleague's note reaches an open read-only order", async () => {
    const { phone, fixture, detailing, detailer } = await startLiveScenario();
    const sibling = await createOrder(fixture, { stationId: detailing.id });
    phone.services.watchDetail(sibling.id);
    await waitUntil(() => phone.getDetail(sibling));

    await createNote(detailer, sibling);

    await expect.poll(() => phone.getDetail(sibling)?.notes).toHaveLength(1);
  });

  test('a change refetches the queries on screen, except Insights', async () => {
    const { phone, order, coordinator } = await startLiveScenario();
    const insightsKey = queryKeys.getInsightsKey({ days: 7, timeZone: 'UTC' });
    const fetchInsights = await observeQuery(phone, insightsKey);
    const fetchBoard = await observeQuery(phone, queryKeys.getBoardKey(null));

    await changeStatus(coordinator, order, 'pause');

    await waitUntil(() => fetchBoard.mock.calls.length > 1);
    expect(fetchInsights).toHaveBeenCalledTimes(1);
  });

  test('the phone does not poll', async () => {
    const { phone } = await startLiveScenario();
    phone.proxy.requests = [];

    vi.advanceTimersByTime(3 * POLL_INTERVAL_MS);
    await phone.services.waitUntilIdle();

    expect(phone.proxy.getRequests('GET /orders')).toEqual([]);
  });

  test('the access token is renewed without a request', async () => {
    const { phone } = await startLiveScenario();
    phone.device.clock.advanceTime({ minutes: 13 });

    vi.advanceTimersByTime(POLL_INTERVAL_MS);

    await expect.poll(() => phone.proxy.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a change made while the socket was broken arrives after it reconnects', async () => {
    const { phone, order, coordinator } = await startLiveScenario();

    phone.device.sockets[0]!.terminate();
    await changeStatus(coordinator, order, 'pause');

    await expect.poll(() => phone.getOrder(order).status).toBe('paused');
  });

  test('a removed member is signed out', async () => {
    const { phone, worker, coordinator } = await startLiveScenario();

    await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

    await expect.poll(() => phone.services.sessionStore.getState().status).toBe('signed_out');
  });

  test.each<[string, (phone: TestPhone) => unknown]>([
    ['at sign-out', (phone) => phone.services.session.signOut()],
    ['in the background', (phone) => phone.device.isForeground.setValue(false)],
  ])('the socket closes %s', async (_name, leaveApp) => {
    const { phone } = await startLiveScenario();
    const closed = once(phone.device.sockets[0]!, 'close');

    await leaveApp(phone);
    await closed;

    expect(phone.device.sockets.map(({ readyState }) => readyState)).toEqual([WebSocket.CLOSED]);
  });
});

describe('without the socket', () => {
  test.each<[string, (phone: TestPhone) => unknown]>([
    ['the next poll', () => vi.advanceTimersByTime(POLL_INTERVAL_MS)],
    ['a return to the foreground', (phone) => phone.device.isForeground.setValue(true)],
    ['a reconnect', (phone) => phone.setConnected(true)],
  ])("%s fetches a colleague's change", async (_name, triggerSync) => {
    controlPolling();
    const { phone, order, coordinator } = await startScenario(server);
    await changeStatus(coordinator, order, 'pause');

    triggerSync(phone);

    await expect.poll(() => phone.getOrder(order).status).toBe('paused');
  });

  test('the next poll corrects a wrong report of no connection', async () => {
    controlPolling();
    const { phone, order } = await startScenario(server);
    phone.device.isConnected.setValue(false);
    await phone.addNote(order);

    phone.device.isConnected.value = true;
    vi.advanceTimersByTime(POLL_INTERVAL_MS);

    await expect.poll(() => phone.getUnsentItems()).toEqual([]);
  });

  test('a burst of sync requests during one sync causes one more', async () => {
    controlPolling();
    const { phone } = await startScenario(server);
    const hold = phone.proxy.holdResponses('GET /orders');
    phone.proxy.requests = [];
    void phone.services.syncOrders();
    await hold.reached;

    const syncs = Array.from({ length: 20 }, phone.services.syncOrders);
    hold.release();
    await Promise.all(syncs);

    expect(phone.proxy.getRequests('GET /orders')).toHaveLength(2);
  });
});
