import type { Analysis, FillerMatch } from '@/analysis/types';

import { formatCount, formatPosition, formatTimes } from '../format';
import { getWordFillers } from '../measurements';
import { findLargestGroup, findMaxBy } from '../statistics';
import { isSentenceStart } from '../text/phrases';
import { quoteRepeated, type Quote } from '../text/quotes';
import { computeWeight } from './collect';
import type { Observation, ObservationContext, PatternObservation } from './types';

const MIN_FILLER_COUNT = 3;
const CLUSTER_WORD_COUNT = 25;
const MIN_FILLER_FREE_WORD_COUNT = 60;

function findMostFrequent(
  analysis: Analysis,
  uses: FillerMatch[],
): { quote: Quote; count: number } | null {
  const group = findLargestGroup(uses, ({ filler }) => filler);
  return group.length > 0 ? { quote: quoteRepeated(analysis, group), count: group.length } : null;
}

export function quoteTopFiller(analysis: Analysis): string | undefined {
  return findMostFrequent(analysis, getWordFillers(analysis))?.quote.text;
}

export function observeRepeatedFiller({ analysis }: ObservationContext): PatternObservation | null {
  const top = findMostFrequent(analysis, getWordFillers(analysis));
  if (!top || top.count < MIN_FILLER_COUNT) return null;
  const { text, momentSec } = top.quote;
  const times = formatTimes(top.count);
  return {
    kind: 'repeated_filler',
    topic: 'fillers',
    goal: 'fewer_fillers',
    tipQuote: text,
    weight: computeWeight(top.count, 2, 7),
    momentSec,
    statements: [
      `you reached for ${text} ${times}`,
      `your go-to filler was ${text}, heard ${times}`,
      `we heard ${text} slip in ${times}`,
    ],
    effects: [
      'probably while the next thought was forming',
      'and your sentences would stand without it',
    ],
  };
}

export function observeSentenceStartFillers({
  analysis,
}: ObservationContext): PatternObservation | null {
  const openers = getWordFillers(analysis).filter(({ startIndex }) =>
    isSentenceStart(analysis.words, startIndex),
  );
  const top = findMostFrequent(analysis, openers);
  if (!top || top.count < MIN_FILLER_COUNT) return null;
  const { text, momentSec } = top.quote;
  const count = formatCount(top.count);
  return {
    kind: 'sentence_start_fillers',
    topic: 'fillers',
    goal: 'fewer_fillers',
    tipQuote: text,
    weight: computeWeight(top.count, 1, 6),
    momentSec,
    statements: [
      `${count} of your sentences began with ${text}`,
      `you used ${text} as a run-up to ${count} sentences`,
    ],
    effects: [
      'which keeps the real first word waiting',
      'though each could have started without it',
    ],
  };
}

export function observeFillerCluster({ analysis }: ObservationContext): PatternObservation | null {
  const uses = getWordFillers(analysis);
  const windows = uses.map((first, index) =>
    uses
      .slice(index, index + CLUSTER_WORD_COUNT)
      .filter(({ startIndex }) => startIndex - first.startIndex < CLUSTER_WORD_COUNT),
  );
  const cluster = findMaxBy(windows, (window) => window.length) ?? [];
  const top = findMostFrequent(analysis, cluster);
  if (!top || cluster.length < MIN_FILLER_COUNT) return null;
  const momentSec = analysis.words[cluster[0].startIndex].startSec;
  const position = formatPosition(momentSec, analysis.durationSec);
  return {
    kind: 'filler_cluster',
    topic: 'fillers',
    goal: 'fewer_fillers',
    tipQuote: top.quote.text,
    weight: computeWeight(cluster.length, 2.5, 6),
    momentSec,
    statements: [
      `fillers such as ${top.quote.text} bunched up ${position}`,
      `${formatCount(cluster.length)} fillers came close together ${position}`,
    ],
    effects: [
      'which often marks the spot where an idea is still forming',
      'so that may be the part to think through first',
    ],
  };
}

/** A long stretch without filler words or detected ums, in a take that has several elsewhere. */
export function observeFillerFreeStretch({ analysis }: ObservationContext): Observation | null {
  const { words, fillerMatches, filledPauses } = analysis;
  if (getWordFillers(analysis).length <= MIN_FILLER_COUNT) return null;
  const gaps = [0, ...fillerMatches.map(({ endIndex }) => endIndex)].map((startIndex, index) => ({
    startIndex,
    wordCount: (fillerMatches[index]?.startIndex ?? words.length) - startIndex,
  }));
  const gap = findMaxBy(gaps, ({ wordCount }) => wordCount);
  if (!gap || gap.wordCount < MIN_FILLER_FREE_WORD_COUNT) return null;
  const { startSec } = words[gap.startIndex];
  const { endSec } = words[gap.startIndex + gap.wordCount - 1];
  if (filledPauses.some((um) => um.startSec > startSec && um.startSec < endSec)) return null;
  return {
    kind: 'filler_free_stretch',
    topic: 'fillers',
    weight: computeWeight(gap.wordCount, MIN_FILLER_FREE_WORD_COUNT, 200),
    momentSec: startSec,
    statements: [
      `for ${gap.wordCount} words in a row, you did without padding words`,
      `your padding words dropped away for one stretch of ${gap.wordCount} words`,
    ],
    effects: ['so you already know how it feels', 'and that part is worth a replay'],
  };
}
