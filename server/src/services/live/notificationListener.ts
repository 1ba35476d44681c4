import pg from 'pg';

import type { ServerContext } from '../../core/context';
import { LIVE_CHANNEL, type LiveNotification } from '../../core/liveChannel';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export interface NotificationHandler {
  handleNotification(notification: LiveNotification): void;
  /** Notifications that were published while the connection was down are lost. */
  handleConnection(): void;
}

/** Holds the server's one LISTEN connection, and replaces it whenever it ends. */
export class NotificationListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly context: ServerContext,
    private readonly handler: NotificationHandler,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.context.config.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // An idle connection sends nothing, so only keep-alive probes reveal a lost peer.
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;

    client.on('error', (error) => this.logFailure(error));
    client.once('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload }) => {
      if (payload) this.handler.handleNotification(JSON.parse(payload));
    });

    try {
      await client.connect();
      await client.query(`listen ${LIVE_CHANNEL}`);
      this.handler.handleConnection();
    } catch (error) {
      this.logFailure(error);
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) return;
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }

  private logFailure(error: unknown): void {
    this.context.logger.warn(`The LISTEN connection failed: ${error}`);
  }
}
