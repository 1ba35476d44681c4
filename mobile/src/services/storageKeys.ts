/** Sign-out deletes the `cache` scope and keeps the others. */
export type StorageScope = 'cache' | 'outbox' | 'draft' | 'preference';

export const SESSION_USER_KEY = 'session:user';

/** With an empty `name`, returns the prefix of all the user's keys in `scope`. */
export function getUserStorageKey(userId: string, scope: StorageScope, name = ''): string {
  return `user:${userId}:${scope}:${name}`;
}

export function isCacheKey(key: string): boolean {
  return /^user:[^:]+:cache:/.test(key);
}
