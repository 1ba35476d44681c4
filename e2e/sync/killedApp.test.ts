import type { OrderDetail } from '@prepline/contract';
import { getOrderDetail } from '@prepline/server/testing/orderFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { getUserStorageKey } from '@/services/storageKeys';
import { encodeStoredValue } from '@/services/storedValues';

import { getStatusHistory, startScenario, type Scenario } from './support/scenario';

const server = await startSuiteServer();

/** Kills the app after `operationCount` device operations, or when `action` has ended, and relaunches it. */
async function killDuring(
  { phone }: Scenario,
  operationCount: number,
  action: () => Promise<unknown>,
): Promise<void> {
  await Promise.race([phone.killAfterOperations(operationCount), action()]);
  phone.device.onOperation = null;
  await phone.restartApp();
}

async function deliverOutbox({ phone, worker, order }: Scenario): Promise<OrderDetail> {
  phone.setConnected(true);
  await phone.drainOutbox();
  return getOrderDetail(worker, order);
}

async function startOffline(): Promise<Scenario> {
  const scenario = await startScenario(server);

  scenario.phone.setConnected(false);
  await scenario.phone.syncAndSave();
  return scenario;
}

test.each([1, 2, 3])(
  'a note keeps its photos when the app is killed after operation %i of queueing it',
  async (operationCount) => {
    const scenario = await startOffline();
    const { phone, order } = scenario;

    await killDuring(scenario, operationCount, () => phone.addNote(order, 'Dent', 2));

    expect(await deliverOutbox(scenario)).toMatchObject({ notes: [{}], photos: [{}, {}] });
  },
);

test.each(Array.from({ length: 24 }, (_, index) => index + 1))(
  'queued work arrives once when the app is killed after operation %i of sending it',
  async (operationCount) => {
    const scenario = await startOffline();
    const { phone, order, worker } = scenario;
    await phone.changeStatus(order, 'pause', 'resume');
    await phone.addNote(order, 'Dent', 1);

    await killDuring(scenario, operationCount, () => deliverOutbox(scenario));

    const detail = await deliverOutbox(scenario);
    expect(detail).toMatchObject({ notes: [{}], photos: [{}] });
    expect(getStatusHistory(detail, worker)).toEqual(['paused', 'in_progress']);
    expect(phone.getUnsentItems()).toEqual([]);
  },
);

describe('at launch, the draft of an order with a queued note', () => {
  async function relaunchWithDraft(getDraftId: (noteId: string) => string): Promise<string[]> {
    const { phone, order, worker } = await startOffline();
    const note = await phone.addNote(order);
    phone.device.values.set(
      getUserStorageKey(worker.id, 'draft', `note:${order.id}`),
      encodeStoredValue(1, { ...note, id: getDraftId(note.id) }),
    );

    await phone.restartApp();
    return phone.device.getKeys(':draft:');
  }

  test('is removed when it became that note', async () => {
    expect(await relaunchWithDraft((noteId) => noteId)).toEqual([]);
  });

  test('is kept when it is a later one', async () => {
    expect(await relaunchWithDraft(() => randomUUID())).toHaveLength(1);
  });
});
