import { like } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';

import { ApiClient } from '../../../../testing/apiClient';
import { insertWorker, setTestPassword, TEST_PASSWORD } from '../../../../testing/signInFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { createServer } from '../../../createServer';
import { rateLimits } from '../../../models/rateLimits';

const server = await startSuiteServer();
const api = new ApiClient(server);

function requestCode(email: string) {
  return api.request('POST', '/auth/code/request', { email });
}

function signIn(email: string, password: string) {
  return api.request('POST', '/auth/password', { email, password });
}

function refreshFrom(remoteAddress: string, headers = {}) {
  const payload = { refreshToken: 'unknown' };
  return server.app
    .inject({ method: 'POST', url: '/auth/refresh', payload, remoteAddress, headers })
    .then(({ statusCode }) => ({ status: statusCode }));
}

/** Sends the requests in parallel, and resolves to the number of responses with each status. */
async function countStatuses(
  count: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  const counts: Record<number, number> = {};

  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('an address gets 5 codes', async () => {
  const { email } = await insertWorker(server);

  expect(await countStatuses(8, () => requestCode(email))).toEqual({ 204: 5, 429: 3 });
});

test('an unknown address has the same code limit', async () => {
  expect(await countStatuses(8, () => requestCode('nobody@example.com'))).toEqual({
    204: 5,
    429: 3,
  });
});

test('Retry-After gives the seconds left in the window', async () => {
  const email = `${randomUUID()}@example.com`;
  server.clock.setTime(new Date());
  await countStatuses(5, () => requestCode(email));

  server.clock.advanceTime({ minutes: 14 });

  expect(await requestCode(email)).toMatchObject({
    body: { code: 'rate_limited' },
    headers: { 'retry-after': '60' },
  });
});

test('the limit resets after 15 minutes', async () => {
  const email = `${randomUUID()}@example.com`;
  await countStatuses(6, () => requestCode(email));

  server.clock.advanceTime({ minutes: 15 });

  expect(await countStatuses(6, () => requestCode(email))).toEqual({ 204: 5, 429: 1 });
});

test('a limit holds across servers', async () => {
  const secondServer = await createServer(server.context.config, server.context);
  onTestFinished(() => secondServer.app.close());
  const email = `${randomUUID()}@example.com`;
  await countStatuses(5, () => requestCode(email));

  const response = await new ApiClient(secondServer).request('POST', '/auth/code/request', {
    email,
  });

  expect(response.status).toBe(429);
});

test('an address gets 10 wrong passwords', async () => {
  const { email } = await insertWorker(server);

  expect(await countStatuses(14, () => signIn(email, 'wrong'))).toEqual({ 401: 10, 429: 4 });
});

test('the correct password is refused once the limit is reached', async () => {
  const { email } = await insertWorker(server);
  await setTestPassword(server, email);

  await countStatuses(10, () => signIn(email, 'wrong'));

  expect((await signIn(email, TEST_PASSWORD)).status).toBe(429);
});

test('correct passwords do not count', async () => {
  const { email } = await insertWorker(server);
  await setTestPassword(server, email);

  await countStatuses(10, () => signIn(email, TEST_PASSWORD));

  expect((await signIn(email, TEST_PASSWORD)).status).toBe(200);
});

test('a session gets 10 wrong current passwords', async () => {
  const worker = await insertWorker(server);
  const payload = { password: TEST_PASSWORD, currentPassword: 'wrong' };

  const counts = await countStatuses(12, () => worker.api.request('PUT', '/me/password', payload));

  expect(counts).toEqual({ 403: 10, 429: 2 });
});

test('an IP address gets 1,000 requests a minute, whatever X-Forwarded-For it sends', async () => {
  server.clock.setTime(new Date());
  const sendRequest = (index: number) =>
    refreshFrom('192.0.2.1', { 'x-forwarded-for': `198.51.100.${index}` });
  for (let batchIndex = 0; batchIndex < 9; batchIndex++) await countStatuses(100, sendRequest);

  expect(await countStatuses(101, sendRequest)).toEqual({ 401: 100, 429: 1 });
}, 90_000);

test.each([
  { clientIps: ['203.0.113.1', '203.0.113.2'], pattern: '%:203.0.113.%', expectedCounts: [1, 1] },
  { clientIps: ['2001:db8::1', '2001:db8::2'], pattern: '%:2001:db8:%', expectedCounts: [2] },
])(
  'behind a trusted proxy, requests from $clientIps count as $expectedCounts',
  async ({ clientIps, pattern, expectedCounts }) => {
    const config = { ...server.context.config, trustedProxies: ['loopback'] };
    const proxiedServer = await createServer(config, server.context);
    onTestFinished(() => proxiedServer.app.close());

    for (const clientIp of clientIps) {
      const headers = { 'x-forwarded-for': clientIp };
      await new ApiClient(proxiedServer).request('POST', '/auth/refresh', {}, headers);
    }

    const rows = await server.context.database
      .select()
      .from(rateLimits)
      .where(like(rateLimits.key, pattern));
    expect(rows.map(({ attemptCount }) => attemptCount)).toEqual(expectedCounts);
  },
);
