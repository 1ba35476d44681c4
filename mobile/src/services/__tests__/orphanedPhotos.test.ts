import { CAMERA_IMAGE } from '@prepline/mobile/testing/mocks/expoCamera';
import { writeCacheImage } from '@prepline/mobile/testing/mocks/expoFileSystem';

import { createDeviceAdapters } from '@/device/expo/createDeviceAdapters';

import { createNoteDrafts } from '../noteDrafts';
import { deleteOrphanedPhotos } from '../orphanedPhotos';
import { getUserStorageKey } from '../storageKeys';

const adapters = createDeviceAdapters();
const drafts = createNoteDrafts(adapters, 'user-1');

function importPhoto(): Promise<string> {
  return drafts.importPhoto(writeCacheImage(CAMERA_IMAGE));
}

test('a photo that nothing refers to is deleted', async () => {
  await importPhoto();

  await deleteOrphanedPhotos(adapters);

  expect(await adapters.photoFiles.listPhotoIds()).toEqual([]);
});

test("a photo of any user's draft is kept", async () => {
  const photoId = await importPhoto();
  await drafts.writeDraft('order-1', { ...drafts.createDraft(), photoIds: [photoId] });

  await deleteOrphanedPhotos(adapters);

  expect(await adapters.photoFiles.listPhotoIds()).toEqual([photoId]);
});

test("a photo in any user's outbox is kept, even when its item is unreadable", async () => {
  const photoId = await importPhoto();
  await adapters.storage.setItem(getUserStorageKey('user-2', 'outbox', photoId), '{');

  await deleteOrphanedPhotos(adapters);

  expect(await adapters.photoFiles.listPhotoIds()).toEqual([photoId]);
});
