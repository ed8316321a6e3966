import type { Services } from '@/platform/Services';

type FileServices = Pick<Services, 'files' | 'cipher'>;

export interface TemporaryFile {
  uri: string;
  /** Deletes the file. */
  release(): Promise<void>;
}

/** Writes plaintext for another adapter. The default name is unique and playable on iOS. */
export async function createTemporaryFile(
  { files, cipher }: FileServices,
  bytes: Uint8Array,
  fileName = `${cipher.generateUuid()}.m4a`,
): Promise<TemporaryFile> {
  const uri = await files.writeTemporaryFile(fileName, bytes);
  return { uri, release: () => files.deleteTemporaryFile(uri) };
}

/** Deletes the file as soon as `consumeFile` settles. */
export async function withTemporaryFile<Result>(
  services: FileServices,
  bytes: Uint8Array,
  consumeFile: (uri: string) => Promise<Result>,
  fileName?: string,
): Promise<Result> {
  const file = await createTemporaryFile(services, bytes, fileName);
  try {
    return await consumeFile(file.uri);
  } finally {
    await file.release();
  }
}
