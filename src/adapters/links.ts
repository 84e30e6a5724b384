export interface Links {
  /** Reports the URL that launched the app, then each later one. Returns the unsubscriber. */
  subscribe(listener: (url: string) => void): () => void;
}
