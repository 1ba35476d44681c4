import { Platform } from 'react-native';

import {
  addDeviceListener,
  deviceState,
  getPermissionResponse,
  promptForPermission,
} from './deviceState';

type Listener = (value: unknown) => void;

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);

export async function setNotificationChannelAsync(channelId: string) {
  if (Platform.OS === 'android') deviceState.pushChannelIds.push(channelId);
}

export async function getPermissionsAsync() {
  return getPermissionResponse(deviceState.pushPermission);
}

export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || deviceState.pushChannelIds.length > 0;
  return canPrompt ? promptForPermission(deviceState.pushPermission) : getPermissionsAsync();
}

/** Like the native modules, it ignores the permission and also fires the token listeners. */
export async function getDevicePushTokenAsync() {
  if (deviceState.pushToken === null) throw new Error('SERVICE_NOT_AVAILABLE');

  const token = { type: Platform.OS, data: deviceState.pushToken };
  deviceState.events.emit('pushToken', token);
  return token;
}

export function addPushTokenListener(listener: Listener) {
  return addDeviceListener('pushToken', listener);
}

export function addNotificationReceivedListener(listener: Listener) {
  return addDeviceListener('notification', listener);
}

export function addNotificationResponseReceivedListener(listener: Listener) {
  return addDeviceListener('notificationResponse', listener);
}

export function getLastNotificationResponse() {
  return deviceState.lastNotificationResponse;
}

export function clearLastNotificationResponse() {
  deviceState.lastNotificationResponse = null;
}

export async function setBadgeCountAsync(count: number) {
  deviceState.badgeCount = count;
  return true;
}
