import { unwrapQueryError } from './databaseErrors';
import { ApiError, ConfigError } from './errors';

/** Prints the failure and exits. An error that the operator can correct is printed without a stack. */
export function exitWithError(error: unknown): never {
  const isExpected = error instanceof ConfigError || error instanceof ApiError;

  console.error(isExpected ? error.message : unwrapQueryError(error));
  process.exit(1);
}
