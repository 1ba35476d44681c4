/** `requestable`: the system will still show its prompt. `blocked`: only system settings can grant it. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';
