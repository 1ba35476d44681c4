import type { Order } from '@prepline/contract';
import { promoteDueOrders } from '@prepline/server/jobs/promoteDueOrders';
import { getOrderDetail } from '@prepline/server/testing/orderFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { addMinutes, differenceInMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';

import { getStatusHistory, startScenario } from './support/scenario';
import { startPhone, waitUntil } from './support/testPhone';

const server = await startSuiteServer();

describe('when the server commits and the response is lost', () => {
  test('a note is stored once, with one event', async () => {
    const { phone, order, worker } = await startScenario(server);
    phone.proxy.injectFault('POST /orders/:id/notes', 'lost_response', 1);

    await phone.addNote(order);
    await phone.drainOutbox();

    const { notes, timeline } = await getOrderDetail(worker, order);
    expect(phone.proxy.getRequests('POST /orders/:id/notes')).toHaveLength(2);
    expect(notes).toHaveLength(1);
    expect(timeline.filter(({ type }) => type === 'note')).toHaveLength(1);
  });

  test('a photo is stored once, with one event', async () => {
    const { phone, order, worker } = await startScenario(server);
    phone.proxy.injectFault('POST /photos', 'lost_response', 1);

    await phone.addPhoto(order);
    await phone.drainOutbox();

    const { photos, timeline } = await getOrderDetail(worker, order);
    expect(phone.proxy.getRequests('POST /photos')).toHaveLength(2);
    expect(photos).toHaveLength(1);
    expect(timeline.filter(({ type }) => type === 'photo')).toHaveLength(1);
  });

  test('a Finish is applied once, without a conflict', async () => {
    const { phone, order, worker } = await startScenario(server);
    phone.proxy.injectFault('PATCH /orders/:id', 'lost_response', 1);

    await phone.changeStatus(order, 'finish');
    await phone.drainOutbox();

    expect(getStatusHistory(await getOrderDetail(worker, order), worker)).toEqual(['done']);
    expect(phone.conflicts).toEqual([]);
    expect(phone.getUnsentItems()).toEqual([]);
  });
});

describe('work recorded offline', () => {
  test('Start, Pause, Resume and Finish arrive in order, at the times they were pressed', async () => {
    const { phone, order, worker } = await startScenario(server, { status: 'booked' });
    const startTime = addMinutes(new Date(), 1);
    phone.setConnected(false);

    for (const [index, action] of (['start', 'pause', 'resume', 'finish'] as const).entries()) {
      phone.device.clock.setTime(addMinutes(startTime, index));
      await phone.changeStatus(order, action);
    }
    phone.device.clock.setTime(addMinutes(startTime, 10));
    server.clock.setTime(addMinutes(startTime, 10));
    phone.setConnected(true);
    await phone.drainOutbox();

    const events = (await getOrderDetail(worker, order)).timeline.slice(0, 4).reverse();
    expect(events.map(({ toValue, at }) => [toValue, differenceInMinutes(at, startTime)])).toEqual([
      ['in_progress', 0],
      ['paused', 1],
      ['in_progress', 2],
      ['done', 3],
    ]);
  });

  test('a phone clock that is a day behind does not shift the recorded time', async () => {
    const { phone, order, worker } = await startScenario(server);
    const finishTime = addMinutes(new Date(), 5);
    phone.setConnected(false);
    phone.device.clock.advanceTime({ days: -1 });

    await phone.changeStatus(order, 'finish');
    phone.device.clock.advanceTime({ minutes: 3 });
    server.clock.setTime(addMinutes(finishTime, 3));
    phone.setConnected(true);
    await phone.drainOutbox();

    expect((await getOrderDetail(worker, order)).order.finishedAt).toBe(finishTime.toISOString());
  });

  test('a Start succeeds after the job has made the order ready', async () => {
    const { phone, order, worker } = await startScenario(server, { status: 'booked' });
    phone.setConnected(false);
    await phone.changeStatus(order, 'start');

    server.clock.setTime(order.bookedStart!);
    await promoteDueOrders(server.context);
    expect((await getOrderDetail(worker, order)).order.status).toBe('ready');
    phone.setConnected(true);
    await phone.drainOutbox();

    expect((await getOrderDetail(worker, order)).order.status).toBe('in_progress');
    expect(phone.conflicts).toEqual([]);
  });

  test('a note with a photo reaches a colleague after a restart and a reconnect', async () => {
    const { phone, order, coordinator } = await startScenario(server);
    phone.setConnected(false);
    const note = await phone.addNote(order, 'Dent in the door', 1);

    await phone.restartApp();
    phone.setConnected(true);
    await waitUntil(() => phone.getUnsentItems().length === 0);

    expect((await startPhone(server, coordinator)).getDetail(order)).toMatchObject({
      notes: [{ text: 'Dent in the door', photoIds: note.photoIds }],
      photos: [{ id: note.photoIds[0], noteId: note.id }],
    });
  });

  test('a pause reason follows its pause', async () => {
    const { phone, order, worker } = await startScenario(server);
    phone.setConnected(false);

    await phone.changeStatus(order, 'pause');
    await phone.services.orderCommands.setPauseReason(phone.getOrder(order), 'parts');
    phone.setConnected(true);
    await phone.drainOutbox();

    expect((await getOrderDetail(worker, order)).order.pauseReason).toBe('parts');
  });

  test("a checklist tick does not conflict with a colleague's", async () => {
    const { phone, order, coordinator } = await startScenario(server, {
      status: 'in_progress',
      checklist: ['Oil', 'Tyres'],
    });
    const [oilId, tyresId] = order.checklist.map(({ id }) => id);
    phone.setConnected(false);

    await phone.services.orderCommands.completeChecklistItem(order, oilId!, true);
    await coordinator.api.send<Order>('PUT', `/orders/${order.id}/checklist/${tyresId}`, {
      isCompleted: true,
    });
    phone.setConnected(true);
    await phone.drainOutbox();

    const names = phone.getOrder(order).checklist.map((item) => item.completedByName);
    expect(names).toEqual(['Sara Lind', 'Omar Berg']);
  });
});

