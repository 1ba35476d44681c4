import { deviceState } from '@prepline/mobile/testing/mocks/deviceState';
import { CAMERA_IMAGE } from '@prepline/mobile/testing/mocks/expoCamera';

import { createAppServices } from '@/createAppServices';
import { createDeviceAdapters } from '@/device/expo/createDeviceAdapters';

import { createNoteDrafts } from '../noteDrafts';

// These keys, paths and texts are what installed apps hold. Never edit one: add the new format
// beside it. The outbox's samples are in e2e/sync/storedFormats.test.ts.

const adapters = createDeviceAdapters();

test('a draft in format 1 opens with its text and photo', async () => {
  deviceState.files.set('/document/photos/photo-1.jpg', CAMERA_IMAGE);
  deviceState.storage.set(
    'user:user-1:draft:note:order-1',
    '{"formatVersion":1,"value":{"id":"note-1","text":"Rear pads","photoIds":["photo-1"]}}',
  );

  const draft = await createNoteDrafts(adapters, 'user-1').readDraft('order-1');

  expect(draft).toEqual({ id: 'note-1', text: 'Rear pads', photoIds: ['photo-1'] });
});

test('a session in format 1 opens offline', async () => {
  deviceState.isConnected = false;
  deviceState.keychain.set('refreshToken', { value: 'token-1' });
  deviceState.storage.set('installationMarker', '1');
  deviceState.storage.set(
    'session:user',
    '{"formatVersion":1,"value":{"id":"user-1","displayName":"Sara Lind","email":"sara@northgate.example","role":"worker","dealerId":"dealer-1","notifyEnabled":true,"hasPassword":false,"dealer":{"id":"dealer-1","name":"Northgate Motors"},"stations":[]}}',
  );
  const services = createAppServices(adapters);

  await services.start();
  const session = services.sessionStore.getState();
  services.stop();

  expect(session).toMatchObject({ status: 'signed_in', user: { displayName: 'Sara Lind' } });
});

test('a stored list of pending sign-outs is read', async () => {
  deviceState.keychain.set('pendingSignOuts', { value: '["token-1"]' });

  expect(await adapters.tokenStore.readPendingSignOuts()).toEqual(['token-1']);
});
