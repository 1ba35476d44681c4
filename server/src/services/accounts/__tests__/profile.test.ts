import type { OrderSync } from '@prepline/contract';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import type { ApiClient } from '../../../../testing/apiClient';
import { createDealerFixture, insertSession } from '../../../../testing/dealerFixture';
import { createOrder } from '../../../../testing/orderFixture';
import { insertWorker, signInByCode } from '../../../../testing/signInFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { sessions } from '../../../models/sessions';

const server = await startSuiteServer();

function registerPushToken(api: ApiClient, token: string) {
  return api.send('PUT', '/me/push-token', { token, platform: 'android' });
}

async function listTokenSessionIds(token: string) {
  const rows = await server.context.database
    .select()
    .from(sessions)
    .where(eq(sessions.pushToken, token));
  return rows.map(({ id }) => id);
}

test('the profile has the user, the dealer and the stations', async () => {
  const { dealerId, facility, workshop, worker } = await createDealerFixture(server);

  expect(await worker.api.send('GET', '/me')).toEqual({
    id: worker.id,
    displayName: 'Sara Lind',
    email: worker.email,
    role: 'worker',
    dealerId,
    notifyEnabled: true,
    hasPassword: false,
    dealer: { id: dealerId, name: 'Northgate Motors' },
    stations: [
      {
        id: workshop.id,
        facilityId: facility.id,
        facilityName: 'North site',
        name: 'Workshop',
        kind: 'workshop',
      },
    ],
  });
});

test.each([
  {
    input: { displayName: ' Sara  Ek ' },
    expected: { displayName: 'Sara Ek', notifyEnabled: true },
  },
  {
    input: { notifyEnabled: false },
    expected: { displayName: 'Test Worker', notifyEnabled: false },
  },
  { input: { role: 'coordinator' }, expected: { displayName: 'Test Worker', role: 'worker' } },
])('saving $input gives $expected', async ({ input, expected }) => {
  const { api } = await insertWorker(server);

  await api.send('PATCH', '/me', input);

  expect(await api.send('GET', '/me')).toMatchObject(expected);
});

test("a new display name puts the listed orders into a colleague's next sync", async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture);
  const { cursor } = await fixture.worker.api.send<OrderSync>('GET', '/orders');

  await fixture.coordinator.api.send('PATCH', '/me', { displayName: 'Omar Ek' });

  expect(await fixture.worker.api.send('GET', `/orders?since=${cursor}`)).toMatchObject({
    orders: [{ id: order.id }],
  });
});

test("each of a user's sessions has its own push token", async () => {
  const worker = await insertWorker(server);
  const [phoneToken, tabletToken] = [randomUUID(), randomUUID()];
  await registerPushToken(worker.api, phoneToken);

  await registerPushToken(await insertSession(server, worker.id), tabletToken);

  expect(await listTokenSessionIds(phoneToken)).toEqual([worker.api.sessionId]);
});

test('registering a push token takes it from its previous owner', async () => {
  const { worker, detailer } = await createDealerFixture(server);
  const token = randomUUID();
  await registerPushToken(worker.api, token);

  await registerPushToken(detailer.api, token);

  expect(await listTokenSessionIds(token)).toEqual([detailer.api.sessionId]);
});

test('a push token that three sessions register in parallel has one owner', async () => {
  const { worker, detailer, coordinator } = await createDealerFixture(server);
  const token = randomUUID();

  await Promise.all(
    [worker, detailer, coordinator].map(({ api }) => registerPushToken(api, token)),
  );

  expect(await listTokenSessionIds(token)).toHaveLength(1);
});

test('sign-out removes the push token', async () => {
  const { api, refreshToken } = await signInByCode(server, (await insertWorker(server)).email);
  const token = randomUUID();
  await registerPushToken(api, token);

  await api.send('POST', '/auth/sign-out', { refreshToken });

  expect(await listTokenSessionIds(token)).toEqual([]);
});
