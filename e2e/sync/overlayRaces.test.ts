import { createNote } from '@prepline/server/testing/photoFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { describe, expect, test } from 'vitest';

import { getStatusHistory, startScenario } from './support/scenario';
import type { TestPhone } from './support/testPhone';

const server = await startSuiteServer();

/** Collects each distinct value of `readValue` that a render could see from now on. */
function recordValues<Value>(phone: TestPhone, readValue: () => Value): Value[] {
  const values = [readValue()];
  const recordValue = (): void => {
    if (readValue() !== values.at(-1)) values.push(readValue());
  };

  phone.services.ordersStore.subscribe(recordValue);
  phone.services.outboxStore.subscribe(recordValue);
  return values;
}

describe('when a sync contains a change whose response has not arrived', () => {
  test('a status change is applied once', async () => {
    const { phone, order, worker } = await startScenario(server);
    const hold = phone.proxy.holdResponses('PATCH /orders/:id');
    await phone.changeStatus(order, 'pause');
    await hold.reached;

    await phone.services.refreshDetail(order.id);

    expect(phone.getOrder(order)).toMatchObject({ status: 'paused', version: order.version + 1 });
    expect(getStatusHistory(phone.getDetail(order)!, worker)).toEqual(['paused']);
  });

  test('a note is shown and counted once', async () => {
    const { phone, order } = await startScenario(server);
    const hold = phone.proxy.holdResponses('POST /orders/:id/notes');
    await phone.addNote(order);
    await hold.reached;

    await phone.services.refreshDetail(order.id);

    expect(phone.getDetail(order)).toMatchObject({ order: { noteCount: 1 }, notes: [{}] });
  });
});

describe('while the outbox is sent', () => {
  test('the status never falls back to an earlier one', async () => {
    const { phone, order } = await startScenario(server, { status: 'booked' });
    phone.setConnected(false);
    await phone.changeStatus(order, 'start', 'pause', 'resume', 'finish');
    const statuses = recordValues(phone, () => phone.getDetail(order)?.order.status);

    phone.setConnected(true);
    await phone.drainOutbox();

    expect(statuses).toEqual(['done']);
  });

  test('a note and its photo never disappear', async () => {
    const { phone, order } = await startScenario(server);
    phone.setConnected(false);
    await phone.addNote(order, 'Dent', 1);
    const noteCounts = recordValues(phone, () => phone.getDetail(order)?.notes.length);
    const photoCounts = recordValues(phone, () => phone.getDetail(order)?.photos.length);

    phone.setConnected(true);
    await phone.drainOutbox();

    expect({ noteCounts, photoCounts }).toEqual({ noteCounts: [1], photoCounts: [1] });
  });

  test('a detail that was read before the note was stored does not hide it', async () => {
    const { phone, order } = await startScenario(server);
    const hold = phone.proxy.holdResponses('GET /orders/:id');
    phone.services.watchDetail(order.id);
    await hold.reached;
    await phone.addNote(order);
    await phone.services.outbox.flush();
    const noteCounts = recordValues(phone, () => phone.getDetail(order)?.notes.length);

    hold.release();
    await phone.drainOutbox();

    expect(noteCounts).toEqual([1]);
  });

  test('a sync that was read before a change does not undo it', async () => {
    const { phone, order, coordinator } = await startScenario(server);
    await createNote(coordinator, order);
    const hold = phone.proxy.holdResponses('GET /orders');
    void phone.services.syncOrders();
    await hold.reached;
    await phone.changeStatus(order, 'pause');
    await phone.services.outbox.flush();
    const statuses = recordValues(phone, () => phone.getOrder(order).status);

    hold.release();
    await phone.drainOutbox();

    expect(statuses).toEqual(['paused']);
  });
});

test('a sent note stays visible after a restart offline, before any refetch', async () => {
  const { phone, order } = await startScenario(server);
  phone.proxy.injectFault(/^GET/, 'lost_request');
  await phone.addNote(order);
  await phone.services.outbox.flush();

  phone.setConnected(false);
  await phone.restartApp();

  expect(phone.getDetail(order)?.notes).toMatchObject([{ delivery: 'sent' }]);
});

test('a sent photo leaves storage once the cache includes it', async () => {
  const { phone, order } = await startScenario(server);

  await phone.addPhoto(order);

  await expect.poll(() => phone.device.getKeys(':outbox:')).toEqual([]);
  expect(phone.device.photos.size).toBe(0);
});
