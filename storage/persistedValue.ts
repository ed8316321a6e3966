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
    private readonly path: string,
    value: Value,
  ) {
    this.store = createStore(() => value);
  }

  /** An absent or corrupt row gives `defaultValue`. */
  static async load<Value>(
    storage: UserStorage,
    path: string,
    schema: z.ZodType<Value>,
    defaultValue: Value,
  ): Promise<PersistedValue<Value>> {
    return new PersistedValue(storage, path, (await storage.readRow(path, schema)) ?? defaultValue);
  }

  get value(): Value {
    return this.store.getState();
  }

  /** Writes nothing when `getNextValue` returns its argument. */
  update(getNextValue: (value: Value) => Value): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const nextValue = getNextValue(this.value);
      if (nextValue === this.value) return;
      await this.storage.writeRow(this.path, nextValue);
      this.store.setState(nextValue, true);
    });
  }
}
