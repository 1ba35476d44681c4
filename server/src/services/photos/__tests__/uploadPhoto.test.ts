import type { UploadedPhoto, UploadPhotoInput } from '@prepline/contract';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';

import {
  createDealerFixture,
  insertVehicle,
  type TestUser,
} from '../../../../testing/dealerFixture';
import { createOrder } from '../../../../testing/orderFixture';
import { createNote, createPhotoForm, SMALL_JPEG } from '../../../../testing/photoFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { getVehicleDetail } from '../../../../testing/vehicleFixture';

const server = await startSuiteServer();

function sendPhoto(user: TestUser, fields: Partial<UploadPhotoInput>, key?: string) {
  const headers = key ? { 'idempotency-key': key } : undefined;
  return user.api.request<UploadedPhoto>('POST', '/photos', createPhotoForm(fields), headers);
}

async function countFiles(): Promise<number> {
  return (await readdir(server.photoDirectory)).length;
}

test("a photo joins the vehicle's photos with its tag, author and corrected time", async () => {
  server.clock.setTime('2026-03-02T08:00:00Z');
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture);
  server.clock.setTime('2026-03-02T10:00:00Z');

  const { body } = await sendPhoto(fixture.worker, {
    vehicleId: order.vehicleId,
    workOrderId: order.id,
    tag: 'damage',
    takenAt: '2026-03-02T11:30:00Z',
    sentAt: '2026-03-02T12:00:00Z',
  });

  expect((await getVehicleDetail(fixture)).photos).toMatchObject([
    { ...body, tag: 'damage', authorName: 'Sara Lind', takenAt: '2026-03-02T09:30:00.000Z' },
  ]);
});

describe('a retry', () => {
  test.each(['key', undefined])('with the key %s stores one photo and one event', async (key) => {
    const fixture = await createDealerFixture(server);
    const fields = { id: randomUUID(), vehicleId: fixture.vehicle.id };
    await sendPhoto(fixture.coordinator, fields, key);

    const response = await sendPhoto(fixture.coordinator, fields, key);

    expect(response).toMatchObject({ status: 200, body: { id: fields.id } });
    expect(await getVehicleDetail(fixture)).toMatchObject({
      photos: [{ id: fields.id }],
      timeline: [{ type: 'photo' }],
    });
  });

  test.each(['key', undefined])('concurrent with the key %s leaves two files', async (key) => {
    const { coordinator, vehicle } = await createDealerFixture(server);
    const fields = { id: randomUUID(), vehicleId: vehicle.id };
    const initialFileCount = await countFiles();

    await Promise.all([1, 2, 3].map(() => sendPhoto(coordinator, fields, key)));

    expect(await countFiles()).toBe(initialFileCount + 2);
  });

  test("of another dealer's photo ID is a 404", async () => {
    const other = await createDealerFixture(server);
    const { body } = await sendPhoto(other.coordinator, { vehicleId: other.vehicle.id });
    const { coordinator, vehicle } = await createDealerFixture(server);

    expect((await sendPhoto(coordinator, { id: body.id, vehicleId: vehicle.id })).status).toBe(404);
  });
});

describe("a note's photo", () => {
  async function createNoteFields() {
    const fixture = await createDealerFixture(server);
    const id = randomUUID();
    const note = await createNote(fixture.worker, await createOrder(fixture), { photoIds: [id] });

    return { fixture, note, fields: { id, vehicleId: fixture.vehicle.id, noteId: note.id } };
  }

  test("belongs to the note's order", async () => {
    const { fixture, note, fields } = await createNoteFields();

    await sendPhoto(fixture.worker, fields);

    expect((await getVehicleDetail(fixture)).photos).toMatchObject([
      { noteId: note.id, workOrderId: note.workOrderId },
    ]);
  });

  test("must be among the note's photoIds", async () => {
    const { fixture, fields } = await createNoteFields();

    expect((await sendPhoto(fixture.worker, { ...fields, id: randomUUID() })).status).toBe(400);
  });

  test("must come from the note's author", async () => {
    const { fixture, fields } = await createNoteFields();

    expect((await sendPhoto(fixture.coordinator, fields)).status).toBe(403);
  });

  test("must name the note's own order", async () => {
    const { fixture, fields } = await createNoteFields();
    const { id: workOrderId } = await createOrder(fixture);

    expect((await sendPhoto(fixture.worker, { ...fields, workOrderId })).status).toBe(400);
  });
});

describe('access', () => {
  test('an order of another vehicle is refused', async () => {
    const fixture = await createDealerFixture(server);
    const { id: workOrderId } = await createOrder(fixture);
    const { id: vehicleId } = await insertVehicle(server, fixture.facility);

    expect((await sendPhoto(fixture.coordinator, { vehicleId, workOrderId })).status).toBe(400);
  });

  test("a worker cannot add a photo to another station's order", async () => {
    const fixture = await createDealerFixture(server);
    await createOrder(fixture, { stationId: fixture.detailing.id });
    const { id: workOrderId, vehicleId } = await createOrder(fixture);

    expect((await sendPhoto(fixture.detailer, { vehicleId, workOrderId })).status).toBe(403);
  });

  test.each([
    ['worker', 200],
    ['detailer', 403],
  ] as const)('with only a workshop order, the %s reads it with %i', async (role, status) => {
    const fixture = await createDealerFixture(server);
    const { vehicleId } = await createOrder(fixture);
    const { body } = await sendPhoto(fixture.coordinator, { vehicleId });

    expect((await fixture[role].api.request('GET', body.mediaUrl)).status).toBe(status);
  });
});

describe('the multipart body', async () => {
  const { coordinator, vehicle } = await createDealerFixture(server);

  test('may have its fields after the file', async () => {
    const form = new FormData();
    form.append('file', new Blob([SMALL_JPEG]), 'photo.jpg');
    form.append('id', randomUUID());
    form.append('vehicleId', vehicle.id);

    expect((await coordinator.api.request('POST', '/photos', form)).status).toBe(200);
  });

  test.each([
    ['no file', (form: FormData) => form.delete('file')],
    ['a text value as its file', (form: FormData) => form.set('file', '[object Object]')],
    ['two files', (form: FormData) => form.append('file', new Blob([SMALL_JPEG]))],
    ['no id', (form: FormData) => form.delete('id')],
    ['two ids', (form: FormData) => form.append('id', randomUUID())],
    ['an unknown tag', (form: FormData) => form.append('tag', 'roof')],
  ])('with %s is invalid input', async (_title, changeForm) => {
    const form = createPhotoForm({ vehicleId: vehicle.id });
    changeForm(form);

    expect((await coordinator.api.request('POST', '/photos', form)).status).toBe(400);
  });

  test.each([
    ['multipart/form-data', '', 400],
    ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-', 400],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc',
      400,
    ],
    ['application/json', '{}', 415],
  ])('of type %s with content %j is answered with %i', async (type, content, expectedStatus) => {
    const headers = { 'content-type': type };

    const response = await coordinator.api.request(
      'POST',
      '/photos',
      Buffer.from(content),
      headers,
    );

    expect(response.status).toBe(expectedStatus);
  });
});
