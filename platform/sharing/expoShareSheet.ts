import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ShareSheet } from './ShareSheet';

/** Keeps one copy beside the temporary file, until the next share or `clearTemporaryFiles`. */
async function createRetainedCopy(uri: string): Promise<string> {
  const file = new File(uri);
  const directory = new Directory(file.parentDirectory, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const copy = new File(directory, file.name);
  await file.copy(copy);
  return copy.uri;
}

export const expoShareSheet: ShareSheet = {
  async shareFile(uri, mimeType) {
    // On Android, `shareAsync` can resolve before the receiving app has read the file.
    const sharedUri = Platform.OS === 'android' ? await createRetainedCopy(uri) : uri;
    await shareAsync(sharedUri, { mimeType });
  },
};
