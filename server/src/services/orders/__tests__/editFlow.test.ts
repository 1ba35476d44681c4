import type { Order } from '@prepline/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createDealerFixture,
  type DealerFixture,
  type TestUser,
} from '../../../../testing/dealerFixture';
import { createOrder, getOrderDetail } from '../../../../testing/orderFixture';
import {
  editOrder,
  insertOrderBefore,
  listNotices,
  reloadOrder,
} from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();
let fixture: DealerFixture;

beforeEach(async () => {
  fixture = await createDealerFixture(server);
});

describe('editing an order', () => {
  test('changes its work and advances its version', async () => {
    const changes = { description: 'Timing belt', expectedMinutes: 90 };

    const order = await editOrder(fixture.coordinator, await createOrder(fixture), changes);

    expect(order).toMatchObject({ ...changes, version: 2 });
  });

  test('logs each change', async () => {
    const dependency = await createOrder(fixture, { status: 'done' });
    const order = await createOrder(fixture, { description: 'Wash', expectedMinutes: 30 });

    await editOrder(fixture.coordinator, order, {
      description: 'Polish',
      expectedMinutes: null,
      stationId: fixture.detailing.id,
      dependsOnId: dependency.id,
      checklist: ['Wax'],
    });

    expect((await getOrderDetail(fixture.coordinator, order)).timeline).toMatchObject([
      { type: 'checklist_changed' },
      { type: 'dependency_changed', fromValue: null, toValue: 'Workshop' },
      { type: 'station_changed', fromValue: 'Workshop', toValue: 'Detailing' },
      { type: 'duration_changed', fromValue: '30', toValue: null },
      { type: 'description_changed', fromValue: 'Wash', toValue: 'Polish' },
      { type: 'status' },
    ]);
  });

  test('without a difference leaves the version alone', async () => {
    const order = await createOrder(fixture, { checklist: ['Oil'] });
    const { description, stationId, dependsOnId } = order;
    const sameValues = { description, stationId, dependsOnId, checklist: ['Oil'] };

    expect((await editOrder(fixture.coordinator, order, sameValues)).version).toBe(order.version);
  });

  test('to have no dependency makes it bookable', async () => {
    const order = await createOrder(fixture, { dependsOnId: (await createOrder(fixture)).id });

    const { status } = await editOrder(fixture.coordinator, order, { dependsOnId: null });

    expect(status).toBe('bookable');
  });

  test.each([
    ['itself', 0],
    ['its dependent', 1],
    ['its indirect dependent', 2],
  ])('to depend on %s is refused as a cycle', async (_name, distance) => {
    const first = await createOrder(fixture);
    const second = await createOrder(fixture, { dependsOnId: first.id });
    const third = await createOrder(fixture, { dependsOnId: second.id });
    const dependsOnId = [first, second, third][distance]?.id;

    await expect(editOrder(fixture.coordinator, first, { dependsOnId })).rejects.toThrow(
      'dependency_cycle',
    );
  });
});

describe('moving an order to another station', () => {
  async function moveOrder(status: 'bookable' | 'booked') {
    const order = await createOrder(fixture, { status });
    return editOrder(fixture.coordinator, order, { stationId: fixture.detailing.id });
  }

  test('clears its booking', async () => {
    expect(await moveOrder('booked')).toMatchObject({ status: 'bookable', bookedStart: null });
  });

  test.each(['bookable', 'booked'] as const)(
    'while %s notifies the new station once',
    async (status) => {
      await moveOrder(status);

      expect(await listNotices(fixture.detailer)).toMatchObject([
        { kind: 'bookable', body: 'Service and brake check · Detailing' },
      ]);
    },
  );

  test('while waiting notifies nobody', async () => {
    const order = await createOrder(fixture, { dependsOnId: (await createOrder(fixture)).id });

    await editOrder(fixture.coordinator, order, { stationId: fixture.detailing.id });

    expect(await listNotices(fixture.detailer)).toEqual([]);
  });
});

describe('inserting a step before an order', () => {
  test('puts it between the order and its dependency', async () => {
    const first = await createOrder(fixture, { sequence: 1 });
    const second = await createOrder(fixture, { sequence: 2, dependsOnId: first.id });
    const third = await createOrder(fixture, { sequence: 3, dependsOnId: second.id });

    const newOrder = await insertOrderBefore(fixture.coordinator, second);

    expect((await getOrderDetail(fixture.coordinator, first)).flow).toMatchObject([
      { id: first.id, sequence: 1 },
      { id: newOrder.id, sequence: 2, dependsOnId: first.id },
      { id: second.id, sequence: 3, dependsOnId: newOrder.id },
      { id: third.id, sequence: 4, dependsOnId: second.id },
    ]);
  });

  test('lists it after a dependency that has the same sequence as the order', async () => {
    const first = await createOrder(fixture, { sequence: 1 });
    server.clock.advanceTime({ minutes: 1 });
    const second = await createOrder(fixture, { sequence: 1, dependsOnId: first.id });
    server.clock.advanceTime({ minutes: 1 });

    const newOrder = await insertOrderBefore(fixture.coordinator, second);

    const { flow } = await getOrderDetail(fixture.coordinator, first);
    expect(flow.map(({ id }) => id)).toEqual([first.id, newOrder.id, second.id]);
  });

  test('makes a bookable order wait, with a new version', async () => {
    const order = await createOrder(fixture);

    await insertOrderBefore(fixture.coordinator, order);

    expect(await reloadOrder(fixture.worker, order)).toMatchObject({
      status: 'waiting',
      version: 2,
    });
  });
});

describe.each([
  ['edit', (user: TestUser, order: Order) => editOrder(user, order, { description: 'Polish' })],
  ['insert-before', insertOrderBefore],
])('%s', (_route, changeFlow) => {
  test.each(['in_progress', 'paused', 'done', 'checked_out', 'cancelled'] as const)(
    'is refused while the order is %s',
    async (status) => {
      const order = await createOrder(fixture, { status });

      await expect(changeFlow(fixture.coordinator, order)).rejects.toThrow('invalid_transition');
    },
  );

  test('is refused with a stale version', async () => {
    const order = await createOrder(fixture);
    await editOrder(fixture.coordinator, order, { expectedMinutes: 30 });

    await expect(changeFlow(fixture.coordinator, order)).rejects.toThrow('version_conflict');
  });

  test('is refused to a worker', async () => {
    await expect(changeFlow(fixture.worker, await createOrder(fixture))).rejects.toThrow(
      'forbidden',
    );
  });
});
