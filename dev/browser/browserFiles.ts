import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { DiskFullError, type FileStore } from '@/platform/files/FileStore';

import type { DevSettingsStore } from '../settings';

/** Keeps persistent files in IndexedDB and temporary files behind object URLs. */
export function createBrowserFiles(settings: DevSettingsStore): FileStore {
  const store = createStore('saywell-files', 'files');
  const temporaryUris = new Set<string>();

  function assertFreeSpace(): void {
    if (settings.getState().isDiskFull) throw new DiskFullError('isDiskFull=true');
  }

  async function getPathsUnder(directoryPath: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function deleteTemporaryFile(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
    temporaryUris.delete(uri);
  }

  return {
    readFile: async (path) => (await get<Uint8Array>(path, store)) ?? null,
    async writeFile(path, bytes) {
      assertFreeSpace();
      await set(path, bytes, store);
    },
    deleteFile: (path) => del(path, store),
    deleteDirectory: async (directoryPath) => delMany(await getPathsUnder(directoryPath), store),

    async writeTemporaryFile(_fileName, bytes) {
      assertFreeSpace();
      const uri = URL.createObjectURL(new Blob([bytes.slice()]));
      temporaryUris.add(uri);
      return uri;
    },
    readTemporaryFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    deleteTemporaryFile,
    async clearTemporaryFiles() {
      await Promise.all([...temporaryUris].map(deleteTemporaryFile));
    },
  };
}
