import {
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_UNAUTHORIZED_CLOSE_CODE,
  liveMessageSchema,
  type LiveMessage,
} from '@prepline/contract';

import type { DeviceAdapters } from '@/device/adapters';
import type { Socket } from '@/device/connectivity';
import { getBackoffDelayMs } from '@/lib/backoff';
import { ignoreError } from '@/lib/taskQueues';

import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import type { SessionClient } from '../session/sessionClient';

const SILENCE_TIMEOUT_MS = 2 * LIVE_HEARTBEAT_INTERVAL_MS + 5_000;

interface LiveSocketOptions {
  adapters: Pick<DeviceAdapters, 'apiUrl' | 'openSocket'>;
  client: Pick<SessionClient, 'signal' | 'getAccessToken' | 'replaceAccessToken'>;
  /** Also called on each connect, because changes may have been missed before it. */
  onChanged(): void;
}

export interface LiveSocket {
  /** Replaces any current connection, and reconnects with backoff until `disconnect`. */
  connect(): void;
  disconnect(): void;
  isReady(): boolean;
}

function parseMessageType(data: string): LiveMessage['type'] | null {
  try {
    return liveMessageSchema.parse(JSON.parse(data)).type;
  } catch {
    return null;
  }
}

export function createLiveSocket({ adapters, client, onChanged }: LiveSocketOptions): LiveSocket {
  const url = `${adapters.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  let socket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Identifies the current connection, so that late events of an earlier one are ignored.
  let connectionId = 0;
  let failureCount = 0;
  let isReady = false;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    connectionId += 1;
    isReady = false;
    clearTimeout(timer);
    socket?.close();
    socket = null;
  }

  function scheduleReconnect(): void {
    disconnect();
    setTimer(connect, getBackoffDelayMs(failureCount));
    failureCount += 1;
  }

  function handleMessage(data: string): void {
    const type = parseMessageType(data);
    setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);

    if (type === 'ready') {
      isReady = true;
      failureCount = 0;
    }
    if (type === 'ready' || type === 'changed') onChanged();
  }

  function handleClose(code: number, accessToken: string): void {
    scheduleReconnect();
    // The refresh tells an expired token from an ended session.
    if (code === LIVE_UNAUTHORIZED_CLOSE_CODE) {
      client.replaceAccessToken(accessToken).catch(ignoreError);
    }
  }

  async function openConnection(isCurrent: () => boolean): Promise<void> {
    const accessToken = await client.getAccessToken();
    if (!isCurrent()) return;

    setTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
    socket = adapters.openSocket(url, {
      onOpen() {
        if (isCurrent()) socket?.send(accessToken);
      },
      onMessage(data) {
        if (isCurrent()) handleMessage(data);
      },
      onClose(code) {
        if (isCurrent()) handleClose(code, accessToken);
      },
    });
  }

  function connect(): void {
    disconnect();
    if (client.signal.aborted) return;

    const openedId = connectionId;
    const isCurrent = (): boolean => openedId === connectionId;
    openConnection(isCurrent).catch(() => {
      if (isCurrent()) scheduleReconnect();
    });
  }

  client.signal.addEventListener('abort', disconnect);
  return { connect, disconnect, isReady: () => isReady };
}
