import { Mutex } from 'async-mutex';
import type { z } from 'zod';

import { CorruptDataError, StaleWriteError } from './errors';
import { parseJson } from './json';
import type { StorageServices } from './migrations';
import { type EncryptionKey, encryptionKeySchema } from './schemas';

const getUserDirectory = (userId: string): string => `users/${userId}`;

const getEncryptionKeyName = (userId: string): string => `encryptionKey.${userId}`;

/** A failed read rejects, so an existing key is never replaced. */
async function loadEncryptionKey(
  { secureStore, cipher }: StorageServices,
  userId: string,
): Promise<EncryptionKey> {
  const keyName = getEncryptionKeyName(userId);
  const storedValue = await secureStore.getItem(keyName);
  if (storedValue !== null) {
    const storedKey = parseJson(storedValue, encryptionKeySchema);
    if (!storedKey) throw new CorruptDataError('encryptionKey');
    return storedKey;
  }
  const key = { id: cipher.generateUuid(), secret: await cipher.generateKey() };
  await secureStore.setItem(keyName, JSON.stringify(key));
  return key;
}

async function listKeys(services: StorageServices, directory: string): Promise<string[]> {
  const keys = await services.keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(`${directory}/`));
}

async function deleteDirectory(services: StorageServices, directory: string): Promise<void> {
  await services.files.deleteDirectory(directory);
  await services.keyValueStore.multiRemove(await listKeys(services, directory));
}

/** Deletes the key, files and rows of `userId`. Close that user's storage first. */
export async function deleteUserStorage(services: StorageServices, userId: string): Promise<void> {
  await services.secureStore.removeItem(getEncryptionKeyName(userId));
  await deleteDirectory(services, getUserDirectory(userId));
}

/** One user's plain key-value rows and encrypted files, both addressed by relative path. */
export class UserStorage {
  private readonly writeMutex = new Mutex();
  private isClosed = false;

  private constructor(
    private readonly services: StorageServices,
    private readonly directory: string,
    private readonly key: EncryptionKey,
  ) {}

  static async open(services: StorageServices, userId: string): Promise<UserStorage> {
    const key = await loadEncryptionKey(services, userId);
    return new UserStorage(services, getUserDirectory(userId), key);
  }

  get keyId(): string {
    return this.key.id;
  }

  /** Waits for the write in progress; later writes reject with `StaleWriteError`. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.writeMutex.waitForUnlock();
  }

  /** Resolves to null for an absent row, and to undefined for a corrupt one. */
  async readRow<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null | undefined> {
    const [value] = await this.readRows([path], schema);
    return value;
  }

  async readRows<Value>(
    paths: string[],
    schema: z.ZodType<Value>,
  ): Promise<(Value | null | undefined)[]> {
    if (paths.length === 0) return [];
    const keys = paths.map((path) => this.resolvePath(path));
    const textByKey = new Map(await this.services.keyValueStore.multiGet(keys));
    return keys.map((key) => {
      const text = textByKey.get(key) ?? null;
      return text === null ? null : parseJson(text, schema);
    });
  }

  /** Reads every key of the store, so use it for recovery only. */
  async listRowNames(directory: string): Promise<string[]> {
    const resolvedDirectory = this.resolvePath(directory);
    const keys = await listKeys(this.services, resolvedDirectory);
    return keys.map((key) => key.slice(resolvedDirectory.length + 1));
  }

  writeRow(path: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    return this.runWrite(() => this.services.keyValueStore.setItem(this.resolvePath(path), text));
  }

  deleteRow(path: string): Promise<void> {
    return this.runWrite(() => this.services.keyValueStore.removeItem(this.resolvePath(path)));
  }

  /** Rejects with `CorruptDataError` when the file is missing or does not decrypt. */
  async readFile(path: string): Promise<Uint8Array> {
    const sealed = await this.services.files.readFile(this.resolvePath(path));
    if (!sealed) throw new CorruptDataError(path);
    try {
      return await this.services.cipher.decrypt(sealed, this.key.secret);
    } catch {
      throw new CorruptDataError(path);
    }
  }

  /** Resolves to null when the file is missing or corrupt. */
  async readJsonFile<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      return parseJson(new TextDecoder().decode(await this.readFile(path)), schema) ?? null;
    } catch (error) {
      if (error instanceof CorruptDataError) return null;
      throw error;
    }
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    const sealed = await this.services.cipher.encrypt(bytes, this.key.secret);
    await this.runWrite(() => this.services.files.writeFile(this.resolvePath(path), sealed));
  }

  writeJsonFile(path: string, value: unknown): Promise<void> {
    return this.writeFile(path, new TextEncoder().encode(JSON.stringify(value)));
  }

  deleteFile(path: string): Promise<void> {
    return this.runWrite(() => this.services.files.deleteFile(this.resolvePath(path)));
  }

  /** Deletes the files under `directory` and keeps its rows. */
  deleteFiles(directory: string): Promise<void> {
    return this.runWrite(() => this.services.files.deleteDirectory(this.resolvePath(directory)));
  }

  /** Deletes the files and the rows under `directory`. */
  deleteDirectory(directory: string): Promise<void> {
    return this.runWrite(() => deleteDirectory(this.services, this.resolvePath(directory)));
  }

  private resolvePath(path: string): string {
    return `${this.directory}/${path}`;
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.writeMutex.runExclusive(() => {
      if (this.isClosed) throw new StaleWriteError('The user storage is closed');
      return write();
    });
  }
}
