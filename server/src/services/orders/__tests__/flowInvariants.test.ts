import type { FlowStep, Order } from '@prepline/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createDealerFixture,
  insertVehicle,
  type DealerFixture,
} from '../../../../testing/dealerFixture';
import {
  bookOrder,
  changeStatus,
  createOrder,
  getOrderDetail,
} from '../../../../testing/orderFixture';
import { editOrder, insertOrderBefore, reloadOrder } from '../../../../testing/orderRequests';
import { startSuiteServer } from '../../../../testing/suiteServer';

const server = await startSuiteServer();

const SEED = 20_300_506;
const FINISHED = ['done', 'checked_out'];

// Indexes are taken modulo the number of steps that exist when the operation runs.
const operationArbitrary = fc.record({
  kind: fc.constantFrom('append', 'insert', 'depend', 'detach', 'move', 'book', 'cancel', 'finish'),
  targetIndex: fc.nat(20),
  otherIndex: fc.nat(20),
});

async function applyOperation(
  fixture: DealerFixture,
  kind: string,
  target: Order,
  other: Order,
): Promise<unknown> {
  const { coordinator } = fixture;

  switch (kind) {
    case 'append':
      return createOrder(fixture, { vehicleId: target.vehicleId, dependsOnId: target.id });
    case 'insert':
      return insertOrderBefore(coordinator, target);
    case 'depend':
      return editOrder(coordinator, target, { dependsOnId: other.id });
    case 'detach':
      return editOrder(coordinator, target, { dependsOnId: null });
    case 'move':
      return editOrder(coordinator, target, { stationId: fixture.detailing.id });
    case 'book':
      return bookOrder(coordinator, target, server.clock.getTime());
    case 'cancel':
      return changeStatus(coordinator, target, 'cancel');
    default: {
      const bookedOrder = await bookOrder(coordinator, target, server.clock.getTime());
      const startedOrder = await changeStatus(coordinator, bookedOrder, 'start');
      return changeStatus(coordinator, startedOrder, 'finish');
    }
  }
}

function ignoreRefusal(error: Error): void {
  if (!/invalid_transition|dependency_cycle/.test(error.message)) throw error;
}

function listViolations(flow: FlowStep[]): string[] {
  const findDependency = (step?: FlowStep) => flow.find(({ id }) => id === step?.dependsOnId);

  return flow.flatMap((step) => {
    const dependency = findDependency(step);
    const isBlocked = dependency !== undefined && !FINISHED.includes(dependency.status);
    // Without a cycle, following as many dependencies as there are steps leaves the flow.
    const hasCycle = flow.reduce<FlowStep | undefined>(findDependency, step) !== undefined;

    const checks = {
      'is in a cycle': hasCycle,
      'depends on a cancelled order': dependency?.status === 'cancelled',
      'is held back by nothing': !isBlocked && ['waiting', 'booked'].includes(step.status),
      'went ahead of its dependency':
        isBlocked && !['waiting', 'booked', 'cancelled'].includes(step.status),
    };
    return Object.entries(checks)
      .filter(([, isViolated]) => isViolated)
      .map(([problem]) => `The ${step.status} step ${step.sequence} ${problem}`);
  });
}

test('any sequence of inserts, edits, cancellations and finishes leaves a consistent flow', async () => {
  server.clock.setTime('2030-05-06T08:00:00Z');
  const fixture = await createDealerFixture(server);
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 6, maxLength: 14 });

  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const vehicleId = (await insertVehicle(server, fixture.facility)).id;
    const first = await createOrder(fixture, { vehicleId });
    const second = await createOrder(fixture, { vehicleId, dependsOnId: first.id });
    // In order of creation, because the flow breaks ties by random IDs.
    const orderIds = new Set([first.id, second.id]);
    const pickOrder = (index: number) =>
      reloadOrder(fixture.coordinator, { id: [...orderIds][index % orderIds.size]! });

    for (const { kind, targetIndex, otherIndex } of operations) {
      const [target, other] = await Promise.all([pickOrder(targetIndex), pickOrder(otherIndex)]);
      await applyOperation(fixture, kind, target, other).catch(ignoreRefusal);

      const { flow } = await getOrderDetail(fixture.coordinator, first);
      for (const { id } of flow) orderIds.add(id);
      expect(listViolations(flow)).toEqual([]);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
}, 120_000);
