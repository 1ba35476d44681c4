import { BOOKING_STEP_MINUTES, getReadyTime } from '@prepline/contract';
import { addMinutes, min, roundToNearestMinutes } from 'date-fns';

import type { CarPlan, Progress } from './carPlan';
import { FLOWS, STATIONS, type StepPlan } from './dealerLayout';
import type { SeededCar } from './seededCar';
import type { Timeline } from './timeline';
import { subtractWorkingMinutes } from './workingTime';

const MIN_QUEUE_MINUTES = 30;

export interface Preparation {
  plan: CarPlan;
  car: SeededCar;
  timeline: Timeline;
  /** Runs the job that makes due bookings ready. */
  promoteOrders: () => Promise<void>;
}

interface StepTiming {
  bookedAt: Date;
  start: Date;
  progress: Progress;
  checkOutLocation: string;
}

function getSteps(plan: CarPlan): StepPlan[] {
  return FLOWS[plan.flow].map((step) => ({
    ...step,
    description: (step.station === plan.station && plan.description) || step.description,
    checklist: plan.isAbridged ? undefined : step.checklist,
  }));
}

function getParkingLocation(plan: CarPlan, { station }: StepPlan): string {
  return (station === plan.station && plan.location) || STATIONS[station].location;
}

function scheduleDocumentation(
  { plan, car, timeline }: Preparation,
  step: StepPlan,
  start: Date,
): void {
  const { station } = step;
  const notes = plan.notes?.filter((note) => note.station === station) ?? [];
  const views = station === FLOWS[plan.flow][0].station ? (plan.views ?? []) : [];

  for (const view of views) {
    timeline.addAction(addMinutes(start, 4), () => car.takePhoto(station, view));
  }
  for (const [index, note] of notes.entries()) {
    timeline.addAction(addMinutes(start, 8 + 11 * index), () => car.writeNote(note));
  }
}

function scheduleWork(preparation: Preparation, step: StepPlan, timing: StepTiming): void {
  const { plan, car, timeline } = preparation;
  const { station, checklist = [] } = step;
  const { start, progress, checkOutLocation } = timing;
  const getWorkTime = (share: number): Date => addMinutes(start, Math.round(step.minutes * share));

  timeline.addAction(start, () =>
    plan.isAbridged ? car.startStepNow(station) : car.changeStatus(station, 'start'),
  );
  scheduleDocumentation(preparation, step, start);

  if (station === plan.station && plan.pauseReason) {
    timeline.addAction(addMinutes(start, 25), () => car.pauseStep(station));
    return;
  }

  for (const index of checklist.keys()) {
    const share = (index + 1) / (checklist.length + 1);
    timeline.addAction(getWorkTime(share), () => car.completeChecklistItem(station, index));
  }
  if (progress === 'started') return;

  timeline.addAction(getWorkTime(0.92), () => car.changeStatus(station, 'finish'));
  if (progress === 'finished') return;

  timeline.addAction(getWorkTime(0.98), () => car.checkOutStep(station, checkOutLocation));
}

function scheduleStep(preparation: Preparation, step: StepPlan, timing: StepTiming): void {
  const { plan, car, timeline, promoteOrders } = preparation;
  const { bookedAt, start, progress } = timing;

  if (progress !== 'unbooked' && !plan.isAbridged) {
    timeline.addAction(bookedAt, () => car.bookStep(step, start));
    timeline.addAction(getReadyTime(start), promoteOrders);
  }

  if (progress === 'unbooked' || progress === 'booked') {
    scheduleDocumentation(preparation, step, bookedAt);
  } else {
    scheduleWork(preparation, step, timing);
  }
}

/** Works backwards from the plan's step to the car's arrival. */
export function schedulePreparation(preparation: Preparation): void {
  const { plan, car, timeline } = preparation;
  const steps = getSteps(plan);
  const latestIndex = steps.findIndex((step) => step.station === plan.station);
  let releasedAt = timeline.now;

  for (const [index, step] of [...steps.entries()].slice(0, latestIndex + 1).reverse()) {
    const isLatest = index === latestIndex;
    const start = roundToNearestMinutes(
      isLatest ? plan.start : subtractWorkingMinutes(releasedAt, step.minutes),
      { nearestTo: BOOKING_STEP_MINUTES, roundingMethod: 'floor' },
    );
    const queueMinutes = STATIONS[step.station].queueMinutes * (plan.queueFactor ?? 0.6);

    releasedAt = subtractWorkingMinutes(
      min([start, timeline.now]),
      Math.max(queueMinutes, MIN_QUEUE_MINUTES),
    );
    scheduleStep(preparation, step, {
      bookedAt: addMinutes(releasedAt, 7),
      start,
      progress: isLatest ? plan.progress : 'checked_out',
      checkOutLocation: getParkingLocation(plan, steps[index + 1] ?? step),
    });
  }

  timeline.addAction(releasedAt, () => car.registerArrival(steps));

  const { cancelledStation } = plan;
  if (cancelledStation) {
    timeline.addAction(addMinutes(releasedAt, 20), () => car.cancelStep(cancelledStation));
  }
}
