import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteIfPresent } from '../files/expoFileStore';
import type { ShareSheet } from './ShareSheet';

/** How long the receiving app has to read an export after the share sheet closes. */
export const COPY_RETENTION_MS = 5 * 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * On Android, `shareAsync` can resolve before the receiving app has read the file, so that app gets
 * a copy. The copy is beside the temporary file, where `clearTemporaryFiles` also deletes it.
 */
async function shareCopy(uri: string, mimeType: string): Promise<void> {
  const file = new File(uri);
  const directory = new Directory(file.parentDirectory, 'shared');
  clearTimeout(deletionTimer);
  deleteIfPresent(directory);
  directory.create();
  try {
    const copy = new File(directory, file.name);
    await file.copy(copy);
    await shareAsync(copy.uri, { mimeType });
  } finally {
    deletionTimer = setTimeout(() => deleteIfPresent(directory), COPY_RETENTION_MS);
  }
}

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) =>
    Platform.OS === 'android' ? shareCopy(uri, mimeType) : shareAsync(uri, { mimeType }),
};
