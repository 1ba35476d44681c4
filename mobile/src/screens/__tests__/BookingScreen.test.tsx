import {
  buildOrder,
  buildVehicle,
  COLLEAGUE,
  expectAccessibleControls,
  FONT_SCALES,
  freezeTimers,
  pickDate,
  pressButton,
  renderApp,
  setConnected,
  setFontScale,
} from '@prepline/mobile/testing';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

async function renderBooking(order = buildOrder(), otherOrders = []) {
  const app = await renderApp({
    initialUrl: `/orders/${order.id}/book`,
    orders: [order, ...otherOrders],
  });

  await screen.findByRole('button', { name: 'Save', disabled: false });
  return app;
}

test('check 5: past time blocked', async () => {
  await renderBooking();

  await pressButton('Other date');
  await pickDate(new Date(2027, 0, 12));

  expect(await screen.findByText('Time is in the past')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the next free slot is preselected', async () => {
  const otherOrder = buildOrder({
    vehicle: buildVehicle({ regNo: 'TRE209' }),
    status: 'ready',
    bookedStart: '2027-01-13T09:00:00.000Z',
    bookedMinutes: 90,
  });
  await renderBooking(buildOrder(), [otherOrder]);

  expect(await screen.findByRole('radio', { name: '11:30' })).toBeChecked();
});

test("the template's expected minutes are the default duration", async () => {
  await renderBooking(buildOrder({ expectedMinutes: 135 }));

  expect(screen.getByText('2 h 15 min')).toBeOnTheScreen();
});

test('a picked time between two steps moves to the next quarter hour', async () => {
  await renderBooking();

  await pressButton('Other time');
  await pickDate(new Date(2027, 0, 13, 14, 20));

  expect(await screen.findByRole('radio', { name: '14:30' })).toBeChecked();
});

test('offline, Save needs a connection and keeps the chosen time', async () => {
  await renderBooking();
  await fireEventAsync.press(screen.getByRole('radio', { name: '11:00' }));
  await setConnected(false);

  await pressButton('Save');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '11:00' })).toBeChecked();
});

test("Save does not overwrite a colleague's booking", async () => {
  const order = buildOrder();
  const { server } = await renderBooking(order);
  const booking = {
    bookedStart: '2027-01-14T08:00:00.000Z',
    bookedMinutes: 60,
    version: order.version,
  };
  await act(async () => server.requestAs(COLLEAGUE.id, `POST /orders/${order.id}/book`, booking));

  await pressButton('Save');

  expect(await screen.findByText('Order was changed by someone else')).toBeOnTheScreen();
});

test('closing with a changed time asks first', async () => {
  await renderBooking();
  await fireEventAsync.press(screen.getByRole('radio', { name: '11:00' }));

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Save does not take the second tap of a double tap on Book', async () => {
  const order = buildOrder();
  await renderApp({ initialUrl: `/orders/${order.id}`, orders: [order] });
  const bookButton = await screen.findByRole('button', { name: 'Book', disabled: false });
  freezeTimers();

  await fireEventAsync.press(bookButton);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

async function closeDuringSave() {
  const { server } = await renderBooking();
  const releaseRequests = server.holdRequests('POST /orders/:id/book');

  await pressButton('Save');
  await pressButton('Close');
  await screen.findByRole('heading', { name: 'Orders' });
  return { server, releaseRequests };
}

test('a save that ends after the screen was closed does not navigate', async () => {
  const { releaseRequests } = await closeDuringSave();

  await act(async () => releaseRequests());

  await screen.findByText(/^ABC123 is booked for/);
  expect(screen.getByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

test('a save that fails after the screen was closed is reported', async () => {
  const { server, releaseRequests } = await closeDuringSave();
  server.injectFault('POST /orders/:id/book', 'unavailable');

  await act(async () => releaseRequests());

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('an order that has started cannot be booked', async () => {
  const order = buildOrder({ status: 'in_progress' });

  await renderApp({ initialUrl: `/orders/${order.id}/book`, orders: [order] });

  expect(await screen.findByText('This order cannot be booked now')).toBeOnTheScreen();
});

test.each(FONT_SCALES)('every control is accessible at font scale %d', async (fontScale) => {
  setFontScale(fontScale);
  await renderBooking();

  expectAccessibleControls();
});
