import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@prepline/contract';
import { createImage, createPhotoForm } from '@prepline/server/testing/photoFixture';
import { expect, test } from 'vitest';

import { createVehicle, setUpDealer } from './support/dealer';
import { createDeployment } from './support/deployment';

const UPLOAD_COUNT = 20;
const MAX_MEMORY_BYTES = 1_000_000_000;
const IMAGE_WIDTH = 10_000;

const deployment = await createDeployment();

/** A progressive JPEG without chroma subsampling is the kind that needs the most memory. */
async function createLargestPhoto(): Promise<Buffer> {
  const jpeg = await createImage(IMAGE_WIDTH, MAX_PHOTO_PIXELS / IMAGE_WIDTH)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return Buffer.concat([jpeg], MAX_PHOTO_BYTES);
}

test('twenty simultaneous largest uploads stay under 1 GB', { timeout: 300_000 }, async () => {
  const server = deployment.startServer();
  const dealer = await setUpDealer(deployment, await server.url);
  const { id: vehicleId } = await createVehicle(dealer);
  const photo = await createLargestPhoto();

  await Promise.all(
    Array.from({ length: UPLOAD_COUNT }, () =>
      dealer.client.send('POST', '/photos', createPhotoForm({ vehicleId }, photo)),
    ),
  );
  await server.stop('SIGTERM');

  expect(await deployment.queryColumn('select id from photos')).toHaveLength(UPLOAD_COUNT);
  expect(server.getPeakMemoryBytes()).toBeLessThan(MAX_MEMORY_BYTES);
});
