import { eq, like } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { createDealerFixture, insertDealer } from '../../../testing/dealerFixture';
import { insertWorker, requestCode, signInByCode } from '../../../testing/signInFixture';
import { startSuiteServer } from '../../../testing/suiteServer';
import { startTestServer, type TestServer } from '../../../testing/testServer';
import { idempotencyRecords } from '../../models/idempotency';
import { photos } from '../../models/photos';
import { rateLimits } from '../../models/rateLimits';
import { sessions } from '../../models/sessions';
import { signInCodes } from '../../models/signInCodes';
import { getPhotoFileNames } from '../../services/photos/fileNames';
import { deleteExpiredData } from '../deleteExpiredData';

const server = await startSuiteServer();
const { database } = server.context;

async function writeFiles({ photoDirectory }: TestServer, names: string[]) {
  for (const name of names) await writeFile(path.join(photoDirectory, name), 'image');
}

async function listRemainingFiles({ photoDirectory }: TestServer, names: string[]) {
  const storedNames = await readdir(photoDirectory);
  return names.filter((name) => storedNames.includes(name));
}

test.each([
  { minutes: 9, expectedCount: 1 },
  { minutes: 10, expectedCount: 0 },
])('after $minutes minutes, $expectedCount codes remain', async ({ minutes, expectedCount }) => {
  await database.delete(signInCodes);
  await requestCode(server, (await insertWorker(server)).email);
  server.clock.advanceTime({ minutes });

  await deleteExpiredData(server.context);

  expect(await database.$count(signInCodes)).toBe(expectedCount);
});

test.each([
  { minutes: 14, expectedCount: 1 },
  { minutes: 15, expectedCount: 0 },
])(
  'after $minutes minutes, $expectedCount rate limits remain',
  async ({ minutes, expectedCount }) => {
    const { email } = await insertWorker(server);
    await requestCode(server, email);
    server.clock.advanceTime({ minutes });

    await deleteExpiredData(server.context);

    expect(await database.$count(rateLimits, like(rateLimits.key, `%${email}`))).toBe(
      expectedCount,
    );
  },
);

test.each([
  { days: 89, expectedCount: 1 },
  { days: 90, expectedCount: 0 },
])('after $days days, $expectedCount sessions remain', async ({ days, expectedCount }) => {
  const { api } = await signInByCode(server, (await insertWorker(server)).email);
  server.clock.advanceTime({ days });

  await deleteExpiredData(server.context);

  expect(await database.$count(sessions, eq(sessions.id, api.sessionId!))).toBe(expectedCount);
});

test.each([
  { days: 29, expectedCount: 1 },
  { days: 30, expectedCount: 0 },
])(
  'after $days days, $expectedCount idempotency records remain',
  async ({ days, expectedCount }) => {
    const { api } = await insertWorker(server);
    const key = randomUUID();
    await api.send('PATCH', '/me', { displayName: 'Sara' }, { 'idempotency-key': key });
    server.clock.advanceTime({ days });

    await deleteExpiredData(server.context);

    expect(await database.$count(idempotencyRecords, eq(idempotencyRecords.key, key))).toBe(
      expectedCount,
    );
  },
);

test.each([
  { file: 'an unreferenced photo', name: `${randomUUID()}.jpg`, hours: 25, isKept: false },
  { file: 'an unreferenced photo', name: `${randomUUID()}.jpg`, hours: 23, isKept: true },
  {
    file: 'an unreferenced thumbnail',
    name: `${randomUUID()}.thumbnail.jpg`,
    hours: 25,
    isKept: false,
  },
  { file: 'an interrupted write', name: `${randomUUID()}.jpg.1234567`, hours: 25, isKept: false },
  { file: "an operator's own file", name: 'backup-notes.txt', hours: 25, isKept: true },
])('$file that is $hours hours old is kept: $isKept', async ({ name, hours, isKept }) => {
  await insertDealer(server);
  await writeFiles(server, [name]);
  server.clock.advanceTime({ hours });

  await deleteExpiredData(server.context);

  expect(await listRemainingFiles(server, [name])).toEqual(isKept ? [name] : []);
});

test('of more old files than one batch holds, exactly the referenced ones remain', async () => {
  const { vehicle, worker } = await createDealerFixture(server);
  const fileKey = randomUUID();
  await database
    .insert(photos)
    .values({ fileKey, vehicleId: vehicle.id, authorId: worker.id, takenAt: new Date() });
  const referencedNames = Object.values(getPhotoFileNames(fileKey));
  const names = [...referencedNames, ...Array.from({ length: 600 }, () => `${randomUUID()}.jpg`)];
  await writeFiles(server, names);
  server.clock.advanceTime({ hours: 25 });

  await deleteExpiredData(server.context);

  expect(await listRemainingFiles(server, names)).toEqual(referencedNames);
});

test('a server on an empty database deletes no file', async () => {
  const emptyServer = await startTestServer();
  onTestFinished(() => emptyServer.stop());
  const names = [`${randomUUID()}.jpg`];
  await writeFiles(emptyServer, names);
  emptyServer.clock.advanceTime({ hours: 25 });

  await deleteExpiredData(emptyServer.context);

  expect(await listRemainingFiles(emptyServer, names)).toEqual(names);
});
