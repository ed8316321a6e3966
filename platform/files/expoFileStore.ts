import { Directory, File, Paths } from 'expo-file-system';

import { DiskFullError, type FileStore } from './FileStore';

export const TEMPORARY_DIRECTORY_NAME = 'saywell';
/** Where expo-audio records on iOS and on Android. */
const RECORDER_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];

/**
 * `move` deletes its destination before it renames, so a replacement takes two steps: the bytes go
 * to a partial file, which is renamed to a staged file once complete and then moved into place.
 * After a crash, a partial file is ignored and a staged file counts as written.
 */
const PARTIAL_SUFFIX = '.partial';
const STAGED_SUFFIX = '.staged';

/** iOS localises its error messages, so a failed write with less free space counts as disk full. */
const LOW_SPACE_BYTE_COUNT = 20_000_000;

// The document directory changes with app updates on iOS, so it is resolved on every call.
const getFile = (path: string): File => new File(Paths.document, path);

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function writeBytes(file: File, bytes: Uint8Array): void {
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(bytes);
    // Android does not check for a short write.
    if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
  } catch (cause) {
    deleteIfPresent(file);
    if (/ENOSPC/.test(String(cause)) || Paths.availableDiskSpace < LOW_SPACE_BYTE_COUNT) {
      throw new DiskFullError(`No space for byteCount=${bytes.length}`, { cause });
    }
    throw cause;
  }
}

export const expoFileStore: FileStore = {
  async readFile(path) {
    const file = [getFile(path + STAGED_SUFFIX), getFile(path)].find(({ exists }) => exists);
    return file ? file.bytes() : null;
  },

  // Synchronous throughout, so that two writes to one path cannot interleave.
  async writeFile(path, bytes) {
    const file = getFile(path + PARTIAL_SUFFIX);
    writeBytes(file, bytes);
    file.moveSync(getFile(path + STAGED_SUFFIX), { overwrite: true });
    getFile(path + STAGED_SUFFIX).moveSync(getFile(path), { overwrite: true });
  },

  async deleteFile(path) {
    [PARTIAL_SUFFIX, STAGED_SUFFIX, ''].forEach((suffix) =>
      deleteIfPresent(getFile(path + suffix)),
    );
  },

  async deleteDirectory(directoryPath) {
    deleteIfPresent(new Directory(Paths.document, directoryPath));
  },

  async writeTemporaryFile(fileName, bytes) {
    const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, fileName);
    writeBytes(file, bytes);
    return file.uri;
  },

  readTemporaryFile: async (uri) => new File(uri).bytes(),

  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),

  async clearTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY_NAME, ...RECORDER_DIRECTORY_NAMES]) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
};
