import { isFilledPause } from '@/analysis/fillerCounts';
import { computeSum } from '@/analysis/statistics';
import type { Language } from '@/analysis/types';

import { computeDeviation } from './bands';
import { computeBaseline, findChanges, getComparableTakes, type Change } from './changes';
import { capitalizeText } from './format';
import { findMaxBy } from './statistics';
import type { TakeDigest } from './types';

const MIN_GROUP_SIZE = 3;
const MAX_GROUP_SIZE = 5;
const MIN_FILLER_DROP_PER_MIN = 1;

function computeFillerRate(takes: TakeDigest[], filler: string): number {
  const transcribed = takes.filter(({ measurements }) => 'fillersPerMin' in measurements);
  const count = computeSum(transcribed.map(({ fillers }) => fillers[filler] ?? 0));
  return count / (computeSum(transcribed.map(({ measurements }) => measurements.durationSec)) / 60);
}

/** Names the filler whose rate fell most, when one fell enough to account for the change. */
function describeFillerDrop(earlier: TakeDigest[], recent: TakeDigest[]): string | undefined {
  const drops = earlier
    .flatMap(({ fillers }) => Object.keys(fillers))
    .filter((filler) => !isFilledPause(filler))
    .map((filler) => ({
      filler,
      dropPerMin: computeFillerRate(earlier, filler) - computeFillerRate(recent, filler),
    }))
    .filter(({ dropPerMin }) => dropPerMin >= MIN_FILLER_DROP_PER_MIN);
  const largest = findMaxBy(drops, ({ dropPerMin }) => dropPerMin);
  return largest && `you say “${largest.filler}” less often`;
}

/** Improvements of the recent median for which every recent take is on the improved side. */
function findLastingImprovements(
  earlier: TakeDigest[],
  recent: TakeDigest[],
  language: Language,
): Change[] {
  const baseline = computeBaseline(earlier, MIN_GROUP_SIZE);
  return findChanges(baseline, computeBaseline(recent, MIN_GROUP_SIZE), language).filter(
    ({ name, scaledDelta, isImprovement }) =>
      isImprovement &&
      recent
        .flatMap(({ measurements }) => measurements[name] ?? [])
        .every((value) => (value - (baseline[name] ?? value)) * scaledDelta > 0),
  );
}

function hasComfortablePace({ measurements, language }: TakeDigest): boolean {
  return 'wpm' in measurements && computeDeviation('wpm', measurements.wpm, language) <= 1;
}

/** History's "Lately" note, or null when `history` (newest first) supports none. */
export function describeRecentTrend(history: TakeDigest[]): string | null {
  if (history.length === 0) return null;
  const { language } = history[0];
  const takes = getComparableTakes(history, language);
  const groupSize = Math.min(MAX_GROUP_SIZE, Math.floor(takes.length / 2));
  if (groupSize < MIN_GROUP_SIZE) return null;

  const recent = takes.slice(0, groupSize);
  const earlier = takes.slice(groupSize, 2 * groupSize);
  const clauses = findLastingImprovements(earlier, recent, language)
    .filter((change, index, all) => all.findIndex(({ topic }) => topic === change.topic) === index)
    .flatMap(({ name, trendClause }) => {
      const fillerClause =
        name === 'fillersPerMin' ? describeFillerDrop(earlier, recent) : undefined;
      return fillerClause ?? trendClause ?? [];
    });
  if (clauses.length > 0) return `${capitalizeText(clauses.slice(0, 2).join(', and '))}.`;
  return recent.every(hasComfortablePace)
    ? 'Your pace has been easy to follow from one take to the next.'
    : null;
}
