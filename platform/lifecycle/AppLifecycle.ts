export interface AppLifecycle {
  /** Reports moves to and from the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
