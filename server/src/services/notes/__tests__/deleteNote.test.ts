import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';

import { createDealerFixture } from '../../../../testing/dealerFixture';
import { createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { createNoteInput, createPhotoForm } from '../../../../testing/photoFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

/** The worker writes a note with one photo. `sendNote` and `sendPhoto` repeat the two requests. */
async function createNoteWithPhoto({ hasKeys = true } = {}) {
  const fixture = await createDealerFixture(server);
  const { api } = fixture.worker;
  const order = await createOrder(fixture);
  const photo = { id: randomUUID(), vehicleId: fixture.vehicle.id };
  const note = createNoteInput({ text: `Text ${randomUUID()}`, photoIds: [photo.id] });

  const createHeaders = (key: string) => (hasKeys ? { 'idempotency-key': key } : undefined);
  const sendNote = () => api.send('POST', `/orders/${order.id}/notes`, note, createHeaders('note'));
  const sendPhoto = () =>
    api.send(
      'POST',
      '/photos',
      createPhotoForm({ ...photo, noteId: note.id }),
      createHeaders('photo'),
    );

  await sendNote();
  await sendPhoto();
  const notePath = `/orders/${order.id}/notes/${note.id}`;
  return { ...fixture, order, note, notePath, sendNote, sendPhoto };
}

test('the note and its photos leave the order', async () => {
  const { worker, order, notePath } = await createNoteWithPhoto();

  await worker.api.send('DELETE', notePath);

  const detail = await getOrderDetail(worker, order);
  expect(detail).toMatchObject({ order: { noteCount: 0 }, notes: [], photos: [] });
});

test("the photos' files are deleted", async () => {
  const fileNames = await readdir(server.photoDirectory);
  const { worker, notePath } = await createNoteWithPhoto();

  await worker.api.send('DELETE', notePath);

  expect(await readdir(server.photoDirectory)).toEqual(fileNames);
});

test('no table keeps the text', async () => {
  const { worker, note, notePath } = await createNoteWithPhoto();

  await worker.api.send('DELETE', notePath);

  const { rows } = await server.context.database.execute(
    sql`select schema_to_xml('public', false, true, '') as content`,
  );
  expect(rows[0].content).toContain(note.id);
  expect(rows[0].content).not.toContain(note.text);
});

test('deleting twice logs one event', async () => {
  const { worker, order, note, notePath } = await createNoteWithPhoto();

  await worker.api.send('DELETE', notePath);
  await worker.api.send('DELETE', notePath);

  const { timeline } = await getOrderDetail(worker, order);
  expect(timeline.filter((event) => event.type === 'note_deleted')).toMatchObject([
    { fromValue: note.id, authorId: worker.id },
  ]);
});

test.each([true, false])('a late retry brings nothing back (hasKeys: %s)', async (hasKeys) => {
  const { worker, order, notePath, sendNote, sendPhoto } = await createNoteWithPhoto({ hasKeys });
  await worker.api.send('DELETE', notePath);
  const fileNames = await readdir(server.photoDirectory);

  await sendNote();
  await sendPhoto();

  expect(await getOrderDetail(worker, order)).toMatchObject({ notes: [], photos: [] });
  expect(await readdir(server.photoDirectory)).toEqual(fileNames);
});

test.each([
  [{ hours: 23, minutes: 59 }, 204],
  [{ hours: 24 }, 403],
])('%o after the note was received the status is %i', async (duration, expectedStatus) => {
  const { worker, notePath } = await createNoteWithPhoto();

  server.clock.advanceTime(duration);

  expect((await worker.api.request('DELETE', notePath)).status).toBe(expectedStatus);
});

test("a coordinator cannot delete a worker's note", async () => {
  const { coordinator, notePath } = await createNoteWithPhoto();

  expect((await coordinator.api.request('DELETE', notePath)).status).toBe(403);
});
