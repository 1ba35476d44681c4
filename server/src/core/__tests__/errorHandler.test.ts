import { DrizzleQueryError } from 'drizzle-orm';
import Fastify from 'fastify';
import { expect, test } from 'vitest';

import { handleError } from '../errorHandler';

async function respondToError(error: Error) {
  const logLines: string[] = [];
  const app = Fastify({ logger: { stream: { write: (line) => logLines.push(line) } } });
  app.setErrorHandler(handleError).get('/', () => Promise.reject(error));

  return { response: await app.inject('/'), log: logLines.join('') };
}

test("an unexpected error's message stays out of the response", async () => {
  const { response } = await respondToError(new Error('relation "users" does not exist'));

  expect(response.json()).toEqual({ code: 'internal', message: 'Internal server error' });
});

test("a failed query is logged without the query's parameters", async () => {
  const error = new DrizzleQueryError('select $1', ['secret-hash'], new Error('deadlock detected'));

  const { log } = await respondToError(error);

  expect(log).toContain('deadlock detected');
  expect(log).not.toContain('secret-hash');
});

test('a lost database connection is a 503 with Retry-After', async () => {
  const { response } = await respondToError(new Error('Connection terminated unexpectedly'));

  expect(response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '2' } });
});

test.each(['ECONNREFUSED', 'EHOSTUNREACH', 'ENETUNREACH'])(
  'a database connection that fails with %s is a 503',
  async (code) => {
    const { response } = await respondToError(Object.assign(new Error('connect failed'), { code }));

    expect(response.statusCode).toBe(503);
  },
);
