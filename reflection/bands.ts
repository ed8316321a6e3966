import { PACE_BANDS } from '@/analysis/constants';
import type { Language } from '@/analysis/types';

import type { MeasurementName } from './measurements';

export type BandedName = Exclude<MeasurementName, 'durationSec'>;

/** An infinite limit means that no value on that side of `target` is a concern. */
export interface Band {
  min: number;
  target: number;
  max: number;
}

const BANDS: Record<Exclude<BandedName, 'wpm'>, Band> = {
  openingPaceRatio: { min: -Infinity, target: 1, max: 1.18 },
  pausesPerMin: { min: 2, target: 6, max: 14 },
  longestPauseSec: { min: -Infinity, target: 1.5, max: 3 },
  fillersPerMin: { min: -Infinity, target: 0, max: 3 },
  umsPerMin: { min: -Infinity, target: 0, max: 4 },
  hedgesPerMin: { min: -Infinity, target: 0, max: 2 },
  restartsPerMin: { min: -Infinity, target: 0, max: 2 },
  energyRangeDb: { min: 4, target: 7, max: Infinity },
  endingLevelDb: { min: -3, target: 0, max: Infinity },
  pitchRangeSemitones: { min: 4.5, target: 8, max: Infinity },
};

export function getBand(name: BandedName, language: Language): Band {
  if (name !== 'wpm') return BANDS[name];
  const { minWpm, maxWpm } = PACE_BANDS[language];
  return { min: minWpm, target: (minWpm + maxWpm) / 2, max: maxWpm };
}

/** Distance from the band's target: 0 at the target, 1 at a limit, above 1 outside the band. */
export function computeDeviation(name: BandedName, value: number, language: Language): number {
  const { min, target, max } = getBand(name, language);
  return value < target ? (target - value) / (target - min) : (value - target) / (max - target);
}
