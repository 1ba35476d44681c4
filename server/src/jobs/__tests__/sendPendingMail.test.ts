import type { Member } from '@prepline/contract';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';

import { ApiClient } from '../../../testing/apiClient';
import { createDealerFixture, type TestUser } from '../../../testing/dealerFixture';
import { readCode, waitForMail } from '../../../testing/signInFixture';
import { startSuiteServer } from '../../../testing/suiteServer';
import type { Mailer, MailMessage } from '../../adapters/mailer';
import { MailRejectedError } from '../../adapters/mailRejectedError';
import { pendingMail } from '../../models/pendingMail';
import { signInCodes } from '../../models/signInCodes';
import { sendPendingMail } from '../sendPendingMail';

const sendMail = vi.fn<Mailer['sendMail']>();
const server = await startSuiteServer({ adapters: { mailer: { sendMail } } });
const { database } = server.context;
const api = new ApiClient(server);

async function acceptMail(message: MailMessage) {
  server.sentMail.push(message);
}

beforeEach(() => {
  sendMail.mockReset().mockImplementation(acceptMail);
});

function inviteMember(coordinator: TestUser) {
  return coordinator.api.send<Member>('POST', '/admin/members', {
    email: `${randomUUID()}@example.com`,
    displayName: 'Anna Holm',
    role: 'worker',
    stationIds: [],
  });
}

/** Stops the clock, so that no retry is due until the test advances it. */
function stopSmtpServer() {
  server.clock.setTime(new Date());
  sendMail.mockRejectedValue(new Error('connect ECONNREFUSED'));
}

async function restartSmtpServer(downtimeMinutes: number) {
  await expect.poll(() => sendMail.mock.settledResults[0]?.type).toBe('rejected');
  sendMail.mockImplementation(acceptMail);

  const isPostponed = sql`${pendingMail.nextAttemptAt} < ${server.clock.getTime()}::timestamptz + interval '1 minute'`;
  await expect.poll(() => database.$count(pendingMail, isPostponed)).toBe(1);
  server.clock.advanceTime({ minutes: downtimeMinutes });
}

/** Holds every message until the returned function is called. */
function stallSmtpServer() {
  let resumeSending = () => {};
  const resumed = new Promise<void>((resolve) => (resumeSending = resolve));

  sendMail.mockImplementation((message) => resumed.then(() => acceptMail(message)));
  return resumeSending;
}

test('an invitation saved while SMTP is down goes out when it is back', async () => {
  const { coordinator } = await createDealerFixture(server);
  stopSmtpServer();
  const { email } = await inviteMember(coordinator);

  await restartSmtpServer(60);

  expect(await waitForMail(server, email)).toHaveLength(1);
});

test('a failed attempt is retried without another request', async () => {
  const { coordinator } = await createDealerFixture(server);
  sendMail.mockRejectedValueOnce(new Error('421 Try again later'));

  const { email } = await inviteMember(coordinator);

  await expect.poll(() => server.sentMail.at(-1)?.to).toBe(email);
  await waitForMail(server, email);
});

test('a code that goes out after a short outage signs the user in', async () => {
  const { email } = (await createDealerFixture(server)).worker;
  stopSmtpServer();
  await api.send('POST', '/auth/code/request', { email });

  await restartSmtpServer(5);

  const code = readCode((await waitForMail(server, email))[0]);
  expect((await api.request('POST', '/auth/code/verify', { email, code })).status).toBe(200);
});

test('a retry does not reset the guess count of a code', async () => {
  const { email } = (await createDealerFixture(server)).worker;
  stopSmtpServer();
  await api.send('POST', '/auth/code/request', { email });
  await database.update(signInCodes).set({ guessCount: 5 });

  await restartSmtpServer(5);

  const code = readCode((await waitForMail(server, email))[0]);
  expect((await api.request('POST', '/auth/code/verify', { email, code })).status).toBe(401);
});

test('a code that expires during an outage is not sent', async () => {
  const { email } = (await createDealerFixture(server)).worker;
  stopSmtpServer();
  await api.send('POST', '/auth/code/request', { email });

  await restartSmtpServer(10);

  expect(await waitForMail(server, email)).toEqual([]);
});

test('the invitation of a member removed during an outage is not sent', async () => {
  const { coordinator } = await createDealerFixture(server);
  stopSmtpServer();
  const { id, email } = await inviteMember(coordinator);
  await expect.poll(() => sendMail).toHaveBeenCalled();
  await coordinator.api.send('DELETE', `/admin/members/${id}`);

  await restartSmtpServer(60);

  expect(await waitForMail(server, email)).toEqual([]);
});

test('mail to a rejected address is not retried', async () => {
  const { coordinator } = await createDealerFixture(server);
  sendMail.mockRejectedValue(new MailRejectedError('550 5.1.1 No such user'));

  await waitForMail(server, (await inviteMember(coordinator)).email);

  expect(sendMail).toHaveBeenCalledOnce();
});

test('a second server does not send mail that the first is sending', async () => {
  const { coordinator } = await createDealerFixture(server);
  const resumeSending = stallSmtpServer();
  const { email } = await inviteMember(coordinator);
  await expect.poll(() => sendMail).toHaveBeenCalled();

  await sendPendingMail({ ...server.context, mailer: { sendMail: acceptMail } });
  resumeSending();

  expect(await waitForMail(server, email)).toHaveLength(1);
});

test('of two codes requested while SMTP is slow, the later mail has the valid one', async () => {
  const { email } = (await createDealerFixture(server)).worker;
  const resumeSending = stallSmtpServer();
  await api.send('POST', '/auth/code/request', { email });
  await expect.poll(() => sendMail).toHaveBeenCalled();

  await api.send('POST', '/auth/code/request', { email });
  resumeSending();

  const code = readCode((await waitForMail(server, email))[1]);
  expect((await api.request('POST', '/auth/code/verify', { email, code })).status).toBe(200);
});

test('a stalled SMTP server occupies one job slot and no transaction', async () => {
  const { coordinator } = await createDealerFixture(server);
  const resumeSending = stallSmtpServer();

  const members = await Promise.all(Array.from({ length: 12 }, () => inviteMember(coordinator)));

  const usageQuery = sql`select
    (select count(*)::int from graphile_worker.jobs where locked_at is not null) as running_jobs,
    (select count(*)::int from graphile_worker.jobs where locked_at is null and run_at <= now()) as waiting_jobs,
    (select count(*)::int from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction') as open_transactions`;
  await expect
    .poll(async () => (await database.execute(usageQuery)).rows)
    .toEqual([{ running_jobs: 1, waiting_jobs: 0, open_transactions: 0 }]);

  resumeSending();
  await waitForMail(server, members[0]!.email);
});
