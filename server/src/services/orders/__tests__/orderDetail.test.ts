import { orderDetailSchema, type Note, type Order } from '@prepline/contract';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';

import { createDealerFixture, type DealerFixture } from '../../../../testing/dealerFixture';
import { createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import { listEvents } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';
import { photos } from '../../../models/photos';

const server = await startSuiteServer();
let fixture: DealerFixture;

beforeEach(async () => {
  fixture = await createDealerFixture(server);
});

function addNote(order: Order, text: string): Promise<Note> {
  server.clock.advanceTime({ minutes: 1 });
  const note = { id: randomUUID(), text, photoIds: [randomUUID()] };
  return fixture.coordinator.api.send('POST', `/orders/${order.id}/notes`, note);
}

function moveVehicle(locationText: string): Promise<unknown> {
  server.clock.advanceTime({ minutes: 1 });
  const location = { facilityId: fixture.facility.id, locationText };
  return fixture.coordinator.api.send('POST', `/vehicles/${fixture.vehicle.id}/move`, location);
}

test('the detail has exactly the fields of the contract', async () => {
  const first = await createOrder(fixture, { status: 'checked_out' });
  const order = await createOrder(fixture, { dependsOnId: first.id, checklist: ['Oil'] });
  await addNote(first, 'Pads are worn');
  await addNote(order, 'Pads "ordered" \\ today');
  await server.context.database.insert(photos).values({
    vehicleId: order.vehicleId,
    tag: 'damage',
    fileKey: randomUUID(),
    takenAt: new Date(),
    authorId: fixture.worker.id,
  });

  const detail = await getOrderDetail(fixture.worker, order);

  expect(detail.photos).toHaveLength(1);
  expect(orderDetailSchema.parse(detail)).toEqual(detail);
});

test('the flow is in sequence order', async () => {
  const order = await createOrder(fixture, { sequence: 3 });
  await createOrder(fixture, { sequence: 1, stationId: fixture.detailing.id });
  await createOrder(fixture, { sequence: 2 });

  const { flow } = await getOrderDetail(fixture.worker, order);

  expect(flow.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
});

test("a returning vehicle's flow lists the earlier preparation first", async () => {
  const earlierOrder = await createOrder(fixture, { sequence: 5, status: 'done' });
  server.clock.advanceTime({ days: 20 });
  const order = await createOrder(fixture, { sequence: 1 });

  const { flow } = await getOrderDetail(fixture.worker, order);

  expect(flow.map(({ id }) => id)).toEqual([earlierOrder.id, order.id]);
});

test('notes are listed newest first', async () => {
  const order = await createOrder(fixture);
  await addNote(order, 'First');
  await addNote(order, 'Second');

  const { notes } = await getOrderDetail(fixture.worker, order);

  expect(notes.map(({ text }) => text)).toEqual(['Second', 'First']);
});

test('a deleted note is neither listed nor counted', async () => {
  const order = await createOrder(fixture);
  const note = await addNote(order, 'Wrong car');
  await fixture.coordinator.api.send('DELETE', `/orders/${order.id}/notes/${note.id}`);

  expect(await getOrderDetail(fixture.worker, order)).toMatchObject({
    notes: [],
    order: { noteCount: 0 },
  });
});

describe('the timeline', () => {
  test("leaves out other orders' events", async () => {
    const order = await createOrder(fixture);
    await createOrder(fixture, { status: 'done' });

    const { timeline } = await getOrderDetail(fixture.worker, order);

    expect(timeline).toMatchObject([{ workOrderId: order.id }]);
  });

  test("holds the vehicle's moves during the order's own preparation", async () => {
    const earlierOrder = await createOrder(fixture, { status: 'done' });
    await moveVehicle('Showroom');
    server.clock.advanceTime({ days: 20 });
    const laterOrder = await createOrder(fixture);
    await moveVehicle('Trade-in lot');

    expect([
      await listEvents(fixture.worker, earlierOrder, 'location'),
      await listEvents(fixture.worker, laterOrder, 'location'),
    ]).toMatchObject([[{ toValue: 'Showroom' }], [{ toValue: 'Trade-in lot' }]]);
  });
});

describe('the previous step', () => {
  const getPreviousStep = async (order: Order) =>
    (await getOrderDetail(fixture.worker, order)).previousStep;

  test('is the dependency, with its latest note', async () => {
    const dependency = await createOrder(fixture, { sequence: 1 });
    await createOrder(fixture, { sequence: 2 });
    const order = await createOrder(fixture, { sequence: 3, dependsOnId: dependency.id });
    await addNote(dependency, 'First');
    await addNote(dependency, 'Second');

    expect(await getPreviousStep(order)).toMatchObject({
      orderId: dependency.id,
      latestNote: { text: 'Second' },
    });
  });

  test('is otherwise the nearest uncancelled step before the order', async () => {
    await createOrder(fixture, { sequence: 1 });
    const second = await createOrder(fixture, { sequence: 2 });
    await createOrder(fixture, { sequence: 3, status: 'cancelled' });
    const order = await createOrder(fixture, { sequence: 4 });

    expect(await getPreviousStep(order)).toEqual({ orderId: second.id, latestNote: null });
  });

  test('is null for the first step', async () => {
    await createOrder(fixture, { sequence: 2 });

    expect(await getPreviousStep(await createOrder(fixture, { sequence: 1 }))).toBeNull();
  });
});

describe('access', () => {
  test.each([
    ['coordinator', false],
    ['worker', false],
    ['detailer', true],
  ] as const)('for the %s a workshop order has isReadOnly %s', async (userName, expected) => {
    const order = await createOrder(fixture);
    await createOrder(fixture, { stationId: fixture.detailing.id });

    expect((await getOrderDetail(fixture[userName], order)).isReadOnly).toBe(expected);
  });

  test("an order of a vehicle that has none at the worker's stations is a 403", async () => {
    const order = await createOrder(fixture);

    expect((await fixture.detailer.api.request('GET', `/orders/${order.id}`)).status).toBe(403);
  });

  test.each([
    ['GET', undefined],
    ['PATCH', { action: 'cancel', version: 1 }],
  ] as const)("%s on another dealer's order is a 404", async (method, body) => {
    const order = await createOrder(await createDealerFixture(server));

    const { status } = await fixture.coordinator.api.request(method, `/orders/${order.id}`, body);

    expect(status).toBe(404);
  });
});
