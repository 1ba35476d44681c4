import { signInUser } from '@prepline/dev/server/signInUser';
import { createDealerFixture } from '@prepline/server/testing/dealerFixture';
import { createOrder } from '@prepline/server/testing/orderFixture';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test("swapping a membership replaces the old station's orders with the new one's", async ({
  dealer,
  openApp,
}) => {
  await createOrder(dealer, { stationId: dealer.detailing.id, description: 'Polish' });
  await createOrder(dealer, { sequence: 2, description: 'Timing belt' });
  const workerPage = await openApp(dealer.worker);
  await expect(workerPage.getByText('Timing belt')).toBeVisible();
  const page = await openApp(dealer.coordinator, { path: '/admin?section=members' });

  await tapButton(page, /^Sara Lind/);
  await page.getByRole('checkbox', { name: 'Workshop', checked: true }).click();
  await page.getByRole('checkbox', { name: 'Detailing', checked: false }).click();
  await tapButton(page, 'Save');

  await expect(workerPage.getByText('Polish')).toBeVisible();
  await expect(workerPage.getByText('Timing belt')).toBeHidden();
});

test('a worker who is made coordinator gets the Admin tab', async ({ dealer, openApp }) => {
  const workerPage = await openApp(dealer.worker);
  await expect(workerPage.getByRole('tab', { name: 'Profile' })).toBeVisible();
  const page = await openApp(dealer.coordinator, { path: `/members/${dealer.worker.id}` });

  await page.getByRole('tab', { name: 'Coordinator' }).click();
  await tapButton(page, 'Save');

  await expect(workerPage.getByRole('tab', { name: 'Admin' })).toBeVisible();
});

test('a removed member is signed out', async ({ dealer, openApp }) => {
  const workerPage = await openApp(dealer.worker);
  await expect(workerPage.getByRole('tab', { name: 'Profile' })).toBeVisible();
  const page = await openApp(dealer.coordinator, { path: `/members/${dealer.worker.id}` });

  await tapButton(page, 'Remove member');
  await tapButton(page, 'Remove');

  await expect(workerPage.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('the last coordinator cannot become a worker', async ({ dealer, openApp }) => {
  const page = await openApp(dealer.coordinator, { path: `/members/${dealer.coordinator.id}` });

  await page.getByRole('tab', { name: 'Worker' }).click();
  await tapButton(page, 'Save');
  await tapButton(page, 'Become a worker');

  await expect(page.getByRole('alert')).toContainText('Make someone else coordinator first');
});

test('a coordinator who confirms becoming a worker loses the Admin tab', async ({
  server,
  dealer,
  openApp,
}) => {
  await signInUser(server, dealer.worker.email);
  await dealer.coordinator.api.send('PATCH', `/admin/members/${dealer.worker.id}`, {
    role: 'coordinator',
  });
  const page = await openApp(dealer.coordinator, { path: `/members/${dealer.coordinator.id}` });

  await page.getByRole('tab', { name: 'Worker' }).click();
  await tapButton(page, 'Save');
  await tapButton(page, 'Become a worker');

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
});

test('an address that is active at another dealer cannot be invited', async ({
  server,
  dealer,
  openApp,
}) => {
  const otherDealer = await createDealerFixture(server);
  const page = await openApp(dealer.coordinator, { path: '/members/new' });

  await fillField(page, 'Name', 'Lena Dahl');
  await fillField(page, 'E-mail', otherDealer.worker.email);
  await tapButton(page, 'Send invitation');

  await expect(page.getByRole('alert')).toContainText('belongs to a member of another dealer');
});

test('Resend invitation mails the member', async ({ server, dealer, openApp }) => {
  const page = await openApp(dealer.coordinator, { path: `/members/${dealer.worker.id}` });

  await tapButton(page, 'Resend invitation');

  await expect
    .poll(() => server.receivedMail.filter(({ to }) => to === dealer.worker.email))
    .toHaveLength(1);
});
