import { randomUUID } from 'node:crypto';

import { receivePush, rotatePushToken, tapPush } from '@prepline/mobile/testing/device';
import { deviceState } from '@prepline/mobile/testing/mocks/deviceState';
import { setNotificationHandler } from '@prepline/mobile/testing/mocks/expoNotifications';
import { Platform } from 'react-native';

import { createPushGateway } from '../pushGateway';

const PUSH_DATA = { orderId: randomUUID(), noticeId: randomUUID() };

describe('register', () => {
  test('prompts for the permission and returns the token with its platform', async () => {
    deviceState.pushPermission.state = 'requestable';

    const token = await createPushGateway().register();

    expect(token).toEqual({ token: 'device-push-token', platform: Platform.OS });
    expect(deviceState.pushPermission.promptCount).toBe(1);
  });

  test('returns null when the user denies the prompt', async () => {
    deviceState.pushPermission.state = 'requestable';
    deviceState.pushPermission.stateAfterPrompt = 'blocked';

    expect(await createPushGateway().register()).toBeNull();
  });

  test('returns null when the token request fails', async () => {
    deviceState.pushToken = null;

    expect(await createPushGateway().register()).toBeNull();
  });
});

test('a rotated token is reported once', async () => {
  const listener = jest.fn();
  createPushGateway().onTokenChange(listener);

  await rotatePushToken('rotated-token');

  expect(listener.mock.calls).toEqual([[{ token: 'rotated-token', platform: Platform.OS }]]);
});

test('a push in the foreground shows a banner with sound', async () => {
  createPushGateway();

  const [handler] = setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('a received push reports its data', async () => {
  const listener = jest.fn();
  createPushGateway().onReceive(listener);

  await receivePush(PUSH_DATA);

  expect(listener).toHaveBeenCalledWith(PUSH_DATA);
});

describe('onOpen', () => {
  test('ignores a push without an order ID', async () => {
    const listener = jest.fn();
    createPushGateway().onOpen(listener);

    await tapPush({ campaign: 'winter' });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the tap that launched the app once, though it also arrives as an event', async () => {
    const listener = jest.fn();
    await tapPush(PUSH_DATA);
    const launchResponse = deviceState.lastNotificationResponse;

    createPushGateway().onOpen(listener);
    deviceState.events.emit('notificationResponse', launchResponse);

    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });

  test('does not report a handled tap again after a reload', async () => {
    const listener = jest.fn();
    createPushGateway().onOpen(jest.fn());
    await tapPush(PUSH_DATA);

    createPushGateway().onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
