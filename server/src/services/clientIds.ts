import { ApiError, createNotFoundError } from '../core/errors';

/** The error for an ID that the app generated and that a different record already has. */
export function createTakenIdError(
  resourceName: string,
  id: string,
  isSameDealer: boolean,
): ApiError {
  if (!isSameDealer) return createNotFoundError(resourceName, id);
  return new ApiError('duplicate', `${resourceName} ${id} already exists with other values`);
}
