import { PUSH_CHANNEL_ID, type PushData, pushDataSchema, type PushToken } from '@prepline/contract';
import * as Notifications from 'expo-notifications';

import { device as texts } from '@/i18n/en/device';

import type { PermissionState } from '../permission';
import type { PushGateway } from '../pushGateway';
import { getPermissionState } from './permissionState';

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

function reportPush(
  notification: Notifications.Notification,
  listener: (data: PushData) => void,
): void {
  const result = pushDataSchema.safeParse(notification.request.content.data);
  if (result.success) listener(result.data);
}

async function getPermission(): Promise<PermissionState> {
  return getPermissionState(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionState> {
  // Android 13 shows no prompt until the app has a channel. The call does nothing on iOS.
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: texts.pushChannelName,
    importance: Notifications.AndroidImportance.HIGH,
  });

  const permission = await getPermission();
  if (permission !== 'requestable') return permission;
  return getPermissionState(await Notifications.requestPermissionsAsync());
}

async function register(): Promise<PushToken | null> {
  // The token request ignores the permission.
  if ((await requestPermission()) !== 'granted') return null;

  // It rejects offline, and in an Android build without google-services.json.
  return Notifications.getDevicePushTokenAsync().then(toPushToken, () => null);
}

export function createPushGateway(): PushGateway {
  const openedIdentifiers = new Set<string>();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: true,
    }),
  });

  return {
    getPermission,
    register,

    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toPushToken(token)),
      );
      return () => subscription.remove();
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        reportPush(notification, listener),
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();

        // The tap that launches the app can arrive both as the last response and as an event.
        if (openedIdentifiers.has(notification.request.identifier)) return;
        openedIdentifiers.add(notification.request.identifier);
        reportPush(notification, listener);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);

      return () => subscription.remove();
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
