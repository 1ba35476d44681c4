import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import type { PushMessage } from '../pushSender';
import { createRelayPushSender } from '../relayPushSender';

const MESSAGE: PushMessage = {
  id: 'push-1',
  token: 'device-token',
  platform: 'ios',
  title: 'ABC123 can be booked',
  body: 'Timing belt · Workshop',
  badgeCount: 3,
  data: { orderId: 'order-1', noticeId: 'notice-1' },
};

const COMMON_FIELDS = {
  notif_id: 'push-1',
  tokens: ['device-token'],
  title: 'ABC123 can be booked',
  message: 'Timing belt · Workshop',
  priority: 'high',
  sound: 'default',
  data: { body: { orderId: 'order-1', noticeId: 'notice-1' } },
};

async function startRelay(response: object | string = { logs: [] }, statusCode = 200) {
  const relay = Fastify({ forceCloseConnections: true });
  const requestBodies: unknown[] = [];

  relay.post('/relay/api/push', (request, reply) => {
    requestBodies.push(request.body);
    return reply.status(statusCode).send(response);
  });
  onTestFinished(() => relay.close());

  const origin = await relay.listen({ host: '127.0.0.1', port: 0 });
  return { relay, requestBodies, sender: createRelayPushSender(`${origin}/relay/`) };
}

test('an iOS push has the bundle ID as its topic, and the badge count', async () => {
  const { sender, requestBodies } = await startRelay();

  await sender.sendPushes([MESSAGE]);

  const notification = { ...COMMON_FIELDS, platform: 1, topic: 'app.prepline.mobile', badge: 3 };
  expect(requestBodies).toEqual([{ notifications: [notification] }]);
});

test('an Android push names its channel and has no topic', async () => {
  const { sender, requestBodies } = await startRelay();

  await sender.sendPushes([{ ...MESSAGE, platform: 'android' }]);

  const android = { priority: 'high', notification: { channel_id: 'orders' } };
  expect(requestBodies).toEqual([{ notifications: [{ ...COMMON_FIELDS, platform: 2, android }] }]);
});

test.each([
  { logs: [] },
  { logs: null },
  { logs: [{ notif_id: 'push-1', type: 'succeeded-push' }] },
])('the response %j reports no failure', async (response) => {
  const { sender } = await startRelay(response);

  expect(await sender.sendPushes([MESSAGE])).toEqual([]);
});

test.each([
  ['Unregistered', 'dead_token'],
  ['Requested entity was not found.', 'dead_token'],
  ['BadDeviceToken', 'permanent'],
  ['DeviceTokenNotForTopic', 'permanent'],
  ['Request contains an invalid argument.', 'permanent'],
  ['SenderId mismatch', 'permanent'],
  ['TooManyRequests', 'temporary'],
  ['Internal error encountered.', 'temporary'],
])('the error "%s" is a %s failure of its own message', async (error, kind) => {
  const { sender } = await startRelay({
    logs: [{ notif_id: 'push-2', type: 'failed-push', token: '******', error }],
  });

  const failures = await sender.sendPushes([MESSAGE, { ...MESSAGE, id: 'push-2' }]);

  expect(failures).toEqual([{ messageId: 'push-2', kind }]);
});

test('an error status rejects', async () => {
  const { sender } = await startRelay({}, 503);

  await expect(sender.sendPushes([MESSAGE])).rejects.toThrow('status 503');
});

test('a response that is not JSON rejects', async () => {
  const { sender } = await startRelay('<html>Maintenance</html>');

  await expect(sender.sendPushes([MESSAGE])).rejects.toThrow(SyntaxError);
});

test('a stopped relay rejects', async () => {
  const { sender, relay } = await startRelay();
  await relay.close();

  await expect(sender.sendPushes([MESSAGE])).rejects.toThrow('fetch failed');
});
