export const ORDER_STATUSES = [
  'waiting',
  'bookable',
  'booked',
  'ready',
  'in_progress',
  'paused',
  'done',
  'checked_out',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Actions of `PATCH /orders/:id`. They need no further input, so the app can queue them. */
export const STATUS_ACTIONS = ['start', 'pause', 'resume', 'finish', 'cancel'] as const;
export type StatusAction = (typeof STATUS_ACTIONS)[number];
export type OrderAction = StatusAction | 'book' | 'start_now' | 'check_out';

const UNSTARTED_STATUSES: readonly OrderStatus[] = ['waiting', 'bookable', 'booked', 'ready'];
const OPEN_STATUSES: readonly OrderStatus[] = [...UNSTARTED_STATUSES, 'in_progress', 'paused'];
export const FINISHED_STATUSES: readonly OrderStatus[] = ['done', 'checked_out'];

interface Transition {
  from: readonly OrderStatus[];
  to: OrderStatus;
}

const TRANSITIONS: Record<OrderAction, Transition> = {
  book: { from: ['bookable', 'booked', 'ready'], to: 'booked' },
  start_now: { from: ['bookable'], to: 'in_progress' },
  start: { from: ['booked', 'ready'], to: 'in_progress' },
  pause: { from: ['in_progress'], to: 'paused' },
  resume: { from: ['paused'], to: 'in_progress' },
  finish: { from: ['in_progress'], to: 'done' },
  check_out: { from: ['done'], to: 'checked_out' },
  cancel: { from: OPEN_STATUSES, to: 'cancelled' },
};

export interface TransitionSubject {
  status: OrderStatus;
  dependency: { status: OrderStatus } | null;
}

export function isOpenStatus(status: OrderStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isUnstartedStatus(status: OrderStatus): boolean {
  return UNSTARTED_STATUSES.includes(status);
}

export function isFinishedStatus(status: OrderStatus): boolean {
  return FINISHED_STATUSES.includes(status);
}

export function isBlockedByDependency({
  dependency,
}: Pick<TransitionSubject, 'dependency'>): boolean {
  return dependency !== null && !isFinishedStatus(dependency.status);
}

/** Returns the status that `action` leads to, or null when `order` does not allow the action. */
export function getNextStatus(order: TransitionSubject, action: OrderAction): OrderStatus | null {
  const { from, to } = TRANSITIONS[action];

  if (!from.includes(order.status)) return null;
  if (action === 'start' && isBlockedByDependency(order)) return null;
  return to;
}
