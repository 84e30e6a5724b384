export interface Connectivity {
  /** Reports whether the API is reachable, now and on each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
