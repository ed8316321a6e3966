import type { FillerMatch, Metrics } from '@/analysis/types';

const HESITATION_FILLERS = ['um', 'uh'];

export interface FillerCounts {
  fillers: Metrics['fillers'];
  fillerCount: number;
  isUmCountEstimated: boolean;
}

export function isHesitation(match: FillerMatch): boolean {
  return HESITATION_FILLERS.includes(match.filler);
}

/** Counts the transcript's fillers, and adds as "um" the filled pauses that the transcript lacks. */
export function countFillers(matches: FillerMatch[], untranscribedUmCount: number): FillerCounts {
  const fillers: Metrics['fillers'] = {};
  for (const { filler } of matches) fillers[filler] = (fillers[filler] ?? 0) + 1;
  if (untranscribedUmCount > 0) fillers.um = (fillers.um ?? 0) + untranscribedUmCount;
  return {
    fillers,
    fillerCount: matches.length + untranscribedUmCount,
    isUmCountEstimated: untranscribedUmCount > 0,
  };
}
