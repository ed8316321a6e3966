import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { TakeDigest } from '@/reflection/types';

import { CorruptDataError, StaleWriteError } from './errors';
import { getTakeFilePath, getTakeRowPath, HISTORY_DIRECTORY, TAKE_FILE_TYPES } from './paths';
import {
  type Prompt,
  takeDigestSchema,
  type TakeResult,
  takeResultSchema,
  type TakeRow,
  takeRowSchema,
} from './schemas';
import { hasPendingWork, TakeIndex, type TakeReference } from './takeIndex';
import type { UserStorage } from './userStorage';

export interface StoredTake extends TakeReference {
  /** Null when the row is corrupt. */
  row: TakeRow | null;
  /** Null when the text of a custom prompt, or the row, cannot be read. */
  prompt: Prompt | null;
}

export type NewTakeRow = Omit<TakeRow, 'ordinal' | 'keyId'>;
export type TakeChanges = Partial<Omit<TakeRow, 'id' | 'ordinal' | 'prompt'>>;

const PAGE_SIZE = 50;

/**
 * One row and up to four encrypted files per take. The row is the commit point: a take is marked
 * active before its first write or its deletion, and `open` finishes whatever a kill interrupted.
 */
export class TakeRepository {
  private readonly mutex = new Mutex();
  private readonly index: TakeIndex;
  private readonly loadedTakes = new Map<string, StoredTake>();
  private readonly listeners = new Set<() => void>();
  /** Every take with a higher ordinal is loaded. */
  private nextPageOrdinal = 0;

  private constructor(private readonly storage: UserStorage) {
    this.index = new TakeIndex(storage);
  }

  static async open(storage: UserStorage): Promise<TakeRepository> {
    const repository = new TakeRepository(storage);
    await repository.recoverActiveTakes();
    return repository;
  }

  get hasMore(): boolean {
    return this.nextPageOrdinal > 0;
  }

  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  /** The loaded pages, newest first. A changed take is a new object. */
  getPagedTakes(): StoredTake[] {
    return [...this.loadedTakes.values()]
      .filter((take) => take.ordinal > this.nextPageOrdinal)
      .sort((first, second) => second.ordinal - first.ordinal);
  }

  /** The rows of the loaded pages and of all active takes, oldest first. */
  getLoadedRows(): TakeRow[] {
    return [...this.loadedTakes.values()]
      .flatMap((take) => take.row ?? [])
      .sort((first, second) => first.ordinal - second.ordinal);
  }

  getTake(takeId: string): StoredTake | null {
    return this.loadedTakes.get(takeId) ?? null;
  }

  getRow(takeId: string): TakeRow | null {
    return this.getTake(takeId)?.row ?? null;
  }

  /** Loads at least `takeCount` further takes, or all that remain. */
  loadPages(takeCount = PAGE_SIZE): Promise<void> {
    return this.mutex.runExclusive(async () => {
      let loadedCount = 0;
      while (this.hasMore && loadedCount < takeCount) {
        const length = Math.min(PAGE_SIZE, this.nextPageOrdinal);
        const ordinals = Array.from({ length }, (_value, index) => this.nextPageOrdinal - index);
        const references = await this.index.findTakes(ordinals);
        await this.loadTakes(references.filter(({ id }) => !this.loadedTakes.has(id)));
        loadedCount += references.length;
        this.nextPageOrdinal -= length;
      }
      this.notifyListeners();
    });
  }

