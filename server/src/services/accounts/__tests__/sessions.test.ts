import type { TokenPair } from '@prepline/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { ApiClient } from '../../../../testing/apiClient';
import { createDealerFixture } from '../../../../testing/dealerFixture';
import { insertWorker, signInByCode } from '../../../../testing/signInFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { refreshTokens } from '../../../models/refreshTokens';

const server = await startSuiteServer();
const api = new ApiClient(server);

async function startSession() {
  return signInByCode(server, (await insertWorker(server)).email);
}

function refreshSession({ refreshToken }: TokenPair) {
  return api.send<TokenPair>('POST', '/auth/refresh', { refreshToken });
}

async function getRefreshStatus({ refreshToken }: TokenPair) {
  return (await api.request('POST', '/auth/refresh', { refreshToken })).status;
}

async function getAccessStatus({ token }: TokenPair) {
  return (await api.request('GET', '/me', undefined, { authorization: `Bearer ${token}` })).status;
}

function signOut({ refreshToken }: Pick<TokenPair, 'refreshToken'>) {
  return api.request('POST', '/auth/sign-out', { refreshToken });
}

test.each([
  { seconds: 899, expectedStatus: 200 },
  { seconds: 900, expectedStatus: 401 },
])('an access token $seconds s old gets $expectedStatus', async ({ seconds, expectedStatus }) => {
  server.clock.setTime(new Date());
  const session = await startSession();

  server.clock.advanceTime({ seconds });

  expect(await getAccessStatus(session)).toBe(expectedStatus);
});

test('a refresh replaces an expired access token', async () => {
  const session = await startSession();
  server.clock.advanceTime({ hours: 1 });

  expect(await getAccessStatus(await refreshSession(session))).toBe(200);
});

test('a refresh rotates the refresh token', async () => {
  const session = await startSession();

  expect((await refreshSession(session)).refreshToken).not.toBe(session.refreshToken);
});

test('a refresh token is stored as a hash', async () => {
  const { refreshToken, api: sessionApi } = await startSession();

  const rows = await server.context.database
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.sessionId, sessionApi.sessionId!));

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(refreshToken);
});

test('a token stays valid when the response with its successor is lost', async () => {
  const session = await startSession();

  await refreshSession(session);

  expect(await getRefreshStatus(session)).toBe(200);
});

test.each([0, 1, 2])('successor %i of three parallel refreshes is valid', async (index) => {
  const session = await startSession();

  const successors = await Promise.all([0, 1, 2].map(() => refreshSession(session)));

  expect(await getRefreshStatus(successors[index]!)).toBe(200);
});

test('using a successor invalidates its predecessor', async () => {
  const session = await startSession();

  await refreshSession(await refreshSession(session));

  expect(await getRefreshStatus(session)).toBe(401);
});

test('of two successors used in parallel, only one is accepted', async () => {
  const session = await startSession();
  const successors = [await refreshSession(session), await refreshSession(session)];

  const statuses = await Promise.all(successors.map(getRefreshStatus));

  expect(statuses.sort()).toEqual([200, 401]);
});

test('a late request with a replaced token leaves the session intact', async () => {
  const session = await startSession();
  const latestTokens = await refreshSession(await refreshSession(session));

  await getRefreshStatus(session);

  expect(await getRefreshStatus(latestTokens)).toBe(200);
});

test('a session ends after 90 days without a refresh', async () => {
  const session = await startSession();

  server.clock.advanceTime({ days: 90 });

  expect(await getRefreshStatus(session)).toBe(401);
});

test('a refresh extends the session', async () => {
  const session = await startSession();
  server.clock.advanceTime({ days: 89 });
  const tokens = await refreshSession(session);

  server.clock.advanceTime({ days: 89 });

  expect(await getRefreshStatus(tokens)).toBe(200);
});

test('sign-out invalidates both tokens at once', async () => {
  const session = await startSession();

  await signOut(session);

  expect([await getAccessStatus(session), await getRefreshStatus(session)]).toEqual([401, 401]);
});

test('sign-out accepts a token whose successor is unused', async () => {
  const session = await startSession();
  const successor = await refreshSession(session);

  await signOut(session);

  expect(await getRefreshStatus(successor)).toBe(401);
});

test("sign-out leaves the user's other sessions intact", async () => {
  const { email, api: otherSessionApi } = await insertWorker(server);

  await signOut(await signInByCode(server, email));

  expect((await otherSessionApi.request('GET', '/me')).status).toBe(200);
});

test('sign-out with an unknown token is a 204', async () => {
  expect((await signOut({ refreshToken: 'unknown' })).status).toBe(204);
});

test('removing a member invalidates both tokens at once', async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  const session = await signInByCode(server, worker.email);

  await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

  expect([await getAccessStatus(session), await getRefreshStatus(session)]).toEqual([401, 401]);
});
