import type { DealerFixture } from '@prepline/server/testing/dealerFixture';
import { createOrder } from '@prepline/server/testing/orderFixture';
import type { TestClock } from '@prepline/server/testing/testClock';
import { addHours } from 'date-fns';
import { readFile } from 'node:fs/promises';

import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const path = '/insights';

async function finishVehicle(
  dealer: DealerFixture,
  clock: TestClock,
  leadTimeHours: number,
): Promise<void> {
  clock.setTime(addHours(new Date(), leadTimeHours).toISOString());
  await createOrder(dealer, { status: 'done' });
}

test('Insights shows the time from arrival to ready', async ({ openApp, dealer, serverClock }) => {
  await finishVehicle(dealer, serverClock, 60);
  const page = await openApp(dealer.coordinator, { path: '/vehicles' });

  await tapButton(page, 'Insights');

  await expect(page.getByText('2.5 days')).toBeVisible();
  await expect(page.getByLabel('Finished: 1')).toBeVisible();
});

test('a period without finished cars shows an empty state instead of zeros', async ({
  openApp,
  dealer,
}) => {
  const page = await openApp(dealer.coordinator, { path });

  await expect(page.getByText('No cars finished in this period')).toBeVisible();
  await expect(page.getByLabel(/^Finished: /)).toBeHidden();
});

test('the shared CSV keeps its byte order mark and its accents', async ({
  openApp,
  dealer,
  serverClock,
}) => {
  await dealer.coordinator.api.send('PATCH', `/vehicles/${dealer.vehicle.id}`, {
    regNo: 'ÅSA1',
    make: 'Škoda',
  });
  await finishVehicle(dealer, serverClock, 60);
  const page = await openApp(dealer.coordinator, { path });

  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, 'Share as CSV');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/^prepline-30-days-.*\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF.*ÅSA1.*Škoda/s);
});
