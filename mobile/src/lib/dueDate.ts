import { differenceInCalendarDays } from 'date-fns';
import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/theme';

import type { Formatters } from './formatters';

export interface DueDescription {
  label: string;
  tone: Extract<Tone, 'error' | 'warning' | 'neutral'>;
}

export function describeDueDate(
  t: TFunction,
  formatters: Formatters,
  dueAt: string,
  now: Date,
): DueDescription {
  const daysLeft = differenceInCalendarDays(dueAt, now);

  if (new Date(dueAt) < now)
    return { label: t('common.due.late', { count: Math.max(1, -daysLeft) }), tone: 'error' };
  if (daysLeft === 0) return { label: t('common.due.today'), tone: 'warning' };
  if (daysLeft === 1) return { label: t('common.due.tomorrow'), tone: 'warning' };
  return { label: t('common.due.later', { day: formatters.formatDay(dueAt) }), tone: 'neutral' };
}
