import { isUniqueViolation } from '../../core/databaseErrors';
import { ApiError } from '../../core/errors';

/** Returns a `catch` handler that reports a violation of `constraintName` as a duplicate `field`. */
export function createDuplicateHandler(
  constraintName: string,
  field: string,
): (error: unknown) => never {
  return (error) => {
    if (!isUniqueViolation(error, constraintName)) throw error;

    throw new ApiError('duplicate', `${field} is already in use`, {
      fieldErrors: { [field]: 'is already in use' },
    });
  };
}
