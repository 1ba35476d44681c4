import { deviceState } from '@prepline/mobile/testing/mocks/deviceState';

import { tokenStore } from '../tokenStore';

test('the refresh token is readable while the phone is locked', async () => {
  await tokenStore.writeRefreshToken('token-1');

  deviceState.isLocked = true;

  expect(await tokenStore.readRefreshToken()).toBe('token-1');
});

test('the refresh token is never written to AsyncStorage', async () => {
  await tokenStore.writeRefreshToken('token-1');

  expect([...deviceState.storage.values()].join()).not.toContain('token-1');
});

test('a token that outlived an earlier installation is deleted', async () => {
  await tokenStore.writeRefreshToken('token-1');

  deviceState.storage.clear();

  expect(await tokenStore.readRefreshToken()).toBeNull();
  expect(deviceState.keychain.size).toBe(0);
});

test('a token rotates while AsyncStorage is full', async () => {
  await tokenStore.writeRefreshToken('token-1');
  deviceState.isDiskFull = true;

  await tokenStore.writeRefreshToken('token-2');

  expect(await tokenStore.readRefreshToken()).toBe('token-2');
});

test('pending sign-outs remain after the refresh token is deleted', async () => {
  await tokenStore.writeRefreshToken('token-1');
  await tokenStore.writePendingSignOuts(['token-1']);

  await tokenStore.deleteRefreshToken();

  expect(await tokenStore.readRefreshToken()).toBeNull();
  expect(await tokenStore.readPendingSignOuts()).toEqual(['token-1']);
});
