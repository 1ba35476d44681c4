import { LIVE_UNAUTHORIZED_CLOSE_CODE } from '@prepline/contract';
import { sql } from 'drizzle-orm';
import { EventEmitter } from 'node:events';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import type { WebSocket } from 'ws';

import { createDealerFixture, type TestUser } from '../../../../testing/dealerFixture';
import { connectLiveClient, LiveClient } from '../../../../testing/liveClient';
import { createOrder } from '../../../../testing/orderFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { startTestServer } from '../../../../testing/testServer';
import { AUTHENTICATION_TIMEOUT_MS, LiveHub } from '../liveHub';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = await startSuiteServer();

function connectUser(user: TestUser, { url, context } = server): Promise<LiveClient> {
  return connectLiveClient(url, context.accessTokens.signToken(user.api.sessionId!));
}

function waitForChange(client: LiveClient): Promise<void> {
  return expect.poll(() => client.countChanges()).toBeGreaterThan(0);
}

describe('authentication', () => {
  test('a valid token is answered with ready', async () => {
    const { worker } = await createDealerFixture(server);

    expect((await connectUser(worker)).messageTypes).toEqual(['ready']);
  });

  test('an invalid token closes the socket as unauthorized', async () => {
    const client = new LiveClient(server.url, 'not a token');

    expect(await client.closeCode).toBe(LIVE_UNAUTHORIZED_CLOSE_CODE);
  });

  test('an oversized message closes the socket', async () => {
    const client = new LiveClient(server.url, 'x'.repeat(2_000));

    expect(await client.closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });

  test('a socket that sends no token is closed after the timeout', () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const socket = Object.assign(new EventEmitter(), { close: vi.fn() });
    new LiveHub(server.context).acceptSocket(socket as unknown as WebSocket);

    vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

    expect(socket.close).toHaveBeenCalledOnce();
  });

  test('removing the member closes their socket as unauthorized', async () => {
    const { coordinator, worker } = await createDealerFixture(server);
    const client = await connectUser(worker);

    await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

    expect(await client.closeCode).toBe(LIVE_UNAUTHORIZED_CLOSE_CODE);
  });
});

describe('the audience of a workshop order', () => {
  test.each(['coordinator', 'worker'] as const)('includes the %s', async (role) => {
    const fixture = await createDealerFixture(server);
    const client = await connectUser(fixture[role]);

    await createOrder(fixture);

    await expect.poll(() => client.messageTypes).toEqual(['ready', 'changed']);
  });

  test('includes the members of other stations with an order on the vehicle', async () => {
    const fixture = await createDealerFixture(server);
    const coordinatorClient = await connectUser(fixture.coordinator);
    await createOrder(fixture, { stationId: fixture.detailing.id });
    await waitForChange(coordinatorClient);
    const client = await connectUser(fixture.detailer);

    await createOrder(fixture);

    await expect.poll(() => client.countChanges()).toBe(1);
  });

  test('excludes other workers and other dealers', async () => {
    const fixture = await createDealerFixture(server);
    const other = await createDealerFixture(server);
    const excluded = [await connectUser(fixture.detailer), await connectUser(other.coordinator)];
    const included = await connectUser(fixture.worker);

    await createOrder(fixture);
    await waitForChange(included);
    for (const client of excluded) await client.flushMessages();

    expect(excluded.map((client) => client.countChanges())).toEqual([0, 0]);
  });

  test('includes a worker who joined the workshop after connecting', async () => {
    const fixture = await createDealerFixture(server);
    const client = await connectUser(fixture.detailer);
    await fixture.coordinator.api.send('PATCH', `/admin/members/${fixture.detailer.id}`, {
      stationIds: [fixture.workshop.id],
    });

    // The membership change itself sends up to two messages.
    await expect
      .poll(async () => {
        await createOrder(fixture);
        return client.countChanges();
      })
      .toBeGreaterThan(2);
  });
});

test('every socket is told to sync after the LISTEN connection was lost', async () => {
  const { worker } = await createDealerFixture(server);
  const client = await connectUser(worker);

  await server.context.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen prepline_live'`);

  await expect.poll(() => client.countChanges()).toBe(1);
});

test('shutting the server down closes its sockets', async () => {
  const ownServer = await startTestServer();
  const { worker } = await createDealerFixture(ownServer);
  const { socket } = await connectUser(worker, ownServer);

  await ownServer.stop();

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});
