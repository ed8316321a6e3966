export interface ShareSheet {
  /** Opens the system share sheet for a temporary file, which may be deleted afterwards. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
