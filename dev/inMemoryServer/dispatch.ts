import type { User } from '@prepline/contract';

import { matchRoute, type PublicRouteContext, type Routes } from './route';
import { authRoutes } from './routes/auth';
import { facilityRoutes } from './routes/facilities';
import { memberRoutes } from './routes/members';
import { noteRoutes } from './routes/notes';
import { orderReadRoutes } from './routes/orderReads';
import { orderWriteRoutes } from './routes/orderWrites';
import { profileRoutes } from './routes/profile';
import { vehicleRoutes } from './routes/vehicles';
import { ApiError, type ServerState } from './state';

export interface ServerRequest {
  /** Such as `GET /orders/7d2f…`, without the query. */
  methodAndPath: string;
  query: Record<string, string>;
  /** The names are in lower case. */
  headers: Record<string, string>;
  body: unknown;
}

const BUILT_IN_ROUTES: Routes = {
  ...profileRoutes,
  ...orderReadRoutes,
  ...orderWriteRoutes,
  ...noteRoutes,
  ...vehicleRoutes,
  ...facilityRoutes,
  ...memberRoutes,
};
const COORDINATOR_ROUTE = / \/admin\/|^POST \/(orders|vehicles)$/;

function authenticate(state: ServerState, request: ServerRequest): User {
  const accessToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
  const userId = state.userIdsByAccessToken.get(accessToken);
  const user = state.users.find(({ id }) => id === userId);

  if (!user) throw new ApiError('unauthorized');
  return user;
}

/** Returns the response body of the route that matches, and tries `addedRoutes` first. */
export function dispatchRequest(
  state: ServerState,
  request: ServerRequest,
  addedRoutes: Routes,
): unknown {
  const { methodAndPath, query, body } = request;
  const context: PublicRouteContext = { state, params: {}, query, body };

  for (const [pattern, handler] of Object.entries(authRoutes)) {
    if (pattern === methodAndPath) return handler(context);
  }

  const user = authenticate(state, request);
  if (COORDINATOR_ROUTE.test(methodAndPath) && user.role !== 'coordinator') {
    throw new ApiError('forbidden');
  }

  const routes = [...Object.entries(addedRoutes), ...Object.entries(BUILT_IN_ROUTES)];
  for (const [pattern, handler] of routes) {
    const params = matchRoute(pattern, methodAndPath);
    if (params) return handler({ ...context, params, user });
  }
  throw new ApiError('not_found');
}
