import { createOrder, getOrderDetail } from '@prepline/server/testing/orderFixture';
import { getVehicleDetail } from '@prepline/server/testing/vehicleFixture';

import { fillField, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseOption, fillStep, submitForm } from '../support/planningForms';

test("a step's station and description are corrected from its order", async ({
  openApp,
  dealer,
}) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.coordinator, { path: `/orders/${order.id}` });

  await tapButton(page, 'More options');
  await tapButton(page, /^Edit this step/);
  await fillStep(page, 'Detailing', 'Polish');
  await submitForm(page, 'Save');

  expect((await getOrderDetail(dealer.coordinator, order)).order).toMatchObject({
    stationId: dealer.detailing.id,
    description: 'Polish',
  });
});

test('removing the dependency makes a waiting step bookable', async ({ openApp, dealer }) => {
  const firstOrder = await createOrder(dealer);
  const order = await createOrder(dealer, { dependsOnId: firstOrder.id, sequence: 2 });
  const page = await openApp(dealer.coordinator, { path: `/edit-step?orderId=${order.id}` });

  await chooseOption(page, 'Depends on', 'Nothing');
  await submitForm(page, 'Save');

  expect((await getOrderDetail(dealer.coordinator, order)).order.status).toBe('bookable');
});

test('an inserted step comes first and holds the order back', async ({ openApp, dealer }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.coordinator, { path: `/orders/${order.id}` });

  await tapButton(page, 'More options');
  await tapButton(page, /^Insert a step before/);
  await fillStep(page, 'Detailing', 'Wash first');
  await submitForm(page, 'Insert step');

  expect((await getVehicleDetail(dealer)).flow).toMatchObject([
    { description: 'Wash first', status: 'bookable' },
    { id: order.id, status: 'waiting' },
  ]);
});

test("after a conflict, saving again keeps both people's changes", async ({ openApp, dealer }) => {
  const order = await createOrder(dealer);
  const page = await openApp(dealer.coordinator, { path: `/edit-step?orderId=${order.id}` });
  await fillField(page, 'Description', 'Polish');
  await dealer.coordinator.api.send('POST', `/orders/${order.id}/edit`, {
    stationId: dealer.detailing.id,
    version: order.version,
  });

  await tapButton(page, 'Save');
  await expect(page.getByText('Order was changed by someone else')).toBeVisible();
  await submitForm(page, 'Save');

  expect((await getOrderDetail(dealer.coordinator, order)).order).toMatchObject({
    stationId: dealer.detailing.id,
    description: 'Polish',
  });
});

test('a dependency that has meanwhile become a cycle is explained', async ({ openApp, dealer }) => {
  const order = await createOrder(dealer, { sequence: 1 });
  const otherOrder = await createOrder(dealer, { sequence: 2, stationId: dealer.detailing.id });
  const page = await openApp(dealer.coordinator, { path: `/edit-step?orderId=${order.id}` });
  await chooseOption(page, 'Depends on', '2. Detailing');
  await dealer.coordinator.api.send('POST', `/orders/${otherOrder.id}/edit`, {
    dependsOnId: order.id,
    version: otherOrder.version,
  });

  await tapButton(page, 'Save');

  await expect(
    page.getByText('That step already waits for this one. Choose another.'),
  ).toBeVisible();
});
