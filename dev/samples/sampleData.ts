import type { TimedWord } from '@/analysis/types';

export const SAMPLE_NAMES = ['steady', 'rushed', 'pauses', 'hinglish', 'silent'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

export const LEVELS_PER_SEC = 10;

/** Contents of `<name>.json`. */
export interface SampleData {
  /** The transcript, one entry per word, with its punctuation. */
  words: TimedWord[];
  /** Peak levels in 0..100, `LEVELS_PER_SEC` per second. */
  levels: number[];
}
