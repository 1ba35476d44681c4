import { randomUUID } from 'node:crypto';

import {
  type BoardEntry,
  type FlowTemplate,
  type Insights,
  type Order,
  type Preparation,
  type VehicleDetail,
} from '@prepline/contract';

import { buildOrder, DETAILING, NOW, WORKSHOP } from './builders';

export function buildPreparation(overrides: Partial<Preparation> = {}): Preparation {
  return {
    id: randomUUID(),
    startedAt: NOW.toISOString(),
    dueAt: null,
    finishedAt: null,
    ...overrides,
  };
}

/** The vehicle of `order`, with that order as its only step. */
export function buildVehicleDetail(
  order: Order,
  preparation: Partial<Preparation> = {},
): VehicleDetail {
  return {
    vehicle: order.vehicle,
    flow: [order],
    preparations: [buildPreparation({ id: order.preparationId, ...preparation })],
    photos: [],
    timeline: [],
  };
}

export function buildBoardEntry(
  currentStep = buildOrder(),
  overrides: Partial<BoardEntry> = {},
): BoardEntry {
  return {
    vehicle: currentStep.vehicle,
    preparation: buildPreparation(),
    stepStatuses: [currentStep.status],
    currentStep,
    attentionReasons: [],
    ...overrides,
  };
}

export function buildTwoStepTemplate(): FlowTemplate {
  const steps = [WORKSHOP, DETAILING].map(({ id, name }) => ({
    stationId: id,
    stationName: name,
    description: 'Standard work',
    expectedMinutes: null,
    checklist: [],
  }));

  return { id: randomUUID(), name: 'Used car', steps };
}

export const EMPTY_INSIGHTS: Insights = {
  finishedCount: 0,
  leadTimeHours: null,
  previousLeadTimeHours: null,
  onTimeShare: null,
  queueShare: null,
  weeks: [],
  stations: [],
};
