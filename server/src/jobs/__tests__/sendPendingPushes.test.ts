import { addDays, addSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createDealerFixture,
  insertSession,
  type DealerFixture,
} from '../../../testing/dealerFixture';
import { createOrder } from '../../../testing/orderFixture';
import { listNotices, registerPushToken } from '../../../testing/orderRequests';
import { startSuiteServer } from '../../../testing/suiteServer';
import type { PushFailure, PushMessage, PushSender } from '../../adapters/pushSender';
import { pendingPushes } from '../../models/notices';
import { sessions } from '../../models/sessions';
import {
  leaseDuePushes,
  PUSH_BATCH_SIZE,
  PUSH_LEASE_SECONDS,
} from '../../services/notices/pushQueue';
import { sendPendingPushes } from '../sendPendingPushes';

const sendPushes = vi.fn<PushSender['sendPushes']>();
const server = await startSuiteServer({ adapters: { pushSender: { sendPushes } } });
const { database } = server.context;
let fixture: DealerFixture;
let token: string;
let deliveredMessages: PushMessage[];

beforeEach(async () => {
  await database.delete(pendingPushes);
  deliveredMessages = [];
  sendPushes.mockReset().mockImplementation(async (messages) => {
    deliveredMessages.push(...messages);
    return [];
  });

  // A future time, so that the job queue runs no retry before a test does.
  server.clock.setTime(addDays(new Date(), 1));
  fixture = await createDealerFixture(server);
  token = await registerPushToken(fixture.worker.api);
});

const listDeliveredTokens = () => deliveredMessages.map((message) => message.token);

async function waitUntilQueueIsEmpty(): Promise<void> {
  await expect.poll(() => database.$count(pendingPushes)).toBe(0);
}

async function waitUntilRetryIn(seconds: number): Promise<void> {
  const nextAttemptAt = addSeconds(server.clock.getTime(), seconds);
  await expect.poll(() => database.select().from(pendingPushes)).toMatchObject([{ nextAttemptAt }]);
}

async function runJobAfter(seconds: number): Promise<void> {
  server.clock.advanceTime({ seconds });
  await sendPendingPushes(server.context);
}

async function createOrderWhileRelayIsDown(): Promise<void> {
  sendPushes.mockRejectedValueOnce(new Error('connect ECONNREFUSED'));
  await createOrder(fixture);
  await waitUntilRetryIn(1);
}

function failNextPush(kind: PushFailure['kind']): void {
  sendPushes.mockImplementationOnce(async (messages) =>
    messages.map(({ id }) => ({ messageId: id, kind })),
  );
}

async function hasToken(): Promise<boolean> {
  return (await database.$count(sessions, eq(sessions.pushToken, token))) === 1;
}

test("a push carries the notice's text, its order and the unread count", async () => {
  const order = await createOrder(fixture, { description: 'Timing belt' });
  await waitUntilQueueIsEmpty();

  const [notice] = await listNotices(fixture.worker);
  expect(deliveredMessages).toEqual([
    {
      id: expect.any(String),
      token,
      platform: 'android',
      title: 'ABC123 can be booked',
      body: 'Timing belt · Workshop',
      badgeCount: 1,
      data: { orderId: order.id, noticeId: notice?.id },
    },
  ]);
});

test("each of a member's phones gets the push, in batches that the relay accepts", async () => {
  for (let index = 0; index < PUSH_BATCH_SIZE; index++) {
    await registerPushToken(await insertSession(server, fixture.worker.id));
  }

  await createOrder(fixture);
  await waitUntilQueueIsEmpty();

  expect(new Set(sendPushes.mock.calls.map(([batch]) => batch.length))).toEqual(new Set([100, 1]));
  expect(new Set(listDeliveredTokens()).size).toBe(101);
});

test('a member who turned pushes off gets none', async () => {
  await fixture.worker.api.send('PATCH', '/me', { notifyEnabled: false });

  await createOrder(fixture);
  await waitUntilQueueIsEmpty();

  expect(deliveredMessages).toEqual([]);
});

test("a token taken over by a colleague gets none of the first user's new pushes", async () => {
  await registerPushToken(fixture.detailer.api, token);

  await createOrder(fixture);
  await waitUntilQueueIsEmpty();

  expect(deliveredMessages).toEqual([]);
});

test('a push goes out by itself once the relay is back', async () => {
  server.clock.resetTime();
  sendPushes.mockRejectedValueOnce(new Error('connect ECONNREFUSED'));

  await createOrder(fixture);

  await expect.poll(listDeliveredTokens).toEqual([token]);
});

describe('after the relay was down', () => {
  beforeEach(createOrderWhileRelayIsDown);

  test('the next failure doubles the delay', async () => {
    sendPushes.mockRejectedValueOnce(new Error('connect ECONNREFUSED'));

    await runJobAfter(1);

    await waitUntilRetryIn(2);
  });

  test('simultaneous jobs send the push once', async () => {
    server.clock.advanceTime({ seconds: 1 });

    await Promise.all(Array.from({ length: 5 }, () => sendPendingPushes(server.context)));
    await waitUntilQueueIsEmpty();

    expect(listDeliveredTokens()).toEqual([token]);
  });

  test("a crashed server's push is sent when its lease ends", async () => {
    server.clock.advanceTime({ seconds: 1 });
    await leaseDuePushes(database, server.clock.getTime());

    await runJobAfter(PUSH_LEASE_SECONDS - 1);
    const tokensDuringLease = listDeliveredTokens();
    await runJobAfter(1);
    await waitUntilQueueIsEmpty();

    expect([tokensDuringLease, listDeliveredTokens()]).toEqual([[], [token]]);
  });

  test.each([
    ['a colleague took over the token', () => registerPushToken(fixture.detailer.api, token)],
    ['the session ended', () => database.delete(sessions).where(eq(sessions.pushToken, token))],
    ['a day has passed', () => server.clock.advanceTime({ hours: 24 })],
  ])('the push is dropped when %s', async (_cause, changeState) => {
    await changeState();

    await runJobAfter(1);
    await waitUntilQueueIsEmpty();

    expect(deliveredMessages).toEqual([]);
  });

  test('a server without a push sender drops the push', async () => {
    server.clock.advanceTime({ seconds: 1 });

    await sendPendingPushes({ ...server.context, pushSender: null });

    await waitUntilQueueIsEmpty();
  });
});

test.each([
  ['dead_token', false],
  ['permanent', true],
] as const)('after a %s failure the token is kept: %s', async (kind, expected) => {
  failNextPush(kind);

  await createOrder(fixture);
  await waitUntilQueueIsEmpty();

  expect(await hasToken()).toBe(expected);
});

test('a temporary failure is retried after a minute', async () => {
  failNextPush('temporary');
  await createOrder(fixture);
  await waitUntilRetryIn(60);

  await runJobAfter(60);

  await expect.poll(listDeliveredTokens).toEqual([token]);
});
