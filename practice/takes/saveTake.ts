import { UserFacingError } from '@/api/errors';
import { MIN_TAKE_DURATION_SEC } from '@/constants/limits';
import { DiskFullError } from '@/platform/files/FileStore';
import type { NewTakeRow } from '@/storage/takeRepository';
import { reportFailure } from '@/sync/reportFailure';

import type { SaveTakeInput } from '../types';
import { clampDuration } from './takeAnalyzer';
import type { TakeDependencies } from './takeDependencies';
import { createTakeError } from './takeErrors';

function createRow({ services, settings }: TakeDependencies, input: SaveTakeInput): NewTakeRow {
  const { language, reflectionMode } = settings.store.getState();
  return {
    id: services.cipher.generateUuid(),
    createdAt: services.clock.now().toISOString(),
    prompt: input.prompt,
    durationSec: clampDuration(input.durationSec),
    language,
    previousTakeId: input.previousTakeId,
    status: 'recorded',
    failure: null,
    analysisAttemptCount: 0,
    mode: reflectionMode,
    isCloudRequested: false,
    helpful: null,
    isRewriteRevealed: false,
    reflectionRefId: services.cipher.generateUuid(),
    rewriteRefId: services.cipher.generateUuid(),
    unqueuedDebits: [],
    uploadState: reflectionMode === 'cloud' ? 'queued' : 'none',
    uploadFailureCount: 0,
    nextUploadAtMs: 0,
    isRegistered: false,
    shareState: 'private',
    publicTakeId: null,
  };
}

/** Encrypts and stores the recording, then deletes its plaintext. Resolves to the take id. */
export async function saveTake(
  dependencies: TakeDependencies,
  input: SaveTakeInput,
): Promise<string> {
  const { files, errorReporter } = dependencies.services;
  if (!(input.durationSec >= MIN_TAKE_DURATION_SEC)) {
    throw new UserFacingError(
      'too_short',
      `A take needs at least ${MIN_TAKE_DURATION_SEC} seconds.`,
    );
  }
  const audio = await files.readTemporaryFile(input.recordingUri).catch(() => null);
  if (!audio?.length) throw createTakeError('damaged_recording');

  const row = createRow(dependencies, input);
  try {
    await dependencies.repository.createTake(row, audio);
  } catch (error) {
    if (error instanceof DiskFullError) throw createTakeError('disk_full');
    reportFailure(errorReporter, 'saveTake', error);
    throw new UserFacingError(
      'save_failed',
      'We couldn’t save this take. Check that your phone has free space, then try again.',
    );
  }
  await files.deleteTemporaryFile(input.recordingUri).catch((error: unknown) => {
    reportFailure(errorReporter, 'deleteRecording', error);
  });
  return row.id;
}
