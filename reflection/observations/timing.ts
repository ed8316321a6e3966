import { MIN_PAUSE_DURATION_SEC } from '@/analysis/constants';
import { ARTICLES, createWordSet, POSSESSIVES } from '@/analysis/text/lexicon';
import { isSentenceEnd } from '@/analysis/text/tokenize';
import type { Analysis, TimeSpan } from '@/analysis/types';

import { computeDeviation, getBand } from '../bands';
import { formatSeconds } from '../format';
import { getSpeechSpan } from '../measurements';
import { computeMedianBetween, findMaxBy, getDurationSec } from '../statistics';
import { createWordRange, isKeyword } from '../text/phrases';
import {
  CLAUSE_OPENERS,
  describeLocation,
  quoteBackward,
  quoteForward,
  quoteRange,
} from '../text/quotes';
import { computeWeight } from './collect';
import type { Observation, ObservationContext, PatternObservation } from './types';

const MIN_LONG_RUN_SEC = 22;
const MIN_MID_PHRASE_PAUSE_COUNT = 2;
const MIN_ACCELERATION_RATIO = 1.2;
const MIN_BURST_RATIO = 1.3;
const MAX_STEADY_RATIO = 1.35;
const MIN_PACE_POINT_COUNT = 15;
const INCOMPLETE_ENDINGS = createWordSet(ARTICLES, POSSESSIVES, 'of to with very');

interface AlignedPause extends TimeSpan {
  /** Index of the first word after the pause; never 0. */
  nextIndex: number;
}

/** Pauses with the words around them. Empty when word times are only estimates. */
function alignPauses({ hasWordTimings, pauses, words }: Analysis): AlignedPause[] {
  if (!hasWordTimings) return [];
  const aligned: AlignedPause[] = [];
  let nextIndex = 0;
  for (const pause of pauses) {
    // Some recognisers stretch a word over the silence after it, so only start times are compared.
    while (nextIndex < words.length && words[nextIndex].startSec < pause.startSec) nextIndex++;
    const resumesOnWord =
      Math.abs(words[nextIndex]?.startSec - pause.endSec) < MIN_PAUSE_DURATION_SEC;
    if (nextIndex > 0 && resumesOnWord) aligned.push({ ...pause, nextIndex });
  }
  return aligned;
}

export function observeClauseEndPause({ analysis }: ObservationContext): Observation | null {
  const { words, language } = analysis;
  const candidates = alignPauses(analysis).flatMap((pause) => {
    const [previous, next] = [words[pause.nextIndex - 1], words[pause.nextIndex]];
    const endsThought =
      isSentenceEnd(previous) || (isKeyword(previous) && CLAUSE_OPENERS.has(next.normalized));
    const isBrief = getDurationSec(pause) <= getBand('longestPauseSec', language).max;
    const quote = endsThought && isBrief ? quoteBackward(analysis, pause.nextIndex) : null;
    return quote ? { quote, durationSec: getDurationSec(pause) } : [];
  });
  const best = findMaxBy(candidates, ({ durationSec }) => durationSec);
  if (!best) return null;
  const { text, momentSec } = best.quote;
  return {
    kind: 'clause_end_pause',
    topic: 'pauses',
    weight: computeWeight(best.durationSec, 0, 2.5),
    momentSec,
    statements: [
      `you paused after ${text}`,
      `you let ${text} hang for a moment`,
      `you left a beat of silence after ${text}`,
    ],
    effects: ['and it gave the line room', 'so it had time to sink in'],
  };
}

export function observeMidPhrasePauses({
  analysis,
}: ObservationContext): PatternObservation | null {
  const { words } = analysis;
  const pauses = alignPauses(analysis).filter(({ nextIndex }) => {
    const previous = words[nextIndex - 1];
    return INCOMPLETE_ENDINGS.has(previous.normalized) && !isSentenceEnd(previous);
  });
  const longest = findMaxBy(pauses, getDurationSec);
  if (!longest || pauses.length < MIN_MID_PHRASE_PAUSE_COUNT) return null;
  const { text, momentSec } = quoteRange(analysis, {
    startIndex: Math.max(0, longest.nextIndex - 3),
    endIndex: longest.nextIndex,
  });
  return {
    kind: 'mid_phrase_pauses',
    topic: 'pauses',
    goal: 'fewer_gaps',
    weight: computeWeight(pauses.length, 1, 6),
    momentSec,
    statements: [
      `some pauses fell mid-phrase, like the one after ${text}`,
      `you stopped partway through a phrase after ${text}`,
    ],
    effects: ['where they sound like searching', 'which leaves a listener waiting for the word'],
  };
}

