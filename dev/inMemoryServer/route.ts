import type { User } from '@prepline/contract';

import type { ServerState } from './state';

/** A method and a path whose parameters start with a colon, such as `GET /orders/:id`. */
export type RoutePattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface PublicRouteContext {
  state: ServerState;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

export interface RouteContext extends PublicRouteContext {
  user: User;
}

/** Each handler returns the response body, or nothing for a 204. */
export type Routes<Context = RouteContext> = Record<RoutePattern, (context: Context) => unknown>;

/** Returns the path parameters, or null when `methodAndPath` does not match `pattern`. */
export function matchRoute(pattern: string, methodAndPath: string): Record<string, string> | null {
  const expression = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = expression.exec(methodAndPath);

  return match && { ...match.groups };
}
