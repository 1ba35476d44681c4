import type { PermissionState } from '../permission';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

/** Ignores `status`, which Android can report as denied before it has shown any prompt. */
export function getPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