describe('order of delivery', () => {
  test('notes and status changes are sent in the order in which they were recorded', async () => {
    const { phone, order, worker } = await startScenario(server);
    phone.proxy.injectFault('POST /orders/:id/notes', 'lost_request', 2);

    await phone.addNote(order);
    await phone.changeStatus(order, 'pause');
    await phone.drainOutbox();

    const writes = phone.proxy.requests.filter(({ route }) => /^(POST|PATCH) \/orders/.test(route));
    expect(writes.map(({ route }) => route.split(' ')[0])).toEqual([
      'POST',
      'POST',
      'POST',
      'PATCH',
    ]);
    expect((await getOrderDetail(worker, order)).order.status).toBe('paused');
  });

  test('a photo is not sent before its note', async () => {
    const { phone, order } = await startScenario(server);
    const hold = phone.proxy.holdRequests('POST /orders/:id/notes');

    await phone.addNote(order, 'Dent', 1);
    await hold.reached;
    await phone.services.syncOrders();

    expect(phone.proxy.getRequests('POST /photos')).toEqual([]);
  });

  test('a slow photo does not delay a later note', async () => {
    const { phone, order, worker } = await startScenario(server);
    phone.proxy.holdRequests('POST /photos');

    await phone.addPhoto(order);
    await phone.addNote(order);

    await expect.poll(async () => (await getOrderDetail(worker, order)).notes).toHaveLength(1);
  });

  test('a status change takes the version from the response to the change before it', async () => {
    const { phone, order } = await startScenario(server);
    const body = JSON.stringify({ ...order, status: 'paused', version: 40 });
    phone.setConnected(false);
    await phone.changeStatus(order, 'pause', 'resume');

    phone.proxy.injectFault('PATCH /orders/:id', { status: 200, body }, 1);
    phone.proxy.injectFault('PATCH /orders/:id', { status: 503 });
    phone.setConnected(true);
    await phone.services.outbox.flush();
    await phone.restartApp();

    expect(phone.getUnsentItems()).toMatchObject([{ action: 'resume', version: 40 }]);
  });
});

describe('a second tap', () => {
  test('queues nothing while the first is being stored', async () => {
    const { phone, order } = await startScenario(server);
    phone.setConnected(false);

    await Promise.all([phone.changeStatus(order, 'pause'), phone.changeStatus(order, 'pause')]);

    expect(phone.getUnsentItems()).toHaveLength(1);
  });

  test('causes no conflict after the first has been sent', async () => {
    const { phone, order } = await startScenario(server);
    await phone.changeStatus(order, 'pause');
    await phone.drainOutbox();

    await phone.services.orderCommands.changeStatus(order, 'pause');
    await phone.drainOutbox();

    expect(phone.conflicts).toEqual([]);
  });

  test('queues a note once', async () => {
    const { phone, order } = await startScenario(server);
    phone.setConnected(false);
    const note = await phone.addNote(order);

    await phone.services.orderCommands.addNote(order, note);

    expect(phone.getUnsentItems()).toHaveLength(1);
  });
});
