import { expect, test } from 'vitest';

import {
  getNextStatus,
  isBlockedByDependency,
  ORDER_STATUSES,
  type OrderAction,
} from '../transitions';

test.each<[OrderAction, string[], string]>([
  ['book', ['bookable', 'booked', 'ready'], 'booked'],
  ['start_now', ['bookable'], 'in_progress'],
  ['start', ['booked', 'ready'], 'in_progress'],
  ['pause', ['in_progress'], 'paused'],
  ['resume', ['paused'], 'in_progress'],
  ['finish', ['in_progress'], 'done'],
  ['check_out', ['done'], 'checked_out'],
  ['cancel', ['waiting', 'bookable', 'booked', 'ready', 'in_progress', 'paused'], 'cancelled'],
])('%s leads from exactly %j to %s', (action, sourceStatuses, targetStatus) => {
  const nextStatuses = ORDER_STATUSES.map((status) =>
    getNextStatus({ status, dependency: null }, action),
  );

  expect(nextStatuses).toEqual(
    ORDER_STATUSES.map((status) => (sourceStatuses.includes(status) ? targetStatus : null)),
  );
});

test('only a done or checked-out dependency does not block', () => {
  const statuses = ORDER_STATUSES.filter(
    (status) => !isBlockedByDependency({ dependency: { status } }),
  );

  expect(statuses).toEqual(['done', 'checked_out']);
});

test.each([
  ['start', null],
  ['book', 'booked'],
  ['cancel', 'cancelled'],
] as const)('%s on a booked order with an unfinished dependency gives %s', (action, expected) => {
  const order = { status: 'booked', dependency: { status: 'in_progress' } } as const;

  expect(getNextStatus(order, action)).toBe(expected);
});
