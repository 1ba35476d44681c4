import {
  BODY_SHOP,
  buildOrder,
  buildVehicle,
  DETAILING,
  NOW,
  SOUTH_SITE,
} from '@prepline/mobile/testing/builders';

import { buildOrderList, NO_FILTERS } from '../orderList';

function listRows(orders, filters = {}) {
  return buildOrderList(orders, { ...NO_FILTERS, ...filters }, NOW).map((item) =>
    item.type === 'header' ? `${item.group} ${item.count}` : item.order.description,
  );
}

test('the nine statuses fall into five groups, with running work first', () => {
  const statuses = [
    'done',
    'waiting',
    'bookable',
    'booked',
    'ready',
    'paused',
    'in_progress',
  ] as const;
  const orders = [
    ...statuses.map((status) => buildOrder({ status, description: status })),
    buildOrder({
      status: 'checked_out',
      description: 'checked_out',
      closedAt: '2027-01-12T00:00:00.000Z',
    }),
    buildOrder({
      status: 'cancelled',
      description: 'cancelled',
      closedAt: '2027-01-11T00:00:00.000Z',
    }),
  ];

  expect(listRows(orders).join(', ')).toBe(
    'ready 3, in_progress, paused, ready, booked 1, booked, bookable 1, bookable, waiting 1, waiting, done 3, done, checked_out, cancelled',
  );
});

test.each([
  ['booked', 'bookedStart', ['earlier', 'later']],
  ['bookable', 'createdAt', ['earlier', 'later']],
  ['waiting', 'createdAt', ['earlier', 'later']],
  ['done', 'closedAt', ['later', 'earlier']],
] as const)('%s orders sort by %s as %j', (status, field, expected) => {
  const orders = [
    buildOrder({ status, description: 'later', [field]: '2027-01-12T10:00:00.000Z' }),
    buildOrder({ status, description: 'earlier', [field]: '2027-01-12T08:00:00.000Z' }),
  ];

  expect(listRows(orders).slice(1)).toEqual(expected);
});

test('a closed order leaves the list after 7 days', () => {
  const orders = [
    buildOrder({ status: 'done', description: 'kept', closedAt: '2027-01-06T09:00:00.000Z' }),
    buildOrder({ status: 'done', description: 'pruned', closedAt: '2027-01-06T08:59:59.000Z' }),
  ];

  expect(listRows(orders)).toEqual(['done 1', 'kept']);
});

describe('filters', () => {
  const orders = [
    buildOrder({ description: 'workshop' }),
    buildOrder({
      description: 'detailing',
      station: DETAILING,
      status: 'paused',
      vehicle: buildVehicle({ regNo: 'ÅSA1', vin: null }),
    }),
    buildOrder({
      description: 'body shop',
      station: BODY_SHOP,
      vehicle: buildVehicle({ regNo: 'ASA1', vin: '1N6AA0ED4AN318993' }),
    }),
  ];

  test.each([
    [{ facilityId: SOUTH_SITE.id }, 'body shop'],
    [{ stationId: DETAILING.id }, 'detailing'],
    [{ status: 'paused' }, 'detailing'],
    [{ search: ' abc-12' }, 'workshop'],
    [{ search: 'åsa 1' }, 'detailing'],
    [{ search: '1N6AA0ED4AN318993' }, 'body shop'],
  ])('%j keeps only the %s order', (filters, expected) => {
    expect(listRows(orders, filters).slice(1)).toEqual([expected]);
  });
});
