import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoFileStore as files } from '../../files/expoFileStore';
import { COPY_RETENTION_MS, expoShareSheet } from '../expoShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

/** Shares and then deletes a temporary file, and returns the file that the system was given. */
async function exportFile(fileName: string): Promise<File> {
  const uri = await files.writeTemporaryFile(fileName, new Uint8Array(1));
  await expoShareSheet.shareFile(uri, 'audio/mp4');
  await files.deleteTemporaryFile(uri);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('shares the file under its own name', async () => {
  expect((await exportFile('take.m4a')).name).toBe('take.m4a');
});

test('keeps the file readable for the receiving app on Android only', async () => {
  expect((await exportFile('take.m4a')).exists).toBe(Platform.OS === 'android');
});

test('deletes the copy after the retention period', async () => {
  const file = await exportFile('take.m4a');

  jest.advanceTimersByTime(COPY_RETENTION_MS);

  expect(file.exists).toBe(false);
});

test('gives a later export its own full retention period', async () => {
  await exportFile('first.m4a');
  jest.advanceTimersByTime(COPY_RETENTION_MS - 1);
  const laterFile = await exportFile('second.m4a');

  jest.advanceTimersByTime(1);

  expect(laterFile.exists).toBe(Platform.OS === 'android');
});

test('deletes the copy on request', async () => {
  const file = await exportFile('take.m4a');

  await expoShareSheet.deleteSharedCopy();

  expect(file.exists).toBe(false);
});

test('leaves no copy of an earlier export', async () => {
  const earlierFile = await exportFile('first.m4a');

  await exportFile('second.m4a');

  expect(earlierFile.exists).toBe(false);
});

test('leaves no copy after the temporary files are cleared', async () => {
  const file = await exportFile('take.m4a');

  await files.clearTemporaryFiles();

  expect(file.exists).toBe(false);
});
