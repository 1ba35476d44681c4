import { createOrder } from '@prepline/server/testing/orderFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { describe, expect, test } from 'vitest';

import type { Fault } from './support/faultProxy';
import { setMemberships, startScenario, type Scenario } from './support/scenario';
import { waitUntil } from './support/testPhone';

const server = await startSuiteServer();
const NOTE_ROUTE = 'POST /orders/:id/notes';

/** Starts a scenario in which a note with one photo has run out of attempts. */
async function startWithFailedNote(): Promise<Scenario & { noteId: string }> {
  const scenario = await startScenario(server);
  scenario.phone.proxy.injectFault(NOTE_ROUTE, { status: 500 }, 5);

  const note = await scenario.phone.addNote(scenario.order, 'Dent', 1);
  await scenario.phone.drainOutbox();
  return { ...scenario, noteId: note.id };
}

describe('attempts', () => {
  test.each([429, 502, 503, 504])('status %i costs no attempt', async (status) => {
    const { phone, order } = await startScenario(server);
    phone.proxy.injectFault(NOTE_ROUTE, { status });

    await phone.addNote(order);
    await phone.services.outbox.flush();

    expect(phone.proxy.getRequests(NOTE_ROUTE)).not.toEqual([]);
    expect(phone.getUnsentItems()).toMatchObject([{ state: 'pending', attemptCount: 0 }]);
  });

  test('nothing is sent while the device reports no connection', async () => {
    const { phone, order } = await startScenario(server);
    phone.setConnected(false);

    await phone.addNote(order);
    await phone.services.outbox.flush();

    expect(phone.proxy.getRequests(NOTE_ROUTE)).toEqual([]);
  });

  test('a request that is cut off by a lost connection costs no attempt', async () => {
    const { phone, order } = await startScenario(server);
    const hold = phone.proxy.holdRequests(NOTE_ROUTE);
    await phone.addNote(order);
    await hold.reached;

    phone.setConnected(false);
    hold.release();
    await phone.services.outbox.flush();

    expect(phone.getUnsentItems()).toMatchObject([{ failureCode: 'network', attemptCount: 0 }]);
  });

  test('a failed token refresh costs no attempt', async () => {
    const { phone, order } = await startScenario(server);
    server.clock.advanceTime({ minutes: 16 });
    phone.proxy.injectFault('POST /auth/refresh', { status: 500 });

    await phone.addNote(order);
    await phone.services.outbox.flush();

    expect(phone.getUnsentItems()).toMatchObject([{ failureCode: 'internal', attemptCount: 0 }]);
  });

  test('an ended session costs no attempt', async () => {
    const { phone, order, worker } = await startScenario(server);
    await worker.api.send('POST', '/auth/sign-out', { refreshToken: phone.device.refreshToken });

    await phone.addNote(order);
    await waitUntil(() => phone.services.sessionStore.getState().status === 'signed_out');
    phone.proxy.injectFault(NOTE_ROUTE, { status: 503 });
    await phone.signIn(worker);

    expect(phone.getUnsentItems()).toMatchObject([{ state: 'pending', attemptCount: 0 }]);
  });

  test('a flush does not cut a Retry-After short', async () => {
    const { phone, order } = await startScenario(server);
    phone.proxy.injectFault(NOTE_ROUTE, { status: 429, headers: { 'retry-after': '600' } });

    await phone.addNote(order);
    await phone.services.outbox.flush();
    await phone.services.outbox.flush();

    expect(phone.proxy.getRequests(NOTE_ROUTE)).toHaveLength(1);
  });

  test('an item is retried without any action of the user', async () => {
    const { phone, order } = await startScenario(server);
    phone.proxy.injectFault(NOTE_ROUTE, { status: 500 }, 1);

    await phone.addNote(order);

    await expect.poll(() => phone.getUnsentItems()).toEqual([]);
  });

  test.each<[string, Fault, string]>([
    ['network errors', 'lost_request', 'network'],
    ['500s', { status: 500 }, 'internal'],
    ['pages from a captive portal', { status: 200, body: '<html>' }, 'network'],
    ['404s from a proxy', { status: 404, body: '<html>' }, 'network'],
  ])('five %s make the item failed', async (_name, fault, failureCode) => {
    const { phone, order } = await startScenario(server);
    phone.proxy.injectFault(NOTE_ROUTE, fault);

    await phone.addNote(order);
    await phone.drainOutbox();

    expect(phone.proxy.getRequests(NOTE_ROUTE)).toHaveLength(5);
    expect(phone.getUnsentItems()).toMatchObject([{ state: 'failed', failureCode }]);
  });

  test('a permanent 4xx makes the item failed at once', async () => {
    const { phone, order } = await startScenario(server);
    const photoId = phone.createPhotoFile();
    phone.device.photos.set(photoId, new TextEncoder().encode('not an image'));

    await phone.services.orderCommands.addPhoto({ id: photoId, vehicle: order.vehicle });
    await phone.drainOutbox();

    expect(phone.proxy.getRequests('POST /photos')).toHaveLength(1);
    expect(phone.getUnsentItems()).toMatchObject([{ state: 'failed' }]);
  });

  test('a photo whose file is gone fails with that reason', async () => {
    const { phone, order } = await startScenario(server);
    phone.setConnected(false);
    await phone.addPhoto(order);

    phone.device.photos.clear();
    phone.setConnected(true);
    await phone.drainOutbox();

    expect(phone.getUnsentItems()).toMatchObject([{ failureCode: 'photo_missing' }]);
  });
});

