import type { OrderSync } from '@prepline/contract';
import { beforeEach, expect, test } from 'vitest';

import { createDealerFixture } from '../../../../testing/dealerFixture';
import { createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { createNote, createNoteInput } from '../../../../testing/photoFixture';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

const PHOTO_ID = '0b0e5c0e-6f0a-4b57-9d0c-0a4f3c1e7a11';

beforeEach(() => server.clock.setTime('2026-03-02T08:00:00Z'));

test('a colleague reads the note with its author', async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture);

  await createNote(fixture.worker, order, { text: ' Left mirror\r\nis loose ' });

  const { notes } = await getOrderDetail(fixture.coordinator, order);
  expect(notes).toMatchObject([{ text: 'Left mirror\nis loose', authorName: 'Sara Lind' }]);
});

test('a note syncs its order without changing the version', async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture);
  const { cursor } = await fixture.worker.api.send<OrderSync>('GET', '/orders');

  await createNote(fixture.coordinator, order);

  const sync = await fixture.worker.api.send<OrderSync>('GET', `/orders?since=${cursor}`);
  expect(sync.orders).toMatchObject([{ noteCount: 1, version: order.version }]);
});

test.each([
  ['no text and no photo is refused', { text: ' ' }, 400],
  ['no text and a photo is accepted', { text: '', photoIds: [PHOTO_ID] }, 200],
  ['2,000 characters is accepted', { text: 'å'.repeat(2_000) }, 200],
  ['2,001 characters is refused', { text: 'å'.repeat(2_001) }, 400],
  ['six photos is refused', { photoIds: Array(6).fill(PHOTO_ID) }, 400],
])('a note with %s', async (_title, overrides, expectedStatus) => {
  const fixture = await createDealerFixture(server);
  const path = `/orders/${(await createOrder(fixture)).id}/notes`;

  const response = await fixture.worker.api.request('POST', path, createNoteInput(overrides));

  expect(response.status).toBe(expectedStatus);
});

test("a worker cannot write on another station's order of a vehicle that they see", async () => {
  const fixture = await createDealerFixture(server);
  await createOrder(fixture, { stationId: fixture.detailing.id });
  const path = `/orders/${(await createOrder(fixture)).id}/notes`;

  expect((await fixture.detailer.api.request('POST', path, createNoteInput())).status).toBe(403);
});

test.each([
  ['is corrected by the clock offset', '11:30', '12:00', '09:30'],
  ["is no earlier than the order's creation", '06:00', '10:00', '08:00'],
  ["is no later than the server's time", '11:00', '10:00', '10:00'],
])("a queued note's time %s", async (_title, occurred, sent, expected) => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture);
  server.clock.setTime('2026-03-02T10:00:00Z');

  const note = await createNote(fixture.worker, order, {
    occurredAt: `2026-03-02T${occurred}:00Z`,
    sentAt: `2026-03-02T${sent}:00Z`,
  });

  expect(note.createdAt).toBe(`2026-03-02T${expected}:00.000Z`);
});

test.each([
  ['with', { 'idempotency-key': 'key' }],
  ['without', undefined],
])('concurrent retries %s a key store one note and one event', async (_title, headers) => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture);
  const input = createNoteInput();
  const sendNote = () =>
    fixture.worker.api.send('POST', `/orders/${order.id}/notes`, input, headers);

  await Promise.all([sendNote(), sendNote(), sendNote()]);

  const { notes, timeline } = await getOrderDetail(fixture.worker, order);
  expect(notes).toHaveLength(1);
  expect(timeline.filter((event) => event.type === 'note')).toMatchObject([{ toValue: input.id }]);
});

test("the ID of a colleague's note is a duplicate", async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture);
  const { id } = await createNote(fixture.coordinator, order);

  const path = `/orders/${order.id}/notes`;
  const response = await fixture.worker.api.request('POST', path, createNoteInput({ id }));

  expect(response).toMatchObject({ status: 409, body: { code: 'duplicate' } });
});

test("the ID of another dealer's note is a 404", async () => {
  const other = await createDealerFixture(server);
  const { id } = await createNote(other.worker, await createOrder(other));
  const fixture = await createDealerFixture(server);

  const path = `/orders/${(await createOrder(fixture)).id}/notes`;
  const response = await fixture.worker.api.request('POST', path, createNoteInput({ id }));

  expect(response.status).toBe(404);
});
