import { createOrder } from '@prepline/server/testing/orderFixture';

import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getPushBanner, getSentPushes, waitForPushToken } from '../support/pushes';
import { getSystemSettingsBanner } from '../support/standIns';

const PUSH_DEADLINE_MS = 30_000;
const UNREAD_TAB = { name: 'Notifications, 1 unread' };

test('check 3: push on bookable', async ({ server, dealer, openApp }) => {
  const page = await openApp(dealer.worker, { query: { banners: 'persistent' } });
  await waitForPushToken(server, dealer.worker);

  await createOrder(dealer, { description: 'Timing belt' });

  await expect(getPushBanner(page)).toContainText('ABC123 can be booked', {
    timeout: PUSH_DEADLINE_MS,
  });
  await page.getByRole('tab', UNREAD_TAB).click();
  await tapButton(page, /^Unread, ABC123 can be booked, Timing belt · Workshop/);
  await expect(page.getByRole('heading', { name: 'Work order' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeVisible();
});

test('a tapped push opens its order, and Back leads to Orders', async ({
  server,
  dealer,
  openApp,
}) => {
  const page = await openApp(dealer.worker, { path: '/profile', query: { banners: 'persistent' } });
  await waitForPushToken(server, dealer.worker);
  const order = await createOrder(dealer);

  await getPushBanner(page).click();

  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}`));
  await tapButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Orders', selected: true })).toBeVisible();
});

test('a worker who turns pushes off still gets the notice', async ({ server, dealer, openApp }) => {
  const page = await openApp(dealer.worker, { path: '/profile' });
  await waitForPushToken(server, dealer.worker);
  await page.getByRole('switch', { checked: true }).click();
  await expect(page.getByRole('switch', { checked: false })).toBeEnabled();

  await createOrder(dealer);

  await expect(page.getByRole('tab', UNREAD_TAB)).toBeVisible();
  expect(await getSentPushes(server, dealer.worker)).toEqual([]);
});

test('pushes arrive once they are allowed in system settings', async ({
  server,
  dealer,
  openApp,
}) => {
  const page = await openApp(dealer.worker, {
    path: '/profile',
    query: { push: 'denied', banners: 'persistent' },
  });
  await expect(page.getByText('Off in system settings')).toBeVisible();

  await tapButton(page, 'Open settings');
  await getSystemSettingsBanner(page).click();
  await waitForPushToken(server, dealer.worker);
  await createOrder(dealer);

  await expect(getPushBanner(page)).toContainText('ABC123 can be booked');
});

test('scrolling to the end of the notices loads older ones', async ({ dealer, openApp }) => {
  for (let sequence = 1; sequence <= 32; sequence++) {
    await createOrder(dealer, { sequence, description: `Job ${sequence}` });
  }
  const page = await openApp(dealer.worker, { path: '/notifications' });
  await page.getByText('Job 32 · Workshop').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await page.getByText('Job 1 · Workshop').isVisible()).toBe(true);
  }).toPass();
});
