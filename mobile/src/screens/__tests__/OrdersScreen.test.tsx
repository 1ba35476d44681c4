import {
  buildOrder,
  buildVehicle,
  COLLEAGUE,
  expectAccessibleControls,
  FONT_SCALES,
  freezeTimers,
  leaveAndReturnToApp,
  pressButton,
  renderApp,
  setConnected,
  setFontScale,
} from '@prepline/mobile/testing';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import * as plateModule from '@/components/vehicles/Plate';

const BOOKING = { bookedStart: '2027-01-14T08:00:00.000Z', bookedMinutes: 60 };
const findRow = (regNo = 'ABC123') =>
  screen.findByRole('button', { name: new RegExp(`^${regNo}, `) });

test('a row names the car, the work, the status, the station, the location and the time', async () => {
  await renderApp({ orders: [buildOrder({ status: 'booked', ...BOOKING, noteCount: 2 })] });

  expect(await findRow()).toHaveAccessibleName(
    'ABC123, Volvo XC60, Service and brake check, Booked, Workshop, Lot A, Tomorrow 09:00, 2 notes',
  );
});

test.each([
  ['bookable', 'Book'],
  ['ready', 'Start'],
  ['in_progress', 'Finish'],
  ['paused', 'Resume'],
  ['done', 'Check out'],
] as const)('a row that is %s offers %s', async (status, label) => {
  await renderApp({ orders: [buildOrder({ status })] });

  expect(await screen.findByRole('button', { name: `${label} ABC123` })).toBeEnabled();
});

test.each(['waiting', 'booked'] as const)('a row that is %s offers no action', async (status) => {
  await renderApp({ orders: [buildOrder({ status, ...BOOKING })] });
  await findRow();

  expect(screen.queryByRole('button', { name: /^[A-Za-z ]+ ABC123$/ })).toBeNull();
});

test('a waiting row says what it waits for and when that is booked', async () => {
  const repairOrder = buildOrder({ status: 'booked', ...BOOKING });
  const dependency = {
    stationName: 'Workshop',
    status: 'booked' as const,
    bookedStart: BOOKING.bookedStart,
  };
  const washOrder = buildOrder({
    status: 'waiting',
    vehicle: repairOrder.vehicle,
    dependsOnId: repairOrder.id,
    dependency,
  });
  await renderApp({ orders: [repairOrder, washOrder] });

  expect(await screen.findByText('Waits for Workshop · booked Tomorrow 09:00')).toBeOnTheScreen();
});

test('declining the question after Finish leaves the order running', async () => {
  await renderApp({ orders: [buildOrder({ status: 'in_progress' })] });
  await pressButton('Finish ABC123');
  await screen.findByText('Finish ABC123?');

  await pressButton('Not yet');

  expect(await findRow()).toHaveAccessibleName(/In progress/);
});

test('Clear filters brings back the orders that a search hid', async () => {
  await renderApp({ orders: [buildOrder()] });
  await fireEventAsync.changeText(
    await screen.findByLabelText('Search registration number'),
    'zzz',
  );

  await pressButton('Clear filters');

  expect(await findRow()).toBeOnTheScreen();
});

test('a filter is kept after a restart', async () => {
  const { restartApp } = await renderApp({ orders: [buildOrder()] });
  await pressButton('Status: Any status');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Paused' }));

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Status: Paused' })).toBeOnTheScreen();
});

test('a worker without orders sees the empty message and no Create', async () => {
  await renderApp();

  await screen.findByText('No work orders for your stations yet');
  expect(screen.queryByRole('button', { name: 'Create' })).toBeNull();
});

test('Try again loads the list after a failure', async () => {
  const { server } = await renderApp({
    orders: [buildOrder()],
    prepareServer: (server) => server.injectFault('GET /orders', 'internal', { times: Infinity }),
  });
  await screen.findByText('Could not load this');
  server.clearFaults();

  await pressButton('Try again');

  expect(await findRow()).toBeOnTheScreen();
});

test('offline, the banner gives the time of the saved list and the unsent count', async () => {
  await renderApp({ orders: [buildOrder({ status: 'ready', ...BOOKING })] });
  await findRow();
  await setConnected(false);

  await pressButton('Start ABC123');

  expect(await screen.findByText(/^Showing saved list from 10:0\d$/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: '1 unsent' })).toBeOnTheScreen();
});

test('a cold start shows the cached list before any response', async () => {
  const { server, restartApp } = await renderApp({ orders: [buildOrder()] });
  await findRow();
  for (const pattern of ['POST /auth/refresh', 'GET /orders', 'GET /me'])
    server.holdRequests(pattern);

  await restartApp();

  expect(await findRow()).toBeOnTheScreen();
});

test('a change to one order re-renders one row', async () => {
  // Each row renders one plate, which is not memoized itself.
  const renderPlate = jest.spyOn(plateModule, 'Plate');
  const changedOrder = buildOrder({ status: 'in_progress' });
  const otherOrders = ['DEF456', 'GHJ789'].map((regNo) =>
    buildOrder({ vehicle: buildVehicle({ regNo }) }),
  );
  const { server } = await renderApp({ orders: [changedOrder, ...otherOrders] });
  await findRow('GHJ789');
  renderPlate.mockClear();

  await act(async () =>
    server.requestAs(COLLEAGUE.id, `PATCH /orders/${changedOrder.id}`, {
      action: 'pause',
      version: changedOrder.version,
    }),
  );

  await waitFor(async () => expect(await findRow()).toHaveAccessibleName(/Paused/));
  expect(new Set(renderPlate.mock.calls.map(([props]) => props.regNo))).toEqual(
    new Set(['ABC123']),
  );
  renderPlate.mockRestore();
});

test("another row's Start does not take the second tap of a double tap", async () => {
  const orders = ['ABC123', 'DEF456'].map((regNo) =>
    buildOrder({ status: 'ready', vehicle: buildVehicle({ regNo }), ...BOOKING }),
  );
  await renderApp({ orders });
  const startButton = await screen.findByRole('button', { name: 'Start DEF456' });
  freezeTimers();

  await fireEventAsync.press(startButton);

  expect(screen.getByRole('button', { name: 'Start ABC123' })).toBeDisabled();
});

test('the confirmation does not take the second tap of a double tap on Finish', async () => {
  await renderApp({ orders: [buildOrder({ status: 'in_progress' })] });
  const finishButton = await screen.findByRole('button', { name: 'Finish ABC123' });
  freezeTimers();

  await act(async () => void fireEvent.press(finishButton));

  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
});

test('the empty message returns when the last done order is older than 7 days', async () => {
  const order = buildOrder({ status: 'checked_out', closedAt: '2027-01-06T10:00:00.000Z' });
  await renderApp({ orders: [order] });
  await findRow();
  await setConnected(false);
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 60 * 60 * 1000);

  await leaveAndReturnToApp();
  nowSpy.mockRestore();

  expect(await screen.findByText('No work orders for your stations yet')).toBeOnTheScreen();
});

test.each(FONT_SCALES)('every control is accessible at font scale %d', async (fontScale) => {
  setFontScale(fontScale);
  await renderApp({ orders: [buildOrder()] });
  await findRow();

  expectAccessibleControls();
});
