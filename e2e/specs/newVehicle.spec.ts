import type { Page } from '@playwright/test';
import type { Board, BoardEntry } from '@prepline/contract';
import type { DealerFixture } from '@prepline/server/testing/dealerFixture';
import { createOrder } from '@prepline/server/testing/orderFixture';
import { createTemplate, getVehicleDetail } from '@prepline/server/testing/vehicleFixture';
import { addDays, endOfDay } from 'date-fns';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { submitForm } from '../support/planningForms';
import { pickDate } from '../support/standIns';
import { startTapCounter } from '../support/tapCounter';

const path = '/new-vehicle';

async function findBoardEntry(
  { coordinator }: DealerFixture,
  regNo: string,
): Promise<BoardEntry | undefined> {
  const { entries } = await coordinator.api.send<Board>('GET', '/vehicles/board');
  return entries.find((entry) => entry.vehicle.regNo === regNo);
}

async function tapAndType(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).click();
  await page.keyboard.type(text);
}

test('a five-step car takes at most 8 taps and 3 typed fields', async ({ openApp, dealer }) => {
  const steps = ['Inspect', 'Service', 'Tyres', 'Wash', 'Photos'].map((description) => ({
    stationId: dealer.workshop.id,
    description,
  }));
  await dealer.coordinator.api.send('POST', '/admin/templates', { name: 'Used car', steps });
  const page = await openApp(dealer.coordinator);
  const counter = await startTapCounter(page);

  await tapButton(page, 'Create');
  await tapButton(page, /^New vehicle, /);
  await tapAndType(page, 'Registration number', 'xyz 789');
  await tapAndType(page, 'Make', 'Kia');
  await tapAndType(page, 'Model', 'Niro');
  await page.getByRole('radio', { name: /^Used car/ }).click();
  await submitForm(page, 'Create with 5 work orders');

  expect(await counter.getTapCount()).toBeLessThanOrEqual(8);
  expect(await counter.getTypedFieldCount()).toBeLessThanOrEqual(3);
  expect(await findBoardEntry(dealer, 'XYZ789')).toMatchObject({
    vehicle: { make: 'Kia', model: 'Niro' },
    stepStatuses: ['bookable', 'waiting', 'waiting', 'waiting', 'waiting'],
  });
});

test('the next vehicle defaults to the last used location', async ({ openApp, dealer }) => {
  const page = await openApp(dealer.coordinator, { path: '/vehicles' });
  await tapButton(page, 'New vehicle');
  await fillField(page, 'Registration number', 'XYZ789');
  await tapButton(page, /^Location: /);
  await fillField(page, 'Location', 'Back yard');
  await tapButton(page, 'Add');
  await tapButton(page, 'Save vehicle');
  await tapButton(page, 'Back');

  await tapButton(page, 'New vehicle');

  await expect(page.getByRole('button', { name: 'Location: Back yard' })).toBeVisible();
});

test('the due date is the end of the picked local day', async ({ openApp, dealer }) => {
  const dueDay = addDays(new Date(), 5);
  const page = await openApp(dealer.coordinator, { path });

  await fillField(page, 'Registration number', 'XYZ789');
  await tapButton(page, /^Due date/);
  await pickDate(page, dueDay);
  await submitForm(page, 'Save vehicle');

  expect((await findBoardEntry(dealer, 'XYZ789'))?.preparation.dueAt).toBe(
    endOfDay(dueDay).toISOString(),
  );
});

test('a scanned label fills in the VIN without its import prefix', async ({ openApp, dealer }) => {
  const page = await openApp(dealer.coordinator, {
    path,
    query: { barcode: 'I1N6AA0ED4AN318993' },
  });

  await tapButton(page, 'Scan VIN');

  await expect(page.getByRole('textbox', { name: 'VIN (optional)' })).toHaveValue(
    '1N6AA0ED4AN318993',
  );
});

test('a duplicate registration number offers the existing vehicle', async ({ openApp, dealer }) => {
  const page = await openApp(dealer.coordinator, { path });

  await fillField(page, 'Registration number', 'abc-123');
  await tapButton(page, 'Save vehicle');
  await expect(page.getByText('ABC123 is already registered')).toBeVisible();
  await tapButton(page, 'Open vehicle');

  await expect(page).toHaveURL(new RegExp(`/vehicles/${dealer.vehicle.id}`));
});

test('a returning car starts a new preparation with the chosen template', async ({
  openApp,
  dealer,
}) => {
  await createOrder(dealer, { status: 'done' });
  await createTemplate(dealer);
  const page = await openApp(dealer.coordinator, { path });

  await fillField(page, 'Registration number', 'ABC123');
  await page.getByRole('radio', { name: /^Used car/ }).click();
  await tapButton(page, /^Create with/);
  await tapButton(page, 'New preparation: Used car');
  await expect(page.getByRole('heading', { name: /^Earlier/ })).toBeVisible();

  const { preparations, flow } = await getVehicleDetail(dealer);
  expect(preparations).toHaveLength(2);
  expect(flow.map((step) => step.status)).toEqual(['done', 'bookable', 'waiting']);
});
