import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { HISTORY_DIRECTORY, PATHS } from '@/storage/paths';
import type { TakeRepository } from '@/storage/takeRepository';
import type { AccountContext } from '@/sync/accountContext';
import type { Outbox } from '@/sync/outbox';

import type { AccountHistory } from './account';
import { getFinalDebitEntries } from './takes/debits';

/** `clearCaches` drops what other parts of the account hold in memory. */
export async function loadHistory(
  { services, storage }: AccountContext,
  repository: TakeRepository,
  outbox: Outbox,
  clearCaches: () => void,
): Promise<AccountHistory> {
  const computeState = () => ({
    isDeletionPending: outbox.hasEntry('deleteHistory', 'deleteTake', 'cancelShare'),
  });
  const store = createStore(computeState);
  outbox.store.subscribe(() => store.setState(computeState()));

  /** The stored key makes the next launch repeat an interrupted deletion. */
  async function deleteHistory(idempotencyKey: string): Promise<void> {
    await repository.deleteAllTakes(async (rows) => {
      const writeKey = () => storage.writeRow(PATHS.historyDeletion, idempotencyKey);
      const isKeyWritten = await writeKey().then(
        () => true,
        () => false,
      );
      await storage.deleteFiles(HISTORY_DIRECTORY);
      // On a full disk the write succeeds only after the files are deleted.
      if (!isKeyWritten) await writeKey();
      await outbox.enqueue(...rows.flatMap(getFinalDebitEntries), {
        type: 'deleteHistory',
        idempotencyKey,
      });
      await services.files.clearTemporaryFiles();
    });
    clearCaches();
  }

  async function deleteAll(): Promise<void> {
    try {
      await deleteHistory(services.cipher.generateUuid());
    } catch (error) {
      // The user sees this failure. Repeating it at launch would delete takes recorded since.
      await storage.deleteRow(PATHS.historyDeletion);
      throw error;
    }
  }

  // A corrupt row, which reads as undefined, also marks an interrupted deletion.
  const interruptedKey = await storage.readRow(PATHS.historyDeletion, z.string());
  if (interruptedKey !== null)
    await deleteHistory(interruptedKey ?? services.cipher.generateUuid());

  return { store, deleteAll };
}
