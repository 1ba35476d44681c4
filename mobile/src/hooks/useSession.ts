import type { User } from '@prepline/contract';
import { useStore } from 'zustand';

import type { SessionStatus } from '@/services/state';

import { useAppServices } from './useAppServices';

export function useSessionStatus(): SessionStatus {
  return useStore(useAppServices().sessionStore, (state) => state.status);
}

/** For signed-in screens. After sign-out it returns the last user until the screen unmounts. */
export function useUser(): User {
  const user = useStore(useAppServices().sessionStore, (state) => state.user ?? state.previousUser);

  if (!user) throw new Error('useUser requires a signed-in user');
  return user;
}

/** True when the server, not the user, ended the last session. */
export function useHasSessionExpired(): boolean {
  return useStore(useAppServices().sessionStore, (state) => state.hasExpired);
}
