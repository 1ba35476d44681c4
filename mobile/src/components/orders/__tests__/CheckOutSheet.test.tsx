import {
  buildOrder,
  COLLEAGUE,
  expectAccessibleControls,
  pressButton,
  renderApp,
  setConnected,
} from '@prepline/mobile/testing';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

async function openCheckOut() {
  const app = await renderApp({ orders: [buildOrder({ status: 'in_progress' })] });

  await pressButton('Finish ABC123');
  await pressButton('Finish');
  await screen.findByRole('radio', { name: 'Lift 2' });
  return app;
}

test('closing the sheet after Finish leaves the order done', async () => {
  await openCheckOut();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Check out ABC123' })).toBeOnTheScreen();
});

test('the car can stay where it is', async () => {
  await openCheckOut();

  await pressButton('Check out to Lot A');

  expect(await screen.findByText('ABC123 is checked out to Lot A')).toBeOnTheScreen();
});

test('offline, check-out needs a connection and keeps the chosen location', async () => {
  await openCheckOut();
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Lift 2' }));
  await setConnected(false);

  await pressButton('Check out to Lift 2');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Lift 2' })).toBeChecked();
});

test('a location of 61 characters is refused with its limit', async () => {
  await openCheckOut();

  await fireEventAsync.changeText(screen.getByLabelText('Somewhere else'), 'x'.repeat(61));

  expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
});

test('closing with a typed location asks first', async () => {
  await openCheckOut();
  await fireEventAsync.changeText(screen.getByLabelText('Somewhere else'), 'Behind the gate');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("a colleague's check-out closes the sheet with the conflict message", async () => {
  const order = buildOrder({ status: 'done' });
  const { server } = await renderApp({ orders: [order] });
  await pressButton('Check out ABC123');
  await screen.findByRole('radio', { name: 'Lift 2' });
  const checkOut = { locationText: 'Lift 2', version: order.version };

  await act(async () =>
    server.requestAs(COLLEAGUE.id, `POST /orders/${order.id}/checkout`, checkOut),
  );

  expect(await screen.findByText('Order was changed by someone else')).toBeOnTheScreen();
  expect(screen.queryByText('Where is the car parked?')).toBeNull();
});

test('the screen below is hidden from screen readers', async () => {
  await openCheckOut();

  expect(screen.queryByRole('heading', { name: 'Orders' })).toBeNull();
});

test('every control is accessible', async () => {
  await openCheckOut();

  expectAccessibleControls();
});
