export interface ErrorReporter {
  /** Never throws, and sends no audio, transcript or other user content. */
  reportError(error: unknown): void;
}
