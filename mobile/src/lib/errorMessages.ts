import type { ValidationRule } from '@prepline/contract';
import type { TFunction } from 'i18next';
import type * as z from 'zod';

import { RequestError } from './requestError';

export function getErrorMessage(t: TFunction, error: unknown): string {
  return t(`errors.code.${error instanceof RequestError ? error.code : 'internal'}`);
}

function describeMinimum(t: TFunction, origin: string, minimum: number): string {
  if (origin === 'array') return t('errors.validation.tooFew', { minimum });
  if (origin !== 'string') return t('errors.validation.tooSmall', { minimum });
  return minimum === 1
    ? t('errors.validation.required')
    : t('errors.validation.tooShort', { minimum });
}

function describeMaximum(t: TFunction, origin: string, maximum: number): string {
  if (origin === 'array') return t('errors.validation.tooMany', { maximum });
  return t(origin === 'string' ? 'errors.validation.tooLong' : 'errors.validation.tooBig', {
    maximum,
  });
}

/** Translates a zod issue into the message shown beside its field. */
export function getValidationMessage(t: TFunction, issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      return describeMinimum(t, issue.origin, Number(issue.minimum));
    case 'too_big':
      return describeMaximum(t, issue.origin, Number(issue.maximum));
    case 'invalid_format':
      return t(issue.format === 'email' ? 'errors.validation.email' : 'errors.validation.choose');
    case 'invalid_type':
      return t(
        ['number', 'int'].includes(issue.expected)
          ? 'errors.validation.number'
          : 'errors.validation.required',
      );
    case 'custom': {
      const rule: ValidationRule | undefined = issue.params?.rule;
      return t(`errors.validation.${rule ?? 'invalid'}`);
    }
    default:
      return t('errors.validation.invalid');
  }
}
