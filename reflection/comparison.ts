import type { Language } from '@/analysis/types';

import { findChanges } from './changes';
import type { Measurements } from './measurements';
import { getTipGoal } from './tips/selectTip';
import type { TakeDigest } from './types';

/**
 * Says what changed against the attempt that "Try again" repeated. The change that its tip asked
 * for comes first, or else the largest improvement.
 */
export function describeComparison(
  measurements: Measurements,
  previousAttempt: TakeDigest,
  language: Language,
): string {
  if (!('durationSec' in previousAttempt.measurements)) {
    return 'This time we could hear you. The last attempt had too little speech to compare.';
  }
  const changes = findChanges(previousAttempt.measurements, measurements, language);
  const improvements = changes.filter(({ isImprovement }) => isImprovement);
  const tipGoal = getTipGoal(previousAttempt.reflection.tryNext);
  const tipChange = improvements.find(({ goal }) => goal === tipGoal);
  const first = tipChange ?? improvements[0] ?? changes[0];
  if (!first) return 'Your delivery was much the same as on your last attempt.';

  const firstSentence = `This time ${first.clause}${tipChange ? ', as your tip suggested' : ''}.`;
  const second = changes.find(({ topic }) => topic !== first.topic);
  return second ? `${firstSentence} Also, ${second.clause}.` : firstSentence;
}
