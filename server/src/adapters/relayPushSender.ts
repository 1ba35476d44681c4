import { PUSH_CHANNEL_ID } from '@prepline/contract';
import * as z from 'zod';

import type { PushFailure, PushMessage, PushSender } from './pushSender';

const REQUEST_TIMEOUT_MS = 10_000;
/** Must equal `ios.bundleIdentifier` in mobile/app.config.ts. */
const IOS_BUNDLE_ID = 'app.prepline.mobile';

// The relay passes on the reason from APNs, or the error text from FCM.
const DEAD_TOKEN_ERROR = /Unregistered|NotRegistered|ExpiredToken|Requested entity was not found/i;
// These can also mean a wrong environment, project or payload, so the token is kept.
const PERMANENT_ERROR =
  /BadDeviceToken|DeviceTokenNotForTopic|PayloadTooLarge|invalid.argument|not a valid FCM registration token|sender.?id.mismatch/i;

const relayResponseSchema = z.object({
  logs: z
    .array(
      z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string().optional() }),
    )
    .nullish(),
});

function createRelayNotification(message: PushMessage): object {
  // One token per notification, because the relay masks tokens in the failures that it reports.
  const notification = {
    notif_id: message.id,
    tokens: [message.token],
    title: message.title,
    message: message.body,
    priority: 'high',
    sound: 'default',
    // expo-notifications reads a push's data from the key `body`.
    data: { body: message.data },
  };

  // On Android, `topic` would name a broadcast topic.
  if (message.platform === 'ios') {
    return { ...notification, platform: 1, topic: IOS_BUNDLE_ID, badge: message.badgeCount };
  }
  return {
    ...notification,
    platform: 2,
    android: { priority: 'high', notification: { channel_id: PUSH_CHANNEL_ID } },
  };
}

function classifyError(error: string): PushFailure['kind'] {
  if (DEAD_TOKEN_ERROR.test(error)) return 'dead_token';
  return PERMANENT_ERROR.test(error) ? 'permanent' : 'temporary';
}

/** Posts to a relay with the API of gorush, which reports failures only with `core.sync: true`. */
export function createRelayPushSender(relayUrl: string): PushSender {
  const pushUrl = `${relayUrl.replace(/\/+$/, '')}/api/push`;

  return {
    async sendPushes(messages) {
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: messages.map(createRelayNotification) }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (!response.ok) throw new Error(`The push relay returned status ${response.status}`);

      const { logs } = relayResponseSchema.parse(JSON.parse(responseText));
      return (logs ?? []).flatMap(({ notif_id: messageId, type, error = '' }) =>
        type === 'failed-push' && messageId ? { messageId, kind: classifyError(error) } : [],
      );
    },
  };
}
