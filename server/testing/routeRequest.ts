import type { ErrorBody } from '@prepline/contract';

import type { ApiClient, ApiResponse } from './apiClient';
import { createPhotoForm } from './photoFixture';

type Method = Parameters<ApiClient['request']>[0];

export interface RouteInput {
  params?: Record<string, string>;
  /** A parameter without a value is left out. */
  query?: Record<string, string | undefined>;
  body?: object;
  /** The text fields of a multipart body, which also gets a photo. */
  form?: Record<string, string>;
}

/** Resolves `route`, such as "GET /orders/:id", to a method and a URL. */
export function resolveRoute(route: string, input: RouteInput): { method: Method; url: string } {
  const [method, pattern] = route.split(' ') as [Method, string];
  const path = pattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const query = new URLSearchParams();

  for (const [name, value] of Object.entries(input.query ?? {})) {
    if (value !== undefined) query.set(name, value);
  }
  return { method, url: `${path}?${query}` };
}

export function sendRouteRequest(
  api: ApiClient,
  route: string,
  input: RouteInput,
): Promise<ApiResponse<ErrorBody>> {
  const { method, url } = resolveRoute(route, input);
  return api.request(method, url, input.form ? createPhotoForm(input.form) : input.body);
}
