import type { ErrorBody } from '@prepline/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { ApiClient } from '../../../../testing/apiClient';
import { createDealerFixture, insertSession } from '../../../../testing/dealerFixture';
import {
  insertWorker,
  setTestPassword,
  signInByCode,
  TEST_PASSWORD,
} from '../../../../testing/signInFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { accounts } from '../../../models/users';

const NEW_PASSWORD = 'a different password';

const server = await startSuiteServer();

function signIn(email: string, password: string) {
  return new ApiClient(server).request<ErrorBody>('POST', '/auth/password', { email, password });
}

async function insertWorkerWithPassword() {
  const worker = await insertWorker(server);
  await setTestPassword(server, worker.email);
  return { ...worker, api: await insertSession(server, worker.id) };
}

test('a password set after a code sign-in signs the user in', async () => {
  const { id, email } = await insertWorkerWithPassword();

  expect(await signIn(email, TEST_PASSWORD)).toMatchObject({
    status: 200,
    body: { user: { id, hasPassword: true } },
  });
});

test('a wrong password is a 401', async () => {
  const { email } = await insertWorkerWithPassword();

  expect(await signIn(email, NEW_PASSWORD)).toMatchObject({
    status: 401,
    body: { code: 'wrong_password' },
  });
});

test('an unknown address and an account without a password look like a wrong password', async () => {
  const withPassword = await insertWorkerWithPassword();
  const withoutPassword = await insertWorker(server);
  const { body: expectedBody } = await signIn(withPassword.email, NEW_PASSWORD);

  expect((await signIn(withoutPassword.email, NEW_PASSWORD)).body).toEqual(expectedBody);
  expect((await signIn('nobody@example.com', NEW_PASSWORD)).body).toEqual(expectedBody);
});

test("a removed member's valid password is answered with not_linked", async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  await setTestPassword(server, worker.email);

  await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

  expect(await signIn(worker.email, TEST_PASSWORD)).toMatchObject({
    status: 403,
    body: { code: 'not_linked' },
  });
});

test('a password is stored as an argon2id hash', async () => {
  const { email } = await insertWorkerWithPassword();

  const rows = await server.context.database
    .select()
    .from(accounts)
    .where(eq(accounts.email, email));

  expect(rows[0]?.passwordHash).toMatch(/^\$argon2id\$/);
});

test('a password matches in composed and decomposed Unicode', async () => {
  const { email } = await insertWorker(server);
  const { api } = await signInByCode(server, email);

  await api.send('PUT', '/me/password', { password: 'räksmörgås 123'.normalize('NFC') });

  expect((await signIn(email, 'räksmörgås 123'.normalize('NFD'))).status).toBe(200);
});

test.each([
  { password: '123456789', expectedStatus: 400 },
  { password: '1234567890', expectedStatus: 204 },
])('setting the password $password gets $expectedStatus', async ({ password, expectedStatus }) => {
  const { api } = await signInByCode(server, (await insertWorker(server)).email);

  expect((await api.request('PUT', '/me/password', { password })).status).toBe(expectedStatus);
});

test.each([
  { seconds: 599, expectedStatus: 204 },
  { seconds: 600, expectedStatus: 403 },
])(
  'setting a password $seconds s after a code sign-in gets $expectedStatus',
  async ({ seconds, expectedStatus }) => {
    server.clock.setTime(new Date());
    const { api } = await signInByCode(server, (await insertWorker(server)).email);
    server.clock.advanceTime({ seconds });

    const response = await api.request('PUT', '/me/password', { password: NEW_PASSWORD });

    expect(response.status).toBe(expectedStatus);
  },
);

test('the current password authorizes a new one', async () => {
  const { email, api } = await insertWorkerWithPassword();

  await api.send('PUT', '/me/password', { password: NEW_PASSWORD, currentPassword: TEST_PASSWORD });

  expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
});

test.each([undefined, '', 'a wrong password'])(
  'the current password %j is answered with reauthentication_required',
  async (currentPassword) => {
    const { api } = await insertWorkerWithPassword();

    const response = await api.request('PUT', '/me/password', {
      password: NEW_PASSWORD,
      currentPassword,
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'reauthentication_required' } });
  },
);

test("setting a password ends the user's other sessions only", async () => {
  const worker = await insertWorker(server);
  const { api } = await signInByCode(server, worker.email);

  await api.send('PUT', '/me/password', { password: NEW_PASSWORD });

  expect((await worker.api.request('GET', '/me')).status).toBe(401);
  expect((await api.request('GET', '/me')).status).toBe(200);
});
