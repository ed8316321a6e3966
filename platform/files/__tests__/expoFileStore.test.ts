import { Directory, File, Paths } from 'expo-file-system';

import { expoFileStore as files } from '../expoFileStore';
import { DiskFullError } from '../FileStore';

const DIRECTORY = 'users/1/takes';
const PATH = `${DIRECTORY}/a.audio`;
const OLD_BYTES = new Uint8Array([1, 2, 3]);
const NEW_BYTES = new Uint8Array([4, 5, 6, 7]);

function failNextWrite(message: string): void {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error(message);
  });
}

/** Fails the final move after it has deleted its destination, as a killed process would. */
async function crashDuringReplacement(): Promise<void> {
  const { moveSync } = File.prototype;
  jest
    .spyOn(File.prototype, 'moveSync')
    .mockImplementationOnce(moveSync)
    .mockImplementationOnce((destination) => {
      destination.delete();
      throw new Error('killed');
    });
  await files.writeFile(PATH, NEW_BYTES).catch(() => {});
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory('users');
  await files.writeFile(PATH, OLD_BYTES);
});

test('replaces a file', async () => {
  await files.writeFile(PATH, NEW_BYTES);

  expect(await files.readFile(PATH)).toEqual(NEW_BYTES);
});

test('reads a missing file as null', async () => {
  expect(await files.readFile('missing')).toBeNull();
});

test('deletes missing files without an error', async () => {
  await expect(files.deleteFile('missing')).resolves.toBeUndefined();
  await expect(files.deleteTemporaryFile('file:///missing')).resolves.toBeUndefined();
});

test('finds a file after an app update moves the document directory', async () => {
  const movedDirectory = new Directory(Paths.cache, 'new-container');
  new File(movedDirectory, PATH).create({ intermediates: true });
  new File(movedDirectory, PATH).write(NEW_BYTES);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await files.readFile(PATH)).toEqual(NEW_BYTES);
});

test('rejects with DiskFullError and keeps the old contents on ENOSPC', async () => {
  failNextWrite('write failed: ENOSPC (No space left on device)');

  await expect(files.writeFile(PATH, NEW_BYTES)).rejects.toBeInstanceOf(DiskFullError);

  expect(await files.readFile(PATH)).toEqual(OLD_BYTES);
});

test('recognises a full disk from the free space when the message is localised', async () => {
  failNextWrite('पर्याप्त जगह नहीं है');
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

  await expect(files.writeTemporaryFile('a.m4a', NEW_BYTES)).rejects.toBeInstanceOf(DiskFullError);
});

test('passes other write errors through', async () => {
  failNextWrite('EACCES');

  await expect(files.writeFile(PATH, NEW_BYTES)).rejects.toThrow('EACCES');
});

test('rejects a short write', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, bytes) {
    write.call(this, bytes.slice(0, 1));
  });

  await expect(files.writeFile(PATH, NEW_BYTES)).rejects.toThrow('Wrote 1 of 4 bytes');
});

test('reads a file whose replacement was interrupted', async () => {
  await crashDuringReplacement();

  expect(await files.readFile(PATH)).toEqual(NEW_BYTES);
});

test('leaves nothing when deleting a file whose replacement was interrupted', async () => {
  await crashDuringReplacement();

  await files.deleteFile(PATH);

  expect(new Directory(Paths.document, DIRECTORY).list()).toEqual([]);
});

test('ignores a partly written replacement', async () => {
  new File(Paths.document, `${PATH}.partial`).write(NEW_BYTES);

  expect(await files.readFile(PATH)).toEqual(OLD_BYTES);
});

test('keeps the extension of a temporary file, which iOS needs for playback', async () => {
  expect(await files.writeTemporaryFile('take.m4a', NEW_BYTES)).toMatch(/^file:\/\/.*\/take\.m4a$/);
});

test.each(['saywell', 'ExpoAudio', 'Audio'])('clears the cache directory %s', async (name) => {
  const file = new File(Paths.cache, name, 'leftover.m4a');
  file.create({ intermediates: true });

  await files.clearTemporaryFiles();

  expect(file.exists).toBe(false);
});
