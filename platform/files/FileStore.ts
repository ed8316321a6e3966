export class DiskFullError extends Error {}

/**
 * Persistent files are addressed by relative path, such as "users/<id>/takes/<id>.audio".
 * Temporary files hold plaintext for other adapters and are addressed by URI.
 * Writes reject with `DiskFullError` when no space is left; deleting a missing file succeeds.
 */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Replaces the file atomically and creates its directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;

  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes all temporary files, including the recorder's. */
  clearTemporaryFiles(): Promise<void>;
}
