import {
  expectAccessibleControls,
  PASSWORD,
  pressButton,
  renderApp,
  setConnected,
  SIGN_IN_CODE,
  WORKER,
} from '@prepline/mobile/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

async function requestCode(email = WORKER.email) {
  await fireEventAsync.changeText(await screen.findByLabelText('E-mail'), email);
  await pressButton('Send code');
}

async function enterCode(code: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Code from your e-mail'), code);
}

test('the sixth digit of the code signs in without a further tap', async () => {
  await renderApp({ user: null });
  await requestCode();

  await enterCode(SIGN_IN_CODE);

  expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

test('a wrong code is reported beside its field', async () => {
  await renderApp({ user: null });
  await requestCode();

  await enterCode('000000');

  expect(await screen.findByText('Wrong code')).toBeOnTheScreen();
});

test('a code pasted over a wrong one replaces it', async () => {
  await renderApp({ user: null });
  await requestCode();
  await enterCode('000000');
  await screen.findByText('Wrong code');

  await enterCode(`000000${SIGN_IN_CODE}`);

  expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

test('a digit typed after a wrong code starts a new code', async () => {
  await renderApp({ user: null });
  await requestCode();
  await enterCode('000000');
  await screen.findByText('Wrong code');

  await enterCode('0000004');

  expect(screen.getByLabelText('Code from your e-mail')).toHaveDisplayValue('4');
});

test('a new code can be requested', async () => {
  const { server } = await renderApp({ user: null });
  await requestCode();

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way');
  expect(server.getRequests('POST /auth/code/request')).toHaveLength(2);
});

test('a password signs in', async () => {
  await renderApp({ user: null });
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Password' }));
  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), WORKER.email);
  await fireEventAsync.changeText(screen.getAllByLabelText('Password').at(-1), PASSWORD);

  await pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

test('an incomplete address is explained', async () => {
  await renderApp({ user: null });

  await requestCode('sara@northgate');

  expect(
    await screen.findByText('Enter an e-mail address, like name@example.com'),
  ).toBeOnTheScreen();
});

test('offline, requesting a code needs a connection', async () => {
  await renderApp({ user: null });
  await setConnected(false);

  await requestCode();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('every control is accessible', async () => {
  await renderApp({ user: null });
  await requestCode();
  await screen.findByLabelText('Code from your e-mail');

  expectAccessibleControls();
});
