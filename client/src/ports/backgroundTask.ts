/** Schedules the periodic task that the entry point defines. Both calls are idempotent. */
export interface BackgroundTask {
  register(): Promise<void>;
  unregister(): Promise<void>;
}
