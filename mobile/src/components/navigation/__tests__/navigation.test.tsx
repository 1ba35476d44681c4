import {
  buildOrder,
  COORDINATOR,
  leaveAndReturnToApp,
  pressButton,
  renderApp,
  WORKER,
} from '@prepline/mobile/testing';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import * as plateModule from '@/components/vehicles/Plate';

test.each([
  ['worker', WORKER, ['Orders', 'Notifications', 'Profile']],
  ['coordinator', COORDINATOR, ['Orders', 'Vehicles', 'Notifications', 'Admin', 'Profile']],
])('a %s has their own tabs', async (_role, user, expected) => {
  await renderApp({ user });

  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expected);
});

test("a link to a coordinator's screen takes a worker to Orders", async () => {
  await renderApp({ initialUrl: '/new-vehicle' });

  expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

test('an unknown link offers a way to Orders', async () => {
  await renderApp({ initialUrl: '/nowhere' });

  await pressButton('Go to Orders');

  expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

test("the platform's back gesture closes a sheet and keeps its screen", async () => {
  const order = buildOrder();
  await renderApp({ initialUrl: `/orders/${order.id}`, orders: [order] });
  await pressButton('More options');
  const sheet = screen.UNSAFE_getAllByProps({ role: 'dialog' })[0];

  await act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : sheet.props.onAccessibilityEscape(),
  );

  expect(screen.queryByRole('button', { name: 'Move car' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Work order' })).toBeOnTheScreen();
});

test('an open confirmation closes when the session ends', async () => {
  const { server } = await renderApp({ orders: [buildOrder({ status: 'in_progress' })] });
  await pressButton('Finish ABC123');
  await screen.findByText('Finish ABC123?');
  for (const pattern of ['GET /orders', 'POST /auth/refresh'])
    server.injectFault(pattern, 'unauthorized', { times: Infinity });

  await leaveAndReturnToApp();

  await screen.findByRole('button', { name: 'Send code' });
  expect(screen.queryByText('Finish ABC123?')).toBeNull();
});

test('Back from an order that a link opened leads to Orders', async () => {
  const order = buildOrder();
  await renderApp({ initialUrl: `/orders/${order.id}`, orders: [order] });
  await screen.findByRole('button', { name: 'View all' });

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

test('a link to an order leads to sign-in without a session', async () => {
  const order = buildOrder();

  await renderApp({ initialUrl: `/orders/${order.id}`, orders: [order], user: null });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test('Try again recovers from a screen that threw', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderPlate = jest.spyOn(plateModule, 'Plate').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp({ orders: [buildOrder()] });
  await screen.findByText('Something went wrong');
  renderPlate.mockRestore();
  logError.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /^ABC123, / })).toBeOnTheScreen();
});
