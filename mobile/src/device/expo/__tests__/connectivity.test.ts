import { setAppState, setConnected } from '@prepline/mobile/testing/device';
import { deviceState } from '@prepline/mobile/testing/mocks/deviceState';

import { lifecycle, network, openSocket } from '../connectivity';

test('a lost connection is reported', async () => {
  const listener = jest.fn();
  network.onChange(listener);

  await setConnected(false);

  expect(listener).toHaveBeenCalledWith(false);
});

test('a network without validated internet access counts as connected', () => {
  const listener = jest.fn();
  network.onChange(listener);

  deviceState.events.emit('network', { isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});

test.each([
  ['a repeated event for the same network is not reported', 'WIFI', 1],
  ['a move to another type of network is reported', 'CELLULAR', 2],
])('%s', (_title, secondType, callCount) => {
  const listener = jest.fn();
  network.onChange(listener);

  deviceState.events.emit('network', { isConnected: true, type: 'WIFI' });
  deviceState.events.emit('network', { isConnected: true, type: secondType });

  expect(listener).toHaveBeenCalledTimes(callCount);
});

test('the inactive state is not reported as a move to the background', async () => {
  const listener = jest.fn();
  lifecycle.onChange(listener);

  await setAppState('inactive');
  await setAppState('background');
  await setAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a socket passes the text of a message to its listener', async () => {
  const message = await new Promise((resolve) => {
    const socket = openSocket('wss://api.prepline.test/live', {
      onOpen: () => socket.send('access-token'),
      onMessage: resolve,
      onClose: jest.fn(),
    });
  });

  expect(message).toBe('{"type":"ready"}');
});
