import type { InMemoryServer, ServerResponse } from '../../../dev/inMemoryServer/InMemoryServer';
import { addDeviceListener, deviceState } from './deviceState';
import { readFile } from './expoFileSystem';

interface FormDataPart {
  fieldName: string;
  string?: string;
  uri?: string;
  type?: string;
}

type RequestBody = string | { getParts(): FormDataPart[] } | null;

let connectedServer: InMemoryServer | undefined;

/** Routes every request and socket of the app to `server`. */
export function connectServer(server: InMemoryServer): void {
  connectedServer = server;
}

/** Like Android, it fails the request when a file part has no type or its file is missing. */
function readPart({ string, uri, type }: FormDataPart): unknown {
  if (uri === undefined) return string;

  const content = readFile(uri);
  if (!content || !type) throw new Error(`Cannot upload uri ${uri} with type ${type}`);
  return content;
}

function parseBody(body: RequestBody): unknown {
  if (body === null) return undefined;
  if (typeof body === 'string') return JSON.parse(body);
  return Object.fromEntries(body.getParts().map((part) => [part.fieldName, readPart(part)]));
}

/** The part of XMLHttpRequest that axios uses on a phone. */
export class MockXMLHttpRequest {
  status = 0;
  responseText = '';
  responseType = '';
  response: unknown;
  onloadend: (() => void) | null = null;
  onerror: (() => void) | null = null;
  onabort: (() => void) | null = null;
  readonly upload = { addEventListener: () => undefined, removeEventListener: () => undefined };

  private method = '';
  private url = '';
  private isAborted = false;
  private readonly headers: Record<string, string> = {};

  open(method: string, url: string): void {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders(): string {
    return 'content-type: application/json';
  }

  abort(): void {
    this.isAborted = true;
    this.onabort?.();
  }

  send(body: RequestBody): void {
    void this.exchange(body).then((response) => this.complete(response));
  }

  private async exchange(body: RequestBody): Promise<ServerResponse | null> {
    const { pathname, searchParams } = new URL(this.url);
    await new Promise(setImmediate);
    if (!deviceState.isConnected || !connectedServer) return null;

    let parsedBody;
    try {
      parsedBody = parseBody(body);
    } catch {
      return null;
    }

    return connectedServer.handleRequest({
      methodAndPath: `${this.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: this.headers,
      body: parsedBody,
    });
  }

  // Android reports a timeout as a network error, so a missing response has one outcome here.
  private complete(response: ServerResponse | null): void {
    if (this.isAborted) return;
    if (!response) return this.onerror?.();

    this.status = response.status;
    this.responseText = response.json;
    this.response =
      this.responseType === 'arraybuffer'
        ? new TextEncoder().encode(response.json).buffer
        : response.json;
    this.onloadend?.();
  }
}

const ABNORMAL_CLOSE_CODE = 1006;

/** The client's end of `GET /live`. */
export class MockWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  private unsubscribe?: () => void;
  private readonly networkSubscription = addDeviceListener('network', ({ isConnected }) => {
    if (!isConnected) this.close();
  });

  constructor() {
    setImmediate(() => (deviceState.isConnected ? this.onopen?.() : this.close()));
  }

  /** Accepts the access token, which is the only message that a client sends. */
  send(): void {
    this.unsubscribe = connectedServer?.onChange(() => this.receive('changed'));
    this.receive('ready');
  }

  close(): void {
    this.unsubscribe?.();
    this.networkSubscription.remove();
    setImmediate(() => this.onclose?.({ code: ABNORMAL_CLOSE_CODE }));
  }

  private receive(type: string): void {
    setImmediate(() => this.onmessage?.({ data: JSON.stringify({ type }) }));
  }
}
