import {
  canJoinPreparation,
  MAX_SEQUENCE,
  type FlowStep,
  type VehicleDetail,
} from '@prepline/contract';

type VehicleFlow = Pick<VehicleDetail, 'flow' | 'preparations'>;

export interface StepPosition {
  sequence: number;
  dependsOnId: string | null;
}

export function isStartingPreparation({ preparations: [latest] }: VehicleFlow, now: Date): boolean {
  return !latest || !canJoinPreparation(latest, now);
}

/** Returns the steps of the preparation that a new order would join, in sequence order. */
export function listJoinedSteps(vehicleFlow: VehicleFlow, now: Date): FlowStep[] {
  if (isStartingPreparation(vehicleFlow, now)) return [];
  return vehicleFlow.flow.filter((step) => step.preparationId === vehicleFlow.preparations[0]?.id);
}

/** Returns the position that follows the last of `steps`. */
export function getNextPosition(steps: readonly FlowStep[]): StepPosition {
  return {
    sequence: Math.min((steps.at(-1)?.sequence ?? 0) + 1, MAX_SEQUENCE),
    dependsOnId: steps.findLast((step) => step.status !== 'cancelled')?.id ?? null,
  };
}

function isInDependencyChain(flow: readonly FlowStep[], step: FlowStep, orderId: string): boolean {
  if (step.id === orderId) return true;

  const dependency = flow.find(({ id }) => id === step.dependsOnId);
  return dependency !== undefined && isInDependencyChain(flow, dependency, orderId);
}

/** Returns the steps that `order` can depend on without forming a cycle. */
export function listDependencyCandidates(flow: readonly FlowStep[], order: FlowStep): FlowStep[] {
  return flow
    .filter((step) => step.preparationId === order.preparationId || step.id === order.dependsOnId)
    .filter((step) => !isInDependencyChain(flow, step, order.id));
}
