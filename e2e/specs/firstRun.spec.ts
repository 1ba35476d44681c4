import type { Page } from '@playwright/test';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { waitForMailedCode } from '../support/mail';
import { getPushBanner } from '../support/pushes';

const WORKER_EMAIL = 'lena.dahl@first-run.example';

async function addInSheet(page: Page, label: string, names: string[]): Promise<void> {
  for (const name of names) {
    await fillField(page, label, name);
    await tapButton(page, 'Add');
    await expect(page.getByRole('textbox', { name: label })).toHaveValue('');
  }
  await tapButton(page, 'Done');
}

test('an empty dealer gets from set-up to a notified worker', async ({
  server,
  emptyDealerCoordinator,
  openApp,
}) => {
  test.slow();
  const coordinatorPage = await openApp(emptyDealerCoordinator);

  await test.step('the coordinator follows the set-up steps', async () => {
    await tapButton(coordinatorPage, 'Add a facility');
    await fillField(coordinatorPage, 'Facility name', 'North site');
    await tapButton(coordinatorPage, 'Add');
    await tapButton(coordinatorPage, 'Next: Add stations');
    await addInSheet(coordinatorPage, 'Station name', ['Workshop', 'Detailing']);
    await tapButton(coordinatorPage, 'Next: Add parking locations');
    await addInSheet(coordinatorPage, 'Location name', ['Lot A', 'Lift 1']);
    await tapButton(coordinatorPage, 'Next: Invite your team');
    await fillField(coordinatorPage, 'Name', 'Lena Dahl');
    await fillField(coordinatorPage, 'E-mail', WORKER_EMAIL);
    await coordinatorPage.getByRole('checkbox', { name: 'Workshop' }).click();
    await tapButton(coordinatorPage, 'Send invitation');
  });

  const workerPage = await openApp(null, { query: { push: 'ask', banners: 'persistent' } });

  await test.step('the worker signs in with the mailed code and allows pushes', async () => {
    await fillField(workerPage, 'E-mail', WORKER_EMAIL);
    await tapButton(workerPage, 'Send code');
    await workerPage
      .getByLabel('Code from your e-mail')
      .fill(await waitForMailedCode(server, WORKER_EMAIL));

    const registration = workerPage.waitForResponse('**/me/push-token');
    await tapButton(workerPage, 'Turn on notifications');
    await registration;
  });

  await test.step('the coordinator creates a vehicle and its order', async () => {
    await tapButton(coordinatorPage, 'Next: Add a vehicle');
    await fillField(coordinatorPage, 'Registration number', 'ABC123');
    await fillField(coordinatorPage, 'Make', 'Volvo');
    await fillField(coordinatorPage, 'Model', 'XC60');
    await tapButton(coordinatorPage, /^Location/);
    await coordinatorPage.getByRole('radio', { name: 'Lot A' }).click();
    await tapButton(coordinatorPage, 'Save vehicle');
    await tapButton(coordinatorPage, 'Add a step');
    await tapButton(coordinatorPage, /^Station/);
    await coordinatorPage.getByRole('radio', { name: 'Workshop' }).click();
    await fillField(coordinatorPage, 'Description', 'Timing belt');
    await tapButton(coordinatorPage, 'Save');
  });

  await expect(getPushBanner(workerPage)).toContainText('ABC123 can be booked');
  await expect(
    workerPage.getByRole('button', { name: /^ABC123, Volvo XC60, Timing belt, Bookable/ }),
  ).toBeVisible();
});
