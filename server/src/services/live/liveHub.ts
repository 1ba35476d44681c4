import { LIVE_UNAUTHORIZED_CLOSE_CODE } from '@prepline/contract';
import type { WebSocket } from 'ws';

import { findSessionUser } from '../../core/authentication';
import type { ServerContext, SessionUser } from '../../core/context';
import { unwrapQueryError } from '../../core/databaseErrors';
import type { ChangeNotification, LiveNotification } from '../../core/liveChannel';
import { LiveConnection, type LiveSocket } from './liveConnection';
import type { NotificationHandler } from './notificationListener';

export const AUTHENTICATION_TIMEOUT_MS = 10_000;

const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

function isInAudience(user: SessionUser, change: ChangeNotification): boolean {
  if (user.dealerId !== change.dealerId) return false;

  return (
    change.isWholeDealer ||
    user.role === 'coordinator' ||
    change.userIds.includes(user.id) ||
    change.stationIds.some((stationId) => user.stationIds.includes(stationId))
  );
}

/** Authenticates this server's sockets and passes each notification on to those it concerns. */
export class LiveHub implements NotificationHandler {
  private readonly connections = new Set<LiveConnection>();

  constructor(private readonly context: ServerContext) {}

  acceptSocket(socket: WebSocket): void {
    const timeout = setTimeout(
      () => socket.close(POLICY_VIOLATION_CLOSE_CODE, 'No access token was received'),
      AUTHENTICATION_TIMEOUT_MS,
    );

    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (token) => {
      clearTimeout(timeout);
      void this.authenticateSocket(socket, token.toString());
    });
  }

  handleNotification(notification: LiveNotification): void {
    for (const connection of this.connections) {
      if (notification.type === 'changed') {
        if (isInAudience(connection.user, notification)) connection.reportChange();
      } else if (connection.user.id === notification.userId) {
        void this.resynchronize(connection);
      }
    }
  }

  handleConnection(): void {
    for (const connection of this.connections) void this.resynchronize(connection);
  }

  sendHeartbeats(): void {
    for (const connection of this.connections) connection.sendHeartbeat();
  }

  private async authenticateSocket(socket: WebSocket, token: string): Promise<void> {
    const user = await this.findUserOrClose(socket, this.context.accessTokens.readSessionId(token));
    if (!user || socket.readyState !== socket.OPEN) return;

    const connection = new LiveConnection(socket, user);
    this.connections.add(connection);
    socket.once('close', () => this.connections.delete(connection));

    // An access change during the first lookup found no connection to check.
    if (await this.refreshUser(connection)) connection.sendMessage({ type: 'ready' });
  }

  private async resynchronize(connection: LiveConnection): Promise<void> {
    if (await this.refreshUser(connection)) connection.reportChange();
  }

  /** Resolves to false when it closed the socket. */
  private async refreshUser(connection: LiveConnection): Promise<boolean> {
    const user = await this.findUserOrClose(connection.socket, connection.user.sessionId);
    if (!user) return false;

    // Concurrent lookups can finish out of order.
    if (user.dealerRevision >= connection.user.dealerRevision) connection.user = user;
    return true;
  }

  private async findUserOrClose(
    socket: LiveSocket,
    sessionId: string | null,
  ): Promise<SessionUser | null> {
    try {
      const user = sessionId === null ? null : await findSessionUser(this.context, sessionId);
      if (!user) socket.close(LIVE_UNAUTHORIZED_CLOSE_CODE, 'The token or session is not valid');
      return user;
    } catch (error) {
      this.context.logger.warn({ err: unwrapQueryError(error) }, 'Session lookup failed');
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE, 'The database is unavailable');
      return null;
    }
  }
}
