import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface RelayRequest {
  notifications: { data: { body: { noticeId: string } } }[];
}

/** A push relay on a loopback port. It records each push and delivers none. */
export class PushRelay {
  readonly noticeIds: string[] = [];
  readonly heldResponses: ServerResponse[] = [];
  private isHolding = false;

  private readonly server = createServer(async (request, response) => {
    // A server that is killed can leave its request incomplete.
    const body = (await json(request).catch(() => null)) as RelayRequest | null;

    for (const { data } of body?.notifications ?? []) this.noticeIds.push(data.body.noticeId);
    this.heldResponses.push(response);
    if (!this.isHolding) this.releaseResponses();
  });

  /** Resolves to the relay's URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Keeps the sending job running until `releaseResponses` is called. */
  holdResponses(): void {
    this.isHolding = true;
  }

  releaseOldestResponse(): void {
    this.heldResponses.shift()?.end('{"logs":[]}');
  }

  releaseResponses(): void {
    this.isHolding = false;
    while (this.heldResponses.length > 0) this.releaseOldestResponse();
  }

  stop(): void {
    this.server.closeAllConnections();
    this.server.close();
  }
}
