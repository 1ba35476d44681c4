import { changeStatus, getOrderDetail } from '@prepline/server/testing/orderFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { describe, expect, test } from 'vitest';

import { startScenario, type Scenario } from './support/scenario';

const server = await startSuiteServer();

describe('a stale status change made online', () => {
  async function pauseAfterColleague(): Promise<Scenario> {
    const scenario = await startScenario(server);
    await changeStatus(scenario.coordinator, scenario.order, 'finish');

    await scenario.phone.changeStatus(scenario.order, 'pause');
    await scenario.phone.services.outbox.flush();
    return scenario;
  }

  test('reports one conflict', async () => {
    const { phone, order } = await pauseAfterColleague();

    expect(phone.conflicts).toEqual([{ orderId: order.id, regNo: 'ABC123' }]);
  });

  test('reloads the order', async () => {
    const { phone, order } = await pauseAfterColleague();

    await expect.poll(() => phone.getOrder(order).status).toBe('done');
  });

  test('leaves nothing in Unsent', async () => {
    const { phone } = await pauseAfterColleague();

    expect(phone.getUnsentItems()).toEqual([]);
  });

  test('carries the version shown, also when the list already has a later one', async () => {
    const { phone, order, coordinator } = await startScenario(server);
    await changeStatus(coordinator, order, 'pause');
    await phone.syncAndSave();

    await phone.services.orderCommands.changeStatus(order, 'pause');
    await phone.drainOutbox();

    expect(phone.conflicts).toHaveLength(1);
  });
});

describe('stale status changes made offline', () => {
  async function reconnectAfterColleague(): Promise<Scenario> {
    const scenario = await startScenario(server);
    const { phone, order } = scenario;
    phone.setConnected(false);
    await phone.changeStatus(order, 'pause', 'resume');
    await phone.addNote(order, 'Dent', 1);

    await changeStatus(scenario.coordinator, order, 'pause');
    phone.setConnected(true);
    await phone.drainOutbox();
    return scenario;
  }

  test('stay in Unsent as not applied, also after a restart', async () => {
    const { phone } = await reconnectAfterColleague();

    await phone.restartApp();

    expect(phone.getUnsentItems()).toMatchObject([
      { action: 'pause', state: 'not_applied' },
      { action: 'resume', state: 'not_applied' },
    ]);
  });

  test("are not applied on top of the colleague's change", async () => {
    const { phone, order, worker } = await reconnectAfterColleague();

    expect((await getOrderDetail(worker, order)).order.status).toBe('paused');
    expect(phone.getOrder(order).status).toBe('paused');
  });

  test("do not stop the order's notes and photos", async () => {
    const { order, worker } = await reconnectAfterColleague();

    expect(await getOrderDetail(worker, order)).toMatchObject({ notes: [{}], photos: [{}] });
  });

  test('do not hold back a new change', async () => {
    const { phone, order, worker } = await reconnectAfterColleague();

    await phone.changeStatus(order, 'resume');
    await phone.drainOutbox();

    expect((await getOrderDetail(worker, order)).order.status).toBe('in_progress');
  });

  test('are dismissed one at a time', async () => {
    const { phone } = await reconnectAfterColleague();

    await phone.services.outbox.discardItem(phone.getUnsentItems()[0]!.id);

    expect(phone.getUnsentItems()).toMatchObject([{ action: 'resume' }]);
  });
});

test('a change made online that meets its conflict minutes later stays in Unsent', async () => {
  const { phone, order, coordinator } = await startScenario(server);
  const hold = phone.proxy.holdRequests('POST /orders/:id/notes');
  await phone.addNote(order);
  await phone.changeStatus(order, 'finish');

  await changeStatus(coordinator, order, 'pause');
  phone.device.clock.advanceTime({ minutes: 5 });
  hold.release();
  await phone.drainOutbox();

  expect(phone.getUnsentItems()).toMatchObject([{ action: 'finish', state: 'not_applied' }]);
});