describe('a failed item', () => {
  test('a photo that got five 500s stays in the gallery, and later notes are sent', async () => {
    const { phone, order } = await startScenario(server);
    phone.proxy.injectFault('POST /photos', { status: 500 });

    const photoId = await phone.addPhoto(order);
    await phone.drainOutbox();
    await phone.addNote(order);
    await phone.drainOutbox();

    expect(phone.getDetail(order)).toMatchObject({
      photos: [{ uploadState: 'failed', outboxItemId: photoId }],
      notes: [{ delivery: 'sent' }],
    });
  });

  test('holds back only the items that depend on it', async () => {
    const { phone, order } = await startWithFailedNote();

    await phone.changeStatus(order, 'pause');
    await phone.addPhoto(order);
    await phone.drainOutbox();

    expect(phone.getUnsentItems()).toMatchObject([
      { kind: 'note', state: 'failed' },
      { kind: 'photo', state: 'pending', attemptCount: 0 },
    ]);
  });

  test('is sent with its dependents on Retry', async () => {
    const { phone, noteId } = await startWithFailedNote();

    await phone.services.outbox.retryItem(noteId);

    await expect.poll(() => phone.getUnsentItems()).toEqual([]);
  });

  test('counts the dependents that Discard includes', async () => {
    const { phone, noteId } = await startWithFailedNote();

    expect(phone.services.outbox.countDependentItems(noteId)).toBe(1);
  });

  test('is removed with its dependents and their files on Discard', async () => {
    const { phone, noteId } = await startWithFailedNote();

    await phone.services.outbox.discardItem(noteId);

    expect(phone.device.getKeys(':outbox:')).toEqual([]);
    expect(phone.device.photos.size).toBe(0);
  });

  test('starts again on reconnect', async () => {
    const { phone } = await startWithFailedNote();

    phone.setConnected(false);
    phone.setConnected(true);

    await expect.poll(() => phone.getUnsentItems()).toEqual([]);
  });

  test('starts again when the connection returned while the app was suspended', async () => {
    const { phone } = await startWithFailedNote();
    phone.device.isForeground.setValue(false);
    phone.device.isConnected.setValue(false);

    phone.device.isConnected.value = true;
    phone.device.isForeground.setValue(true);

    await expect.poll(() => phone.getUnsentItems()).toEqual([]);
  });

  test('starts again when the server becomes reachable again', async () => {
    const { phone } = await startWithFailedNote();
    phone.proxy.isReachable = false;
    await phone.services.syncOrders();

    phone.proxy.isReachable = true;
    await phone.services.syncOrders();

    await expect.poll(() => phone.getUnsentItems()).toEqual([]);
  });

  test('is included in a flush right after a reconnect', async () => {
    const { phone } = await startWithFailedNote();
    phone.setConnected(true);

    await phone.services.outbox.flush();

    expect(phone.getUnsentItems()).toEqual([]);
  });

  test('starts again on launch', async () => {
    const { phone } = await startWithFailedNote();

    await phone.restartApp();

    await expect.poll(() => phone.getUnsentItems()).toEqual([]);
  });

  test('stays failed on launch when the server has refused it', async () => {
    const { phone, order } = await startScenario(server);
    phone.proxy.injectFault(NOTE_ROUTE, { status: 400 }, 1);
    await phone.addNote(order);
    await phone.drainOutbox();

    await phone.restartApp();
    await phone.drainOutbox();

    expect(phone.getUnsentItems()).toMatchObject([{ state: 'failed' }]);
  });
});

test('a removed membership takes the order off the list, fails its Finish, and stops nothing', async () => {
  const { phone, order, fixture, worker, workshop, detailing } = await startScenario(server);
  await setMemberships(fixture, worker, [workshop.id, detailing.id]);
  const otherOrder = await createOrder(fixture, { stationId: detailing.id });
  await phone.syncAndSave();
  phone.setConnected(false);
  await phone.changeStatus(order, 'finish');
  await phone.addNote(otherOrder);

  await setMemberships(fixture, worker, [detailing.id]);
  phone.setConnected(true);
  await phone.drainOutbox();

  expect(phone.getOrderIds()).toEqual([otherOrder.id]);
  expect(phone.getUnsentItems()).toMatchObject([
    { action: 'finish', regNo: 'ABC123', state: 'failed', failureCode: 'forbidden' },
  ]);
});
