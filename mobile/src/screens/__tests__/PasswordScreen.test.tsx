import {
  buildUser,
  expectAccessibleControls,
  pressButton,
  renderApp,
} from '@prepline/mobile/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

const initialUrl = '/password';

async function submitPassword(password: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('New password'), password);
  await pressButton('Save password');
}

test('a password of 9 characters is refused with the minimum', async () => {
  await renderApp({ initialUrl });

  await submitPassword('123456789');

  expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
  expectAccessibleControls();
});

test.each([
  ['', 'Enter your current password'],
  ['not my password', 'This is not your current password'],
])('the refused current password "%s" shows "%s"', async (currentPassword, expectedMessage) => {
  const { server } = await renderApp({ initialUrl });
  server.injectFault('PUT /me/password', 'reauthentication_required');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Current password'),
    currentPassword,
  );

  await submitPassword('torque wrench 120');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a user who needs a code for a first password can sign out from the form', async () => {
  const { server } = await renderApp({ initialUrl, user: buildUser({ hasPassword: false }) });
  server.injectFault('PUT /me/password', 'reauthentication_required');
  await submitPassword('torque wrench 120');

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
