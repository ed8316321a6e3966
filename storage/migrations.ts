import type { Services } from '@/platform/Services';

const FORMAT_VERSION_KEY = 'formatVersion';

export type StorageServices = Pick<Services, 'keyValueStore' | 'secureStore' | 'files' | 'cipher'>;

/** Converts the data of every user. It must be repeatable, because a kill can interrupt it. */
export type Migration = (services: StorageServices) => Promise<void>;

/** `MIGRATIONS[i]` converts format version `i + 1` to `i + 2`. */
const MIGRATIONS: Migration[] = [];

/** True until the first `migrateStorage` after an installation. */
export async function isFreshInstall({ keyValueStore }: StorageServices): Promise<boolean> {
  return (await keyValueStore.getItem(FORMAT_VERSION_KEY)) === null;
}

/** Brings stored data to the current format. Rejects, changing nothing, for a newer format. */
export async function migrateStorage(
  services: StorageServices,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const { keyValueStore } = services;
  const currentVersion = migrations.length + 1;
  const storedValue = await keyValueStore.getItem(FORMAT_VERSION_KEY);
  if (storedValue === null) {
    await keyValueStore.setItem(FORMAT_VERSION_KEY, String(currentVersion));
    return;
  }

  const storedVersion = Number(storedValue);
  if (!Number.isInteger(storedVersion) || storedVersion < 1 || storedVersion > currentVersion) {
    throw new Error(`formatVersion=${storedValue} is outside 1..${currentVersion}`);
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](services);
    await keyValueStore.setItem(FORMAT_VERSION_KEY, String(version + 1));
  }
}
