import { vehicleDetailSchema, type Preparation } from '@prepline/contract';
import {
  buildFacility,
  buildOrder,
  COORDINATOR,
  expectAccessibleControls,
  NOW,
  pressButton,
  renderApp,
  type RenderedApp,
} from '@prepline/mobile/testing';
import { buildVehicleDetail } from '@prepline/mobile/testing/vehicleBuilders';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

async function renderForm(preparation: Partial<Preparation> = {}): Promise<RenderedApp> {
  const order = buildOrder({ sequence: 3 });
  const app = await renderApp({
    user: COORDINATOR,
    orders: [order],
    initialUrl: `/new-order?vehicleId=${order.vehicleId}`,
    prepareServer: (server) =>
      server.setResponse(
        'GET /vehicles/:id',
        vehicleDetailSchema,
        buildVehicleDetail(order, preparation),
      ),
  });

  await screen.findByText('ABC123 · Volvo XC60');
  return app;
}

test('every control of the form is accessible', async () => {
  await renderForm();
  await pressButton('Add checklist item');

  expectAccessibleControls();
});

test("sequence and dependency follow the vehicle's last order", async () => {
  await renderForm();

  expect(screen.getByLabelText('Sequence')).toHaveDisplayValue('4');
  expect(screen.getByRole('button', { name: 'Depends on: 3. Workshop' })).toBeOnTheScreen();
});

test('an order for a long finished vehicle says that it starts a new preparation', async () => {
  await renderForm({ finishedAt: subDays(NOW, 30).toISOString() });

  expect(screen.getByText(/this order starts a new one/)).toBeOnTheScreen();
});

test('missing input is reported beside its fields', async () => {
  await renderForm();

  await pressButton('Save');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

test('the checklist is sent without its blank row', async () => {
  const { server } = await renderForm();
  await pressButton(/^Station: /);
  await fireEventAsync.press(screen.getByRole('radio', { name: /^Detailing/ }));
  await fireEventAsync.changeText(screen.getByLabelText('Description'), 'Polish');

  await pressButton('Add checklist item');
  await fireEventAsync.changeText(screen.getByLabelText('Checklist item 1'), 'Clean the rims');
  await pressButton('Add checklist item');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Orders' });

  expect(server.getRequests('POST /orders')[0]?.body).toMatchObject({
    checklist: ['Clean the rims'],
  });
});

test('a dealer without stations is led to the set-up', async () => {
  await renderApp({
    user: COORDINATOR,
    initialUrl: '/new-order',
    facilities: [buildFacility('North site')],
  });

  expect(await screen.findByRole('button', { name: 'Set up stations' })).toBeOnTheScreen();
});
