import type { MemberList, OrderSync, UpdateMemberInput } from '@prepline/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { createDealerFixture, insertUser, type TestUser } from '../../../../testing/dealerFixture';
import { changeStatus, createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { signInByCode } from '../../../../testing/signInFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

function updateMember(coordinator: TestUser, member: TestUser, input: UpdateMemberInput) {
  return coordinator.api.request('PATCH', `/admin/members/${member.id}`, input);
}

function removeMember(coordinator: TestUser, member: TestUser) {
  return coordinator.api.request('DELETE', `/admin/members/${member.id}`);
}

async function listMembers(coordinator: TestUser) {
  return (await coordinator.api.send<MemberList>('GET', '/admin/members')).members;
}

function syncOrders(user: TestUser, cursor?: string) {
  return user.api.send<OrderSync>('GET', cursor ? `/orders?since=${cursor}` : '/orders');
}

test("the dealer's members are listed by name, with their stations", async () => {
  const { coordinator, workshop, detailing } = await createDealerFixture(server);
  await createDealerFixture(server);

  expect(await listMembers(coordinator)).toMatchObject([
    { displayName: 'Mika Aalto', role: 'worker', stationIds: [detailing.id] },
    { displayName: 'Omar Berg', role: 'coordinator', stationIds: [] },
    { displayName: 'Sara Lind', role: 'worker', stationIds: [workshop.id] },
  ]);
});

test("reassigning a worker replaces the old station's orders with the new station's older ones", async () => {
  const fixture = await createDealerFixture(server);
  const { coordinator, worker, detailing } = fixture;
  await createOrder(fixture);
  const detailingOrder = await createOrder(fixture, { stationId: detailing.id });
  const { cursor } = await syncOrders(worker);

  await updateMember(coordinator, worker, { stationIds: [detailing.id] });

  expect(await syncOrders(worker, cursor)).toMatchObject({
    isFullSync: true,
    orders: [{ id: detailingOrder.id }],
  });
});

test('a change of role gives a full sync', async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  const { cursor } = await syncOrders(worker);

  await updateMember(coordinator, worker, { role: 'coordinator' });

  expect((await syncOrders(worker, cursor)).isFullSync).toBe(true);
});

test('saving a member with the same role and stations gives no full sync', async () => {
  const { coordinator, worker, workshop } = await createDealerFixture(server);
  const { cursor } = await syncOrders(worker);

  await updateMember(coordinator, worker, { role: 'worker', stationIds: [workshop.id] });

  expect((await syncOrders(worker, cursor)).isFullSync).toBe(false);
});

test("a demotion applies to the member's next request", async () => {
  const { coordinator, dealerId } = await createDealerFixture(server);
  const colleague = await insertUser(server, { dealerId, role: 'coordinator' });

  await updateMember(coordinator, colleague, { role: 'worker' });

  expect((await colleague.api.request('GET', '/admin/members')).status).toBe(403);
});

test('renaming a member keeps their role and stations', async () => {
  const { coordinator, worker, workshop } = await createDealerFixture(server);

  const { body } = await updateMember(coordinator, worker, { displayName: 'Sara Ek' });

  expect(body).toMatchObject({ displayName: 'Sara Ek', role: 'worker', stationIds: [workshop.id] });
});

test('an update with an unknown station changes nothing', async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  const expectedMembers = await listMembers(coordinator);

  await updateMember(coordinator, worker, { displayName: 'Sara Ek', stationIds: [randomUUID()] });

  expect(await listMembers(coordinator)).toEqual(expectedMembers);
});

test('a removed member leaves the list', async () => {
  const { coordinator, worker, detailer } = await createDealerFixture(server);

  await removeMember(coordinator, worker);

  expect(await listMembers(coordinator)).toMatchObject([
    { id: detailer.id },
    { id: coordinator.id },
  ]);
});

test("history keeps a removed member's name", async () => {
  const fixture = await createDealerFixture(server);
  const { coordinator, worker } = fixture;
  const order = await changeStatus(
    worker,
    await createOrder(fixture, { status: 'booked' }),
    'start',
  );

  await removeMember(coordinator, worker);

  expect((await getOrderDetail(coordinator, order)).timeline[0]).toMatchObject({
    authorName: 'Sara Lind',
  });
});

const LAST_COORDINATOR_REFUSAL = {
  status: 409,
  body: { code: 'in_use', details: { reason: 'last_coordinator' } },
};

test('the last coordinator cannot be removed', async () => {
  const { coordinator } = await createDealerFixture(server);

  expect(await removeMember(coordinator, coordinator)).toMatchObject(LAST_COORDINATOR_REFUSAL);
});

test('the last coordinator cannot be demoted', async () => {
  const { coordinator } = await createDealerFixture(server);

  expect(await updateMember(coordinator, coordinator, { role: 'worker' })).toMatchObject(
    LAST_COORDINATOR_REFUSAL,
  );
});

test('a coordinator who has never signed in does not relieve the last one', async () => {
  const { coordinator, dealerId } = await createDealerFixture(server);
  await insertUser(server, { dealerId, role: 'coordinator' });

  expect(await updateMember(coordinator, coordinator, { role: 'worker' })).toMatchObject(
    LAST_COORDINATOR_REFUSAL,
  );
});

test('a coordinator can step down once another has signed in', async () => {
  const { coordinator, dealerId } = await createDealerFixture(server);
  const successor = await insertUser(server, { dealerId, role: 'coordinator' });
  await signInByCode(server, successor.email);

  const response = await updateMember(coordinator, coordinator, { role: 'worker' });

  expect(response).toMatchObject({ status: 200, body: { role: 'worker' } });
});

test('of two coordinators who remove each other in parallel, one stays', async () => {
  const { coordinator, dealerId } = await createDealerFixture(server);
  const colleague = await insertUser(server, { dealerId, role: 'coordinator' });

  const responses = await Promise.all([
    removeMember(coordinator, colleague),
    removeMember(colleague, coordinator),
  ]);

  expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
});
