import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

const RETRY_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 600;

export type AttemptOutcome = number | 'network_error';

/** Calls a server over HTTP. `url` can be replaced, because a restarted server has a new port. */
export class HttpClient {
  /** The outcome of each attempt that `send` has made. */
  readonly outcomes: AttemptOutcome[] = [];

  constructor(
    public url: string,
    readonly token = '',
  ) {}

  request(method: string, path: string, body?: object, key = randomUUID()): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);

    return fetch(`${this.url}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        authorization: `Bearer ${this.token}`,
        'idempotency-key': key,
        ...(isJson && { 'content-type': 'application/json' }),
      },
    });
  }

  /** Like the app's outbox, repeats the request with one key after a network error or a 503. */
  async send<Body>(method: string, path: string, body?: object): Promise<Body> {
    const key = randomUUID();

    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const response = await this.request(method, path, body, key)
        .then(async (result) => ({ status: result.status, text: await result.text() }))
        .catch(() => null);
      this.outcomes.push(response?.status ?? 'network_error');

      if (response === null || response.status === 503) {
        await setTimeout(RETRY_DELAY_MS);
      } else if (response.status >= 400) {
        throw new Error(`${method} ${path} returned ${response.status}: ${response.text}`);
      } else {
        return response.text && JSON.parse(response.text);
      }
    }
    throw new Error(`${method} ${path} failed ${MAX_ATTEMPT_COUNT} times`);
  }
}
