import type { Order, Preparation } from '@prepline/contract';
import { buildOrder, NOW } from '@prepline/mobile/testing/builders';
import { buildBoardEntry, buildPreparation } from '@prepline/mobile/testing/vehicleBuilders';
import { endOfDay, subDays, subHours } from 'date-fns';

import { createTranslator } from '@/i18n/createTranslator';

import { describeAttention, describePreparation, describeStepState } from '../boardEntry';
import { createFormatters } from '../formatters';

const { t } = createTranslator();
const context = { t, formatters: createFormatters(t, NOW, true), now: NOW };
const getTimeHoursAgo = (hours: number): string => subHours(NOW, hours).toISOString();

test.each<[string, Partial<Order>]>([
  ['not booked for 26 h', { status: 'bookable', statusChangedAt: getTimeHoursAgo(26) }],
  ['booked Tomorrow 09:00', { status: 'booked', bookedStart: '2027-01-14T08:00:00.000Z' }],
  ['ready to start for 2 h', { status: 'ready', statusChangedAt: getTimeHoursAgo(2) }],
  [
    'Sara Lind, 42 min',
    { status: 'in_progress', changedByName: 'Sara Lind', workedSeconds: 42 * 60 },
  ],
  ['paused 1 h', { status: 'paused', statusChangedAt: getTimeHoursAgo(1) }],
  [
    'paused 3 days: parts',
    { status: 'paused', pauseReason: 'parts', statusChangedAt: getTimeHoursAgo(72) },
  ],
])('a step reads "%s"', (expectedText, step) => {
  expect(describeStepState(context, buildOrder(step))).toBe(expectedText);
});

test.each<[string, Partial<Preparation>]>([
  ['Day 1', {}],
  ['Day 2', { startedAt: getTimeHoursAgo(12) }],
  ['Due today', { dueAt: endOfDay(NOW).toISOString() }],
  ['1 day late', { dueAt: endOfDay(subDays(NOW, 1)).toISOString() }],
  ['Finished', { dueAt: getTimeHoursAgo(48), finishedAt: getTimeHoursAgo(1) }],
])('a preparation reads "%s"', (expectedLabel, preparation) => {
  expect(describePreparation(context, buildPreparation(preparation)).label).toBe(expectedLabel);
});

test('each reason for attention has its own phrase', () => {
  const entry = buildBoardEntry(buildOrder({ statusChangedAt: getTimeHoursAgo(72) }), {
    attentionReasons: ['overdue', 'missed_booking', 'idle'],
  });

  expect(describeAttention(context, entry)).toEqual([
    'Past its due date',
    'A booking was missed',
    'No progress for 3 days',
  ]);
});
