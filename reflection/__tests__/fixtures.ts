import { detectFillers } from '@/analysis/text/fillers';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { Analysis, Language, SeriesPoint, TimeSpan } from '@/analysis/types';

import { createReflection } from '../createReflection';
import { createTakeDigest } from '../digest';
import { measureTake } from '../measurements';
import type { ObservationContext } from '../observations/types';
import type { Reflection, ReflectionRequest, TakeDigest } from '../types';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const PART_NAMES = ['worked', 'pattern', 'tryNext', 'surprise'] as const;
const START_MS = Date.parse('2026-03-02T08:00:00Z');
const DURATION_SEC = 60;

export const SPEECH = `I want you to leave your phone in a drawer on Sunday. So, it sounds hard,
  because you get nervous without it. Last month I left mine at home, and breakfast took two hours.
  So, I think the morning felt longer. Basically, you won't miss a thing. So, maybe try it once.
  I think the drawer is enough. That is why the drawer matters to me.`;

export interface AnalysisOptions extends Partial<Omit<Analysis, 'transcript' | 'metrics'>> {
  /** Defaults to the middle of the English band, whatever the length of the text. */
  wpm?: number;
  /** Ums heard in the audio. */
  umCount?: number;
}

/** One point a second. */
export function createSeries(getValue: (timeSec: number) => number): SeriesPoint[] {
  return Array.from({ length: DURATION_SEC }, (_, timeSec) => ({
    timeSec,
    value: getValue(timeSec),
  }));
}

/** One-second pauses that start at `startTimesSec`. */
export function createPauses(...startTimesSec: number[]): TimeSpan[] {
  return startTimesSec.map((startSec) => ({ startSec, endSec: startSec + 1 }));
}

/** A 60 s take with every metric in its band and the words of `text` spread evenly over it. */
export function createAnalysis(text: string | null, options: AnalysisOptions = {}): Analysis {
  const { wpm = 150, umCount = 0, ...overrides } = options;
  const { language = 'en', pauses = createPauses(8, 16, 24, 34, 42, 50) } = overrides;
  const tokens = tokenizeTranscript(text ?? '');
  const fillerMatches = detectFillers(tokens, language);
  const fillers: Record<string, number> = umCount > 0 ? { um: umCount } : {};
  for (const { filler } of fillerMatches) fillers[filler] = (fillers[filler] ?? 0) + 1;
  const wordSec = DURATION_SEC / tokens.length;
  return {
    language,
    durationSec: DURATION_SEC,
    speechSec: DURATION_SEC - pauses.length,
    hasEnoughSpeech: true,
    metrics: {
      wpm: text === null ? null : wpm,
      pauseCount: pauses.length,
      longestPauseSec: Math.max(0, ...pauses.map(({ startSec, endSec }) => endSec - startSec)),
      energyDb: -24,
      fillerCount: text === null ? null : fillerMatches.length + umCount,
      fillers,
    },
    pauses,
    speechRuns: [0, ...pauses.map(({ endSec }) => endSec)].map((startSec, index) => ({
      startSec,
      endSec: pauses[index]?.startSec ?? DURATION_SEC,
    })),
    filledPauses: Array.from({ length: umCount }, (_, index) => ({
      startSec: 3 + index,
      endSec: 3.4 + index,
    })),
    isUmCountEstimated: umCount > 0,
    transcript: text,
    words: tokens.map((token, index) => ({
      ...token,
      startSec: index * wordSec,
      endSec: (index + 1) * wordSec,
      pitchSemitones: 0,
      relativeLevelDb: 0,
    })),
    hasWordTimings: text !== null,
    fillerMatches,
    paceSeries: text === null ? [] : createSeries(() => wpm),
    energySeries: createSeries(() => 0),
    pitchSeries: createSeries(() => 0),
    energyRangeDb: 6.5,
    pitchRangeSemitones: 7.5,
    waveformPeaks: [],
    ...overrides,
  };
}

/** A take with a pause of one second before each of the words `nextWords`. */
export function createAnalysisWithPausesBefore(text: string, ...nextWords: string[]): Analysis {
  const { words } = createAnalysis(text);
  const startTimesSec = words
    .filter((word) => nextWords.includes(word.text))
    .map(({ startSec }) => startSec - 1);
  return createAnalysis(text, { pauses: createPauses(...startTimesSec) });
}

export function createContext(
  analysis: Analysis,
  overrides: Partial<ObservationContext> = {},
): ObservationContext {
  return {
    analysis,
    measurements: measureTake(analysis),
    prompt: null,
    history: [],
    isRetry: false,
    ...overrides,
  };
}

export function createTextContext(text: string, options?: AnalysisOptions): ObservationContext {
  return createContext(createAnalysis(text, options));
}

export function createRequest(
  analysis: Analysis,
  overrides: Partial<ReflectionRequest> = {},
): ReflectionRequest {
  return {
    analysis,
    source: 'device',
    prompt: null,
    createdAt: new Date(START_MS).toISOString(),
    history: [],
    previousAttempt: null,
    styleHint: 'default',
    ...overrides,
  };
}

/** The digest of an earlier take, whose tip has `tipKind`. */
export function createDigest(analysis: Analysis, tipKind = 'general:0'): TakeDigest {
  const request = createRequest(analysis, { source: 'rule' });
  const reflection = createReflection(request);
  return createTakeDigest(
    analysis,
    { ...reflection, tryNext: { ...reflection.tryNext, kind: tipKind } },
    request.createdAt,
  );
}

export function createPaceHistory(wpms: number[], language: Language = 'en'): TakeDigest[] {
  return wpms.map((wpm) => createDigest(createAnalysis(SPEECH, { wpm, language })));
}

/** Reflects on the same take `takeCount` times, `intervalMs` apart. Returns the oldest first. */
export function simulateTakes(
  request: ReflectionRequest,
  takeCount: number,
  intervalMs: number,
): TakeDigest[] {
  const digests: TakeDigest[] = [];
  for (let index = 0; index < takeCount; index++) {
    const createdAt = new Date(START_MS + index * intervalMs).toISOString();
    const reflection = createReflection({
      ...request,
      createdAt,
      history: digests.slice(-30).reverse(),
    });
    digests.push(createTakeDigest(request.analysis, reflection, createdAt));
  }
  return digests;
}

export function getTexts(reflection: Reflection): string[] {
  return PART_NAMES.map((name) => reflection[name].text);
}

export function extractQuotations(text: string): string[] {
  return [...text.matchAll(/“([^”]*)”/g)].map((match) => match[1]);
}
