import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from './useAppServices';

export interface AccessTokenState {
  /** Null until the first token refresh after a launch. */
  accessToken: string | null;
  /** Asks for a successor of `accessToken`. Never rejects. */
  refreshAccessToken(): Promise<void>;
}

/** For images, which send their own requests and so bypass the API client's token refresh. */
export function useAccessToken(): AccessTokenState {
  const { sessionStore, session } = useAppServices();
  const accessToken = useStore(sessionStore, (state) => state.accessToken);
  const refreshAccessToken = useCallback(
    () => session.refreshAccessToken(accessToken),
    [session, accessToken],
  );

  return { accessToken, refreshAccessToken };
}
