import { emptyCacheDirectory, moveAppContainer } from '@prepline/mobile/testing/device';
import { deviceState, type MockImage } from '@prepline/mobile/testing/mocks/deviceState';
import { CAMERA_IMAGE } from '@prepline/mobile/testing/mocks/expoCamera';
import { readFile, writeCacheImage } from '@prepline/mobile/testing/mocks/expoFileSystem';

import { photoFiles } from '../photoFiles';

const PHOTO_ID = 'photo-1';

function importImage(image: MockImage = CAMERA_IMAGE): Promise<void> {
  return photoFiles.importPhoto(PHOTO_ID, writeCacheImage(image));
}

async function readPhoto() {
  return readFile(await photoFiles.getUri(PHOTO_ID));
}

test('a 4032×3024 JPEG with EXIF orientation 6 becomes an upright 1536×2048', async () => {
  await importImage({ width: 4032, height: 3024, format: 'jpeg', exifOrientation: 6 });

  expect(await readPhoto()).toEqual({ width: 1536, height: 2048, format: 'jpeg', quality: 0.8 });
});

test('a landscape photo is limited by its width', async () => {
  await importImage({ width: 4032, height: 3024, format: 'jpeg' });

  expect(await readPhoto()).toMatchObject({ width: 2048, height: 1536 });
});

test('a small photo is not enlarged', async () => {
  await importImage({ width: 800, height: 600, format: 'jpeg' });

  expect(await readPhoto()).toMatchObject({ width: 800, height: 600 });
});

test('a small HEIC photo is still encoded as JPEG', async () => {
  await importImage({ width: 800, height: 600, format: 'heic' });

  expect(await readPhoto()).toMatchObject({ format: 'jpeg' });
});

test('an import leaves no copy in the cache directory', async () => {
  await importImage();

  expect([...deviceState.files.keys()]).toEqual([`/document/photos/${PHOTO_ID}.jpg`]);
});

test('a photo survives the emptying of the cache directory', async () => {
  await importImage();

  emptyCacheDirectory();

  expect(await photoFiles.hasPhoto(PHOTO_ID)).toBe(true);
});

test('a photo is found after the path of the document directory changes', async () => {
  await importImage();

  moveAppContainer();

  expect(await readPhoto()).toBeDefined();
});

test('an import on a full disk rejects and stores nothing', async () => {
  const sourceUri = writeCacheImage(CAMERA_IMAGE);
  deviceState.isDiskFull = true;

  await expect(photoFiles.importPhoto(PHOTO_ID, sourceUri)).rejects.toThrow('no space');
  expect(await photoFiles.listPhotoIds()).toEqual([]);
});

test('listPhotoIds returns the IDs of imported photos', async () => {
  await importImage();

  expect(await photoFiles.listPhotoIds()).toEqual([PHOTO_ID]);
});

test('deletePhoto removes the file', async () => {
  await importImage();

  await photoFiles.deletePhoto(PHOTO_ID);

  expect(await photoFiles.hasPhoto(PHOTO_ID)).toBe(false);
});

test('deletePhoto succeeds for a photo that does not exist', async () => {
  await expect(photoFiles.deletePhoto(PHOTO_ID)).resolves.toBeUndefined();
});

test('the upload part has the uri, name and type that Android requires', async () => {
  const formData = new FormData();

  await photoFiles.appendUploadPart(formData, PHOTO_ID);

  expect(formData.getAll('file')).toEqual([
    { uri: await photoFiles.getUri(PHOTO_ID), name: 'photo-1.jpg', type: 'image/jpeg' },
  ]);
});
