import { deviceState } from '@prepline/mobile/testing/mocks/deviceState';
import { CAMERA_IMAGE } from '@prepline/mobile/testing/mocks/expoCamera';

import { photoPicker } from '../photoPicker';

test('a cancelled pick returns no photos', async () => {
  expect(await photoPicker.pickFromLibrary(5)).toEqual([]);
});

test('the library returns at most maxCount photos, even when the picker ignores the limit', async () => {
  deviceState.imagesToPick = [CAMERA_IMAGE, CAMERA_IMAGE, CAMERA_IMAGE];

  expect(await photoPicker.pickFromLibrary(2)).toHaveLength(2);
});

test('the result of an interrupted pick is recovered once', async () => {
  deviceState.pendingPickedImages = [CAMERA_IMAGE];

  expect(await photoPicker.recoverPendingResult()).toHaveLength(1);
  expect(await photoPicker.recoverPendingResult()).toEqual([]);
});
