import { eq } from 'drizzle-orm';
import type { PoolClient, QueryConfig } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { ApiClient } from '../../../../testing/apiClient';
import { createDealerFixture } from '../../../../testing/dealerFixture';
import { insertWorker, requestCode, waitForMail } from '../../../../testing/signInFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { createServer, type Server } from '../../../createServer';
import { signInCodes } from '../../../models/signInCodes';
import { accounts } from '../../../models/users';

const server = await startSuiteServer();
const api = new ApiClient(server);

function verifyCode(email: string, code: string) {
  return api.request('POST', '/auth/code/verify', { email, code });
}

async function guessWrongly(email: string, correctCode: string, guessCount: number) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: guessCount }, () => verifyCode(email, wrongCode)));
}

async function getStoredCode(email: string) {
  const [row] = await server.context.database
    .select()
    .from(signInCodes)
    .innerJoin(accounts, eq(accounts.id, signInCodes.accountId))
    .where(eq(accounts.email, email));
  return row?.sign_in_codes;
}

/** Resolves to the SQL of a code request. Its sequential queries all reuse one idle connection. */
async function listRequestStatements(idleServer: Server, email: string): Promise<string[]> {
  const client: PoolClient = await idleServer.context.database.$client.connect();
  const querySpy = vi.spyOn(client, 'query');
  client.release();

  await new ApiClient(idleServer).send('POST', '/auth/code/request', { email });

  const statements = querySpy.mock.calls.map(([query]) => (query as QueryConfig).text ?? query);
  querySpy.mockRestore();
  return statements;
}

test('a mailed code returns tokens and the user', async () => {
  const { id, email } = await insertWorker(server);

  const { body } = await verifyCode(email, await requestCode(server, email));

  expect(body).toEqual({
    token: expect.any(String),
    refreshToken: expect.any(String),
    user: expect.objectContaining({ id, email }),
  });
});

test('the letter case and surrounding space of the address are ignored', async () => {
  const { email } = await insertWorker(server);
  const code = await requestCode(server, email);

  expect((await verifyCode(` ${email.toUpperCase()} `, code)).status).toBe(200);
});

test('a code pasted with spaces is accepted', async () => {
  const { email } = await insertWorker(server);
  const code = await requestCode(server, email);

  expect((await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
});

test('a code without a request is a wrong code', async () => {
  const { email } = await insertWorker(server);

  expect(await verifyCode(email, '123456')).toMatchObject({
    status: 401,
    body: { code: 'wrong_code', message: 'wrong code' },
  });
});

test("one account's code does not sign in another", async () => {
  const { worker, detailer } = await createDealerFixture(server);
  const code = await requestCode(server, worker.email);

  expect((await verifyCode(detailer.email, code)).status).toBe(401);
});

test('a code is stored as a hash', async () => {
  const { email } = await insertWorker(server);
  await requestCode(server, email);

  expect((await getStoredCode(email))?.codeHash).toMatch(/^[\w-]{43}$/);
});

test.each([
  { seconds: 599, expectedStatus: 200 },
  { seconds: 600, expectedStatus: 401 },
])('a code that is $seconds s old gets $expectedStatus', async ({ seconds, expectedStatus }) => {
  const { email } = await insertWorker(server);
  server.clock.setTime(new Date());
  const code = await requestCode(server, email);

  server.clock.advanceTime({ seconds });

  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test('a code works once, also in parallel requests', async () => {
  const { email } = await insertWorker(server);
  const code = await requestCode(server, email);

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test.each([
  { wrongGuessCount: 4, expectedStatus: 200 },
  { wrongGuessCount: 5, expectedStatus: 401 },
])(
  'the correct code after $wrongGuessCount wrong guesses gets $expectedStatus',
  async ({ wrongGuessCount, expectedStatus }) => {
    const { email } = await insertWorker(server);
    const code = await requestCode(server, email);

    await guessWrongly(email, code, wrongGuessCount);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  },
);

test('only 5 of 30 parallel guesses are compared with the code', async () => {
  const { email } = await insertWorker(server);

  await guessWrongly(email, await requestCode(server, email), 30);

  expect((await getStoredCode(email))?.guessCount).toBe(5);
});

test('a new code replaces the old one', async () => {
  const { email } = await insertWorker(server);
  const oldCode = await requestCode(server, email);

  await requestCode(server, email);

  expect((await verifyCode(email, oldCode)).status).toBe(401);
});

test('a new code allows new guesses', async () => {
  const { email } = await insertWorker(server);
  await guessWrongly(email, await requestCode(server, email), 5);

  const newCode = await requestCode(server, email);

  expect((await verifyCode(email, newCode)).status).toBe(200);
});

test('a request gets the same answer for a known and an unknown address', async () => {
  const { email } = await insertWorker(server);

  const known = await api.request('POST', '/auth/code/request', { email });
  const unknown = await api.request('POST', '/auth/code/request', { email: 'nobody@example.com' });

  expect([known, unknown]).toMatchObject([
    { status: 204, body: Buffer.alloc(0) },
    { status: 204, body: Buffer.alloc(0) },
  ]);
});

test('a request runs the same statements for a known and an unknown address', async () => {
  const { email } = await insertWorker(server);
  const serverWithoutJobs = await createServer(server.context.config, server.context);
  onTestFinished(() => serverWithoutJobs.app.close());

  expect(await listRequestStatements(serverWithoutJobs, 'visitor@example.com')).toEqual(
    await listRequestStatements(serverWithoutJobs, email),
  );
});

test('an unknown address gets no mail', async () => {
  await api.send('POST', '/auth/code/request', { email: 'stranger@example.com' });

  expect(await waitForMail(server, 'stranger@example.com')).toEqual([]);
});

test('the mail shows the code in its text part and its HTML part', async () => {
  const { email } = await insertWorker(server);
  const code = await requestCode(server, email);

  expect(await waitForMail(server, email)).toMatchObject([
    { text: expect.stringContaining(code), html: expect.stringContaining(`>${code}</p>`) },
  ]);
});

test("a removed member's valid code is answered with not_linked", async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

  const response = await verifyCode(worker.email, await requestCode(server, worker.email));

  expect(response).toMatchObject({ status: 403, body: { code: 'not_linked' } });
});

test("a removed member's wrong code does not reveal the removal", async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

  expect((await verifyCode(worker.email, '123456')).body).toMatchObject({ code: 'wrong_code' });
});
