import { expect, test } from 'vitest';

import {
  findNextFreeStart,
  formatSlotInterval,
  getOverlapMinutes,
  getReadyTime,
  isOnBookingStep,
  isStartInPast,
  parseSlotInterval,
  roundUpToBookingStep,
  type BookingSlot,
} from '../booking';

const getTime = (clockTime: string) => new Date(`2027-03-29T${clockTime}Z`);
const createSlot = (start: string, minutes: number): BookingSlot => ({
  start: getTime(start),
  minutes,
});

test('an order is ready 15 minutes before its booked start', () => {
  expect(getReadyTime(getTime('09:00'))).toEqual(getTime('08:45'));
});

test.each([
  ['09:00:00', true],
  ['09:45:00', true],
  ['09:10:00', false],
  ['09:00:00.001', false],
])('%s is on a booking step: %s', (time, expected) => {
  expect(isOnBookingStep(getTime(time))).toBe(expected);
});

test.each([
  ['09:00:00', '09:00'],
  ['09:00:01', '09:15'],
  ['09:59:59', '10:00'],
])('%s rounds up to %s', (time, expectedTime) => {
  expect(roundUpToBookingStep(getTime(time))).toEqual(getTime(expectedTime));
});

test.each([
  ['09:00:00', 0, false],
  ['09:00:01', 0, true],
  ['09:01:00', 60, false],
  ['09:01:01', 60, true],
])('at %s with %i s of skew, 09:00 is in the past: %s', (now, skewSeconds, expected) => {
  expect(isStartInPast(getTime('09:00'), getTime(now), skewSeconds)).toBe(expected);
});

test.each([
  ['08:00', 60, 0],
  ['10:00', 60, 0],
  ['08:30', 60, 30],
  ['09:15', 15, 15],
  ['08:00', 240, 60],
])('%s for %i minutes overlaps 09:00 to 10:00 by %i minutes', (start, minutes, expected) => {
  expect(getOverlapMinutes(createSlot(start, minutes), createSlot('09:00', 60))).toBe(expected);
});

test.each([
  ['no bookings', [], '09:15'],
  ['a booking that starts as the hour ends', [createSlot('10:15', 60)], '09:15'],
  ['a booking within the hour', [createSlot('10:00', 60)], '11:00'],
  ['too short a gap, unsorted', [createSlot('10:30', 60), createSlot('09:00', 60)], '11:30'],
  ['a booking inside a longer one', [createSlot('09:00', 240), createSlot('10:00', 15)], '13:00'],
])('with %s, the next free hour after 09:05 starts as expected', (_case, slots, expectedStart) => {
  expect(findNextFreeStart(createSlot('09:05', 60), slots)).toEqual(getTime(expectedStart));
});

test('a slot survives formatting as an interval and parsing', () => {
  const slot = createSlot('23:30', 90);

  expect(parseSlotInterval(formatSlotInterval(slot))).toEqual(slot);
});
