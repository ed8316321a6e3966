import type { Analysis } from '@/analysis/types';

import { measureTake } from './measurements';
import type { Reflection, TakeDigest } from './types';

/** Summarises a take for use as history by later reflections. */
export function createTakeDigest(
  analysis: Analysis,
  reflection: Reflection,
  createdAt: string,
): TakeDigest {
  return {
    createdAt,
    language: analysis.language,
    reflection,
    measurements: measureTake(analysis),
    fillers: analysis.metrics.fillers,
  };
}
