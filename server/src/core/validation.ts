import { VALIDATION_RULES, type ValidationRule } from '@prepline/contract';
import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';

import { ApiError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 20;

function describeIssue(issue: z.core.$ZodIssue): string {
  const rule: ValidationRule | undefined = issue.code === 'custom' ? issue.params?.rule : undefined;
  return rule ? VALIDATION_RULES[rule] : issue.message;
}

export function createValidationError(error: z.ZodError): ApiError {
  const entries = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => [issue.path.join('.') || 'body', describeIssue(issue)] as const);
  const message = entries.map(([field, problem]) => `${field}: ${problem}`).join('; ');

  return new ApiError('invalid_input', message, { fieldErrors: Object.fromEntries(entries) });
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    // Fastify passes null for an absent body, which is valid where every field is optional.
    const result = schema.safeParse(input ?? {});
    return result.success ? { value: result.data } : { error: createValidationError(result.error) };
  };
