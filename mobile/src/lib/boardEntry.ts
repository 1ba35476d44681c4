import {
  getWorkedSeconds,
  type BoardEntry,
  type FlowStep,
  type Preparation,
} from '@prepline/contract';
import { differenceInCalendarDays, differenceInMinutes } from 'date-fns';
import type { TFunction } from 'i18next';

import type { Appearance } from '@/constants/appearance';

import { describeDueDate } from './dueDate';
import type { Formatters } from './formatters';
import { formatLeadTime } from './leadTime';

export interface DescriptionContext {
  t: TFunction;
  formatters: Formatters;
  now: Date;
}

/** The day of arrival is day 1. */
export function getPreparationDay(preparation: Preparation, now: Date): number {
  return Math.max(0, differenceInCalendarDays(now, preparation.startedAt)) + 1;
}

export function describePreparation(
  { t, formatters, now }: DescriptionContext,
  preparation: Preparation,
): Appearance & { label: string } {
  if (preparation.finishedAt !== null) {
    return { label: t('vehicles.finished'), icon: 'checkDouble', tone: 'teal' };
  }
  if (preparation.dueAt === null) {
    return {
      label: t('vehicles.day', { day: getPreparationDay(preparation, now) }),
      icon: 'time',
      tone: 'neutral',
    };
  }

  const due = describeDueDate(t, formatters, preparation.dueAt, now);
  return { ...due, icon: due.tone === 'error' ? 'error' : 'flag' };
}

export function describePreparationDates(
  { t, formatters }: DescriptionContext,
  { startedAt, finishedAt }: Preparation,
): string {
  if (finishedAt === null)
    return t('vehicles.arrivedOn', { date: formatters.formatDate(startedAt) });

  const duration = formatLeadTime(t, differenceInMinutes(finishedAt, startedAt) / 60);
  return t('vehicles.finishedAfter', { date: formatters.formatDate(finishedAt), duration });
}

function formatTimeInStatus({ formatters, now }: DescriptionContext, step: FlowStep): string {
  return formatters.formatElapsed(differenceInMinutes(now, step.statusChangedAt));
}

/** Says what the step is doing and for how long: "paused 3 days: parts". */
export function describeStepState(context: DescriptionContext, step: FlowStep): string {
  const { t, formatters, now } = context;
  const elapsed = formatTimeInStatus(context, step);

  if (step.status === 'in_progress') {
    const worked = formatters.formatElapsed(getWorkedSeconds(step, now) / 60);
    return t('vehicles.step.inProgress', {
      name: step.changedByName ?? t('vehicles.step.started'),
      worked,
    });
  }
  if (step.status === 'paused' && step.pauseReason !== null) {
    return t('vehicles.step.pausedWithReason', {
      elapsed,
      reason: t(`common.pauseReason.${step.pauseReason}`).toLowerCase(),
    });
  }
  if (step.status === 'booked' && step.bookedStart !== null) {
    return t('vehicles.step.booked', { time: formatters.formatDayTime(step.bookedStart) });
  }
  if (step.status === 'bookable' || step.status === 'ready' || step.status === 'paused') {
    return t(`vehicles.step.${step.status}`, { elapsed });
  }
  return t('vehicles.step.waiting', { elapsed });
}

/** Returns one phrase per reason, most urgent first. */
export function describeAttention(
  context: DescriptionContext,
  { attentionReasons, currentStep }: BoardEntry,
): string[] {
  const elapsed = currentStep ? formatTimeInStatus(context, currentStep) : '';

  return attentionReasons.map((reason) => context.t(`vehicles.attention.${reason}`, { elapsed }));
}
