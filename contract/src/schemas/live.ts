import * as z from 'zod';

/**
 * Messages that `GET /live` sends. The client's first message is its access token, as plain text.
 * `ready` confirms the token, `changed` asks for a sync, and `heartbeat` shows that the socket works.
 */
export const liveMessageSchema = z.object({ type: z.enum(['ready', 'changed', 'heartbeat']) });
export type LiveMessage = z.infer<typeof liveMessageSchema>;

export const LIVE_HEARTBEAT_INTERVAL_MS = 25_000;

/** The WebSocket close code for a rejected token or an ended session. */
export const LIVE_UNAUTHORIZED_CLOSE_CODE = 4401;
