import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
// Codes: the database does not accept connections; it has become read-only after a failover.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|55000|25006)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|is not queryable|timeout exceeded when trying to connect/;

/** A `DrizzleQueryError` quotes the query's parameters, which must stay out of logs. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION &&
    cause.constraint === constraintName
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;

  const { code = '' } = cause as NodeJS.ErrnoException;
  return SOCKET_ERROR_CODES.includes(code) || CONNECTION_ERROR_MESSAGE.test(cause.message);
}
