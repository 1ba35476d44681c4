import {
  vehicleDetailSchema,
  vehicleSchema,
  type Preparation,
  type User,
} from '@prepline/contract';
import {
  buildOrder,
  COORDINATOR,
  expectAccessibleControls,
  NOW,
  pressButton,
  renderApp,
  WORKER,
  type RenderedApp,
} from '@prepline/mobile/testing';
import { buildVehicleDetail } from '@prepline/mobile/testing/vehicleBuilders';
import { fireEventAsync, screen } from '@testing-library/react-native';

async function renderVehicle(
  user: User,
  preparation: Partial<Preparation> = {},
): Promise<RenderedApp> {
  const order = buildOrder();
  const app = await renderApp({
    user,
    initialUrl: `/vehicles/${order.vehicleId}`,
    prepareServer(server) {
      server.setResponse(
        'GET /vehicles/:id',
        vehicleDetailSchema,
        buildVehicleDetail(order, preparation),
      );
      server.setResponse('POST /vehicles/:id/move', vehicleSchema, order.vehicle);
    },
  });

  await screen.findByText('Volvo XC60');
  return app;
}

test('every control of the detail is accessible', async () => {
  await renderVehicle(COORDINATOR);

  expectAccessibleControls();
});

test("a worker can move the car but has none of the coordinator's actions", async () => {
  await renderVehicle(WORKER);

  expect(screen.getByRole('button', { name: 'Move car' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit vehicle|Add a step|More options/ })).toBeNull();
});

test('a finished vehicle offers a new preparation', async () => {
  await renderVehicle(COORDINATOR, { finishedAt: NOW.toISOString() });

  expect(screen.getByRole('button', { name: 'New preparation' })).toBeOnTheScreen();
});

test('a failed move keeps the typed location and says why', async () => {
  const { server } = await renderVehicle(WORKER);
  server.injectFault('POST /vehicles/:id/move', 'unavailable');

  await pressButton('Move car');
  await fireEventAsync.changeText(screen.getByLabelText('Somewhere else'), 'Back yard');
  await pressButton('Move to Back yard');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Back yard')).toBeOnTheScreen();
});

test('an unknown vehicle is not found', async () => {
  await renderApp({ initialUrl: `/vehicles/${buildOrder().vehicleId}` });

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
