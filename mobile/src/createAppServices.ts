import type { QueryClient } from '@tanstack/react-query';

import type { DeviceAdapters } from '@/device/adapters';
import type { Unsubscribe } from '@/device/connectivity';
import type { Author } from '@/lib/orderOverlay';
import { ignoreError } from '@/lib/taskQueues';
import { createApi, type Api } from '@/services/api/createApi';
import { createSessionEndedError } from '@/services/api/errors';
import { createHttpClient } from '@/services/api/httpClient';
import { createQueryClient } from '@/services/queryClient';
import type { ServiceAdapters } from '@/services/serviceAdapters';
import { createSession, type Session } from '@/services/session/session';
import type { SessionClient } from '@/services/session/sessionClient';
import { isCacheKey } from '@/services/storageKeys';
import { createOnlineCommands, type OnlineCommands } from '@/services/sync/onlineCommands';
import type { Outbox } from '@/services/sync/outbox';
import { createQueuedCommands, type QueuedCommands } from '@/services/sync/queuedCommands';
import { createSyncScheduler, type SyncScheduler } from '@/services/sync/syncScheduler';
import { createUserSync, type Conflict, type UserSync } from '@/services/sync/userSync';
import { createConnectionStore, type ConnectionStore } from '@/stores/connectionStore';
import { createOrdersStore, type OrdersStore } from '@/stores/ordersStore';
import { createOutboxStore, type OutboxStore } from '@/stores/outboxStore';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';

const SIGN_OUT_RETRY_INTERVAL_MS = 60_000;

export type OrderCommands = QueuedCommands & OnlineCommands;

export interface AppServices<Adapters extends ServiceAdapters = DeviceAdapters> {
  adapters: Adapters;
  api: Api;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  ordersStore: OrdersStore;
  outboxStore: OutboxStore;
  connectionStore: ConnectionStore;
  session: Session;
  orderCommands: OrderCommands;
  outbox: Outbox;
  /** Never rejects: a failure goes to the orders store. */
  syncOrders(): Promise<void>;
  /** Fetches the order's detail and keeps it current until unsubscribed. */
  watchDetail(orderId: string): Unsubscribe;
  /** Never rejects: a failure goes to the orders store. */
  refreshDetail(orderId: string): Promise<void>;
  /** Reports a queued status change that the server refused because the order had changed. */
  onConflict(listener: (conflict: Conflict) => void): Unsubscribe;
  /** Resolves when the running sync, the detail fetches after it and their writes have ended. */
  waitUntilIdle(): Promise<void>;
  /** Restores the session and its data from storage, and syncs in the background. */
  start(): Promise<void>;
  /** Ends all requests, timers and subscriptions. The session stays stored. */
  stop(): void;
}

