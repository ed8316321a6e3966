import { UserFacingError } from '@/api/errors';
import { postReflectionReport } from '@/api/services/reflectionService';
import { CorruptDataError } from '@/storage/errors';
import { PATHS } from '@/storage/paths';
import type { OutboxEntry } from '@/storage/schemas';
import type { StoredTake } from '@/storage/takeRepository';
import { createTemporaryFile } from '@/storage/temporaryFile';
import { QUEUED_UPLOAD } from '@/sync/uploadQueue';

import type { AccountSharing, AccountTakes } from '../account';
import type { TakeDetail } from '../types';
import { getFinalDebitEntries } from './debits';
import { revealRewrite } from './revealRewrite';
import { saveTake } from './saveTake';
import type { TakeAnalyzer } from './takeAnalyzer';
import type { TakeDependencies } from './takeDependencies';
import { createTakeError, getExistingRow } from './takeErrors';
import { exportAllTakes, exportTakeAudio } from './takeExport';

/** No deletion is sent for a take that never left the phone. A take with a corrupt row may have. */
function getDeletionEntries({ id, row }: StoredTake): OutboxEntry[] {
  const debitEntries = row ? getFinalDebitEntries(row) : [];
  const isOnServer = !row || row.isRegistered || row.isCloudRequested;
  return isOnServer ? [...debitEntries, { type: 'deleteTake', takeId: id }] : debitEntries;
}

export function createTakes(
  dependencies: TakeDependencies,
  analyzer: TakeAnalyzer,
  sharing: AccountSharing,
): AccountTakes {
  const { api, outbox, repository, services, storage, takeList } = dependencies;
  /** Saves in progress by recording URI, so that a double tap stores one take. */
  const pendingSaves = new Map<string, Promise<string>>();

  async function loadTakes(takeCount?: number): Promise<void> {
    if (!repository.hasMore) return;
    await repository.loadPages(takeCount);
    const hasShares = repository.getLoadedRows().some((row) => row.publicTakeId !== null);
    if (hasShares) void sharing.refreshShares();
  }

  async function getDetail(takeId: string): Promise<TakeDetail | null> {
    if (repository.getRow(takeId)?.status !== 'reflected') return null;
    const result = await takeList.readResult(takeId);
    const row = repository.getRow(takeId);
    if (!result || !row) return null;
    return { ...result, helpful: row.helpful, isRewriteRevealed: row.isRewriteRevealed };
  }

  async function readAudio(takeId: string): Promise<Uint8Array> {
    try {
      return await repository.readAudio(takeId);
    } catch (error) {
      throw error instanceof CorruptDataError ? createTakeError('damaged_audio') : error;
    }
  }

  return {
    store: takeList.store,
    loadMore: () => loadTakes(),
    loadAll: () => loadTakes(Infinity),
    getDetail,
    revealRewrite: (takeId) => revealRewrite(dependencies, takeId),
    exportAll: () => exportAllTakes(dependencies),

    async saveTake(input) {
      const save = pendingSaves.get(input.recordingUri) ?? saveTake(dependencies, input);
      pendingSaves.set(input.recordingUri, save);
      const takeId = await save.finally(() => pendingSaves.delete(input.recordingUri));
      analyzer.requestRun();
      return takeId;
    },

    async retryAnalysis(takeId) {
      if (getExistingRow(repository, takeId).status !== 'failed') return;
      await repository.updateTake(takeId, ({ mode }) => ({
        status: 'recorded',
        failure: null,
        analysisAttemptCount: 0,
        ...(mode === 'cloud' && QUEUED_UPLOAD),
      }));
      analyzer.requestRun();
    },

    async openAudio(takeId) {
      return createTemporaryFile(services, await readAudio(takeId));
    },

    async exportAudio(takeId) {
      const { createdAt } = getExistingRow(repository, takeId);
      await exportTakeAudio(dependencies, await readAudio(takeId), createdAt);
    },

    async answerCheckIn(takeId, helpful) {
      await repository.updateTake(takeId, { helpful });
      await storage.writeRow(PATHS.styleHint, helpful ? 'default' : 'concise');
    },

    async deleteTake(takeId) {
      await repository.deleteTake(takeId, (take) => outbox.enqueue(...getDeletionEntries(take)));
      await services.shareSheet.deleteSharedCopy();
      await takeList.refresh();
    },

    async reportCloudReflection(takeId, reason) {
      const reflectionId = (await getDetail(takeId))?.cloudReflectionId;
      if (!reflectionId) {
        throw new UserFacingError('not_cloud', 'Only cloud reflections can be reported.');
      }
      await postReflectionReport(api, reflectionId, reason);
    },
  };
}
