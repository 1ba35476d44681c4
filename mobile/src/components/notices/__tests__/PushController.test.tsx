import {
  buildNotice,
  buildOrder,
  buildVehicle,
  deviceState,
  expectAccessibleControls,
  leaveAndReturnToApp,
  receivePush,
  pressButton,
  renderApp,
  rotatePushToken,
  setConnected,
  tapPush,
} from '@prepline/mobile/testing';
import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import { Platform } from 'react-native';

const order = buildOrder();
const notice = buildNotice(order);
const push = { orderId: order.id, noticeId: notice.id };
const DEVICE_TOKEN = { token: 'device-push-token', platform: Platform.OS };

function findOrdersTab() {
  return screen.findByRole('tab', { name: 'Orders', selected: true });
}

test('check 3: push on bookable', async () => {
  const { server } = await renderApp({ orders: [order] });
  await waitFor(() => expect(server.state.pushTokens).toEqual([DEVICE_TOKEN]));

  server.state.notices.push({ ...notice });
  await receivePush(push);
  await userEvent.press(await screen.findByRole('tab', { name: 'Notifications, 1 unread' }));
  await pressButton(/^Unread, ABC123 can be booked/);

  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
});

describe('a tapped push', () => {
  test('opens its order once from a cold start, and Back leads to Orders', async () => {
    await tapPush(push);
    await renderApp({ orders: [order], notices: [notice] });
    await screen.findByRole('heading', { name: 'Work order' });

    await pressButton('Back');

    expect(await findOrdersTab()).toBeOnTheScreen();
  });

  test('marks its notice read from a cold start', async () => {
    await tapPush(push);
    const { server } = await renderApp({ orders: [order], notices: [notice] });

    await waitFor(() => expect(server.state.notices).toMatchObject([{ read: true }]));
  });

  test('leads back to Orders from another tab', async () => {
    await renderApp({ initialUrl: '/profile', orders: [order], notices: [notice] });
    await screen.findByRole('switch');

    await tapPush(push);
    await pressButton('Back');

    expect(await findOrdersTab()).toBeOnTheScreen();
  });

  test('opens its order above another order', async () => {
    const otherOrder = buildOrder({
      vehicle: buildVehicle({ regNo: 'XYZ789', make: 'Kia', model: 'Niro' }),
    });
    await renderApp({
      initialUrl: `/orders/${otherOrder.id}`,
      orders: [order, otherOrder],
      notices: [notice],
    });
    await screen.findByText('Kia Niro');

    await tapPush(push);

    expect(await screen.findByText('Volvo XC60')).toBeOnTheScreen();
  });

  test('keeps what was typed in an open form', async () => {
    await renderApp({ initialUrl: '/password', orders: [order], notices: [notice] });
    await fireEventAsync.changeText(await screen.findByLabelText('New password'), 'half typed');

    await tapPush(push);
    await pressButton('Back');

    expect(await screen.findByLabelText('New password')).toHaveDisplayValue('half typed');
  });

  test('does not block the list when its notice no longer exists', async () => {
    const { server } = await renderApp({ orders: [order], notices: [notice] });
    await screen.findByRole('tab', { name: 'Notifications, 1 unread' });
    server.state.notices.push(buildNotice(order));
    server.injectFault('POST /notices/read', 'not_found', { times: Infinity });

    await tapPush({ ...push, noticeId: order.id });

    await waitFor(() => expect(deviceState.badgeCount).toBe(2));
  });
});

describe('the permission', () => {
  test('is requested only after the user accepts the reason', async () => {
    deviceState.pushPermission.state = 'requestable';
    const { server } = await renderApp();
    await screen.findByText('Know when a car is yours');
    expectAccessibleControls();
    expect(deviceState.pushPermission.promptCount).toBe(0);

    await pressButton('Turn on notifications');

    await waitFor(() => expect(server.state.pushTokens).toEqual([DEVICE_TOKEN]));
    expect(deviceState.pushPermission.promptCount).toBe(1);
  });

  test('is not asked for again after Not now', async () => {
    deviceState.pushPermission.state = 'requestable';
    const { restartApp } = await renderApp();
    await pressButton('Not now');

    await restartApp('/profile');

    await screen.findByText('Off in system settings');
    expect(screen.queryByText('Know when a car is yours')).toBeNull();
  });

  test('when denied, leaves the notices and registers no token', async () => {
    deviceState.pushPermission.state = 'blocked';
    const { server } = await renderApp({ orders: [order], notices: [notice] });

    await screen.findByRole('tab', { name: 'Notifications, 1 unread' });
    expect(server.state.pushTokens).toEqual([]);
  });
});

describe('the token', () => {
  test('is registered on return from system settings', async () => {
    deviceState.pushPermission.state = 'blocked';
    const { server } = await renderApp({ initialUrl: '/profile' });
    await screen.findByText('Off in system settings');

    deviceState.pushPermission.state = 'granted';
    await leaveAndReturnToApp();

    await waitFor(() => expect(server.state.pushTokens).toEqual([DEVICE_TOKEN]));
  });

  test('is registered on reconnect after a launch offline', async () => {
    const { server, restartApp } = await renderApp();
    await waitFor(() => expect(server.state.pushTokens).toHaveLength(1));
    await setConnected(false);
    await restartApp();
    await findOrdersTab();

    await setConnected(true);

    await waitFor(() => expect(server.state.pushTokens).toHaveLength(2));
  });

  test('is registered on return to the app after the system had none', async () => {
    deviceState.pushToken = null;
    const { server } = await renderApp();
    await screen.findByText('No work orders for your stations yet');

    deviceState.pushToken = DEVICE_TOKEN.token;
    await leaveAndReturnToApp();

    await waitFor(() => expect(server.state.pushTokens).toEqual([DEVICE_TOKEN]));
  });

  test('is replaced when the system rotates it', async () => {
    const { server } = await renderApp();
    await waitFor(() => expect(server.state.pushTokens).toHaveLength(1));

    await rotatePushToken('rotated-token');

    await waitFor(() => expect(server.state.pushTokens.at(-1)?.token).toBe('rotated-token'));
  });
});

test('sign-out clears the app badge and the delivered pushes', async () => {
  await renderApp({ initialUrl: '/profile', orders: [order], notices: [notice] });
  await waitFor(() => expect(deviceState.badgeCount).toBe(1));

  await pressButton('Sign out');
  await pressButton('Sign out');

  await waitFor(() => expect(dismissAllNotificationsAsync).toHaveBeenCalled());
  expect(deviceState.badgeCount).toBe(0);
});
