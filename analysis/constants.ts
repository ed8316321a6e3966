import type { Language } from '@/analysis/types';

export const ANALYSIS_SAMPLE_RATE = 16_000;

/** Every per-frame track has one value for each 10 ms of audio. */
export const FRAMES_PER_SEC = 100;

export const MIN_PAUSE_DURATION_SEC = 0.7;

export interface PaceBand {
  minWpm: number;
  maxWpm: number;
}

/** The comfortable speaking pace in each language. */
export const PACE_BANDS: Record<Language, PaceBand> = {
  en: { minWpm: 130, maxWpm: 170 },
  hinglish: { minWpm: 140, maxWpm: 185 },
};
