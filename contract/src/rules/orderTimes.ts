import { differenceInSeconds, subDays } from 'date-fns';

import type { OrderStatus } from './transitions';

const CLOSED_ORDER_RETENTION_DAYS = 7;
/** An order added this soon after a preparation finished reopens it; a later one starts a new one. */
const PREPARATION_REOPEN_DAYS = 7;

interface WorkedTimeSubject {
  status: OrderStatus;
  statusChangedAt: Date | string;
  workedSeconds: number;
}

/** Returns the time worked up to `now`, including the running interval and excluding pauses. */
export function getWorkedSeconds(order: WorkedTimeSubject, now: Date): number {
  if (order.status !== 'in_progress') return order.workedSeconds;
  return order.workedSeconds + Math.max(0, differenceInSeconds(now, order.statusChangedAt));
}

/** Orders closed before this time are no longer listed. */
export function getRetentionStart(now: Date): Date {
  return subDays(now, CLOSED_ORDER_RETENTION_DAYS);
}

export function canJoinPreparation(
  preparation: { finishedAt: Date | string | null },
  now: Date,
): boolean {
  const { finishedAt } = preparation;
  return finishedAt === null || new Date(finishedAt) > subDays(now, PREPARATION_REOPEN_DAYS);
}
