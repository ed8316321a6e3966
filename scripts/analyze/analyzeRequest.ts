import { analyzeTake } from '@/analysis/analyzeTake';
import { roundTo } from '@/analysis/statistics';
import type { Analysis, Metrics, TimeSpan } from '@/analysis/types';
import { createReflection } from '@/reflection/createReflection';
import { createTakeDigest } from '@/reflection/digest';
import { createRewrite } from '@/reflection/rewrites/createRewrite';
import type { Reflection, ReflectionSource, Rewrite, TakeDigest } from '@/reflection/types';
import { decodeAudio } from '@/scripts/analyze/decodeAudio';
import type { AnalyzeRequest } from '@/scripts/analyze/request';

type ReflectionText = Record<'worked' | 'pattern' | 'tryNext' | 'surprise', string> & {
  source: ReflectionSource;
};

/** Whatever the request gave no means to measure is null. */
export interface AnalyzeResponse {
  metrics: { [Key in keyof Metrics]: Metrics[Key] | null } & Pick<Metrics, 'fillers'>;
  pauses: TimeSpan[] | null;
  filledPauses: TimeSpan[] | null;
  isUmCountEstimated: boolean;
  reflection: ReflectionText | null;
  rewrite: Rewrite | null;
  /** From samples to reflection, without decoding. */
  analysisMs: number;
}

/** As many earlier takes as the app passes to a reflection. */
const HISTORY_TAKE_COUNT = 30;
const UNMEASURED_AUDIO_METRICS = {
  wpm: null,
  pauseCount: null,
  longestPauseSec: null,
  energyDb: null,
};

function extractText({ source, worked, pattern, tryNext, surprise }: Reflection): ReflectionText {
  return {
    source,
    worked: worked.text,
    pattern: pattern.text,
    tryNext: tryNext.text,
    surprise: surprise.text,
  };
}

/** Reflects on `analysis` and prepends its digest to `history`. */
function reflectOnTake(analysis: Analysis, history: TakeDigest[]): ReflectionText {
  const createdAt = new Date().toISOString();
  const reflection = createReflection({
    analysis,
    source: 'device',
    prompt: null,
    createdAt,
    history: history.slice(0, HISTORY_TAKE_COUNT),
    previousAttempt: null,
    styleHint: 'default',
  });
  history.unshift(createTakeDigest(analysis, reflection, createdAt));
  return extractText(reflection);
}

/** Analyses one take. `history` holds the earlier takes, newest first, and gains this one. */
export async function analyzeRequest(
  { audioPath, transcript, language }: AnalyzeRequest,
  history: TakeDigest[],
): Promise<AnalyzeResponse> {
  const hasAudio = typeof audioPath === 'string';
  const samples = hasAudio ? decodeAudio(audioPath) : new Float32Array(0);

  const startMs = performance.now();
  const analysis = await analyzeTake({
    samples,
    transcript: transcript ? { text: transcript, words: null } : null,
    language,
  });
  const reflection = hasAudio ? reflectOnTake(analysis, history) : null;
  const analysisMs = roundTo(performance.now() - startMs, 1);

  return {
    metrics: hasAudio ? analysis.metrics : { ...analysis.metrics, ...UNMEASURED_AUDIO_METRICS },
    pauses: hasAudio ? analysis.pauses : null,
    filledPauses: hasAudio ? analysis.filledPauses : null,
    isUmCountEstimated: analysis.isUmCountEstimated,
    reflection,
    rewrite: transcript ? createRewrite(transcript, language) : null,
    analysisMs,
  };
}
