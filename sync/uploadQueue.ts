import { createStore } from 'zustand/vanilla';

import { ApiError, hasErrorCode, isPermanentRefusal } from '@/api/errors';
import { postShare } from '@/api/services/shareService';
import { postTake, putTakeAudio } from '@/api/services/takeService';
import { CorruptDataError, StaleWriteError } from '@/storage/errors';
import type { TakeRow } from '@/storage/schemas';
import type { TakeChanges, TakeRepository } from '@/storage/takeRepository';
import { withTemporaryFile } from '@/storage/temporaryFile';

import type { AccountContext } from './accountContext';
import { BackgroundTask } from './backgroundTask';
import type { Outbox } from './outbox';
import { reportFailure } from './reportFailure';

const UPLOAD_RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const MAX_RETRY_DELAY_MS = Math.max(...UPLOAD_RETRY_DELAYS_MS);

/** Row changes that put a take in the queue with all of its retries. */
export const QUEUED_UPLOAD = {
  uploadState: 'queued',
  uploadFailureCount: 0,
  nextUploadAtMs: 0,
} as const satisfies TakeChanges;

/**
 * Registers, uploads and, when asked, publishes takes, one at a time. The queue is the set of
 * rows whose `uploadState` is `queued`, so an upload that a kill interrupts starts again.
 */
export class UploadQueue {
  /** The upload in progress; `fraction` is in 0..1. */
  readonly store = createStore<{ takeId: string; fraction: number } | null>(() => null);
  private readonly task: BackgroundTask;
  private controller = new AbortController();

  constructor(
    private readonly context: AccountContext,
    private readonly repository: TakeRepository,
    private readonly outbox: Outbox,
    private readonly isCloudMode: () => boolean,
  ) {
    this.task = new BackgroundTask(context, 'uploadTakes', () => this.uploadDueTakes());
  }

  /** Stops an upload that is no longer allowed, and starts those that are due. */
  refresh(): void {
    const upload = this.store.getState();
    if (upload && !this.canUpload(this.repository.getRow(upload.takeId))) this.controller.abort();
    void this.task.requestRun();
  }

  /** The server's row needs the waveform, so a take waits for its analysis. */
  private canUpload(row: TakeRow | null): row is TakeRow {
    return (
      row?.uploadState === 'queued' &&
      row.status === 'reflected' &&
      (row.shareState === 'publishing' || this.isCloudMode()) &&
      !this.outbox.hasRemoval(row.id) &&
      this.context.services.connectivity.isOnline() &&
      !this.context.signal.aborted
    );
  }

  /** Resolves to the delay until the next retry, if there is one. */
  private async uploadDueTakes(): Promise<number | void> {
    await this.cancelCloudUploads();
    for (;;) {
      const rows = this.repository.getLoadedRows().filter((row) => this.canUpload(row));
      if (rows.length === 0) return;
      const dueRow = rows.find((row) => this.getRetryDelayMs(row) === 0);
      if (!dueRow) return Math.min(...rows.map((row) => this.getRetryDelayMs(row)));
      await this.attemptUpload(dueRow);
    }
  }

  /** Leaving cloud mode withdraws the consent for takes that have not been uploaded yet. */
  private async cancelCloudUploads(): Promise<void> {
    if (this.isCloudMode()) return;
    for (const { id, mode, uploadState } of this.repository.getLoadedRows()) {
      const isUnfinished = uploadState === 'queued' || uploadState === 'error';
      if (mode !== 'cloud' || !isUnfinished) continue;
      await this.repository.updateTake(id, (row) => ({
        mode: 'device',
        uploadState: row.shareState === 'publishing' ? row.uploadState : 'none',
      }));
    }
  }

  private getRetryDelayMs(row: TakeRow): number {
    const delayMs = row.nextUploadAtMs - this.context.services.clock.now().getTime();
    // A longer delay means that the clock was set back.
    return delayMs < 0 || delayMs > MAX_RETRY_DELAY_MS ? 0 : delayMs;
  }

  private async attemptUpload(row: TakeRow): Promise<void> {
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.store.setState({ takeId: row.id, fraction: 0 }, true);
    try {
      await this.uploadAudio(row, signal);
      await this.outbox.runExclusive(() => this.completeUpload(row.id, signal));
    } catch (error) {
      // Cancellation, time offline and an expired session use up no retry.
      if (error instanceof ApiError && error.status === 401) throw error;
      const isCancelled = signal.aborted || error instanceof StaleWriteError;
      if (!isCancelled && this.canUpload(this.repository.getRow(row.id))) {
        await this.recordFailure(row.id, error);
      }
    } finally {
      this.store.setState(null, true);
    }
  }

  private async uploadAudio(row: TakeRow, signal: AbortSignal): Promise<void> {
    const { api, services } = this.context;
    const { analysis } = await this.repository.readResult(row.id);
    if (!row.isRegistered) await this.repository.updateTake(row.id, { isRegistered: true });
    const remoteTake = await this.outbox.runExclusive(async () => {
      if (signal.aborted) return null;
      return postTake(api, {
        id: row.id,
        promptId: row.prompt.isCustom ? null : row.prompt.id,
        durationSec: row.durationSec,
        waveformPeaks: analysis.waveformPeaks,
        purpose: row.mode === 'cloud' ? 'cloud' : 'share',
      });
    });
    if (!remoteTake || remoteTake.hasAudio) return;

    const onProgress = (fraction: number) => {
      if (!signal.aborted) this.store.setState({ takeId: row.id, fraction }, true);
    };
    await withTemporaryFile(services, await this.repository.readAudio(row.id), (uri) =>
      putTakeAudio(api, row.id, { uri, onProgress, signal }),
    );
  }

  private async completeUpload(takeId: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const isPublishing = this.repository.getRow(takeId)?.shareState === 'publishing';
    const share = isPublishing ? await postShare(this.context.api, takeId) : null;

    await this.repository.updateTake(takeId, (row) => {
      const shareChanges = share ? { publicTakeId: share.id } : {};
      // The user may have shared or unshared meanwhile; the take then stays as they left it.
      if (signal.aborted || isPublishing !== (row.shareState === 'publishing')) return shareChanges;
      return {
        ...shareChanges,
        uploadState: 'uploaded',
        shareState: share?.status ?? row.shareState,
      };
    });
  }

  private recordFailure(takeId: string, error: unknown): Promise<void> {
    const { clock, errorReporter } = this.context.services;
    reportFailure(errorReporter, 'uploadTake', error);
    return this.repository.updateTake(takeId, ({ uploadFailureCount }) => {
      if (hasErrorCode(error, 'take_moderated')) {
        return { uploadState: 'none', shareState: 'removed' };
      }
      const isFinal =
        isPermanentRefusal(error) ||
        error instanceof CorruptDataError ||
        uploadFailureCount >= UPLOAD_RETRY_DELAYS_MS.length;
      if (isFinal) return { uploadState: 'error' };
      return {
        uploadFailureCount: uploadFailureCount + 1,
        nextUploadAtMs: clock.now().getTime() + UPLOAD_RETRY_DELAYS_MS[uploadFailureCount],
      };
    });
  }
}