export function observeLongRun({ analysis }: ObservationContext): PatternObservation | null {
  const run = findMaxBy(analysis.speechRuns, getDurationSec);
  if (!run || getDurationSec(run) < MIN_LONG_RUN_SEC) return null;
  const length = formatSeconds(getDurationSec(run));
  return {
    kind: 'long_run',
    topic: 'pauses',
    goal: 'more_pauses',
    weight: computeWeight(getDurationSec(run), 30, 70),
    momentSec: run.startSec,
    statements: [
      `you went ${length} without a full pause`,
      `one stretch ran for ${length} with no real break`,
    ],
    effects: [
      'which is a lot for a listener to take in at once',
      'so the ideas in it had little time to settle',
    ],
  };
}

export function observeRushedOpening({
  analysis,
  measurements,
}: ObservationContext): PatternObservation | null {
  const ratio = measurements.openingPaceRatio;
  if (ratio === undefined || computeDeviation('openingPaceRatio', ratio, analysis.language) <= 1)
    return null;
  const quote = quoteForward(analysis, createWordRange(0));
  const opening = quote ? `your opening, from ${quote.text},` : 'your opening';
  return {
    kind: 'rushed_opening',
    topic: 'pace',
    goal: 'calm_opening',
    weight: computeWeight(ratio, 1.1, 1.5),
    momentSec: analysis.words[0].startSec,
    statements: [
      `${opening} ran faster than the rest`,
      'you set off quickly and slowed down later',
    ],
    effects: ['just as a listener was tuning in', 'so the first idea had the least room'],
  };
}

/** Pace over time, when it is measured from real word timings and long enough to compare. */
function getPaceValues({ hasWordTimings, paceSeries }: Analysis): number[] {
  return hasWordTimings && paceSeries.length >= MIN_PACE_POINT_COUNT
    ? paceSeries.map(({ value }) => value)
    : [];
}

export function observeAcceleration({ analysis }: ObservationContext): PatternObservation | null {
  if (getPaceValues(analysis).length === 0) return null;
  const span = getSpeechSpan(analysis);
  const boundarySec = span.endSec - getDurationSec(span) / 3;
  const earlierWpm = computeMedianBetween(analysis.paceSeries, span.startSec, boundarySec);
  const finalWpm = computeMedianBetween(analysis.paceSeries, boundarySec, span.endSec);
  if (!earlierWpm || !finalWpm || finalWpm / earlierWpm < MIN_ACCELERATION_RATIO) return null;
  if (finalWpm <= getBand('wpm', analysis.language).max) return null;
  return {
    kind: 'acceleration',
    topic: 'pace',
    goal: 'slower_pace',
    weight: computeWeight(finalWpm / earlierWpm, 1.1, 1.5),
    momentSec: boundarySec,
    statements: ['you sped up in the last third', 'your pace climbed as the end came into sight'],
    effects: [
      'so your closing points got the least time',
      'which can hurry the part that people remember',
    ],
  };
}

export function observeSteadyPace({
  analysis,
  measurements: { wpm },
}: ObservationContext): Observation | null {
  const values = getPaceValues(analysis);
  if (
    values.length === 0 ||
    wpm === undefined ||
    computeDeviation('wpm', wpm, analysis.language) > 1
  )
    return null;
  if (Math.max(...values) > MAX_STEADY_RATIO * Math.min(...values)) return null;
  return {
    kind: 'steady_pace',
    topic: 'pace',
    weight: 0.55,
    momentSec: null,
    statements: [
      'you held an easy pace from your first line to your last',
      'your pace stayed steady the whole way through',
    ],
    effects: ['which sounds composed', 'so a listener could settle in'],
  };
}

export function observeFastestStretch({
  analysis,
  measurements: { wpm },
}: ObservationContext): Observation | null {
  const peak = findMaxBy(analysis.paceSeries, ({ value }) => value);
  if (getPaceValues(analysis).length === 0 || !peak || !wpm || peak.value / wpm < MIN_BURST_RATIO)
    return null;
  const { text: location, momentSec } = describeLocation(analysis, peak.timeSec);
  return {
    kind: 'fastest_stretch',
    topic: 'pace',
    weight: computeWeight(peak.value / wpm, MIN_BURST_RATIO, 1.9),
    momentSec,
    statements: [`your words came fastest ${location}`, `you hit your top speed ${location}`],
    effects: [],
  };
}
