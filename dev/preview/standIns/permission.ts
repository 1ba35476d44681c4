import type { PermissionState } from '@/device/permission';

import type { PermissionSetting } from '../settings';

const INITIAL_STATES: Record<PermissionSetting, PermissionState> = {
  granted: 'granted',
  ask: 'requestable',
  denied: 'blocked',
};

export class Permission {
  private state: PermissionState;

  constructor(setting: PermissionSetting) {
    this.state = INITIAL_STATES[setting];
  }

  getState(): PermissionState {
    return this.state;
  }

  /** Acts as a system prompt that the user accepts. */
  request(): PermissionState {
    if (this.state === 'requestable') this.grant();
    return this.state;
  }

  grant(): void {
    this.state = 'granted';
  }
}
