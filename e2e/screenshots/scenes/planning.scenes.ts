import type { Page } from '@playwright/test';
import type { VehiclePage } from '@prepline/contract';
import { addDays } from 'date-fns';

import { fillField, tapButton } from '../../support/controls';
import { chooseOption, fillStep } from '../../support/planningForms';
import { failRequests, holdRequests } from '../../support/requests';
import { pickDate } from '../../support/standIns';
import { LONG_TEXT } from '../support/longTextDealer';
import { defineScene, expect, type SceneContext } from '../support/scene';

async function openFilledNewVehicle({ openApp }: SceneContext, regNo: string): Promise<Page> {
  const page = await openApp('omar', { path: '/new-vehicle' });

  await fillField(page, 'Registration number', regNo);
  await fillField(page, 'VIN (optional)', 'YV1UZK5V2N7654321');
  await fillField(page, 'Make', 'Volvo');
  await tapButton(page, 'Use Volvo XC60');
  await chooseOption(page, 'Location', 'Lot A');
  await page.getByRole('radio', { name: /^Used car/ }).click();
  return page;
}

async function openNewOrder({ openApp, getOrder }: SceneContext): Promise<Page> {
  const { vehicleId } = await getOrder('ABC123', 'Workshop');
  const page = await openApp('omar', { path: `/new-order?vehicleId=${vehicleId}` });

  await fillStep(page, 'Body shop', 'Polish out the scratch on the left rear door');
  return page;
}

defineScene('create', async ({ openApp }) => {
  const page = await openApp('omar');

  await tapButton(page, 'New vehicle or order');
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});

defineScene('create without a station', async ({ openApp }) => {
  const page = await openApp('nina');

  await tapButton(page, 'Create');
  await expect(page.getByText('Add a station first')).toBeVisible();
  return page;
});

defineScene('new vehicle', (context) => openFilledNewVehicle(context, 'KLM482'));

defineScene('new vehicle, loading', async ({ openApp }) => {
  const page = await openApp('omar', {
    path: '/new-vehicle',
    beforeLoad: (newPage) => holdRequests(newPage, 'GET /facilities'),
  });

  await expect(page.getByText('New vehicle')).toBeVisible();
  return page;
});

defineScene('new vehicle, field errors', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/new-vehicle' });

  await fillField(page, 'VIN (optional)', 'YV1UZK5V2N12345');
  await tapButton(page, 'Save vehicle');
  await expect(page.getByRole('alert')).toHaveCount(2);
  return page;
});

defineScene('new vehicle, saved offline', async (context) => {
  const page = await openFilledNewVehicle(context, 'KLM482');

  await tapButton(page, /^Due date/);
  await pickDate(page, addDays(context.server.context.clock.getTime(), 4));
  await page.context().setOffline(true);
  await tapButton(page, /^Create with/);
  await expect(page.getByText('Needs connection')).toBeVisible();
  return page;
});

defineScene('new vehicle, already in preparation', async (context) => {
  const page = await openFilledNewVehicle(context, 'ABC123');

  await tapButton(page, /^Create with/);
  await expect(page.getByText(/^It is in preparation now/)).toBeVisible();
  return page;
});

defineScene('new vehicle, returning car', async (context) => {
  const { api } = await context.signIn('omar');
  const { vehicles } = await api.send<VehiclePage>('GET', '/vehicles?state=finished');
  const page = await openFilledNewVehicle(context, vehicles[0]?.regNo ?? '');

  await tapButton(page, /^Create with/);
  await expect(page.getByText(/^Its last preparation is finished/)).toBeVisible();
  return page;
});

defineScene('new vehicle, longest text', async ({ openApp, createLongTextDealer }) => {
  const { coordinator } = await createLongTextDealer();
  const page = await openApp(coordinator, { path: '/new-vehicle' });

  await fillField(page, 'Registration number', LONG_TEXT.regNo);
  await chooseOption(page, 'Location', 'Underground');
  await page.getByRole('radio', { name: /^Used car/ }).click();
  return page;
});

defineScene('new order', async (context) => {
  const page = await openNewOrder(context);

  await tapButton(page, 'Add checklist item');
  await fillField(page, 'Checklist item 1', 'Check the paint depth');
  return page;
});

defineScene('new order, saving', async (context) => {
  const page = await openNewOrder(context);

  await holdRequests(page, 'POST /orders');
  await tapButton(page, 'Save');
  return page;
});

defineScene('new order, field errors', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/new-order' });

  await fillField(page, 'Sequence', '');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(4);
  return page;
});

defineScene('new order, vehicle picker', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/new-order' });

  await tapButton(page, /^Vehicle: /);
  await expect(page.getByRole('dialog').getByText('BNE926')).toBeVisible();
  return page;
});

defineScene('new order, no vehicle matches', async ({ openApp }) => {
  const page = await openApp('omar', { path: '/new-order' });

  await tapButton(page, /^Vehicle: /);
  await fillField(page, 'Registration number or VIN', 'qqq 111');
  await expect(page.getByText('No vehicle matches QQQ111')).toBeVisible();
  return page;
});

defineScene('new order, dependency options', async (context) => {
  const page = await openNewOrder(context);

  await tapButton(page, /^Depends on: /);
  await expect(page.getByRole('dialog')).toBeVisible();
  return page;
});

defineScene('edit step', async ({ openApp, getOrder }) => {
  const order = await getOrder('TRE209', 'Workshop');
  const page = await openApp('omar', { path: `/edit-step?orderId=${order.id}` });

  await expect(page.getByText('Changing the station removes the booking.')).toBeVisible();
  return page;
});

defineScene('edit step, conflict with longest text', async ({ openApp, createLongTextDealer }) => {
  const { coordinator, orders } = await createLongTextDealer();
  const page = await openApp(coordinator, { path: `/edit-step?orderId=${orders.waiting.id}` });

  await failRequests(page, 'POST /orders/*/edit', 'version_conflict');
  await tapButton(page, 'Save');
  await expect(page.getByText('Order was changed by someone else')).toBeVisible();
  return page;
});

defineScene('edit step, already started', async ({ openApp, getOrder }) => {
  const order = await getOrder('ABC123', 'Workshop');
  const page = await openApp('omar', { path: `/edit-step?orderId=${order.id}` });

  await expect(page.getByText('This step can no longer be changed')).toBeVisible();
  return page;
});

defineScene('insert step', async ({ openApp, getOrder }) => {
  const order = await getOrder('ABC123', 'Detailing');
  const page = await openApp('omar', { path: `/insert-step?orderId=${order.id}` });

  await fillStep(page, 'Body shop', 'Paint the left rear door');
  return page;
});
