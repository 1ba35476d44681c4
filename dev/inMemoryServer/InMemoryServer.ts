import {
  ERROR_STATUS_CODES,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  type TokenPair,
} from '@prepline/contract';
import * as z from 'zod';

import { dispatchRequest, type ServerRequest } from './dispatch';
import { matchRoute, type RoutePattern, type Routes } from './route';
import { issueTokens } from './routes/auth';
import { ApiError, type DealerData, type ServerState } from './state';

export interface ServerResponse {
  status: number;
  /** Empty for a 204. */
  json: string;
}

/** `timeout` drops the request unhandled. `lost_response` handles it and drops the response. */
export type Fault = ErrorCode | 'timeout' | 'lost_response';

interface FaultOptions {
  /** How many requests fail; one by default. */
  times?: number;
  details?: ErrorDetails;
}

interface FaultRule {
  pattern: RoutePattern;
  fault: Fault;
  remainingCount: number;
  details?: ErrorDetails;
}

function toErrorResponse(error: unknown): ServerResponse {
  if (error instanceof z.ZodError) return toErrorResponse(new ApiError('invalid_input'));
  if (!(error instanceof ApiError)) throw error;

  const body: ErrorBody = { code: error.code, message: error.message, details: error.details };
  return { status: ERROR_STATUS_CODES[error.code], json: JSON.stringify(body) };
}

/** The API's core routes on the contract's rules, without sockets or a database. */
export class InMemoryServer {
  readonly state: ServerState;

  private readonly requests: ServerRequest[] = [];
  private readonly addedRoutes: Routes = {};
  private readonly responsesByIdempotencyKey = new Map<string, ServerResponse>();
  private readonly holds = new Map<RoutePattern, Promise<void>>();
  private readonly changeListeners = new Set<() => void>();
  private faultRules: FaultRule[] = [];

  constructor(data: DealerData, getTime: () => Date = () => new Date()) {
    this.state = {
      ...structuredClone(data),
      revision: Math.max(1, ...data.orders.map((order) => order.revision)),
      visibilityRevision: 0,
      userIdsByAccessToken: new Map(),
      userIdsByRefreshToken: new Map(),
      pushTokens: [],
      getTime,
    };
  }

  /** Resolves to null when no response reaches the client. */
  async handleRequest(request: ServerRequest): Promise<ServerResponse | null> {
    this.requests.push(request);
    for (const [pattern, hold] of this.holds) {
      if (matchRoute(pattern, request.methodAndPath)) await hold;
    }

    const rule = this.takeFaultRule(request);
    if (!rule) return this.executeRequest(request);
    if (rule.fault === 'timeout') return null;
    if (rule.fault !== 'lost_response')
      return toErrorResponse(new ApiError(rule.fault, rule.details));

    this.executeRequest(request);
    return null;
  }

  startSession(userId: string): TokenPair {
    return issueTokens(this.state, userId);
  }

  /** Performs a request from another user's phone, such as `PATCH /orders/${order.id}`. */
  requestAs(userId: string, methodAndPath: string, body?: unknown): void {
    const headers = { authorization: `Bearer ${this.startSession(userId).token}` };
    const { status, json } = this.executeRequest({ methodAndPath, query: {}, headers, body });

    if (status >= 400) throw new Error(`${methodAndPath} failed with ${status}: ${json}`);
  }

  /** Gives a route a fixed response, which `schema` must accept. Use `z.void()` for a 204. */
  setResponse<Body>(pattern: RoutePattern, schema: z.ZodType<Body>, body: NoInfer<Body>): void {
    const checkedBody = schema.parse(body);
    this.addedRoutes[pattern] = () => checkedBody;
  }

  injectFault(
    pattern: RoutePattern,
    fault: Fault,
    { times = 1, details }: FaultOptions = {},
  ): void {
    this.faultRules.push({ pattern, fault, remainingCount: times, details });
  }

  clearFaults(): void {
    this.faultRules = [];
  }

  /** Delays the route's requests until the returned function is called. */
  holdRequests(pattern: RoutePattern): () => void {
    let release = (): void => undefined;

    this.holds.set(pattern, new Promise((resolve) => (release = resolve)));
    return release;
  }

  getRequests(pattern: RoutePattern): ServerRequest[] {
    return this.requests.filter((request) => matchRoute(pattern, request.methodAndPath));
  }

  /** Reports each request that changed synced data. Returns a function that unsubscribes. */
  onChange(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  private takeFaultRule({ methodAndPath }: ServerRequest): FaultRule | undefined {
    const rule = this.faultRules.find(
      ({ pattern, remainingCount }) => remainingCount > 0 && matchRoute(pattern, methodAndPath),
    );

    if (rule) rule.remainingCount -= 1;
    return rule;
  }

  private executeRequest(request: ServerRequest): ServerResponse {
    const idempotencyKey = request.headers['idempotency-key'];
    const storedResponse = idempotencyKey && this.responsesByIdempotencyKey.get(idempotencyKey);
    if (storedResponse) return storedResponse;

    const previousRevision = this.state.revision;
    try {
      const body = dispatchRequest(this.state, request, this.addedRoutes);
      const response =
        body === undefined
          ? { status: 204, json: '' }
          : { status: 200, json: JSON.stringify(body) };

      if (idempotencyKey) this.responsesByIdempotencyKey.set(idempotencyKey, response);
      if (this.state.revision !== previousRevision)
        this.changeListeners.forEach((notify) => notify());
      return response;
    } catch (error) {
      return toErrorResponse(error);
    }
  }
}
