export interface Clock {
  getNow(): Date;
  /** Calls `onJump` when the time may have changed without timers firing. Returns the unsubscribe function. */
  subscribe(onJump: () => void): () => void;
}
