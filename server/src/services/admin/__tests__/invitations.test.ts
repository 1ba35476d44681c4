import type { InviteMemberInput, Member, MemberList } from '@prepline/contract';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { createDealerFixture, type TestUser } from '../../../../testing/dealerFixture';
import { signInByCode, waitForMail } from '../../../../testing/signInFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function inviteMember(coordinator: TestUser, input: Partial<InviteMemberInput> = {}) {
  return coordinator.api.request<Member>('POST', '/admin/members', {
    email: createEmail(),
    displayName: 'Anna Holm',
    role: 'worker',
    stationIds: [],
    ...input,
  });
}

function changeEmail(coordinator: TestUser, member: { id: string }, email: string) {
  return coordinator.api.request('PATCH', `/admin/members/${member.id}`, { email });
}

test('an invited member signs in by code and has their stations', async () => {
  const { coordinator, workshop } = await createDealerFixture(server);
  const { body } = await inviteMember(coordinator, { stationIds: [workshop.id, workshop.id] });
  await waitForMail(server, body.email);

  const { user } = await signInByCode(server, body.email);

  expect(user).toMatchObject({ id: body.id, role: 'worker', stations: [{ id: workshop.id }] });
});

test('hasSignedIn becomes true with the first sign-in', async () => {
  const { coordinator } = await createDealerFixture(server);
  const { body: member } = await inviteMember(coordinator);
  await waitForMail(server, member.email);

  await signInByCode(server, member.email);

  const { members } = await coordinator.api.send<MemberList>('GET', '/admin/members');
  expect([member.hasSignedIn, members.find(({ id }) => id === member.id)?.hasSignedIn]).toEqual([
    false,
    true,
  ]);
});

test('the invitation names the coordinator, the dealer and the address to sign in with', async () => {
  const { coordinator } = await createDealerFixture(server);

  const { email } = (await inviteMember(coordinator)).body;

  expect(await waitForMail(server, email)).toMatchObject([
    {
      subject: 'Omar Berg invited you to Northgate Motors on Prepline',
      text: expect.stringContaining(email),
      html: expect.stringContaining(email),
    },
  ]);
});

test('markup in a name stays text in both parts of the invitation', async () => {
  const { coordinator } = await createDealerFixture(server);

  const { email } = (await inviteMember(coordinator, { displayName: '<b>Anna</b> & Co' })).body;

  expect(await waitForMail(server, email)).toMatchObject([
    {
      text: expect.stringContaining('<b>Anna</b> & Co'),
      html: expect.stringContaining('&lt;b&gt;Anna&lt;/b&gt; &amp; Co'),
    },
  ]);
});

test('an invitation can be resent', async () => {
  const { coordinator } = await createDealerFixture(server);
  const { id, email } = (await inviteMember(coordinator)).body;
  await waitForMail(server, email);

  await coordinator.api.send('POST', `/admin/members/${id}/invitation`);

  expect(await waitForMail(server, email)).toHaveLength(2);
});

test('the sixth resend in 15 minutes is refused', async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  const url = `/admin/members/${worker.id}/invitation`;

  for (let index = 0; index < 5; index++) await coordinator.api.send('POST', url);

  expect((await coordinator.api.request('POST', url)).status).toBe(429);
});

test('"Anna@Example.com" and "anna@example.com " are one account', async () => {
  const { coordinator } = await createDealerFixture(server);
  await inviteMember(coordinator, { email: 'Anna@Example.com' });

  expect(await inviteMember(coordinator, { email: 'anna@example.com ' })).toMatchObject({
    status: 409,
    body: { code: 'duplicate', fieldErrors: { email: 'is already a member of this dealer' } },
  });
});

test('an address that is active at another dealer is refused', async () => {
  const { coordinator } = await createDealerFixture(server);
  const otherDealer = await createDealerFixture(server);

  expect(await inviteMember(coordinator, { email: otherDealer.worker.email })).toMatchObject({
    status: 409,
    body: { details: { reason: 'email_at_other_dealer' } },
  });
});

test('of two dealers that invite one address in parallel, one succeeds', async () => {
  const dealers = [await createDealerFixture(server), await createDealerFixture(server)];
  const email = createEmail();

  const responses = await Promise.all(
    dealers.map(({ coordinator }) => inviteMember(coordinator, { email })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a removed member who joins another dealer is a new user', async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  const otherDealer = await createDealerFixture(server);
  await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

  await inviteMember(otherDealer.coordinator, { email: worker.email });
  await waitForMail(server, worker.email);

  const { user } = await signInByCode(server, worker.email);
  expect(user.dealerId).toBe(otherDealer.dealerId);
  expect(user.id).not.toBe(worker.id);
});

test('a removed member who returns to the same dealer keeps their ID', async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

  expect((await inviteMember(coordinator, { email: worker.email })).body.id).toBe(worker.id);
});

test("returning does not revive a removed member's sessions", async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

  await inviteMember(coordinator, { email: worker.email });

  expect((await worker.api.request('GET', '/me')).status).toBe(401);
});

test('a corrected address gets the invitation', async () => {
  const { coordinator } = await createDealerFixture(server);
  const { body: member } = await inviteMember(coordinator);
  const correctedEmail = createEmail();

  await changeEmail(coordinator, member, correctedEmail);

  expect(await waitForMail(server, correctedEmail)).toHaveLength(1);
});

test('a mistyped address gets no code once it is corrected', async () => {
  const { coordinator } = await createDealerFixture(server);
  const { body: member } = await inviteMember(coordinator);
  const earlierMail = await waitForMail(server, member.email);
  await changeEmail(coordinator, member, createEmail());

  await coordinator.api.send('POST', '/auth/code/request', { email: member.email });

  expect(await waitForMail(server, member.email)).toEqual(earlierMail);
});

test('the address of a member who has signed in cannot change', async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  await signInByCode(server, worker.email);

  expect(await changeEmail(coordinator, worker, createEmail())).toMatchObject({
    status: 400,
    body: { fieldErrors: { email: 'cannot change after the member has signed in' } },
  });
});

test("an invitation cannot move to a removed member's address", async () => {
  const { coordinator, worker } = await createDealerFixture(server);
  const { body: member } = await inviteMember(coordinator);

  await coordinator.api.send('DELETE', `/admin/members/${worker.id}`);

  expect((await changeEmail(coordinator, member, worker.email)).status).toBe(409);
});
