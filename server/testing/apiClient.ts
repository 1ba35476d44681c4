import type { Server } from '../src/createServer';

export interface ApiResponse<Body> {
  status: number;
  headers: Record<string, unknown>;
  body: Body;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type RequestHeaders = Record<string, string>;

/** Calls the server in process. With a session it signs a fresh token, so tests may move the clock. */
export class ApiClient {
  constructor(
    private readonly server: Server,
    readonly sessionId?: string,
  ) {}

  getHeaders(): RequestHeaders {
    if (this.sessionId === undefined) return {};
    return {
      authorization: `Bearer ${this.server.context.accessTokens.signToken(this.sessionId)}`,
    };
  }

  async request<Body>(
    method: Method,
    url: string,
    payload?: object,
    headers?: RequestHeaders,
  ): Promise<ApiResponse<Body>> {
    const response = await this.server.app.inject({
      method,
      url,
      payload,
      headers: { ...this.getHeaders(), ...headers },
    });
    const isJson = String(response.headers['content-type']).includes('application/json');

    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : (response.rawPayload as Body),
    };
  }

  /** Sends a request that must succeed, and resolves to the response body. */
  async send<Body>(
    method: Method,
    url: string,
    payload?: object,
    headers?: RequestHeaders,
  ): Promise<Body> {
    const { status, body } = await this.request<Body>(method, url, payload, headers);

    if (status >= 400)
      throw new Error(`${method} ${url} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}
