export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Calls `listener` when the minute changes and when the app returns to the foreground. */
  subscribe(listener: () => void): () => void;
}
