import { analyzeTake } from '@/analysis/analyzeTake';
import { ANALYSIS_SAMPLE_RATE } from '@/analysis/constants';
import type { Analysis } from '@/analysis/types';
import { MAX_TAKE_DURATION_SEC, MIN_TAKE_DURATION_SEC } from '@/constants/limits';
import { DiskFullError } from '@/platform/files/FileStore';
import { createTakeDigest } from '@/reflection/digest';
import { createRewrite } from '@/reflection/rewrites/createRewrite';
import { CorruptDataError, StaleWriteError } from '@/storage/errors';
import type { Prompt, TakeFailure, TakeRow } from '@/storage/schemas';
import { withTemporaryFile } from '@/storage/temporaryFile';
import { BackgroundTask } from '@/sync/backgroundTask';
import { reportFailure } from '@/sync/reportFailure';

import { createReflectionDebit, queueDebits } from './debits';
import { reflectOnTake } from './reflectOnTake';
import type { TakeDependencies } from './takeDependencies';

/** The recorder's clock runs ahead of the encoded audio. The server allows uploads the same. */
const DURATION_TOLERANCE_SEC = 1.5;
/** Stops a take that crashes the app from doing so at every launch. */
export const MAX_ANALYSIS_ATTEMPT_COUNT = 3;

class DamagedRecordingError extends Error {
  override name = 'DamagedRecordingError';
}

export function clampDuration(durationSec: number): number {
  return Math.min(MAX_TAKE_DURATION_SEC, Math.max(MIN_TAKE_DURATION_SEC, Math.round(durationSec)));
}

function classifyFailure(error: unknown): TakeFailure {
  if (error instanceof DiskFullError) return 'disk_full';
  const isDamaged = error instanceof DamagedRecordingError || error instanceof CorruptDataError;
  return isDamaged ? 'damaged_recording' : 'analysis_error';
}

/**
 * Takes stored takes to `reflected`, one at a time, oldest first. One row write sets that status
 * and records the debit, so every step before it can be repeated without a charge.
 */
export class TakeAnalyzer {
  private readonly task: BackgroundTask;

  constructor(private readonly dependencies: TakeDependencies) {
    this.task = new BackgroundTask(dependencies, 'analyzeTakes', () => this.processPendingTakes());
  }

  requestRun(): void {
    void this.task.requestRun();
  }

  private async processPendingTakes(): Promise<void> {
    const { repository, outbox, signal } = this.dependencies;
    for (const { id } of repository.getLoadedRows()) {
      const take = repository.getTake(id);
      if (signal.aborted || !take?.row) continue;
      const isPending = take.row.status === 'recorded' || take.row.status === 'analysing';
      if (isPending && take.prompt && !repository.isKeyMissing(take)) {
        await this.completeTake(take.row, take.prompt).catch((error: unknown) =>
          this.recordFailure(id, error),
        );
      }
      await queueDebits(repository, outbox, id);
    }
  }

  private async completeTake(row: TakeRow, prompt: Prompt): Promise<void> {
    const { repository } = this.dependencies;
    if (row.analysisAttemptCount >= MAX_ANALYSIS_ATTEMPT_COUNT) {
      throw new RangeError(`analysisAttemptCount=${row.analysisAttemptCount} reached the limit`);
    }
    await repository.updateTake(row.id, {
      status: 'analysing',
      analysisAttemptCount: row.analysisAttemptCount + 1,
    });

    const analysis = await this.analyzeAudio(row);
    const priced = await reflectOnTake(this.dependencies, row, prompt, analysis);
    const transcript = priced.note === 'not_enough_speech' ? null : analysis.transcript;
    const rewrite = transcript === null ? null : createRewrite(transcript, row.language);
    const digest =
      priced.note === 'not_enough_speech'
        ? null
        : createTakeDigest(analysis, priced.reflection, row.createdAt);
    await repository.writeResult(row.id, { ...priced, analysis, rewrite }, digest);

    const { source } = priced.reflection;
    const needsDebit = source === 'device' || (source === 'rule' && row.isCloudRequested);
    await repository.updateTake(row.id, {
      status: 'reflected',
      durationSec: clampDuration(analysis.durationSec),
      unqueuedDebits: needsDebit ? [createReflectionDebit(row)] : [],
    });
  }

  private async analyzeAudio({ id, language }: TakeRow): Promise<Analysis> {
    const { repository, services } = this.dependencies;
    const samples = await withTemporaryFile(services, await repository.readAudio(id), (uri) =>
      services.decoder.decodeAudio(uri).catch(() => {
        throw new DamagedRecordingError(`takeId=${id} does not decode`);
      }),
    );
    const decodedSec = samples.length / ANALYSIS_SAMPLE_RATE;
    if (decodedSec < MIN_TAKE_DURATION_SEC - DURATION_TOLERANCE_SEC) {
      throw new DamagedRecordingError(`decodedSec=${decodedSec} is below the minimum duration`);
    }

    // Not awaited: the audio features are computed while recognition runs.
    const transcript = services.transcriber.transcribe(samples, language).catch((error) => {
      reportFailure(services.errorReporter, 'transcribe', error);
      return null;
    });
    return analyzeTake({ samples, transcript, language });
  }

  private async recordFailure(takeId: string, error: unknown): Promise<void> {
    const { repository, services } = this.dependencies;
    const row = repository.getRow(takeId);
    if (error instanceof StaleWriteError || !row || row.status === 'reflected') return;
    reportFailure(services.errorReporter, 'analyzeTake', error);
    const changes = {
      status: 'failed',
      failure: classifyFailure(error),
      uploadState: 'none',
    } as const;
    await repository
      .updateTake(takeId, changes)
      .catch(() => repository.updateTakeInMemory(takeId, changes));
  }
}
