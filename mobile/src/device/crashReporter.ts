/** No method throws, whatever the state of the reporting service. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: unknown): void;
}
