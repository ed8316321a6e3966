import { alignTranscript } from '@/analysis/alignment/alignTranscript';
import { extractFeatures, type AudioFeatures } from '@/analysis/audio/features';
import { countVoicedFrames } from '@/analysis/audio/pitch';
import { ANALYSIS_SAMPLE_RATE, FRAMES_PER_SEC, MIN_PAUSE_DURATION_SEC } from '@/analysis/constants';
import { countFillers } from '@/analysis/fillerCounts';
import { computePaceSeries } from '@/analysis/pace';
import { measureProsody, measureWordProsody } from '@/analysis/prosody';
import { Scheduler } from '@/analysis/scheduler';
import {
  convertToFrames,
  convertToTimeSpan,
  countFrames,
  findGaps,
  mergeSpans,
} from '@/analysis/spans';
import { computeSum, roundTo } from '@/analysis/statistics';
import { detectFillers } from '@/analysis/text/fillers';
import { tokenizeTranscript } from '@/analysis/text/tokenize';
import type { Analysis, AnalysisInput } from '@/analysis/types';
import { computeWaveformPeaks } from '@/analysis/waveform';

const MIN_SPEECH_SEC = 5;
const MIN_VOICED_SEC = 2;
const MIN_WHISPERED_WORD_COUNT = 10;

/** Clatter is as loud as speech, but it has no pitch and the recogniser finds no words in it. */
function isSpeechLike({ pitchesHz }: AudioFeatures, wordCount: number): boolean {
  if (wordCount >= MIN_WHISPERED_WORD_COUNT) return true;
  return countVoicedFrames(pitchesHz) >= convertToFrames(MIN_VOICED_SEC);
}

/** Measures one take, yielding to the event loop as it works. */
export async function analyzeTake(input: AnalysisInput): Promise<Analysis> {
  const { samples, language } = input;
  const scheduler = new Scheduler();
  const [features, transcript] = await Promise.all([
    extractFeatures(samples, scheduler),
    input.transcript,
  ]);
  const { baseline, ...prosody } = await measureProsody(features, scheduler);
  const speechRuns = mergeSpans(features.extendedSounds, convertToFrames(MIN_PAUSE_DURATION_SEC));
  const pauses = findGaps(speechRuns);

  const tokens = transcript ? tokenizeTranscript(transcript.text) : [];
  const hasWords = tokens.length > 0;
  const fillerMatches = detectFillers(tokens, language);
  await scheduler.yieldIfDue();
  const { wordSpans, hasWordTimings, filledPauses, untranscribedUmCount } = await alignTranscript(
    { tokens, fillerMatches, timedWords: transcript?.words ?? null },
    features,
    scheduler,
  );
  const words = await scheduler.map(wordSpans, (span, index) => ({
    ...tokens[index],
    ...convertToTimeSpan(span),
    ...measureWordProsody(features, baseline, span),
  }));

  const durationSec = samples.length / ANALYSIS_SAMPLE_RATE;
  const speechSec = computeSum(speechRuns.map(countFrames)) / FRAMES_PER_SEC;
  const speechExtent = {
    start: speechRuns[0]?.start ?? 0,
    end: speechRuns[speechRuns.length - 1]?.end ?? 0,
  };
  return {
    language,
    durationSec,
    speechSec,
    hasEnoughSpeech: speechSec >= MIN_SPEECH_SEC && isSpeechLike(features, tokens.length),
    metrics: {
      wpm:
        hasWords && features.frameCount > 0 ? roundTo((tokens.length * 60) / durationSec, 1) : null,
      pauseCount: pauses.length,
      longestPauseSec: Math.max(0, ...pauses.map(countFrames)) / FRAMES_PER_SEC,
      energyDb: roundTo(features.rmsDb, 1),
      fillerCount: hasWords ? fillerMatches.length + untranscribedUmCount : null,
      fillers: countFillers(fillerMatches, untranscribedUmCount),
    },
    pauses: pauses.map(convertToTimeSpan),
    speechRuns: speechRuns.map(convertToTimeSpan),
    filledPauses: filledPauses.map(convertToTimeSpan),
    isUmCountEstimated: untranscribedUmCount > 0,
    transcript: transcript && hasWords ? transcript.text : null,
    words,
    hasWordTimings,
    fillerMatches,
    paceSeries: computePaceSeries(wordSpans, speechExtent),
    ...prosody,
    waveformPeaks: computeWaveformPeaks(samples),
  };
}
