import { idempotencyRecords } from '@prepline/server/models/idempotency';
import { createDealerFixture, type TestUser } from '@prepline/server/testing/dealerFixture';
import { createOrder, getOrderDetail } from '@prepline/server/testing/orderFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getStatusHistory } from './support/scenario';
import {
  runStep,
  scheduleStepArbitrary,
  type ScheduleRun,
  type ScheduleStep,
} from './support/scheduleSteps';
import { TestPhone } from './support/testPhone';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SCHEDULE_SEED ?? 20_270_110);
const SCHEDULE_TIMEOUT_MS = 30_000;

const server = await startSuiteServer();

async function expectNotesAndPhotosOnce(run: ScheduleRun, worker: TestUser): Promise<void> {
  const details = await Promise.all(run.orders.map((order) => getOrderDetail(worker, order)));
  const events = details.flatMap((detail) => detail.timeline);
  const noteEventIds = events.filter(({ type }) => type === 'note').map((event) => event.toValue);
  const noteIds = details.flatMap((detail) => detail.notes).map(({ id }) => id);
  const photoIds = details[0]!.photos.map(({ id }) => id);

  expect(noteIds.sort()).toEqual(run.noteIds.toSorted());
  expect(noteEventIds.sort()).toEqual(run.noteIds.toSorted());
  expect(photoIds.sort()).toEqual(run.photoIds.toSorted());
  expect(events.filter(({ type }) => type === 'photo')).toHaveLength(run.photoIds.length);
}

async function expectStatusChangesOnce(run: ScheduleRun, worker: TestUser): Promise<void> {
  const { phone, statusChanges } = run;
  const records = await server.context.database
    .select({ key: idempotencyRecords.key })
    .from(idempotencyRecords);
  const appliedIds = new Set(records.map(({ key }) => key));
  const unsentIds = new Set(phone.getUnsentItems().map(({ id }) => id));

  for (const { itemId, orderId, wasOffline } of statusChanges) {
    // A change that conflicts while the user is online is reported with a message instead.
    const isReported =
      !wasOffline && phone.conflicts.some((conflict) => conflict.orderId === orderId);

    if (appliedIds.has(itemId)) expect(unsentIds).not.toContain(itemId);
    else expect(unsentIds.has(itemId) || isReported).toBe(true);
  }

  for (const order of run.orders) {
    const detail = await getOrderDetail(worker, order);
    const appliedStatuses = statusChanges
      .filter(({ itemId, orderId }) => orderId === order.id && appliedIds.has(itemId))
      .map(({ status }) => status);

    expect(getStatusHistory(detail, worker)).toEqual(appliedStatuses);
    expect(phone.getOrder(order)).toEqual(detail.order);
  }
}

async function runSchedule(steps: ScheduleStep[]): Promise<void> {
  // All schedules sign in from one address, so each gets a rate limit window of its own.
  server.clock.advanceTime({ minutes: 2 });
  const fixture = await createDealerFixture(server);
  const phone = new TestPhone(server);
  const run: ScheduleRun = {
    server,
    phone,
    colleague: fixture.coordinator,
    orders: [
      await createOrder(fixture, { status: 'booked' }),
      await createOrder(fixture, { status: 'in_progress' }),
    ],
    noteIds: [],
    photoIds: [],
    statusChanges: [],
  };

  try {
    await phone.proxy.start();
    await phone.launchApp();
    await phone.signIn(fixture.worker);
    for (const step of steps) await runStep(run, step);

    await phone.services.outbox.flush();
    phone.proxy.clearFaults();
    await phone.services.outbox.flush();
    phone.setConnected(true);
    await phone.drainOutbox();

    await expectNotesAndPhotosOnce(run, fixture.worker);
    await expectStatusChangesOnce(run, fixture.worker);
    if (!steps.some(({ type }) => type === 'change_as_colleague'))
      expect(phone.conflicts).toEqual([]);
  } finally {
    phone.shutDown();
  }
}

test(
  'every recorded item ends on the server exactly once, or visibly unsent',
  { timeout: SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS },
  async () => {
    const scheduleArbitrary = fc.array(scheduleStepArbitrary, {
      minLength: 10,
      maxLength: 30,
      size: 'max',
    });

    // Network timing differs between runs, so shrinking would not converge.
    await fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
      endOnFailure: true,
    });
  },
);
