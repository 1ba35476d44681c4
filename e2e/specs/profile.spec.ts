import type { Page } from '@playwright/test';
import { createOrder } from '@prepline/server/testing/orderFixture';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { waitForMailedCode } from '../support/mail';
import type { PreviewServer } from '../support/previewServer';
import { getSentPushes, waitForPushToken } from '../support/pushes';

const FIRST_PASSWORD = 'torque wrench 120';
const SECOND_PASSWORD = 'brake fluid dot 4';

async function signInByCode(page: Page, server: PreviewServer, email: string): Promise<void> {
  await fillField(page, 'E-mail', email);
  await tapButton(page, 'Send code');
  await page.getByLabel('Code from your e-mail').fill(await waitForMailedCode(server, email));
}

async function setFirstPassword(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tapButton(page, 'Set password');
  await fillField(page, 'New password', FIRST_PASSWORD);
  await tapButton(page, 'Save password');
}

async function signOut(page: Page): Promise<void> {
  await tapButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
}

test('a password that was set and then changed signs the user in', async ({
  server,
  dealer,
  openApp,
}) => {
  const page = await openApp(null);
  await signInByCode(page, server, dealer.worker.email);
  await setFirstPassword(page);

  await tapButton(page, 'Change password');
  await fillField(page, 'Current password', FIRST_PASSWORD);
  await fillField(page, 'New password', SECOND_PASSWORD);
  await tapButton(page, 'Save password');
  await signOut(page);
  await page.getByRole('tab', { name: 'Password' }).click();
  await fillField(page, 'E-mail', dealer.worker.email);
  await fillField(page, 'Password', SECOND_PASSWORD);
  await tapButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: 'Orders' })).toBeVisible();
});

test("setting a password signs the user's other phone out", async ({ server, dealer, openApp }) => {
  const otherPage = await openApp(dealer.worker);
  await expect(otherPage.getByRole('heading', { name: 'Orders' })).toBeVisible();
  const page = await openApp(null);
  await signInByCode(page, server, dealer.worker.email);

  await setFirstPassword(page);

  await expect(otherPage.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('a first password without a recent code sign-in asks for one', async ({ dealer, openApp }) => {
  const page = await openApp(dealer.worker);

  await setFirstPassword(page);

  await expect(page.getByText(/sign in with a code from your e-mail/)).toBeVisible();
});

test('sign-out holds after a restart', async ({ dealer, openApp }) => {
  const page = await openApp(dealer.worker, { path: '/profile' });

  await signOut(page);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test("after an offline sign-out, a colleague's phone gets none of the first user's pushes", async ({
  server,
  dealer,
  openApp,
}) => {
  const page = await openApp(dealer.worker, { path: '/profile' });
  await waitForPushToken(server, dealer.worker);
  await page.context().setOffline(true);
  await signOut(page);
  await page.context().setOffline(false);
  await signInByCode(page, server, dealer.detailer.email);
  await waitForPushToken(server, dealer.detailer);

  await createOrder(dealer, { description: 'Timing belt' });
  await createOrder(dealer, { sequence: 2, stationId: dealer.detailing.id, description: 'Polish' });

  await expect
    .poll(() => getSentPushes(server, dealer.detailer))
    .toMatchObject([{ body: 'Polish · Detailing' }]);
});

test('a station that is renamed in Admin shows its new name', async ({ dealer, openApp }) => {
  const page = await openApp(dealer.worker, { path: '/profile' });
  await expect(page.getByText('Workshop')).toBeVisible();

  await dealer.coordinator.api.send('PATCH', `/admin/stations/${dealer.workshop.id}`, {
    name: 'Garage',
  });

  await expect(page.getByText('Garage')).toBeVisible();
});
