import type { Language } from '@/analysis/types';

import { findChanges } from './changes';
import type { Measurements } from './measurements';
import type { TakeDigest } from './types';

/** Says what changed against the attempt that "Try again" repeated, improvements first. */
export function describeComparison(
  measurements: Measurements,
  previousAttempt: TakeDigest,
  language: Language,
): string {
  if (!('durationSec' in previousAttempt.measurements)) {
    return 'This time we could hear you. The last attempt had too little speech to compare.';
  }
  const changes = findChanges(previousAttempt.measurements, measurements, language);
  const first = changes.find(({ isImprovement }) => isImprovement) ?? changes[0];
  if (!first) return 'Your delivery was much the same as on your last attempt.';
  const second = changes.find(({ topic }) => topic !== first.topic);
  if (!second) return `Compared with your last attempt, ${first.clause}.`;
  const conjunction = first.isImprovement === second.isImprovement ? 'and' : 'while';
  return `Compared with your last attempt, ${first.clause}, ${conjunction} ${second.clause}.`;
}
