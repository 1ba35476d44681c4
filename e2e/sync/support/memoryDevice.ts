import { TestClock } from '@prepline/server/testing/testClock';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { WebSocket } from 'ws';

import type { Socket, SocketListeners, Unsubscribe } from '@/device/connectivity';
import type { PhotoFiles } from '@/device/photoFiles';
import type { KeyValueStorage, TokenStore } from '@/device/storage';
import type { ServiceAdapters } from '@/services/serviceAdapters';

/** The limits of AsyncStorage on Android. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;

type RunOperation = <Result>(operation: () => Result) => Promise<Result>;

export class ObservableFlag {
  private readonly listeners = new Set<(value: boolean) => void>();
  value = true;

  setValue(value: boolean): void {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }

  subscribe(listener: (value: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}

/** The state of a phone that outlives the app's process. */
export class MemoryDevice {
  readonly clock = new TestClock();
  readonly values = new Map<string, string>();
  readonly photos = new Map<string, Uint8Array<ArrayBuffer>>();
  readonly isConnected = new ObservableFlag();
  readonly isForeground = new ObservableFlag();
  readonly sockets: WebSocket[] = [];
  writtenKeys: string[] = [];
  capacityBytes = MAX_TOTAL_BYTES;
  /** Makes the writes to matching keys fail. */
  refusedKeyPattern: RegExp | null = null;
  /** Makes every operation on the key-value storage fail. */
  isStorageBroken = false;
  /** Runs after each operation on storage, the keychain or a photo file. */
  onOperation: (() => void) | null = null;
  refreshToken: string | null = null;
  pendingSignOuts: string[] = [];
  isKeychainLocked = false;
  crashUserId: string | null = null;
  imageCacheClearCount = 0;
  /** The server that live sockets reach. While null, a socket never opens. */
  liveUrl: string | null = null;
  hasLiveMessage = false;

  getKeys(part: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  getUsedBytes(keyPart = ''): number {
    return this.getKeys(keyPart).reduce(
      (sum, key) => sum + Buffer.byteLength(this.values.get(key) ?? ''),
      0,
    );
  }

  /** Once `killSignal` aborts, no storage operation runs or settles, as in a killed process. */
  createAdapters(apiUrl: string, killSignal: AbortSignal): ServiceAdapters {
    const runOperation: RunOperation = async (operation) => {
      await setImmediate();
      if (killSignal.aborted) return new Promise(() => undefined);

      const result = operation();
      this.onOperation?.();
      return result;
    };

    return {
      apiUrl,
      clock: this.clock,
      createId: randomUUID,
      storage: this.createStorage(runOperation),
      tokenStore: this.createTokenStore(runOperation),
      photoFiles: this.createPhotoFiles(runOperation),
      openSocket: (_url, listeners) => this.openSocket(listeners),
      clearImageCache: async () => void (this.imageCacheClearCount += 1),
      network: {
        getIsConnected: async () => this.isConnected.value,
        onChange: (listener) => this.isConnected.subscribe(listener),
      },
      lifecycle: {
        isForeground: () => this.isForeground.value,
        onChange: (listener) => this.isForeground.subscribe(listener),
      },
      crashReporter: {
        setUserId: (userId) => void (this.crashUserId = userId),
        recordError: () => undefined,
      },
    };
  }

  private writeValue(key: string, value: string): void {
    const byteCount = Buffer.byteLength(value);
    const addedBytes = byteCount - Buffer.byteLength(this.values.get(key) ?? '');
    const isFull = addedBytes > 0 && this.getUsedBytes() + addedBytes > this.capacityBytes;

    if (isFull || byteCount > MAX_VALUE_BYTES || this.refusedKeyPattern?.test(key)) {
      throw new Error(`Storage refused ${byteCount} bytes at ${key}`);
    }
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }

  private createStorage(runDeviceOperation: RunOperation): KeyValueStorage {
    const runOperation: RunOperation = (operation) =>
      runDeviceOperation(() => {
        if (this.isStorageBroken) throw new Error('The storage cannot be opened');
        return operation();
      });

    return {
      getItem: (key) => runOperation(() => this.values.get(key) ?? null),
      setItem: (key, value) => runOperation(() => this.writeValue(key, value)),
      multiSet: (entries) =>
        runOperation(() => entries.forEach(([key, value]) => this.writeValue(key, value))),
      removeItem: (key) => runOperation(() => void this.values.delete(key)),
      multiRemove: (keys) => runOperation(() => keys.forEach((key) => this.values.delete(key))),
      getAllKeys: () => runOperation(() => [...this.values.keys()]),
    };
  }

  private createTokenStore(runOperation: RunOperation): TokenStore {
    return {
      readRefreshToken: () =>
        runOperation(() => {
          if (this.isKeychainLocked) throw new Error('The keychain is locked');
          return this.refreshToken;
        }),
      writeRefreshToken: (token) => runOperation(() => void (this.refreshToken = token)),
      deleteRefreshToken: () => runOperation(() => void (this.refreshToken = null)),
      readPendingSignOuts: () => runOperation(() => this.pendingSignOuts),
      writePendingSignOuts: (tokens) => runOperation(() => void (this.pendingSignOuts = tokens)),
    };
  }

  private createPhotoFiles(runOperation: RunOperation): PhotoFiles {
    return {
      importPhoto: () => Promise.reject(new Error('Tests write to MemoryDevice.photos directly')),
      getUri: async (photoId) => `memory:${photoId}`,
      hasPhoto: (photoId) => runOperation(() => this.photos.has(photoId)),
      deletePhoto: (photoId) => runOperation(() => void this.photos.delete(photoId)),
      listPhotoIds: () => runOperation(() => [...this.photos.keys()]),
      appendUploadPart: (formData, photoId) =>
        runOperation(() => {
          const file = new Blob([this.photos.get(photoId) ?? ''], { type: 'image/jpeg' });
          formData.append('file', file, 'photo.jpg');
        }),
    };
  }

  private openSocket(listeners: SocketListeners): Socket {
    if (this.liveUrl === null) return { send: () => undefined, close: () => undefined };

    const socket = new WebSocket(this.liveUrl)
      .on('open', listeners.onOpen)
      .on('message', (data) => listeners.onMessage(String(data)))
      .on('message', () => void (this.hasLiveMessage = true))
      .on('close', listeners.onClose)
      // Each error is followed by a close event.
      .on('error', () => undefined);
    this.sockets.push(socket);
    return socket;
  }
}
