import {
  ORDER_STATUSES,
  type ErrorBody,
  type Order,
  type OrderAction,
  type OrderStatus,
} from '@prepline/contract';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createDealerFixture,
  insertVehicle,
  type DealerFixture,
  type TestUser,
} from '../../../../testing/dealerFixture';
import { bookOrder, changeStatus, createOrder } from '../../../../testing/orderFixture';
import { listEvents } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';
import type { ApiResponse } from '../../../../testing/apiClient';

const server = await startSuiteServer();

beforeEach(() => server.clock.setTime('2030-05-06T08:00:00Z'));

/** Every transition that a person can make. Any other combination is refused. */
const EXPECTED_TRANSITIONS: Record<OrderAction, Partial<Record<OrderStatus, OrderStatus>>> = {
  book: { bookable: 'booked', booked: 'booked', ready: 'booked' },
  start_now: { bookable: 'in_progress' },
  start: { booked: 'in_progress', ready: 'in_progress' },
  pause: { in_progress: 'paused' },
  resume: { paused: 'in_progress' },
  finish: { in_progress: 'done' },
  check_out: { done: 'checked_out' },
  cancel: {
    waiting: 'cancelled',
    bookable: 'cancelled',
    booked: 'cancelled',
    ready: 'cancelled',
    in_progress: 'cancelled',
    paused: 'cancelled',
  },
};

const ACTIONS = Object.keys(EXPECTED_TRANSITIONS) as OrderAction[];
const CASES = ORDER_STATUSES.flatMap((status) => ACTIONS.map((action) => ({ status, action })));

async function createOrderInStatus(fixture: DealerFixture, status: OrderStatus): Promise<Order> {
  const vehicleId = (await insertVehicle(server, fixture.facility)).id;
  const siblingOrder = await createOrder(fixture, { vehicleId, stationId: fixture.detailing.id });

  if (status === 'waiting')
    return createOrder(fixture, { vehicleId, dependsOnId: siblingOrder.id });
  if (status !== 'ready') return createOrder(fixture, { vehicleId, status });

  const order = await createOrder(fixture, { vehicleId });
  return bookOrder(fixture.coordinator, order, new Date('2030-05-06T08:15:00Z'));
}

function requestAction(
  { api }: TestUser,
  { id, version }: Order,
  action: OrderAction,
): Promise<ApiResponse<Order & ErrorBody>> {
  switch (action) {
    case 'book':
      return api.request('POST', `/orders/${id}/book`, {
        bookedStart: '2030-05-08T09:00:00Z',
        bookedMinutes: 60,
        version,
      });
    case 'start_now':
      return api.request('POST', `/orders/${id}/start-now`, { version });
    case 'check_out':
      return api.request('POST', `/orders/${id}/checkout`, { locationText: 'Lot B', version });
    default:
      return api.request('PATCH', `/orders/${id}`, { action, version });
  }
}

describe('every status and action', () => {
  let fixture: DealerFixture;

  beforeEach(async () => {
    fixture ??= await createDealerFixture(server);
  });

  /** Resolves to the order's new status, or to the error code. */
  async function getOutcome(user: TestUser, status: OrderStatus, action: OrderAction) {
    const { body } = await requestAction(user, await createOrderInStatus(fixture, status), action);
    return body.code ?? body.status;
  }

  test.each(CASES)('a coordinator: $action while $status', async ({ status, action }) => {
    const expected = EXPECTED_TRANSITIONS[action][status] ?? 'invalid_transition';

    expect(await getOutcome(fixture.coordinator, status, action)).toBe(expected);
  });

  test.each(CASES)("the station's worker: $action while $status", async ({ status, action }) => {
    const transition = EXPECTED_TRANSITIONS[action][status] ?? 'invalid_transition';

    expect(await getOutcome(fixture.worker, status, action)).toBe(
      action === 'cancel' ? 'forbidden' : transition,
    );
  });

  test.each(CASES)(
    "another station's worker: $action while $status",
    async ({ status, action }) => {
      expect(await getOutcome(fixture.detailer, status, action)).toBe('forbidden');
    },
  );
});

test('twenty simultaneous pauses with one version give one success', async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture, { status: 'in_progress' });

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => requestAction(fixture.worker, order, 'pause')),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
});

test('the version is checked before the transition', async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture, { status: 'in_progress' });
  await changeStatus(fixture.coordinator, order, 'finish');

  const { body } = await requestAction(fixture.worker, order, 'pause');

  expect(body.code).toBe('version_conflict');
});

test('a change advances the version and names its author', async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture, { status: 'booked' });

  expect(await changeStatus(fixture.worker, order, 'start')).toMatchObject({
    version: order.version + 1,
    changedByName: 'Sara Lind',
  });
});

test('each status change is an event', async () => {
  const fixture = await createDealerFixture(server);
  const order = await createOrder(fixture, { status: 'checked_out' });

  const events = await listEvents(fixture.worker, order, 'status');

  expect(events.map(({ fromValue, toValue }) => [fromValue, toValue])).toEqual([
    ['done', 'checked_out'],
    ['in_progress', 'done'],
    ['booked', 'in_progress'],
    ['bookable', 'booked'],
    [null, 'bookable'],
  ]);
});
