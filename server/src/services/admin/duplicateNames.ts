import { isUniqueViolation } from '../../core/databaseErrors';
import { createFieldError } from '../../core/errors';

/** Returns a `catch` handler that reports a violation of `constraintName` as a duplicate `field`. */
export function createDuplicateHandler(
  constraintName: string,
  field: string,
): (error: unknown) => never {
  return (error) => {
    if (!isUniqueViolation(error, constraintName)) throw error;
    throw createFieldError('duplicate', { field, problem: 'is already in use' });
  };
}
