import type { Page, Route } from '@playwright/test';
import { ERROR_STATUS_CODES, type ErrorCode } from '@prepline/contract';

/** A method and an API path, in which `*` stands for one segment: `GET /orders/*`. */
export type RequestPattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type RestoreRequests = () => void;

async function interceptRequests(
  page: Page,
  pattern: RequestPattern,
  handleRoute: (route: Route) => Promise<void>,
): Promise<RestoreRequests> {
  const expression = new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`);
  let isActive = true;

  await page.route('**', (route, request) => {
    const target = `${request.method()} ${new URL(request.url()).pathname}`;
    const isMatch = isActive && !request.isNavigationRequest() && expression.test(target);

    return isMatch ? handleRoute(route) : route.fallback();
  });
  return () => void (isActive = false);
}

/** Leaves matching requests unanswered. The returned function sends them on. */
export async function holdRequests(page: Page, pattern: RequestPattern): Promise<RestoreRequests> {
  const heldRoutes: Route[] = [];
  const restoreRequests = await interceptRequests(page, pattern, async (route) => {
    heldRoutes.push(route);
  });

  return () => {
    restoreRequests();
    for (const route of heldRoutes) void route.fallback();
  };
}

/** Answers matching requests with the API error `code`, or drops them with `network`. */
export function failRequests(
  page: Page,
  pattern: RequestPattern,
  code: ErrorCode | 'network' = 'internal',
): Promise<RestoreRequests> {
  return interceptRequests(page, pattern, (route) =>
    code === 'network'
      ? route.abort()
      : route.fulfill({ status: ERROR_STATUS_CODES[code], json: { code, message: code } }),
  );
}
