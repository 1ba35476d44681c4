import type { PushToken } from '@prepline/contract';
import { useEffect } from 'react';

import { ignoreError } from '@/lib/taskQueues';

import { useAppServices } from './useAppServices';
import { usePushPermission } from './usePushPermission';
import { useIsOffline } from './useSyncStatus';

/** Keeps this phone's push token on the server. Retries on reconnect and on return to the app. */
export function usePushRegistration(): void {
  const { api, adapters } = useAppServices();
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (permission !== 'granted' || isOffline) return;

    const { pushGateway, lifecycle } = adapters;
    let sentToken: string | null = null;

    function sendToken(pushToken: PushToken | null): void {
      // The gateway reports a fetched token twice: as the result and as a change.
      if (!pushToken || pushToken.token === sentToken) return;

      sentToken = pushToken.token;
      api.me.registerPushToken(pushToken).catch(() => {
        sentToken = null;
      });
    }

    async function registerDevice(): Promise<void> {
      // The user may have just withdrawn the permission, and `register` would then prompt for it.
      if ((await pushGateway.getPermission()) === 'granted')
        sendToken(await pushGateway.register());
    }

    const subscriptions = [
      pushGateway.onTokenChange(sendToken),
      lifecycle.onChange((isForeground) => {
        if (isForeground && sentToken === null) registerDevice().catch(ignoreError);
      }),
    ];
    registerDevice().catch(ignoreError);

    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [api, adapters, permission, isOffline]);
}
