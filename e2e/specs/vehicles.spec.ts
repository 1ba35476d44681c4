import type { Facility } from '@prepline/contract';
import { createOrder } from '@prepline/server/testing/orderFixture';
import {
  createTemplate,
  createVehicleInput,
  getVehicleDetail,
} from '@prepline/server/testing/vehicleFixture';
import { endOfDay, subDays } from 'date-fns';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseOption, submitForm } from '../support/planningForms';

const path = '/vehicles';

test('the board lists an overdue car first and says why', async ({ openApp, dealer }) => {
  const dueAt = endOfDay(subDays(new Date(), 2)).toISOString();
  await dealer.coordinator.api.send('POST', '/vehicles', createVehicleInput(dealer, { dueAt }));

  const page = await openApp(dealer.coordinator, { path });

  await expect(page.getByRole('button', { name: /^(ABC123|XYZ789)/ }).first()).toHaveAccessibleName(
    /^XYZ789, Kia Niro, 2 days late, Past its due date/,
  );
});

test('a scanned VIN finds its vehicle', async ({ openApp, dealer }) => {
  await dealer.coordinator.api.send(
    'POST',
    '/vehicles',
    createVehicleInput(dealer, { vin: '1N6AA0ED4AN318993' }),
  );
  const page = await openApp(dealer.coordinator, {
    path,
    query: { barcode: 'I1N6AA0ED4AN318993' },
  });
  await expect(page.getByText('ABC123')).toBeVisible();

  await tapButton(page, 'Scan VIN');

  await expect(page.getByText('ABC123')).toBeHidden();
  await expect(page.getByText('XYZ789')).toBeVisible();
});

test('the search includes finished vehicles', async ({ openApp, dealer }) => {
  await createOrder(dealer, { status: 'done' });
  const page = await openApp(dealer.coordinator, { path });

  await fillField(page, 'Registration number or VIN', 'c-12');

  await expect(page.getByRole('button', { name: /^ABC123, Volvo XC60, Finished/ })).toBeVisible();
});

test('a worker moves a car to another facility', async ({ openApp, dealer }) => {
  const { api } = dealer.coordinator;
  const { id: facilityId } = await api.send<Facility>('POST', '/admin/facilities', {
    name: 'South site',
  });
  await api.send('POST', '/admin/locations', { facilityId, label: 'Yard' });
  const order = await createOrder(dealer);
  const page = await openApp(dealer.worker, { path: `/orders/${order.id}` });

  await tapButton(page, 'More options');
  await tapButton(page, /^Move car/);
  await chooseOption(page, 'Facility', 'South site');
  await page.getByRole('radio', { name: 'Yard' }).click();
  await submitForm(page, 'Move to Yard');

  const { vehicle, timeline } = await getVehicleDetail(dealer);
  expect(vehicle).toMatchObject({ facilityId, locationText: 'Yard' });
  expect(timeline).toContainEqual(
    expect.objectContaining({ type: 'location', fromValue: 'Lot A', toValue: 'Yard' }),
  );
});

test("a vehicle's detail shows an edit at once", async ({ openApp, dealer }) => {
  const page = await openApp(dealer.coordinator, { path: `/vehicles/${dealer.vehicle.id}` });

  await tapButton(page, 'Edit vehicle');
  await fillField(page, 'Model', 'XC90');
  await tapButton(page, 'Save');

  await expect(page.getByText('Volvo XC90')).toBeVisible();
});

test('a template adds its steps to an existing vehicle', async ({ openApp, dealer }) => {
  await createTemplate(dealer);
  const page = await openApp(dealer.coordinator, { path: `/vehicles/${dealer.vehicle.id}` });

  await tapButton(page, 'Use a template');
  await tapButton(page, 'Add 2 work orders');

  await expect(page.getByRole('button', { name: /Workshop.*Bookable/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Detailing.*Waiting/ })).toBeVisible();
});

test('scrolling the search results loads the next page', async ({ openApp, dealer }) => {
  for (let index = 100; index < 135; index++) {
    await dealer.coordinator.api.send(
      'POST',
      '/vehicles',
      createVehicleInput(dealer, { regNo: `XYZ${index}` }),
    );
  }
  const page = await openApp(dealer.coordinator, { path });
  await fillField(page, 'Registration number or VIN', 'xyz');
  await expect(page.getByText('XYZ134')).toBeVisible();

  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByText('XYZ100')).toBeInViewport({ timeout: 1_000 });
  }).toPass({ timeout: 30_000 });
});
