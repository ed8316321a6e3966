import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserStorage } from './userStorage';

/** A row that is kept in memory. Updates are serialised and become visible once written. */
export class PersistedValue<Value> {
  readonly store: StoreApi<Value>;
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: UserStorage,
    private readonly paths: string[],
    value: Value,
  ) {
    this.store = createStore(() => value);
  }

  /** `paths` are the row and its backups. Loads the first valid one, otherwise `defaultValue`. */
  static async load<Value>(
    storage: UserStorage,
    paths: string[],
    schema: z.ZodType<Value>,
    defaultValue: Value,
  ): Promise<PersistedValue<Value>> {
    const copies = await storage.readRows(paths, schema);
    const storedValue = copies.find((copy) => copy !== null && copy !== undefined);
    return new PersistedValue(storage, paths, storedValue ?? defaultValue);
  }

  get value(): Value {
    return this.store.getState();
  }

  /** Writes nothing when `getNextValue` returns its argument. */
  update(getNextValue: (value: Value) => Value): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const nextValue = getNextValue(this.value);
      if (nextValue === this.value) return;
      const [path, ...backupPaths] = this.paths;
      await this.storage.writeRow(path, nextValue);
      this.store.setState(nextValue, true);
      // The update is committed. A backup that cannot be written catches up with the next one.
      await Promise.allSettled(
        backupPaths.map((backup) => this.storage.writeRow(backup, nextValue)),
      );
    });
  }
}
