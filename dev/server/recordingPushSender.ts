import type { PushFailure, PushMessage, PushSender } from '@prepline/server/adapters/pushSender';

export class RecordingPushSender implements PushSender {
  readonly sentMessages: PushMessage[] = [];
  private undeliveredMessages: PushMessage[] = [];

  async sendPushes(messages: PushMessage[]): Promise<PushFailure[]> {
    this.sentMessages.push(...messages);
    this.undeliveredMessages.push(...messages);
    return [];
  }

  /** Returns each message for `token` once. */
  takeUndeliveredMessages(token: string): PushMessage[] {
    const messages = this.undeliveredMessages;

    this.undeliveredMessages = messages.filter((message) => message.token !== token);
    return messages.filter((message) => message.token === token);
  }
}
