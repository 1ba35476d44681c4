import { once } from 'node:events';
import {
  createServer,
  request as sendHttpRequest,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** `lost_response` lets the server handle the request first. A status is answered by the proxy. */
export type Fault =
  | 'lost_request'
  | 'lost_response'
  | { status: number; headers?: Record<string, string>; body?: string };

export interface RecordedRequest {
  /** The method and path with each UUID replaced, such as `PATCH /orders/:id`. */
  route: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Hold {
  /** Resolves when the first request or response is being held. */
  reached: Promise<void>;
  release(): void;
}

interface Gate {
  route: string;
  stage: 'request' | 'response';
  pass(): Promise<void>;
}

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The network between one phone and the server. */
export class FaultProxy {
  url = '';
  isReachable = true;
  requests: RecordedRequest[] = [];
  private faults: { route: string | RegExp; fault: Fault; remainingCount: number }[] = [];
  private readonly gates = new Set<Gate>();
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  constructor(private readonly targetUrl: string) {}

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  injectFault(route: string | RegExp, fault: Fault, count = Infinity): void {
    this.faults.push({ route, fault, remainingCount: count });
  }

  clearFaults(): void {
    this.faults = [];
  }

  holdRequests(route: string): Hold {
    return this.addGate(route, 'request');
  }

  holdResponses(route: string): Hold {
    return this.addGate(route, 'response');
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  private addGate(route: string, stage: Gate['stage']): Hold {
    const events = new EventTarget();
    const reached = once(events, 'reach').then(() => undefined);
    const released = once(events, 'release');

    async function pass(): Promise<void> {
      events.dispatchEvent(new Event('reach'));
      await released;
    }

    const gate = { route, stage, pass };
    this.gates.add(gate);
    return {
      reached,
      release: () => {
        this.gates.delete(gate);
        events.dispatchEvent(new Event('release'));
      },
    };
  }

  private async passGate(route: string, stage: Gate['stage']): Promise<void> {
    await [...this.gates].find((gate) => gate.route === route && gate.stage === stage)?.pass();
  }

  private takeFault(route: string): Fault | undefined {
    if (!this.isReachable) return 'lost_request';

    const rule = this.faults.find(
      (candidate) =>
        candidate.remainingCount > 0 &&
        (candidate.route instanceof RegExp
          ? candidate.route.test(route)
          : candidate.route === route),
    );
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, url = '/', headers } = request;
    const route = `${method} ${url.replace(/\?.*/, '').replace(UUID_PATTERN, ':id')}`;
    const body = await buffer(request);
    this.requests.push({ route, url, headers, body });
    await this.passGate(route, 'request');

    const fault = this.takeFault(route);
    if (fault === 'lost_request') return void response.destroy();
    if (typeof fault === 'object') {
      return void response.writeHead(fault.status, fault.headers).end(fault.body);
    }

    const forwardedRequest = sendHttpRequest(this.targetUrl + url, { method, headers }).end(body);
    const [serverResponse] = (await once(forwardedRequest, 'response')) as [IncomingMessage];
    const responseBody = await buffer(serverResponse);
    await this.passGate(route, 'response');

    if (fault === 'lost_response') return void response.destroy();
    response.writeHead(serverResponse.statusCode ?? 502, serverResponse.headers).end(responseBody);
  }
}
