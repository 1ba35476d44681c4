import type { PushData, PushPlatform } from '@prepline/contract';

export interface PushMessage {
  id: string;
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  badgeCount: number;
  data: PushData;
}

export interface PushFailure {
  messageId: string;
  /** `dead_token` removes the token, `permanent` drops the message, `temporary` retries it. */
  kind: 'dead_token' | 'permanent' | 'temporary';
}

export interface PushSender {
  /**
   * Sends at most 100 messages, and resolves to those that failed. Rejects when the outcome of all
   * of them is unknown.
   */
  sendPushes(messages: PushMessage[]): Promise<PushFailure[]>;
}
