export interface Network {
  isOnline(): boolean;
  /** Calls `listener` when the connection state changes. */
  subscribe(listener: () => void): () => void;
}
