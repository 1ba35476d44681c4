import {
  buildOrder,
  deviceState,
  expectAccessibleControls,
  pressButton,
  renderApp,
  setConnected,
} from '@prepline/mobile/testing';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

const initialUrl = '/profile';

test('it shows the name, dealer, role and stations, with accessible controls', async () => {
  await renderApp({ initialUrl });
  await screen.findByRole('switch', { checked: true });

  for (const text of ['Sara Lind', 'Northgate Motors', 'Worker', 'Workshop']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expectAccessibleControls();
});

test('the toggle stays on when the change cannot be saved', async () => {
  await renderApp({ initialUrl });
  const toggle = await screen.findByRole('switch', { checked: true });
  await setConnected(false);

  await userEvent.press(toggle);

  await screen.findByText('Needs connection');
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('a denied permission shows "Off in system settings" and a button to them', async () => {
  deviceState.pushPermission.state = 'blocked';
  await renderApp({ initialUrl });
  await screen.findByRole('switch', { name: /Off in system settings/, checked: false });

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the toggle requests a permission that was put off', async () => {
  deviceState.pushPermission.state = 'requestable';
  await renderApp({ initialUrl });
  await pressButton('Not now');

  await userEvent.press(await screen.findByRole('switch', { checked: false }));

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('a changed name shows at once', async () => {
  await renderApp({ initialUrl });
  await pressButton('Change name');

  await fireEventAsync.changeText(await screen.findByLabelText('Name'), '  Sara   Holm ');
  await pressButton('Save');

  expect(await screen.findByText('Sara Holm')).toBeOnTheScreen();
});

test('sign-out warns of unsent work', async () => {
  await renderApp({ orders: [buildOrder({ status: 'ready' })] });
  const startButton = await screen.findByRole('button', { name: 'Start ABC123' });
  await setConnected(false);
  await userEvent.press(startButton);
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await screen.findByRole('button', { name: 'Unsent, 1 item' });

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 item has not been sent/)).toBeOnTheScreen();
});
