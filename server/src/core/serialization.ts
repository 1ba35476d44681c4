import type { FastifySerializerCompiler } from 'fastify';

/**
 * Serializes a response without validating it. For routes whose JSON is built in SQL with exactly
 * the schema's fields; their tests check the responses against the schema instead.
 */
export const compileUncheckedSerializer: FastifySerializerCompiler<unknown> = () => (response) =>
  JSON.stringify(response);
