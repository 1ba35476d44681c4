import { buildOrder, NOW } from '@prepline/mobile/testing/builders';
import { buildVehicleDetail } from '@prepline/mobile/testing/vehicleBuilders';
import { subDays } from 'date-fns';

import { getNextPosition, listDependencyCandidates, listJoinedSteps } from '../flowPlanning';

describe('getNextPosition', () => {
  test('the first order has sequence 1 and no dependency', () => {
    expect(getNextPosition([])).toEqual({ sequence: 1, dependsOnId: null });
  });

  test('a later order follows the last step', () => {
    const lastStep = buildOrder({ sequence: 7 });

    expect(getNextPosition([buildOrder({ sequence: 2 }), lastStep])).toEqual({
      sequence: 8,
      dependsOnId: lastStep.id,
    });
  });

  test('a cancelled last step is not the dependency', () => {
    const step = buildOrder({ sequence: 1 });

    expect(
      getNextPosition([step, buildOrder({ sequence: 2, status: 'cancelled' })]).dependsOnId,
    ).toBe(step.id);
  });

  test('the sequence stays within its limit', () => {
    expect(getNextPosition([buildOrder({ sequence: 9_999 })]).sequence).toBe(9_999);
  });
});

describe('listJoinedSteps', () => {
  test.each([
    ['is open', null, 1],
    ['finished 6 days ago', subDays(NOW, 6).toISOString(), 1],
    ['finished 8 days ago', subDays(NOW, 8).toISOString(), 0],
  ])('counts the joined steps when the preparation %s', (_state, finishedAt, stepCount) => {
    expect(listJoinedSteps(buildVehicleDetail(buildOrder(), { finishedAt }), NOW)).toHaveLength(
      stepCount,
    );
  });

  test('leaves out the steps of earlier preparations', () => {
    const order = buildOrder();
    const flow = [buildOrder({ preparationId: 'earlier' }), order];

    expect(listJoinedSteps({ ...buildVehicleDetail(order), flow }, NOW)).toEqual([order]);
  });
});

test('an order cannot depend on itself or on a step that waits for it', () => {
  const preparationId = 'current';
  const earlierStep = buildOrder({ preparationId });
  const order = buildOrder({ preparationId, dependsOnId: earlierStep.id });
  const dependent = buildOrder({ preparationId, dependsOnId: order.id });
  const indirectDependent = buildOrder({ preparationId, dependsOnId: dependent.id });

  expect(
    listDependencyCandidates([earlierStep, order, dependent, indirectDependent], order),
  ).toEqual([earlierStep]);
});
