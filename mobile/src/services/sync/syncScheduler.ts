import { ignoreError } from '@/lib/taskQueues';

import type { ServiceAdapters } from '../serviceAdapters';
import type { SessionClient } from '../session/sessionClient';
import type { ConnectionState, OrdersState, StateStore } from '../state';
import { createLiveSocket } from './liveSocket';
import type { UserSync } from './userSync';

export const POLL_INTERVAL_MS = 10_000;

interface SyncSchedulerOptions {
  adapters: ServiceAdapters;
  client: SessionClient;
  userSync: UserSync;
  connectionStore: StateStore<ConnectionState>;
  ordersStore: StateStore<OrdersState>;
  refreshUser(): void;
  readNetworkState(): Promise<void>;
}

/** Decides when one session syncs. */
export interface SyncScheduler {
  /** Call at launch and whenever the device reports a change of network. */
  handleNetworkChange(): void;
  handleLifecycleChange(): void;
}

export function createSyncScheduler(options: SyncSchedulerOptions): SyncScheduler {
  const { adapters, client, userSync, connectionStore, ordersStore } = options;
  const { outbox, querySync, syncOrders } = userSync;
  const liveSocket = createLiveSocket({ adapters, client, onChanged: fetchChanges });

  function isActive(): boolean {
    return adapters.lifecycle.isForeground() && connectionStore.getState().isDeviceConnected;
  }

  function fetchChanges(): void {
    void syncOrders();
    querySync.invalidateLiveQueries();
  }

  function pollServer(): void {
    if (!adapters.lifecycle.isForeground()) return;

    // No event corrects a wrong reading, which would otherwise pause the outbox indefinitely.
    if (!connectionStore.getState().isDeviceConnected) {
      options.readNetworkState().catch(ignoreError);
      return;
    }

    // Images send the access token by themselves, so it must be renewed without a request too.
    client.getAccessToken().catch(ignoreError);

    const hasFailed =
      !connectionStore.getState().isServerReachable || ordersStore.getState().syncError !== null;
    if (hasFailed || !liveSocket.isReady()) fetchChanges();
  }

  function resumeSync(): void {
    // iOS ends a socket in the background, and a change of network ends it everywhere, silently.
    if (isActive()) liveSocket.connect();
    else liveSocket.disconnect();
    if (!adapters.lifecycle.isForeground()) return;

    // Also without a connection: the failure tells a screen with no cached list to stop loading.
    void syncOrders();
    if (!isActive()) return;

    querySync.refetchStaleQueries();
    querySync.prefetchFacilities();
    options.refreshUser();
  }

  const pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
  client.signal.addEventListener('abort', () => clearInterval(pollTimer));

  return {
    handleNetworkChange() {
      if (connectionStore.getState().isDeviceConnected) {
        outbox.restartExhaustedItems().catch(ignoreError);
      }
      resumeSync();
    },

    handleLifecycleChange() {
      void outbox.flush();
      resumeSync();
    },
  };
}
