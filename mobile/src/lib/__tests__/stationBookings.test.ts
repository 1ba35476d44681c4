import { buildOrder, DETAILING, WORKSHOP } from '@prepline/mobile/testing/builders';

import {
  combineDayAndTime,
  findOverlaps,
  getDaySlot,
  selectStationBookings,
  suggestStart,
} from '../stationBookings';

const getTime = (hours: number, minutes = 0, day = 13) => new Date(2027, 0, day, hours, minutes);

function buildBookings(start: Date, overrides = {}) {
  const order = buildOrder({
    status: 'booked',
    bookedStart: start.toISOString(),
    bookedMinutes: 60,
    ...overrides,
  });
  return selectStationBookings([order], WORKSHOP.id);
}

test.each([
  ['a cancelled order', { status: 'cancelled' }],
  ["another station's order", { station: DETAILING }],
])('%s is not among the bookings', (_name, overrides) => {
  expect(buildBookings(getTime(10), overrides)).toEqual([]);
});

test('the suggestion for today is the next quarter hour', () => {
  expect(suggestStart([], getTime(0), 60, getTime(10, 5))).toEqual(getTime(10, 15));
});

test('the suggestion skips a gap that is too short', () => {
  expect(suggestStart(buildBookings(getTime(11)), getTime(0), 60, getTime(10, 5))).toEqual(
    getTime(12),
  );
});

test('the suggestion for another day is the start of the workday', () => {
  expect(suggestStart([], getTime(0, 0, 14), 60, getTime(10, 5))).toEqual(getTime(8, 0, 14));
});

test('finished work does not overlap a new booking', () => {
  expect(
    findOverlaps(buildBookings(getTime(10), { status: 'done' }), {
      start: getTime(10),
      minutes: 60,
    }),
  ).toEqual([]);
});

test('moving a time across the start of daylight saving time keeps its local time', () => {
  const start = combineDayAndTime(new Date(2027, 2, 29), new Date(2027, 2, 26, 9));

  expect(start.toISOString()).toBe('2027-03-29T07:00:00.000Z');
});

test('the day on which daylight saving time starts has 23 hours', () => {
  expect(getDaySlot(new Date(2027, 2, 28, 12)).minutes).toBe(23 * 60);
});
