import { randomUUID } from 'node:crypto';

import type { PushData } from '@prepline/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { DateTimePickerAndroid } from './mocks/dateTimePicker';
import { deviceState } from './mocks/deviceState';

// What the user or the operating system does to the phone during a test.

async function emitEvent(eventName: string, value: unknown): Promise<void> {
  await act(async () => deviceState.events.emit(eventName, value));
}

function createNotification(data: object) {
  return { request: { identifier: randomUUID(), content: { data } } };
}

export async function setConnected(isConnected: boolean): Promise<void> {
  deviceState.isConnected = isConnected;
  await emitEvent('network', { isConnected });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await emitEvent('change', state);
}

export async function leaveAndReturnToApp(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

export async function receivePush(data: PushData | object): Promise<void> {
  await emitEvent('notification', createNotification(data));
}

/** Called before `renderApp`, it makes the tap the cause of the launch. */
export async function tapPush(data: PushData | object): Promise<void> {
  deviceState.lastNotificationResponse = { notification: createNotification(data) };
  await emitEvent('notificationResponse', deviceState.lastNotificationResponse);
}

export async function rotatePushToken(token: string): Promise<void> {
  deviceState.pushToken = token;
  await emitEvent('pushToken', { type: Platform.OS, data: token });
}

export async function scanBarcode(data: string, type = 'code39'): Promise<void> {
  await emitEvent('barcode', { type, data });
}

/** Chooses and confirms `date` in the platform's date or time picker, which must be open. */
export async function pickDate(date: Date): Promise<void> {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };

  if (Platform.OS === 'ios') {
    fireEvent(await screen.findByTestId('ios-date-picker'), 'valueChange', event, date);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
    return;
  }

  const dialog = DateTimePickerAndroid.open.mock.lastCall?.[0];
  if (!dialog) throw new Error('pickDate requires an open date picker');
  await act(async () => dialog.onValueChange?.(event, date));
}

export function emptyCacheDirectory(): void {
  for (const filePath of deviceState.files.keys()) {
    if (filePath.startsWith('/cache/')) deviceState.files.delete(filePath);
  }
}

/** Moves the app's directories, as an iOS update does. URIs from before no longer resolve. */
export function moveAppContainer(): void {
  deviceState.containerUri = `file:///container-${randomUUID()}`;
}

export function listDocumentFiles(): string[] {
  return [...deviceState.files.keys()].filter((filePath) => filePath.startsWith('/document/'));
}
