import { expect, test } from 'vitest';

import { canJoinPreparation, getRetentionStart, getWorkedSeconds } from '../orderTimes';

const NOW = new Date('2027-01-20T10:00:00Z');

test.each([
  ['in_progress', '2027-01-20T09:50:00Z', 900],
  ['paused', '2027-01-20T09:50:00Z', 300],
  ['done', '2027-01-20T09:50:00Z', 300],
  ['in_progress', '2027-01-20T10:05:00Z', 300],
] as const)(
  '300 s worked, then %s since %s, is %i s at 10:00',
  (status, statusChangedAt, expected) => {
    expect(getWorkedSeconds({ status, statusChangedAt, workedSeconds: 300 }, NOW)).toBe(expected);
  },
);

test('closed orders are listed for 7 days', () => {
  expect(getRetentionStart(NOW)).toEqual(new Date('2027-01-13T10:00:00Z'));
});

test.each([
  [null, true],
  ['2027-01-13T10:00:01Z', true],
  ['2027-01-13T10:00:00Z', false],
])('on 20 January a new order joins a preparation finished at %s: %s', (finishedAt, expected) => {
  expect(canJoinPreparation({ finishedAt }, NOW)).toBe(expected);
});
