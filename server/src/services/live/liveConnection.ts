import type { LiveMessage } from '@prepline/contract';
import type { WebSocket } from 'ws';

import type { SessionUser } from '../../core/context';

export const COALESCING_WINDOW_MS = 200;

export type LiveSocket = Pick<WebSocket, 'send' | 'ping' | 'close' | 'terminate' | 'on'>;

/** One authenticated socket. */
export class LiveConnection {
  private isWindowOpen = false;
  private hasPendingChange = false;
  private isAwaitingPong = false;

  constructor(
    readonly socket: LiveSocket,
    public user: SessionUser,
  ) {
    socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
  }

  sendMessage(message: LiveMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  /** Sends the first change at once, and all that follow within the window as one message. */
  reportChange(): void {
    this.hasPendingChange = this.isWindowOpen;
    if (this.isWindowOpen) return;

    this.sendMessage({ type: 'changed' });
    this.isWindowOpen = true;
    setTimeout(() => {
      this.isWindowOpen = false;
      if (this.hasPendingChange) this.reportChange();
    }, COALESCING_WINDOW_MS);
  }

  /** The ping lets the server detect a lost phone. The app cannot see pings, so it gets a message. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }

    this.isAwaitingPong = true;
    this.socket.ping();
    this.sendMessage({ type: 'heartbeat' });
  }
}