export function createAppServices<Adapters extends ServiceAdapters>(
  adapters: Adapters,
): AppServices<Adapters> {
  const { storage, network, lifecycle } = adapters;
  const sessionStore = createSessionStore();
  const ordersStore = createOrdersStore();
  const outboxStore = createOutboxStore();
  const connectionStore = createConnectionStore();
  const isDeviceConnected = (): boolean => connectionStore.getState().isDeviceConnected;
  const queryClient = createQueryClient(isDeviceConnected);
  const conflictListeners = new Set<(conflict: Conflict) => void>();

  let userSync: UserSync | null = null;
  let scheduler: SyncScheduler | null = null;
  let subscriptions: Unsubscribe[] = [];

  const httpClient = createHttpClient(adapters.apiUrl, (isServerReachable) =>
    connectionStore.setState({ isServerReachable }),
  );
  const session = createSession({
    adapters,
    httpClient,
    sessionStore,
    openUserData,
    clearUserData,
  });

  function refreshUser(): void {
    session.refreshUser().catch(ignoreError);
  }

  async function openUserData(userId: string, client: SessionClient): Promise<void> {
    const shared = { adapters, client, ordersStore, connectionStore };
    userSync = createUserSync({
      ...shared,
      userId,
      queryClient,
      outboxStore,
      onFullSync: refreshUser,
      onConflict: (conflict) => conflictListeners.forEach((listener) => listener(conflict)),
    });

    // Without its stored data the app still works online; a rejection would keep the splash screen.
    await userSync.restore().catch((error: unknown) => adapters.crashReporter.recordError(error));
    if (client.signal.aborted) return;

    scheduler = createSyncScheduler({ ...shared, userSync, refreshUser, readNetworkState });
    scheduler.handleNetworkChange();
  }

  async function clearUserData(): Promise<void> {
    const endedSync = userSync;
    userSync = null;
    scheduler = null;
    ordersStore.setState(ordersStore.getInitialState());
    outboxStore.setState(outboxStore.getInitialState());
    queryClient.clear();

    await endedSync?.waitUntilIdle();
    const cacheKeys = (await storage.getAllKeys()).filter(isCacheKey);
    // The images go first: on a full disk, iOS cannot remove a key until there is room.
    if (endedSync || cacheKeys.length > 0) await adapters.clearImageCache();
    if (cacheKeys.length > 0) await storage.multiRemove(cacheKeys);
  }

  function getUserSync(): UserSync {
    if (!userSync) throw createSessionEndedError();
    return userSync;
  }

  function getAuthor(): Author {
    const { user } = sessionStore.getState();
    if (!user) throw createSessionEndedError();
    return user;
  }

  async function readNetworkState(): Promise<void> {
    const isConnected = await network.getIsConnected();
    if (isConnected !== isDeviceConnected()) handleNetworkChange(isConnected);
  }

  function handleNetworkChange(isConnected: boolean): void {
    connectionStore.setState({ isDeviceConnected: isConnected });
    scheduler?.handleNetworkChange();
    if (isConnected) void session.sendPendingSignOuts();
  }

  async function handleLifecycleChange(isForeground: boolean): Promise<void> {
    // A suspended app misses network events.
    if (isForeground) await readNetworkState();

    scheduler?.handleLifecycleChange();
    await session.sendPendingSignOuts();
  }

  return {
    adapters,
    queryClient,
    sessionStore,
    ordersStore,
    outboxStore,
    connectionStore,
    session,
    api: createApi(
      async (method, path, options) => session.getClient().sendRequest(method, path, options),
      adapters.photoFiles,
    ),
    orderCommands: {
      ...createQueuedCommands({ getUserSync, getAuthor, createId: () => adapters.createId() }),
      ...createOnlineCommands({ getUserSync, isDeviceConnected }),
    },
    outbox: {
      retryItem: async (itemId) => getUserSync().outbox.retryItem(itemId),
      discardItem: async (itemId) => getUserSync().outbox.discardItem(itemId),
      countDependentItems: (itemId) => userSync?.outbox.countDependentItems(itemId) ?? 0,
      flush: async () => userSync?.outbox.flush(),
    },
    syncOrders: async () => userSync?.syncOrders(),
    waitUntilIdle: async () => userSync?.waitUntilIdle(),
    watchDetail: (orderId) => userSync?.detailCache.watchDetail(orderId) ?? (() => undefined),
    refreshDetail: async (orderId) =>
      userSync?.detailCache.refreshDetail(orderId).catch(ignoreError),

    onConflict(listener) {
      conflictListeners.add(listener);
      return () => void conflictListeners.delete(listener);
    },

    async start() {
      const signOutTimer = setInterval(session.sendPendingSignOuts, SIGN_OUT_RETRY_INTERVAL_MS);
      subscriptions.push(
        network.onChange(handleNetworkChange),
        lifecycle.onChange((isForeground) => void handleLifecycleChange(isForeground)),
        () => clearInterval(signOutTimer),
      );

      await Promise.all([readNetworkState(), session.restore()]);
      void session.sendPendingSignOuts();
    },

    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      subscriptions = [];
      scheduler = null;
      session.suspend();
      queryClient.clear();
    },
  };
}
