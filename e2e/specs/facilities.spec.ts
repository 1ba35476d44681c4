import type { FacilityList } from '@prepline/contract';
import { insertFacility } from '@prepline/server/testing/dealerFixture';
import { createOrder } from '@prepline/server/testing/orderFixture';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test("a station's name, kind and idle threshold can be changed", async ({ dealer, openApp }) => {
  const page = await openApp(dealer.coordinator, { path: `/facilities/${dealer.facility.id}` });

  await tapButton(page, /^Workshop/);
  await fillField(page, 'Station name', ' Tyre  hotel ');
  await page.getByRole('tab', { name: 'Other' }).click();
  await fillField(page, 'Flag a car after (hours)', '12');
  await tapButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'Tyre hotel, Other · Flags after 12 h' }),
  ).toBeVisible();
});

test('a station name that differs only in case is refused beside its field', async ({
  dealer,
  openApp,
}) => {
  const page = await openApp(dealer.coordinator, {
    path: `/facilities/${dealer.facility.id}?add=station`,
  });

  await fillField(page, 'Station name', 'WORKSHOP');
  await tapButton(page, 'Add');

  await expect(page.getByRole('alert')).toContainText('This name is already in use');
  await expect(page.getByRole('textbox', { name: 'Station name' })).toHaveValue('WORKSHOP');
});

test('a station with open orders is not deleted, and the refusal counts them', async ({
  dealer,
  openApp,
}) => {
  await createOrder(dealer);
  await createOrder(dealer, { sequence: 2, status: 'in_progress' });
  const page = await openApp(dealer.coordinator, { path: `/facilities/${dealer.facility.id}` });

  await tapButton(page, /^Workshop/);
  await tapButton(page, 'Delete station');
  await tapButton(page, 'Delete');

  await expect(page.getByRole('alert')).toContainText('This station has 2 open orders');
});

test('a station that a template uses is not deleted, and the refusal names it', async ({
  dealer,
  openApp,
}) => {
  const steps = [{ stationId: dealer.workshop.id, description: 'Service' }];
  await dealer.coordinator.api.send('POST', '/admin/templates', { name: 'Used car', steps });
  const page = await openApp(dealer.coordinator, { path: `/facilities/${dealer.facility.id}` });

  await tapButton(page, /^Workshop/);
  await tapButton(page, 'Delete station');
  await tapButton(page, 'Delete');

  await expect(page.getByRole('alert')).toContainText('The template “Used car” uses this station');
});

test('a facility with stations is not deleted, and the refusal counts them', async ({
  dealer,
  openApp,
}) => {
  const page = await openApp(dealer.coordinator, { path: `/facilities/${dealer.facility.id}` });

  await tapButton(page, 'Delete facility');
  await tapButton(page, 'Delete');

  await expect(page.getByRole('alert')).toContainText('This facility still has 2 stations');
});

test('deleting an empty facility returns to a list without it', async ({
  server,
  dealer,
  openApp,
}) => {
  await insertFacility(server, dealer.dealerId, 'South site');
  const page = await openApp(dealer.coordinator, { path: '/admin' });

  await tapButton(page, /^South site/);
  await tapButton(page, 'Delete facility');
  await tapButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /^North site/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^South site/ })).toBeHidden();
});

test('a double tap on Add creates one location', async ({ dealer, openApp }) => {
  const page = await openApp(dealer.coordinator, {
    path: `/facilities/${dealer.facility.id}?add=location`,
  });

  await fillField(page, 'Location name', 'Lot B');
  await page.getByRole('button', { name: 'Add', exact: true }).dblclick();

  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  const { facilities } = await dealer.coordinator.api.send<FacilityList>('GET', '/facilities');
  expect(facilities[0]?.locations.map(({ label }) => label)).toEqual(['Lot B']);
});
