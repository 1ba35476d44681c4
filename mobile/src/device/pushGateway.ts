import type { PushData, PushToken } from '@prepline/contract';

import type { Unsubscribe } from './connectivity';
import type { PermissionState } from './permission';

export interface PushGateway {
  getPermission(): Promise<PermissionState>;
  /** Prompts for permission if the system allows it. Resolves to null without permission or a token. */
  register(): Promise<PushToken | null>;
  onTokenChange(listener: (token: PushToken) => void): Unsubscribe;
  /** Reports a push that arrives in the foreground. The system shows its banner. */
  onReceive(listener: (data: PushData) => void): Unsubscribe;
  /** Reports each tapped push once, including the one that launched the app. */
  onOpen(listener: (data: PushData) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the app's pushes from the system's notification list. */
  dismissAll(): Promise<void>;
}
