import { EventEmitter } from 'node:events';

import type { PermissionState } from '@/device/permission';

/** Stands in for an image's bytes. The dimensions are those stored, before `exifOrientation`. */
export interface MockImage {
  width: number;
  height: number;
  format: 'jpeg' | 'heic';
  exifOrientation?: number;
  quality?: number;
}

export interface MockPermission {
  state: PermissionState;
  /** The state after the user answers the system prompt. */
  stateAfterPrompt: PermissionState;
  promptCount: number;
}

function createInitialState() {
  return {
    /** The iOS application container, whose path changes with an update. */
    containerUri: 'file:///container-1',
    /** Files by their path inside the container, such as `/document/photos/1.jpg`. */
    files: new Map<string, MockImage | Uint8Array>(),
    directories: new Set(['/cache', '/document']),
    isDiskFull: false,
    storage: new Map<string, string>(),
    keychain: new Map<string, { value: string; accessibility?: string }>(),
    isLocked: false,
    isConnected: true,
    uses24HourClock: true,
    launchUrl: 'prepline:///',
    cameraPermission: {
      state: 'granted',
      stateAfterPrompt: 'granted',
      promptCount: 0,
    } as MockPermission,
    isCameraBroken: false,
    /** What the next picker returns. Without an entry, the user cancels. */
    imagesToPick: [] as MockImage[],
    /** The result of a pick during which Android destroyed the activity. */
    pendingPickedImages: [] as MockImage[],
    /** While true, a picker never returns, as when Android destroys the activity. */
    isPickerInterrupted: false,
    pushPermission: {
      state: 'granted',
      stateAfterPrompt: 'granted',
      promptCount: 0,
    } as MockPermission,
    /** Null makes the token request reject. */
    pushToken: 'device-push-token' as string | null,
    pushChannelIds: [] as string[],
    lastNotificationResponse: null as object | null,
    badgeCount: 0,
    events: new EventEmitter().setMaxListeners(0),
  };
}

/** The state behind every mock of a native module. Each test starts with the initial values. */
export const deviceState = createInitialState();

export function resetDeviceState(): void {
  Object.assign(deviceState, createInitialState());
}

export function addDeviceListener(eventName: string, listener: (...values: any[]) => void) {
  const { events } = deviceState;

  events.on(eventName, listener);
  return { remove: () => void events.off(eventName, listener) };
}

export function getPermissionResponse({ state }: MockPermission) {
  const granted = state === 'granted';

  // Android can report `denied` before any prompt, so no state maps to `undetermined`.
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: state !== 'blocked' };
}

export function promptForPermission(permission: MockPermission) {
  if (permission.state === 'requestable') {
    permission.promptCount += 1;
    permission.state = permission.stateAfterPrompt;
  }
  return getPermissionResponse(permission);
}
