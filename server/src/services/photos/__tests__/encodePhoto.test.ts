import { MAX_PHOTO_BYTES, type UploadedPhoto } from '@prepline/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createDealerFixture } from '../../../../testing/dealerFixture';
import { createImage, createPhotoForm, SMALL_JPEG } from '../../../../testing/photoFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();
const { coordinator, vehicle } = await createDealerFixture(server);

function sendFile(content: Buffer) {
  const form = createPhotoForm({ vehicleId: vehicle.id }, content);
  return coordinator.api.request<UploadedPhoto>('POST', '/photos', form);
}

async function storeAndRead(content: Buffer, query = '') {
  const { body } = await sendFile(content);
  return sharp(await coordinator.api.send<Buffer>('GET', `${body.mediaUrl}${query}`));
}

test('a 4032×3024 JPEG with orientation 6 is stored upright at 1536×2048', async () => {
  const jpeg = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const metadata = await (await storeAndRead(jpeg)).metadata();

  expect([metadata.width, metadata.height, metadata.orientation]).toEqual([1536, 2048, undefined]);
});

test('metadata is stripped', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 20/1 0/1' } };
  const jpeg = await createImage(64, 48).withExif(exif).jpeg().toBuffer();

  expect(await (await storeAndRead(jpeg)).metadata()).not.toHaveProperty('exif');
});

test('the thumbnail has a long edge of 480 pixels', async () => {
  const jpeg = await createImage(1600, 1200).jpeg().toBuffer();

  const thumbnail = await storeAndRead(jpeg, '?size=thumbnail');

  expect(await thumbnail.metadata()).toMatchObject({ width: 480, height: 360 });
});

test.each(['jpeg', 'png', 'webp'] as const)('a small %s is a JPEG of its size', async (format) => {
  const stored = await storeAndRead(await createImage(64, 48).toFormat(format).toBuffer());

  expect(await stored.metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('a panorama one pixel high is stored', async () => {
  const stored = await storeAndRead(await createImage(20_000, 1).png().toBuffer());

  expect(await stored.metadata()).toMatchObject({ width: 2048, height: 1 });
});

test('an image wider than 20,000 pixels is refused with the limit', async () => {
  expect(await sendFile(await createImage(20_001, 1).png().toBuffer())).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('20000 along an edge') },
  });
});

test('transparent areas become white', async () => {
  const stored = await storeAndRead(await createImage(8, 8).ensureAlpha(0).png().toBuffer());

  expect(new Set(await stored.raw().toBuffer())).toEqual(new Set([255]));
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not an image')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a TIFF', await createImage(64, 48).tiff().toBuffer()],
  ['a JPEG without its header', SMALL_JPEG.subarray(0, 20)],
  ['a truncated JPEG', (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1_000)],
])('%s is an unsupported media type', async (_title, content) => {
  expect((await sendFile(content)).status).toBe(415);
});

test('a file of exactly 15 MB is accepted', async () => {
  expect((await sendFile(Buffer.concat([SMALL_JPEG], MAX_PHOTO_BYTES))).status).toBe(200);
});

test('a file over 15 MB is refused with the limit', async () => {
  expect(await sendFile(Buffer.concat([SMALL_JPEG], MAX_PHOTO_BYTES + 1))).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('15000000 bytes') },
  });
});

test('an image over 50 megapixels is refused with the limit', async () => {
  const jpeg = await createImage(10_000, 5_001).jpeg({ optimiseCoding: false }).toBuffer();

  expect(await sendFile(jpeg)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('50000000 pixels') },
  });
});
