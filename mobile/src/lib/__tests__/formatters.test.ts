import { NOW } from '@prepline/mobile/testing/builders';

import { createTranslator } from '@/i18n/createTranslator';

import { describeDueDate } from '../dueDate';
import { createFormatters } from '../formatters';

const { t } = createTranslator();
const formatters = createFormatters(t, NOW, true);

test.each([
  ['2027-01-13T08:00:00Z', 'Today 09:00'],
  ['2027-01-13T23:30:00Z', 'Tomorrow 00:30'],
  ['2027-01-12T12:00:00Z', 'Yesterday 13:00'],
  ['2027-01-18T12:00:00Z', 'Mon 13:00'],
  ['2027-01-11T12:00:00Z', '11 Jan 13:00'],
  ['2026-12-30T12:00:00Z', '30 Dec 2026 13:00'],
])('%s reads "%s"', (time, expected) => {
  expect(formatters.formatDayTime(time)).toBe(expected);
});

test('a phone with a 12-hour clock shows AM and PM', () => {
  expect(createFormatters(t, NOW, false).formatTime('2027-01-13T12:05:00Z')).toBe('1:05 PM');
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('a duration of %i minutes reads "%s"', (minutes, expected) => {
  expect(formatters.formatDuration(minutes)).toBe(expected);
});

test.each([
  [42, '42 min'],
  [26 * 60, '26 h'],
  [80 * 60, '3 days'],
])('%i elapsed minutes read "%s"', (minutes, expected) => {
  expect(formatters.formatElapsed(minutes)).toBe(expected);
});

test.each([
  ['2027-01-12T22:59:59Z', '1 day late'],
  ['2027-01-13T22:59:59Z', 'Due today'],
  ['2027-01-14T22:59:59Z', 'Due tomorrow'],
  ['2027-01-25T22:59:59Z', 'Due 25 Jan'],
])('a due date of %s reads "%s"', (dueAt, expected) => {
  expect(describeDueDate(t, formatters, dueAt, NOW).label).toBe(expected);
});
