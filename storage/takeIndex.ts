import { z } from 'zod';

import { getOrdinalPath, getTakeRowPath, PATHS, TAKE_ROWS_DIRECTORY } from './paths';
import { takeIndexSchema, type TakeRow, takeRowSchema } from './schemas';
import type { UserStorage } from './userStorage';

export interface TakeReference {
  id: string;
  ordinal: number;
}

type IndexState = z.infer<typeof takeIndexSchema>;

const EMPTY_INDEX: IndexState = { lastOrdinal: 0, activeTakes: [] };

/** True while a take needs analysis, a debit or an upload. */
export function hasPendingWork(row: TakeRow): boolean {
  return (
    row.status === 'recorded' ||
    row.status === 'analysing' ||
    row.uploadState === 'queued' ||
    row.unqueuedDebits.length > 0 ||
    (row.status === 'failed' && row.isCloudRequested)
  );
}

/**
 * Finds takes by ordinal, and lists the active ones, without reading every key.
 * It is derived from the take rows and rebuilt from them when corrupt. Callers serialise access.
 */
export class TakeIndex {
  private state = EMPTY_INDEX;

  constructor(private readonly storage: UserStorage) {}

  get lastOrdinal(): number {
    return this.state.lastOrdinal;
  }

  get activeTakes(): TakeReference[] {
    return this.state.activeTakes;
  }

  async load(): Promise<void> {
    const state = await this.storage.readRow(PATHS.takeIndex, takeIndexSchema);
    if (state === undefined) await this.rebuild();
    else this.state = state ?? EMPTY_INDEX;
  }

  /** Returns the takes that have one of `ordinals`, in that order. */
  async findTakes(ordinals: number[]): Promise<TakeReference[]> {
    const readIds = () => this.storage.readRows(ordinals.map(getOrdinalPath), z.string());
    let ids = await readIds();
    if (ids.includes(undefined)) {
      await this.rebuild();
      ids = await readIds();
    }
    return ids.flatMap((id, index) => (id ? [{ id, ordinal: ordinals[index] }] : []));
  }

  async addTake({ id, ordinal }: TakeReference): Promise<void> {
    await this.storage.writeRow(getOrdinalPath(ordinal), id);
    if (ordinal > this.lastOrdinal) await this.writeState({ ...this.state, lastOrdinal: ordinal });
  }

  /** A failed save leaves its ordinal to the next take, so the entry may belong to another. */
  async removeTake({ id, ordinal }: TakeReference): Promise<void> {
    const path = getOrdinalPath(ordinal);
    if ((await this.storage.readRow(path, z.string())) === id) await this.storage.deleteRow(path);
  }

  async markActive({ id, ordinal }: TakeReference): Promise<void> {
    if (this.activeTakes.some((take) => take.id === id)) return;
    await this.writeState({ ...this.state, activeTakes: [...this.activeTakes, { id, ordinal }] });
  }

  /** Never rejects: an entry that a full disk leaves behind only costs a read at launch. */
  async markInactive({ id }: TakeReference): Promise<void> {
    const activeTakes = this.activeTakes.filter((take) => take.id !== id);
    if (activeTakes.length === this.activeTakes.length) return;
    await this.writeState({ ...this.state, activeTakes }).catch(() => undefined);
  }

  private async writeState(state: IndexState): Promise<void> {
    await this.storage.writeRow(PATHS.takeIndex, state);
    this.state = state;
  }

  private async rebuild(): Promise<void> {
    const ids = await this.storage.listRowNames(TAKE_ROWS_DIRECTORY);
    const storedRows = await this.storage.readRows(ids.map(getTakeRowPath), takeRowSchema);
    const rows = storedRows.filter((row) => row !== null && row !== undefined);
    for (const row of rows) await this.storage.writeRow(getOrdinalPath(row.ordinal), row.id);
    await this.writeState({
      lastOrdinal: rows.reduce((last, row) => Math.max(last, row.ordinal), this.lastOrdinal),
      activeTakes: rows.filter(hasPendingWork).map(({ id, ordinal }) => ({ id, ordinal })),
    });
  }
}
