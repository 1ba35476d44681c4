import {
  ATTENTION_REASONS,
  isOpenStatus,
  type AttentionReason,
  type BoardEntry,
  type FlowStep,
  type Preparation,
  type Vehicle,
} from '@prepline/contract';
import { addHours, addMinutes, isAfter } from 'date-fns';

interface BoardSubject {
  vehicle: Vehicle;
  preparation: Preparation;
  /** In sequence order. */
  steps: FlowStep[];
}

function findCurrentStep(steps: FlowStep[]): FlowStep | null {
  const openSteps = steps.filter((step) => isOpenStatus(step.status));
  const isBlocked = (step: FlowStep): boolean =>
    openSteps.some(({ id }) => id === step.dependsOnId);

  return (
    openSteps.find((step) => step.status === 'in_progress') ??
    openSteps.find((step) => step.status === 'paused') ??
    openSteps.find((step) => !isBlocked(step)) ??
    null
  );
}

function isBookingMissed({ status, bookedStart, bookedMinutes }: FlowStep, now: Date): boolean {
  if (bookedStart === null || bookedMinutes === null) return false;

  const isAwaitingStart = status === 'booked' || status === 'ready';
  return isAwaitingStart && isAfter(now, addMinutes(bookedStart, bookedMinutes));
}

function isIdle(step: FlowStep, idleThresholdHours: number | undefined, now: Date): boolean {
  if (idleThresholdHours === undefined) return false;
  return isAfter(now, addHours(step.statusChangedAt, idleThresholdHours));
}

export function createBoardEntry(
  { vehicle, preparation, steps }: BoardSubject,
  idleThresholdHoursByStationId: Map<string, number>,
  now: Date,
): BoardEntry {
  const currentStep = findCurrentStep(steps);

  const appliesByReason: Record<AttentionReason, boolean> = {
    overdue: preparation.dueAt !== null && isAfter(now, preparation.dueAt),
    missed_booking: steps.some((step) => isBookingMissed(step, now)),
    idle:
      currentStep !== null &&
      isIdle(currentStep, idleThresholdHoursByStationId.get(currentStep.stationId), now),
  };

  return {
    vehicle,
    preparation,
    stepStatuses: steps.map((step) => step.status).filter((status) => status !== 'cancelled'),
    currentStep,
    attentionReasons: ATTENTION_REASONS.filter((reason) => appliesByReason[reason]),
  };
}

/** Lower is more urgent. */
export function getUrgencyRank({ attentionReasons: [reason] }: BoardEntry): number {
  return reason === undefined ? ATTENTION_REASONS.length : ATTENTION_REASONS.indexOf(reason);
}
