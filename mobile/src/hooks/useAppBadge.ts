import { useEffect } from 'react';

import { ignoreError } from '@/lib/taskQueues';

import { useAppServices } from './useAppServices';
import { useUnreadNoticeCount } from './useNotices';

/** Shows the unread count on the app icon. Sign-out clears it and the delivered pushes. */
export function useAppBadge(): void {
  const { adapters, sessionStore } = useAppServices();
  const { pushGateway } = adapters;
  const unreadCount = useUnreadNoticeCount();

  useEffect(() => {
    pushGateway.setBadgeCount(unreadCount).catch(ignoreError);
  }, [pushGateway, unreadCount]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, and the pushes must stay then.
      if (sessionStore.getState().status !== 'signed_out') return;

      pushGateway.setBadgeCount(0).catch(ignoreError);
      pushGateway.dismissAll().catch(ignoreError);
    },
    [pushGateway, sessionStore],
  );
}
