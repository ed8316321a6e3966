export interface ShareSheet {
  /** Opens the system share sheet for a temporary file, which may be deleted afterwards. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Deletes the plaintext copy that Android keeps briefly for the receiving app, if one exists. */
  deleteSharedCopy(): Promise<void>;
}
