import { liveMessageSchema, type LiveMessage } from '@prepline/contract';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** A socket on `/live` that records its messages. It closes when the running test ends. */
export class LiveClient {
  readonly socket: WebSocket;
  readonly messageTypes: LiveMessage['type'][] = [];
  readonly closeCode: Promise<number>;

  constructor(serverUrl: string, token: string) {
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);

    socket.once('open', () => socket.send(token));
    socket.on('message', (data) => {
      this.messageTypes.push(liveMessageSchema.parse(JSON.parse(data.toString())).type);
    });
    this.socket = socket;
    this.closeCode = new Promise((resolve) => socket.once('close', resolve));
    onTestFinished(() => socket.terminate());
  }

  countChanges(): number {
    return this.messageTypes.filter((type) => type === 'changed').length;
  }

  /** Resolves once every message that the server has sent so far has arrived. */
  async flushMessages(): Promise<void> {
    this.socket.ping();
    await once(this.socket, 'pong');
  }
}

/** Resolves once the server has answered `token`. */
export async function connectLiveClient(serverUrl: string, token: string): Promise<LiveClient> {
  const client = new LiveClient(serverUrl, token);

  await once(client.socket, 'message');
  return client;
}
