import { createOrder, getOrderDetail } from '@prepline/server/testing/orderFixture';

import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getSystemSettingsBanner } from '../support/standIns';
import { startTapCounter } from '../support/tapCounter';

test('check 11: camera denied', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker, {
    path: `/orders/${order.id}`,
    query: { camera: 'denied' },
  });

  await tapButton(page, 'Take photos');
  await tapButton(page, 'Open settings');

  await expect(page.getByText('Prepline needs the camera to photograph the vehicle')).toBeVisible();
  await expect(getSystemSettingsBanner(page)).toBeVisible();
});

test('five tagged photos take at most 8 taps from the Orders list', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer, { status: 'in_progress' });
  const page = await openApp(dealer.worker);
  const tapCounter = await startTapCounter(page);

  await tapButton(page, /^ABC123, /);
  await tapButton(page, 'Take photos');
  for (let shotIndex = 0; shotIndex < 5; shotIndex += 1) await tapButton(page, 'Take photo');
  await tapButton(page, 'Done');

  await expect(page.getByRole('heading', { name: 'Work order' })).toBeVisible();
  await expect
    .poll(async () =>
      (await getOrderDetail(dealer.worker, order)).photos.map(({ tag }) => tag).sort(),
    )
    .toEqual(['front', 'interior', 'left', 'rear', 'right']);
  expect(await tapCounter.getTapCount()).toBeLessThanOrEqual(8);
});

test('a swipe in the viewer shows the next photo', async ({ dealer, openApp }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}/camera` });
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Take photo');
  await expect(page.getByText('2 photos saved')).toBeVisible();
  await tapButton(page, 'View last photo');
  await expect(page.getByRole('img', { name: 'Rear photo' })).toBeVisible();

  await page.mouse.move(360, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});
