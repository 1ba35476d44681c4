import { findFreeStep, getGridRange, placeBookings } from '../scheduleLayout';

const getTime = (hours: number, minutes = 0, day = 13) => new Date(2027, 0, day, hours, minutes);
const DAY_BEFORE = getTime(12, 0, 12);
const RANGE = { start: getTime(6), end: getTime(19) };

function buildBooking(start: Date, bookedMinutes: number) {
  return {
    orderId: start.toISOString(),
    regNo: 'ABC123',
    description: '',
    status: 'booked' as const,
    bookedStart: start.toISOString(),
    bookedMinutes,
  };
}

function listColumns(bookings) {
  return placeBookings(bookings, RANGE).map(
    (placed) => `${placed.columnIndex + 1}/${placed.columnCount}`,
  );
}

test('adjacent bookings each take the full width', () => {
  expect(listColumns([buildBooking(getTime(8), 60), buildBooking(getTime(9), 60)])).toEqual([
    '1/1',
    '1/1',
  ]);
});

test('overlapping bookings sit side by side and reuse a free column', () => {
  const bookings = [
    buildBooking(getTime(8), 60),
    buildBooking(getTime(8, 30), 120),
    buildBooking(getTime(9), 60),
    buildBooking(getTime(13), 60),
  ];

  expect(listColumns(bookings)).toEqual(['1/2', '2/2', '1/2', '1/1']);
});

test('a 15-minute booking is drawn a full row high', () => {
  expect(placeBookings([buildBooking(getTime(8), 15)], RANGE)).toMatchObject([
    { offsetMinutes: 120, minutes: 30 },
  ]);
});

test('the grid grows to a late booking', () => {
  expect(getGridRange(getTime(0), [buildBooking(getTime(20), 75)], DAY_BEFORE)).toEqual({
    start: getTime(6),
    end: getTime(22),
  });
});

test('a booking from the day before starts at the top of the grid', () => {
  const bookings = [buildBooking(getTime(23, 0, 12), 180)];

  expect(placeBookings(bookings, getGridRange(getTime(0), bookings, DAY_BEFORE))).toMatchObject([
    { offsetMinutes: 0, minutes: 120 },
  ]);
});

test('a half-taken row offers its free quarter hour', () => {
  expect(findFreeStep(getTime(9), [buildBooking(getTime(8), 75)], DAY_BEFORE)).toEqual(
    getTime(9, 15),
  );
});

test('a row in the past offers no time', () => {
  expect(findFreeStep(getTime(9), [], getTime(9, 20))).toBeUndefined();
});
