/** The part of AsyncStorage that the app uses. A write rejects when the storage is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** A killed app finds all of `entries` or none. A rejected call may have written some. */
  multiSet(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface TokenStore {
  /** Rejects while the keychain is locked, which does not mean that the session has ended. */
  readRefreshToken(): Promise<string | null>;
  writeRefreshToken(refreshToken: string): Promise<void>;
  deleteRefreshToken(): Promise<void>;
  /** Refresh tokens of sessions that were signed out offline and that the server has yet to end. */
  readPendingSignOuts(): Promise<string[]>;
  writePendingSignOuts(refreshTokens: string[]): Promise<void>;
}
