import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';

import { migrateStorage } from '../migrations';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

const getVersion = () => services.keyValueStore.items.get('formatVersion');
const setVersion = (version: string) => services.keyValueStore.items.set('formatVersion', version);
const createMigration = () => jest.fn(async () => {});

test('a fresh install gets the current version without migrating', async () => {
  const migration = createMigration();

  await migrateStorage(services, [migration]);

  expect(getVersion()).toBe('2');
  expect(migration).not.toHaveBeenCalled();
});

test('only the migrations after the stored version run', async () => {
  const migrations = [createMigration(), createMigration(), createMigration()];
  setVersion('2');

  await migrateStorage(services, migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1, 1]);
  expect(getVersion()).toBe('4');
});

test('a failed migration leaves the version of the last one that finished', async () => {
  setVersion('1');
  const migrations = [createMigration(), createMigration().mockRejectedValue(new Error('killed'))];

  await expect(migrateStorage(services, migrations)).rejects.toThrow('killed');
  expect(getVersion()).toBe('2');
});

test.each(['7', 'garbage'])('formatVersion=%s is refused and kept', async (version) => {
  setVersion(version);

  await expect(migrateStorage(services, [])).rejects.toThrow(`formatVersion=${version}`);
  expect(getVersion()).toBe(version);
});
