import { createPhotoForm } from '@prepline/server/testing/photoFixture';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { beforeAll, beforeEach, expect, test } from 'vitest';

import { createVehicle, setUpDealer, type Dealer } from './support/dealer';
import { createDeployment } from './support/deployment';

const deployment = await createDeployment();
const { photoDirectory, queryColumn } = deployment;
let dealer: Dealer;

beforeAll(async () => {
  dealer = await setUpDealer(deployment, await deployment.startServer().url);
});

// A file in the directory's place stops root too, which permissions do not.
beforeEach(async () => {
  await rm(photoDirectory, { recursive: true });
  await writeFile(photoDirectory, '');
});

async function createUpload() {
  const id = randomUUID();
  const key = randomUUID();
  const form = createPhotoForm({ id, vehicleId: (await createVehicle(dealer)).id });

  return { id, sendUpload: () => dealer.client.request('POST', '/photos', form, key) };
}

test('the upload fails as retryable', async () => {
  const { sendUpload } = await createUpload();

  const response = await sendUpload();

  expect([response.status, response.headers.has('retry-after')]).toEqual([503, true]);
});

test('the failed upload stores no photo', async () => {
  const { id, sendUpload } = await createUpload();

  await sendUpload();

  expect(await queryColumn('select id from photos')).not.toContain(id);
});

test('the same request succeeds once the directory is writable', async () => {
  const { id, sendUpload } = await createUpload();
  await sendUpload();

  await rm(photoDirectory);
  await sendUpload();

  expect((await dealer.client.request('GET', `/photos/${id}`)).status).toBe(200);
});
