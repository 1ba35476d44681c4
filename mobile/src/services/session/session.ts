import type {
  PasswordSignInInput,
  SignInResult,
  UpdateProfileInput,
  User,
  VerifyCodeInput,
} from '@prepline/contract';

import { RequestError } from '@/lib/requestError';
import { createSerialQueue, ignoreError } from '@/lib/taskQueues';

import { createAuthApi } from '../api/auth';
import { createSessionEndedError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { createMeApi } from '../api/me';
import type { ServiceAdapters } from '../serviceAdapters';
import type { SessionState, StateStore } from '../state';
import { SESSION_USER_KEY } from '../storageKeys';
import { decodeStoredValue, encodeStoredValue } from '../storedValues';
import { createPendingSignOuts } from './pendingSignOuts';
import { createSessionClient, type SessionClient } from './sessionClient';

const USER_FORMAT_VERSION = 1;

export interface Session {
  requestCode(email: string): Promise<void>;
  signInWithCode(input: VerifyCodeInput): Promise<void>;
  signInWithPassword(input: PasswordSignInInput): Promise<void>;
  /** Works offline: the server learns of it on reconnect. */
  signOut(): Promise<void>;
  updateProfile(input: UpdateProfileInput): Promise<void>;
  refreshUser(): Promise<void>;
  /** Replaces `rejectedToken` in the session store, for requests that bypass the API client. */
  refreshAccessToken(rejectedToken: string | null): Promise<void>;
}

export interface SessionController extends Session {
  /** Throws `session_ended` while nobody is signed in. */
  getClient(): SessionClient;
  sendPendingSignOuts(): Promise<void>;
  restore(): Promise<void>;
  /** Aborts the session's work and leaves it stored for the next `restore`. */
  suspend(): void;
}

interface SessionOptions {
  adapters: ServiceAdapters;
  httpClient: HttpClient;
  sessionStore: StateStore<SessionState>;
  /** Loads the user's data from storage before the status becomes `signed_in`. */
  openUserData(userId: string, client: SessionClient): Promise<void>;
  clearUserData(): Promise<void>;
}

export function createSession(options: SessionOptions): SessionController {
  const { adapters, httpClient, sessionStore } = options;
  const { storage, tokenStore, crashReporter } = adapters;
  const authApi = createAuthApi(httpClient);
  const pendingSignOuts = createPendingSignOuts(tokenStore, authApi);
  const enqueueTransition = createSerialQueue();
  const enqueueProfileRequest = createSerialQueue();
  const reportError = (error: unknown): void => crashReporter.recordError(error);

  let activeClient: SessionClient | null = null;
  let isSuspended = false;

  function getClient(): SessionClient {
    if (!activeClient) throw createSessionEndedError();
    return activeClient;
  }

  function openClient(accessToken: string | null): SessionClient {
    const client = createSessionClient({
      adapters,
      httpClient,
      accessToken,
      onAccessToken: (token) => sessionStore.setState({ accessToken: token }),
      onExpired: () => void endSession(client, true),
    });

    activeClient = client;
    sessionStore.setState({ accessToken });
    if (isSuspended) void client.close();
    return client;
  }

  function storeUser(user: User): Promise<void> {
    return storage.setItem(SESSION_USER_KEY, encodeStoredValue(USER_FORMAT_VERSION, user));
  }

  /** In this order, no kill or failure leaves one user's token stored beside another user. */
  async function storeSession({ user, refreshToken }: SignInResult): Promise<void> {
    await tokenStore.deleteRefreshToken();
    await storeUser(user);
    await tokenStore.writeRefreshToken(refreshToken);
  }

  async function beginSession(user: User, client: SessionClient): Promise<void> {
    crashReporter.setUserId(user.id);
    await options.openUserData(user.id, client);
    sessionStore.setState({ status: 'signed_in', user, previousUser: null, hasExpired: false });
  }

  function endSession(client: SessionClient, hasExpired: boolean): Promise<void> {
    const closing = client.close();

    return enqueueTransition(async () => {
      if (activeClient !== client) return;

      await closing;
      await pendingSignOuts.retireRefreshToken().catch(reportError);
      await storage.removeItem(SESSION_USER_KEY).catch(reportError);
      activeClient = null;
      sessionStore.setState({
        status: 'signed_out',
        user: null,
        previousUser: sessionStore.getState().user,
        accessToken: null,
        hasExpired,
      });

      await options.clearUserData().catch(reportError);
      crashReporter.setUserId(null);
      void pendingSignOuts.sendAll();
    });
  }

  function signIn(result: SignInResult): Promise<void> {
    return enqueueTransition(async () => {
      // A second tap on Sign in must not replace the session that the first has opened.
      if (activeClient) return;

      await storeSession(result).catch((cause: unknown) => {
        throw new RequestError('storage_full', 'The session was not stored', { cause });
      });
      await beginSession(result.user, openClient(result.token));
      void pendingSignOuts.sendAll();
    });
  }

  async function restoreSession(): Promise<void> {
    if (activeClient && !activeClient.signal.aborted) return;

    const userText = await storage.getItem(SESSION_USER_KEY).catch(() => null);
    const storedUser = decodeStoredValue<User>(USER_FORMAT_VERSION, userText);
    // A locked keychain rejects the read, which does not mean that the session has ended.
    const hasToken = await tokenStore.readRefreshToken().then(
      (refreshToken) => refreshToken !== null,
      () => storedUser !== null,
    );

    if (hasToken) {
      const client = openClient(null);
      const user = storedUser ?? (await recoverUser(client));
      if (user) return beginSession(user, client);
      await client.close();
    }

    activeClient = null;
    await storage.removeItem(SESSION_USER_KEY).catch(reportError);
    await options.clearUserData().catch(reportError);
    sessionStore.setState({ status: 'signed_out', user: null, accessToken: null });
  }

  /** Asks the server whose token is stored, when the stored user is unreadable. */
  async function recoverUser(client: SessionClient): Promise<User | null> {
    const user = await createMeApi(client.sendRequest)
      .getProfile()
      .catch(() => null);

    if (user) await storeUser(user).catch(reportError);
    return user;
  }

  /** Runs one profile request at a time, so that a slow read cannot undo a later update. */
  async function loadUser(input?: UpdateProfileInput): Promise<void> {
    const { sendRequest, signal } = getClient();
    const meApi = createMeApi(sendRequest);

    await enqueueProfileRequest(async () => {
      const user = await (input ? meApi.updateProfile(input) : meApi.getProfile());
      const hasChanged = JSON.stringify(user) !== JSON.stringify(sessionStore.getState().user);

      await enqueueTransition(async () => {
        if (signal.aborted || !hasChanged) return;
        sessionStore.setState({ user });
        await storeUser(user).catch(reportError);
      });
    });
  }

  return {
    getClient,
    requestCode: (email) => authApi.requestCode({ email }),
    signInWithCode: async (input) => signIn(await authApi.verifyCode(input)),
    signInWithPassword: async (input) => signIn(await authApi.verifyPassword(input)),
    updateProfile: (input) => loadUser(input),
    refreshUser: () => loadUser(),
    sendPendingSignOuts: pendingSignOuts.sendAll,

    async signOut() {
      if (activeClient) await endSession(activeClient, false);
    },

    async refreshAccessToken(rejectedToken) {
      await activeClient?.replaceAccessToken(rejectedToken).catch(ignoreError);
    },

    restore() {
      isSuspended = false;
      return enqueueTransition(restoreSession);
    },

    suspend() {
      isSuspended = true;
      void activeClient?.close();
      // Android can remount the root in a running process. Its screens must wait for `restore`.
      sessionStore.setState({ status: 'restoring' });
    },
  };
}
