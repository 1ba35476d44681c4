import { isOpenStatus, type FlowStep } from '@prepline/contract';

export function getPreparationSteps(flow: readonly FlowStep[], preparationId: string): FlowStep[] {
  return flow.filter((step) => step.preparationId === preparationId);
}

/** Returns where the car goes next: an open step that depends on the order, else the next open one. */
export function findNextStep(flow: readonly FlowStep[], order: FlowStep): FlowStep | undefined {
  const openSteps = getPreparationSteps(flow, order.preparationId).filter(
    (step) => step.id !== order.id && isOpenStatus(step.status),
  );

  return openSteps.find((step) => step.dependsOnId === order.id) ?? openSteps[0];
}
