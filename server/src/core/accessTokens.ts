import type { JWT } from '@fastify/jwt';
import { addMinutes, getUnixTime } from 'date-fns';

import type { Clock } from '../adapters/clock';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

interface AccessTokenClaims {
  sid: string;
  exp: number;
}

export interface AccessTokens {
  signToken(sessionId: string): string;
  /** Returns null for an invalid or expired token. */
  readSessionId(token: string): string | null;
}

/** `jwt` must be configured to ignore expiration, which is checked here against `clock`. */
export function createAccessTokens(jwt: JWT, clock: Clock): AccessTokens {
  return {
    signToken(sessionId) {
      const expiresAt = addMinutes(clock.getTime(), ACCESS_TOKEN_LIFETIME_MINUTES);
      return jwt.sign({ sid: sessionId, exp: getUnixTime(expiresAt) });
    },

    readSessionId(token) {
      try {
        const claims = jwt.verify<AccessTokenClaims>(token);
        return claims.exp > getUnixTime(clock.getTime()) ? claims.sid : null;
      } catch {
        return null;
      }
    },
  };
}
