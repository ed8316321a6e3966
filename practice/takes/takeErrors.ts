import { UserFacingError } from '@/api/errors';
import type { TakeFailure, TakeRow } from '@/storage/schemas';
import type { TakeRepository } from '@/storage/takeRepository';

export const FAILURE_MESSAGES: Record<TakeFailure | 'unavailable' | 'damaged_audio', string> = {
  damaged_recording: 'This recording is empty or was cut short. No tokens were used.',
  disk_full: 'Your phone is out of space. Free some up, then try again.',
  analysis_error: 'We couldn’t finish this reflection. Your recording is safe.',
  damaged_audio: 'The audio of this take is damaged and can’t be played.',
  unavailable: 'This take can’t be opened on this phone. Your other takes aren’t affected.',
};

export function createTakeError(code: keyof typeof FAILURE_MESSAGES): UserFacingError {
  return new UserFacingError(code, FAILURE_MESSAGES[code]);
}

export function getExistingRow(repository: TakeRepository, takeId: string): TakeRow {
  const row = repository.getRow(takeId);
  if (!row) throw createTakeError('unavailable');
  return row;
}
