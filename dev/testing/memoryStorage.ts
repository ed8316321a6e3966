import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Cipher } from '@/platform/cipher/Cipher';
import { DiskFullError, type FileStore } from '@/platform/files/FileStore';
import type { KeyValueStore } from '@/platform/storage/KeyValueStore';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export interface MemoryKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
}

export interface MemoryFileStore extends FileStore {
  persistentFiles: Map<string, Uint8Array>;
  /** By URI. */
  temporaryFiles: Map<string, Uint8Array>;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

export function createMemoryFileStore(isDiskFull: () => boolean): MemoryFileStore {
  const persistentFiles = new Map<string, Uint8Array>();
  const temporaryFiles = new Map<string, Uint8Array>();
  const listPaths = (directoryPath: string) =>
    [...persistentFiles.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  function storeFile(files: Map<string, Uint8Array>, path: string, bytes: Uint8Array): string {
    if (isDiskFull()) throw new DiskFullError(`No space for path=${path}`);
    files.set(path, bytes);
    return path;
  }

  return {
    persistentFiles,
    temporaryFiles,
    readFile: async (path) => persistentFiles.get(path) ?? null,
    writeFile: async (path, bytes) => void storeFile(persistentFiles, path, bytes),
    deleteFile: async (path) => void persistentFiles.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => persistentFiles.delete(path)),
    writeTemporaryFile: async (name, bytes) =>
      storeFile(temporaryFiles, `file:///temporary/${name}`, bytes),
    async readTemporaryFile(uri) {
      const bytes = temporaryFiles.get(uri);
      if (!bytes) throw new Error(`uri=${uri} does not exist`);
      return bytes;
    },
    deleteTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
    clearTemporaryFiles: async () => temporaryFiles.clear(),
  };
}

/** Real AES-256-GCM, with the byte layout of the phone's adapter. */
export const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  generateUuid: () => randomUUID(),

  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    const ciphertext = [cipher.update(plaintext), cipher.final()];
    return new Uint8Array(Buffer.concat([nonce, ...ciphertext, cipher.getAuthTag()]));
  },

  async decrypt(sealed, key) {
    const nonce = sealed.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    decipher.setAuthTag(sealed.subarray(-TAG_LENGTH));
    const ciphertext = sealed.subarray(NONCE_LENGTH, -TAG_LENGTH);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
