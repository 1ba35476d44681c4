import { getOrderDetail } from '@prepline/server/testing/orderFixture';
import { startSuiteServer } from '@prepline/server/testing/suiteServer';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { startScenario, type Scenario } from './support/scenario';

// These texts are what installed apps have in storage. Never edit one: add the new format beside it.

const server = await startSuiteServer();

const PENDING =
  '"state":"pending","attemptCount":0,"failureCode":null,"wasOffline":false,"sentRevision":null';

function storeOutboxItem(scenario: Scenario, id: string, fields: string): void {
  const { phone, worker, order } = scenario;
  const sequence = phone.device.getKeys(':outbox:').length + 1;

  phone.device.values.set(
    `user:${worker.id}:outbox:${id}`,
    `{"formatVersion":1,"value":{"id":"${id}","orderId":"${order.id}","vehicleId":"${order.vehicleId}","regNo":"ABC123","description":"Service","sequence":${sequence},"occurredAt":"2027-01-10T08:00:00.000Z",${fields}}}`,
  );
}

async function launchAndSend({ phone, worker, order }: Scenario) {
  await phone.restartApp();
  await phone.drainOutbox();
  return getOrderDetail(worker, order);
}

describe('outbox format 1', () => {
  test('a status change is sent', async () => {
    const scenario = await startScenario(server);
    const change = `"kind":"status","action":"finish","version":${scenario.order.version}`;
    storeOutboxItem(scenario, randomUUID(), `${change},${PENDING}`);

    expect((await launchAndSend(scenario)).order.status).toBe('done');
  });

  test('a pause reason is sent', async () => {
    const scenario = await startScenario(server, { status: 'paused' });
    const change = `"kind":"pause_reason","reason":"parts","version":${scenario.order.version}`;
    storeOutboxItem(scenario, randomUUID(), `${change},${PENDING}`);

    expect((await launchAndSend(scenario)).order.pauseReason).toBe('parts');
  });

  test('a checklist tick is sent', async () => {
    const scenario = await startScenario(server, { status: 'in_progress', checklist: ['Oil'] });
    const change = `"kind":"checklist","checklistItemId":"${scenario.order.checklist[0]!.id}","label":"Oil","isCompleted":true`;
    storeOutboxItem(scenario, randomUUID(), `${change},${PENDING}`);

    const { order } = await launchAndSend(scenario);

    expect(order.checklist).toMatchObject([{ completedAt: expect.any(String) }]);
  });

  test('a note is sent with its photo', async () => {
    const scenario = await startScenario(server);
    const noteId = randomUUID();
    const photoId = scenario.phone.createPhotoFile();
    const note = `"kind":"note","text":"Dent","photoIds":["${photoId}"],"expectedNoteCount":1`;
    storeOutboxItem(scenario, noteId, `${note},${PENDING}`);
    storeOutboxItem(scenario, photoId, `"kind":"photo","noteId":"${noteId}","tag":null,${PENDING}`);

    expect(await launchAndSend(scenario)).toMatchObject({
      notes: [{ id: noteId, text: 'Dent', photoIds: [photoId] }],
      photos: [{ id: photoId, noteId }],
    });
  });

  test('a tagged photo that ran out of attempts is sent', async () => {
    const scenario = await startScenario(server);
    storeOutboxItem(
      scenario,
      scenario.phone.createPhotoFile(),
      '"kind":"photo","noteId":null,"tag":"damage","state":"failed","attemptCount":5,"failureCode":"network","wasOffline":true,"sentRevision":null',
    );

    expect((await launchAndSend(scenario)).photos).toMatchObject([{ tag: 'damage' }]);
  });

  test('a change that was not applied stays in Unsent', async () => {
    const scenario = await startScenario(server);
    storeOutboxItem(
      scenario,
      randomUUID(),
      '"kind":"status","action":"pause","version":1,"state":"not_applied","attemptCount":0,"failureCode":"version_conflict","wasOffline":true,"sentRevision":null',
    );

    await launchAndSend(scenario);

    expect(scenario.phone.getUnsentItems()).toMatchObject([
      { action: 'pause', regNo: 'ABC123', state: 'not_applied', failureCode: 'version_conflict' },
    ]);
  });
});
