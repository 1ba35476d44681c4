import type { Order } from '@prepline/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import { createDealerFixture, type DealerFixture } from '../../../../testing/dealerFixture';
import {
  bookOrder,
  changeStatus,
  createOrder,
  getOrderDetail,
} from '../../../../testing/orderFixture';
import { editOrder, listEvents, reloadOrder } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();
let fixture: DealerFixture;

beforeEach(async () => {
  server.clock.setTime('2030-05-06T08:00:00Z');
  fixture = await createDealerFixture(server);
});

function createDependent(dependency: Order): Promise<Order> {
  return createOrder(fixture, { dependsOnId: dependency.id, sequence: dependency.sequence + 1 });
}

const reload = (order: Order) => reloadOrder(fixture.coordinator, order);
const cancel = (order: Order) => changeStatus(fixture.coordinator, order, 'cancel');

test.each([
  ['bookable', 'waiting'],
  ['in_progress', 'waiting'],
  ['done', 'bookable'],
  ['checked_out', 'bookable'],
] as const)('an order whose dependency is %s starts as %s', async (status, expectedStatus) => {
  const order = await createDependent(await createOrder(fixture, { status }));

  expect(order.status).toBe(expectedStatus);
});

test('a higher sequence alone does not make an order wait', async () => {
  await createOrder(fixture, { sequence: 1 });

  expect((await createOrder(fixture, { sequence: 2 })).status).toBe('bookable');
});

describe('finishing an order', () => {
  let repairOrder: Order;

  beforeEach(async () => {
    repairOrder = await createOrder(fixture, { status: 'in_progress' });
  });

  const finishRepair = () => changeStatus(fixture.worker, repairOrder, 'finish');

  test('makes each of its dependents bookable', async () => {
    const dependents = [await createDependent(repairOrder), await createDependent(repairOrder)];

    await finishRepair();

    expect(await Promise.all(dependents.map(reload))).toMatchObject([
      { status: 'bookable' },
      { status: 'bookable' },
    ]);
  });

  test('leaves an indirect dependent waiting', async () => {
    const lastOrder = await createDependent(await createDependent(repairOrder));

    await finishRepair();

    expect((await reload(lastOrder)).status).toBe('waiting');
  });

  test("leaves the dependent's version alone", async () => {
    const dependent = await createDependent(repairOrder);

    await finishRepair();

    expect((await reload(dependent)).version).toBe(dependent.version);
  });

  test("logs the dependent's release without an author", async () => {
    const dependent = await createDependent(repairOrder);

    await finishRepair();

    const [event] = await listEvents(fixture.worker, dependent, 'status');
    expect(event).toMatchObject({ fromValue: 'waiting', toValue: 'bookable', authorId: null });
  });

  test('makes a booked dependent ready at once when its time has come', async () => {
    const bookedOrder = await createOrder(fixture, { status: 'booked' });
    await editOrder(fixture.coordinator, bookedOrder, { dependsOnId: repairOrder.id });
    server.clock.advanceTime({ days: 1 });

    await finishRepair();

    expect((await reload(bookedOrder)).status).toBe('ready');
  });

  test('finishes the preparation when it was the last open order', async () => {
    const { closedAt } = await finishRepair();

    const { preparations } = await getOrderDetail(fixture.worker, repairOrder);
    expect(preparations).toMatchObject([{ finishedAt: closedAt }]);
  });

  test('leaves the preparation open while another order is', async () => {
    await createDependent(repairOrder);

    await finishRepair();

    const { preparations } = await getOrderDetail(fixture.worker, repairOrder);
    expect(preparations).toMatchObject([{ finishedAt: null }]);
  });
});

describe('a cancelled dependency', () => {
  test.each([
    ['in_progress', 'waiting'],
    ['done', 'bookable'],
  ] as const)('is replaced by its %s ancestor, leaving the order %s', async (status, expected) => {
    const first = await createOrder(fixture, { status });
    const second = await createDependent(first);
    const third = await createDependent(second);

    await cancel(second);

    expect(await reload(third)).toMatchObject({ dependsOnId: first.id, status: expected });
  });

  test('is replaced by none when it has no ancestor', async () => {
    const first = await createOrder(fixture);
    const second = await createDependent(first);

    await cancel(first);

    expect(await reload(second)).toMatchObject({ dependsOnId: null, status: 'bookable' });
  });

  test('is replaced when a new order names it', async () => {
    const first = await createOrder(fixture);
    const second = await createDependent(first);
    const third = await cancel(await createDependent(second));
    await cancel(second);

    expect((await createDependent(third)).dependsOnId).toBe(first.id);
  });

  test('is replaced when an edit names it', async () => {
    const first = await createOrder(fixture);
    const second = await cancel(await createDependent(first));

    const order = await editOrder(fixture.coordinator, await createOrder(fixture), {
      dependsOnId: second.id,
    });

    expect(order.dependsOnId).toBe(first.id);
  });
});

describe('a dependency added later', () => {
  async function addDependency(order: Order): Promise<Order> {
    const dependency = await createOrder(fixture);
    return editOrder(fixture.coordinator, order, { dependsOnId: dependency.id });
  }

  test('reverts bookable to waiting', async () => {
    expect((await addDependency(await createOrder(fixture))).status).toBe('waiting');
  });

  test('reverts ready to booked', async () => {
    const order = await bookOrder(
      fixture.worker,
      await createOrder(fixture),
      server.clock.getTime(),
    );

    expect([order.status, (await addDependency(order)).status]).toEqual(['ready', 'booked']);
  });

  test('blocks the start', async () => {
    const order = await addDependency(await createOrder(fixture, { status: 'booked' }));

    await expect(changeStatus(fixture.worker, order, 'start')).rejects.toThrow(
      'invalid_transition',
    );
  });

  test('keeps a booking within the lead time from becoming ready', async () => {
    const order = await addDependency(await createOrder(fixture, { status: 'booked' }));

    expect((await bookOrder(fixture.worker, order, server.clock.getTime())).status).toBe('booked');
  });
});
