/** Everything that "Delete all history" removes. Paths are relative to the user's directory. */
export const HISTORY_DIRECTORY = 'history';
export const TAKE_ROWS_DIRECTORY = `${HISTORY_DIRECTORY}/takes`;

export const PATHS = {
  settings: 'settings',
  wallet: 'wallet',
  outbox: 'outbox',
  outboxBackup: 'outboxBackup',
  dailyPrompt: 'dailyPrompt',
  /** Inside the history directory, so that it disappears together with the last rows. */
  historyDeletion: `${HISTORY_DIRECTORY}/deletion`,
  takeIndex: `${HISTORY_DIRECTORY}/index`,
  styleHint: `${HISTORY_DIRECTORY}/styleHint`,
  customPrompts: `${HISTORY_DIRECTORY}/customPrompts`,
};

export const TAKE_FILE_TYPES = ['audio', 'prompt', 'result', 'digest'] as const;
export type TakeFileType = (typeof TAKE_FILE_TYPES)[number];

export function getTakeRowPath(takeId: string): string {
  return `${TAKE_ROWS_DIRECTORY}/${takeId}`;
}

export function getTakeFilePath(takeId: string, fileType: TakeFileType): string {
  return `${getTakeRowPath(takeId)}.${fileType}`;
}

/** The row at this path holds the id of the take with that ordinal. */
export function getOrdinalPath(ordinal: number): string {
  return `${HISTORY_DIRECTORY}/ordinals/${ordinal}`;
}
