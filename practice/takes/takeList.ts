import { createStore } from 'zustand/vanilla';

import type { TakeDigest } from '@/reflection/types';
import { CorruptDataError } from '@/storage/errors';
import type { TakeResult } from '@/storage/schemas';
import type { StoredTake, TakeRepository } from '@/storage/takeRepository';
import type { AccountContext } from '@/sync/accountContext';
import { BackgroundTask } from '@/sync/backgroundTask';
import { reportFailure } from '@/sync/reportFailure';
import type { UploadQueue } from '@/sync/uploadQueue';

import type { Prompt, TakesState, TakeSummary } from '../types';
import { FAILURE_MESSAGES } from './takeErrors';

const RECENT_DIGEST_COUNT = 30;
const UNREADABLE_PROMPT: Prompt = { id: '', text: 'Unreadable take', kind: 'tell', isCustom: true };

function createSummary(take: StoredTake, fallbackCreatedAt: string): TakeSummary {
  const { id, ordinal, row, prompt } = take;
  return {
    id,
    ordinal,
    createdAt: row?.createdAt ?? fallbackCreatedAt,
    prompt: prompt ?? UNREADABLE_PROMPT,
    durationSec: row?.durationSec ?? 0,
    language: row?.language ?? 'en',
    status: row?.status ?? 'unavailable',
    failureMessage: row?.failure ? FAILURE_MESSAGES[row.failure] : undefined,
    uploadState: row?.uploadState ?? 'none',
    shareState: row?.shareState ?? 'private',
  };
}

/** An unavailable take cannot be uploaded, so it offers no upload Retry. */
function markUnavailable(summary: TakeSummary, failureMessage: string): TakeSummary {
  return { ...summary, status: 'unavailable', failureMessage, uploadState: 'none' };
}

/** The state that screens read, derived from the repository and the upload queue. */
export class TakeList {
  readonly store = createStore<TakesState>(() => ({
    takes: [],
    isLoaded: false,
    hasMore: false,
    recentDigests: [],
    uploadProgress: {},
  }));
  private readonly loadTask: BackgroundTask;
  /** Keeps the identity of unchanged summaries, so that their list rows do not render again. */
  private readonly summaries = new WeakMap<StoredTake, TakeSummary>();
  private readonly corruptTakeIds = new Set<string>();
  private digests = new Map<string, TakeDigest | null>();

  constructor(
    private readonly context: AccountContext,
    private readonly repository: TakeRepository,
    private readonly uploadQueue: UploadQueue,
  ) {
    this.loadTask = new BackgroundTask(context, 'loadTakes', () => this.loadRecentTakes());
    repository.subscribe(() => {
      this.updateSummaries();
      void this.refresh();
    });
    uploadQueue.store.subscribe((upload, previousUpload) => {
      this.store.setState({ uploadProgress: upload ? { [upload.takeId]: upload.fraction } : {} });
      if (upload?.takeId !== previousUpload?.takeId) this.updateSummaries();
    });
  }

  /** Loads the first page, if necessary, and the recent digests. Never rejects. */
  refresh(): Promise<void> {
    return this.loadTask.requestRun();
  }

  /** Digests of the recent takes before `ordinal`, newest first. */
  async getDigestsBefore(ordinal: number): Promise<TakeDigest[]> {
    await this.refresh();
    return this.repository
      .getPagedTakes()
      .filter((take) => take.ordinal < ordinal)
      .flatMap((take) => this.digests.get(take.id) ?? []);
  }

  /** Resolves to null, and shows the take as unavailable, when the file is corrupt. */
  async readResult(takeId: string): Promise<TakeResult | null> {
    try {
      return await this.repository.readResult(takeId);
    } catch (error) {
      if (!(error instanceof CorruptDataError)) throw error;
      if (this.repository.getTake(takeId) && !this.corruptTakeIds.has(takeId)) {
        reportFailure(this.context.services.errorReporter, 'readResult', error);
        this.corruptTakeIds.add(takeId);
        this.updateSummaries();
      }
      return null;
    }
  }

  private async loadRecentTakes(): Promise<void> {
    const { repository } = this;
    const missingTakeCount = RECENT_DIGEST_COUNT - repository.getPagedTakes().length;
    if (repository.hasMore && missingTakeCount > 0) await repository.loadPages(missingTakeCount);

    const takeIds = repository
      .getPagedTakes()
      .filter((take) => take.row?.status === 'reflected')
      .slice(0, RECENT_DIGEST_COUNT)
      .map((take) => take.id);
    const isUnchanged = takeIds.join() === [...this.digests.keys()].join();
    if (isUnchanged && this.store.getState().isLoaded) return;

    const digests = await Promise.all(
      takeIds.map((id) => this.digests.get(id) ?? repository.readDigest(id)),
    );
    this.digests = new Map(takeIds.map((id, index) => [id, digests[index]]));
    this.store.setState({
      isLoaded: true,
      recentDigests: digests.filter((digest) => digest !== null),
    });
  }

  private updateSummaries(): void {
    // A take without a readable date is listed under the date of the next newer one.
    let newerCreatedAt = this.context.services.clock.now().toISOString();
    const takes = this.repository.getPagedTakes().map((take) => {
      const summary = this.summaries.get(take) ?? createSummary(take, newerCreatedAt);
      this.summaries.set(take, summary);
      newerCreatedAt = summary.createdAt;
      return this.addTransientState(take, summary);
    });
    this.store.setState({ takes, hasMore: this.repository.hasMore });
  }

  private addTransientState(take: StoredTake, summary: TakeSummary): TakeSummary {
    if (this.repository.isKeyMissing(take)) {
      return markUnavailable(summary, FAILURE_MESSAGES.missing_key);
    }
    if (!take.prompt || this.corruptTakeIds.has(take.id)) {
      return markUnavailable(summary, FAILURE_MESSAGES.unavailable);
    }
    const isUploading =
      summary.uploadState === 'queued' && this.uploadQueue.store.getState()?.takeId === take.id;
    return isUploading ? { ...summary, uploadState: 'uploading' } : summary;
  }
}
