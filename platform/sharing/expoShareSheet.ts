import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteIfPresent, TEMPORARY_DIRECTORY_NAME } from '../files/expoFileStore';
import type { ShareSheet } from './ShareSheet';

/** How long the receiving app has to read an export after the share sheet closes. */
export const COPY_RETENTION_MS = 5 * 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

// Inside the temporary directory, so that `clearTemporaryFiles` also deletes the copy.
const getCopyDirectory = (): Directory =>
  new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, 'shared');

async function deleteSharedCopy(): Promise<void> {
  clearTimeout(deletionTimer);
  deleteIfPresent(getCopyDirectory());
}

/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
async function shareCopy(uri: string, mimeType: string): Promise<void> {
  await deleteSharedCopy();
  const file = new File(uri);
  const copy = new File(getCopyDirectory(), file.name);
  copy.parentDirectory.create();
  try {
    await file.copy(copy);
    await shareAsync(copy.uri, { mimeType });
  } finally {
    deletionTimer = setTimeout(deleteSharedCopy, COPY_RETENTION_MS);
  }
}

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) =>
    Platform.OS === 'android' ? shareCopy(uri, mimeType) : shareAsync(uri, { mimeType }),
  deleteSharedCopy,
};
