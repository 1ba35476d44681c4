import { vehicleDetailSchema, vehicleSchema } from '@prepline/contract';
import { buildOrder, COORDINATOR, pressButton, renderApp } from '@prepline/mobile/testing';
import { buildVehicleDetail } from '@prepline/mobile/testing/vehicleBuilders';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

/** Goes from an order to its vehicle's form and saves it. Returns the function that lets the save end. */
async function startSlowSave(): Promise<() => Promise<void>> {
  const order = buildOrder();
  const { server } = await renderApp({
    user: COORDINATOR,
    orders: [order],
    initialUrl: `/orders/${order.id}`,
  });
  server.setResponse('GET /vehicles/:id', vehicleDetailSchema, buildVehicleDetail(order));
  server.setResponse('PATCH /vehicles/:id', vehicleSchema, order.vehicle);
  const releaseRequests = server.holdRequests('PATCH /vehicles/:id');

  await pressButton('More options');
  await pressButton('Vehicle details');
  await pressButton('Edit vehicle');
  await fireEventAsync.changeText(await screen.findByLabelText('Model'), 'XC90');
  await pressButton('Save');

  return async () => {
    await act(async () => releaseRequests());
    await screen.findByText('Vehicle saved');
  };
}

test('a save that ends after the user has left its form closes no other screen', async () => {
  const endSave = await startSlowSave();
  await pressButton('Close');
  await pressButton('Discard');

  await endSave();

  expect(screen.getByRole('heading', { name: 'Vehicle' })).toBeOnTheScreen();
});

test('Discard closes no other screen when the save ended during the question', async () => {
  const endSave = await startSlowSave();
  await pressButton('Close');
  await endSave();

  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Vehicle' })).toBeOnTheScreen();
});
