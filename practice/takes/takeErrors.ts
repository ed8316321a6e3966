import { DISK_FULL_MESSAGE, UserFacingError } from '@/api/errors';
import type { TakeFailure, TakeRow } from '@/storage/schemas';
import type { TakeRepository } from '@/storage/takeRepository';

type TakeErrorCode = TakeFailure | 'damaged_audio' | 'unavailable' | 'missing_key';

export const FAILURE_MESSAGES: Record<TakeErrorCode, string> = {
  damaged_recording: 'This recording is empty or was cut short. No tokens were used.',
  disk_full: DISK_FULL_MESSAGE,
  analysis_error: 'We couldn’t finish this reflection. Your recording is safe.',
  damaged_audio: 'The audio of this take is damaged and can’t be played.',
  unavailable: 'This take can’t be opened on this phone. Your other takes aren’t affected.',
  missing_key:
    'For your privacy, a take opens only on the phone that recorded it. New takes aren’t affected.',
};

export function createTakeError(code: TakeErrorCode): UserFacingError {
  return new UserFacingError(code, FAILURE_MESSAGES[code]);
}

export function getExistingRow(repository: TakeRepository, takeId: string): TakeRow {
  const row = repository.getRow(takeId);
  if (!row) throw createTakeError('unavailable');
  return row;
}
