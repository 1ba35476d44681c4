import {
  buildNotice,
  buildOrder,
  expectAccessibleControls,
  NOW,
  pressButton,
  renderApp,
  setConnected,
} from '@prepline/mobile/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

const initialUrl = '/notifications';
const order = buildOrder();
const unreadNotice = buildNotice(order);
const oldNotice = buildNotice(order, {
  kind: 'ready',
  title: 'ABC123 is ready to start',
  read: true,
  at: subDays(NOW, 1).toISOString(),
});
const dealerData = { orders: [order], notices: [unreadNotice, oldNotice] };

function findUnreadNotice() {
  return screen.findByRole('button', { name: /^Unread, ABC123 can be booked/ });
}

test('notices are grouped by day, in accessible rows', async () => {
  await renderApp({ initialUrl, ...dealerData });
  await findUnreadNotice();

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expectAccessibleControls();
});

test('a skeleton shows while the first page loads', async () => {
  await renderApp({ initialUrl, prepareServer: (server) => server.holdRequests('GET /notices') });

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('an empty list says what will appear in it', async () => {
  await renderApp({ initialUrl });

  expect(await screen.findByText(/when a car at one of your stations/)).toBeOnTheScreen();
});

test('a failed load offers Try again instead of the empty state', async () => {
  const { server } = await renderApp({
    initialUrl,
    ...dealerData,
    prepareServer: (server) => server.injectFault('GET /notices', 'internal', { times: Infinity }),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('No notifications yet')).toBeNull();

  server.clearFaults();
  await userEvent.press(retryButton);

  expect(await findUnreadNotice()).toBeOnTheScreen();
});

test('saved notices show after a launch offline', async () => {
  const { restartApp } = await renderApp({ initialUrl, ...dealerData });
  await findUnreadNotice();

  await setConnected(false);
  await restartApp(initialUrl);

  expect(await findUnreadNotice()).toBeOnTheScreen();
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

test('a notice that was opened offline is marked read on reconnect, also after a restart', async () => {
  const { server, restartApp } = await renderApp({ initialUrl, ...dealerData });
  const row = await findUnreadNotice();
  await setConnected(false);
  await userEvent.press(row);
  await restartApp(initialUrl);
  await screen.findByRole('button', { name: /^ABC123 can be booked/ });

  await setConnected(true);

  await waitFor(() => expect(server.state.notices[0]?.read).toBe(true));
});

test('Mark all read clears the badge of the tab', async () => {
  await renderApp({ initialUrl, ...dealerData });

  await pressButton('Mark all read');

  expect(await screen.findByRole('tab', { name: 'Notifications' })).toBeOnTheScreen();
});

test('Mark all read needs a connection', async () => {
  await renderApp({ initialUrl, ...dealerData });
  await findUnreadNotice();
  await setConnected(false);

  await pressButton('Mark all read');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});
