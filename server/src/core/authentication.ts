import { and, eq, isNull, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { dealers } from '../models/dealers';
import { sessions } from '../models/sessions';
import { memberships, users } from '../models/users';
import type { Idempotency, RequestContext, ServerContext, SessionUser } from './context';
import { defineQuery } from './database';
import { ApiError } from './errors';

const MAX_IDEMPOTENCY_KEY_LENGTH = 128;

type RouteAccess = 'public' | 'member' | 'coordinator';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `member`. */
    access?: RouteAccess;
  }
  interface FastifyRequest {
    /** Not set on public routes. */
    serviceContext: RequestContext;
  }
}

const getSessionUserQuery = defineQuery((database) =>
  database
    .select({
      id: users.id,
      sessionId: sessions.id,
      dealerId: users.dealerId,
      role: users.role,
      fullSyncRevision:
        sql`greatest(${users.visibilityRevision}, ${dealers.renameRevision})`.mapWith(Number),
      dealerRevision: dealers.revision,
      stationIds: sql<
        string[]
      >`array(select ${memberships.stationId} from ${memberships} where ${memberships.userId} = ${users.id})`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(dealers, eq(dealers.id, users.dealerId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.removedAt)))
    .prepare('session_user'),
);

/** Resolves to null when the session has ended. */
export async function findSessionUser(
  context: ServerContext,
  sessionId: string,
): Promise<SessionUser | null> {
  const [user] = await getSessionUserQuery(context.database).execute({ sessionId });
  return user ?? null;
}

async function authenticateRequest(
  context: ServerContext,
  request: FastifyRequest,
): Promise<SessionUser> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  const sessionId = token && context.accessTokens.readSessionId(token);
  const user = sessionId && (await findSessionUser(context, sessionId));

  if (!user) throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
  return user;
}

function readIdempotency(request: FastifyRequest): Idempotency | null {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return null;

  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new ApiError(
      'invalid_input',
      `Idempotency-Key must have at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters; received ${key.length}`,
    );
  }
  return { key, target: `${request.method} ${request.url}` };
}

export function registerAuthentication(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('serviceContext');

  app.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const user = await authenticateRequest(context, request);
    if (access === 'coordinator' && user.role !== 'coordinator') {
      throw new ApiError(
        'forbidden',
        `This route requires the role coordinator; received ${user.role}`,
      );
    }
    request.serviceContext = {
      ...context,
      logger: request.log,
      user,
      idempotency: readIdempotency(request),
    };
  });
}
