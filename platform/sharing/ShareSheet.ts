export interface ShareSheet {
  /** Opens the system share sheet for a temporary file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