  /** Stores nothing when it rejects. */
  createTake(fields: NewTakeRow, audio: Uint8Array): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { id, prompt } = fields;
      const row: TakeRow = {
        ...fields,
        ordinal: this.index.lastOrdinal + 1,
        keyId: this.storage.keyId,
        prompt: prompt.isCustom ? { ...prompt, text: '' } : prompt,
      };
      await this.index.markActive(row);
      try {
        await this.storage.writeFile(getTakeFilePath(id, 'audio'), audio);
        if (prompt.isCustom) {
          await this.storage.writeJsonFile(getTakeFilePath(id, 'prompt'), prompt.text);
        }
        await this.storage.writeRow(getTakeRowPath(id), row);
        await this.index.addTake(row);
      } catch (error) {
        await this.eraseTake(row);
        throw error;
      }
      this.setLoadedTake({ id, ordinal: row.ordinal, row, prompt });
    });
  }

  /**
   * `changes` may be a function of the current row, for an atomic read and write.
   * Rejects with `StaleWriteError` when the take has been deleted.
   */
  updateTake(
    takeId: string,
    changes: TakeChanges | ((row: TakeRow) => TakeChanges),
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const take = this.getWritableTake(takeId);
      const row = { ...take.row, ...(typeof changes === 'function' ? changes(take.row) : changes) };
      if (hasPendingWork(row)) await this.index.markActive(row);
      await this.storage.writeRow(getTakeRowPath(takeId), row);
      this.setLoadedTake({ ...take, row });
      if (!hasPendingWork(row)) await this.index.markInactive(row);
    });
  }

  /** For a state that must be shown although it cannot be written, such as a full disk. */
  updateTakeInMemory(takeId: string, changes: TakeChanges): void {
    const take = this.getTake(takeId);
    if (take?.row) this.setLoadedTake({ ...take, row: { ...take.row, ...changes } });
  }

  /** `beforeDeletion` sees the final row: no update can follow it. */
  deleteTake(takeId: string, beforeDeletion: (take: StoredTake) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const take = this.getTake(takeId);
      if (!take) return;
      const prepareDeletion = async () => {
        await beforeDeletion(take);
        await this.index.markActive(take);
      };
      await prepareDeletion().catch(async () => {
        // On a full disk those writes succeed only after the audio is deleted.
        await this.storage.deleteFile(getTakeFilePath(takeId, 'audio'));
        await prepareDeletion();
      });
      await this.storage.deleteRow(getTakeRowPath(takeId));
      this.loadedTakes.delete(takeId);
      this.notifyListeners();
      await this.eraseTake(take);
    });
  }

  /** Deletes the whole history directory and resets the ordinal. */
  deleteAllTakes(beforeDeletion: (rows: TakeRow[]) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await beforeDeletion(this.getLoadedRows());
      this.loadedTakes.clear();
      this.nextPageOrdinal = 0;
      this.notifyListeners();
      await this.storage.deleteDirectory(HISTORY_DIRECTORY);
      await this.index.load();
    });
  }

  /** True for a take encrypted with an earlier key, as after a restore to another phone. */
  isKeyMissing({ row }: StoredTake): boolean {
    return row !== null && row.keyId !== this.storage.keyId;
  }

  /** Rejects with `CorruptDataError` when the audio is missing or corrupt. */
  readAudio(takeId: string): Promise<Uint8Array> {
    return this.storage.readFile(getTakeFilePath(takeId, 'audio'));
  }

  /** Rejects with `CorruptDataError` when the result is missing or corrupt. */
  async readResult(takeId: string): Promise<TakeResult> {
    const path = getTakeFilePath(takeId, 'result');
    const result = await this.storage.readJsonFile(path, takeResultSchema);
    if (!result) throw new CorruptDataError(path);
    return result;
  }

  readDigest(takeId: string): Promise<TakeDigest | null> {
    return this.storage.readJsonFile(getTakeFilePath(takeId, 'digest'), takeDigestSchema);
  }

  /** `digest` is null for a take that later reflections must not be compared with. */
  writeResult(takeId: string, result: TakeResult, digest: TakeDigest | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.getWritableTake(takeId);
      await this.storage.writeJsonFile(getTakeFilePath(takeId, 'result'), result);
      if (digest) await this.storage.writeJsonFile(getTakeFilePath(takeId, 'digest'), digest);
    });
  }

  private async recoverActiveTakes(): Promise<void> {
    await this.index.load();
    const { activeTakes } = this.index;
    const rows = await this.readRows(activeTakes);
    for (const [rowIndex, reference] of activeTakes.entries()) {
      const row = rows[rowIndex];
      if (row === null) {
        await this.eraseTake(reference);
        continue;
      }
      if (reference.ordinal > this.index.lastOrdinal) await this.index.addTake(reference);
      if (row && hasPendingWork(row)) await this.loadTakes([reference]);
      else await this.index.markInactive(reference);
    }
    this.nextPageOrdinal = this.index.lastOrdinal;
  }

  private readRows(references: TakeReference[]): Promise<(TakeRow | null | undefined)[]> {
    const paths = references.map(({ id }) => getTakeRowPath(id));
    return this.storage.readRows(paths, takeRowSchema);
  }

  private async loadTakes(references: TakeReference[]): Promise<void> {
    const rows = await this.readRows(references);
    await Promise.all(
      references.map(async ({ id, ordinal }, rowIndex) => {
        const row = rows[rowIndex] ?? null;
        this.loadedTakes.set(id, { id, ordinal, row, prompt: row && (await this.readPrompt(row)) });
      }),
    );
  }

  private async readPrompt({ id, prompt }: TakeRow): Promise<Prompt | null> {
    if (!prompt.isCustom) return prompt;
    const text = await this.storage.readJsonFile(getTakeFilePath(id, 'prompt'), z.string());
    return text === null ? null : { ...prompt, text };
  }

  private async eraseTake(reference: TakeReference): Promise<void> {
    await this.storage.deleteRow(getTakeRowPath(reference.id));
    for (const fileType of TAKE_FILE_TYPES) {
      await this.storage.deleteFile(getTakeFilePath(reference.id, fileType));
    }
    await this.index.removeTake(reference);
    await this.index.markInactive(reference);
  }

  private getWritableTake(takeId: string): StoredTake & { row: TakeRow } {
    const take = this.getTake(takeId);
    if (!take?.row) throw new StaleWriteError(`takeId=${takeId} has no row`);
    return { ...take, row: take.row };
  }

  private setLoadedTake(take: StoredTake): void {
    this.loadedTakes.set(take.id, take);
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
