import type { AudioFeatures } from '@/analysis/audio/features';
import { FRAMES_PER_SEC } from '@/analysis/constants';
import type { Scheduler } from '@/analysis/scheduler';
import type { FrameSpan } from '@/analysis/spans';
import {
  computeMean,
  computeMedian,
  computeQuantiles,
  convertToSemitones,
  roundTo,
} from '@/analysis/statistics';
import type { Analysis, AnalyzedWord, SeriesPoint } from '@/analysis/types';

const SERIES_STEP_FRAMES = FRAMES_PER_SEC;
const MIN_FRAMES_PER_POINT = 20;
const MIN_VOICED_FRAMES_PER_WORD = 6;
const MIN_VOICED_FRAMES_FOR_RANGE = 100;
const RANGE_QUANTILES = [0.1, 0.9];
const CHUNK_FRAME_COUNT = 2000;

/** The take's own level and pitch, which every other value is relative to. */
export interface ProsodyBaseline {
  meanLevelDb: number;
  medianPitchHz: number;
}

type Prosody = Pick<
  Analysis,
  'energySeries' | 'pitchSeries' | 'energyRangeDb' | 'pitchRangeSemitones'
> & {
  baseline: ProsodyBaseline;
};

interface SpeechValues {
  levelsDb: number[];
  pitchesHz: number[];
}

/** Appends the levels of the speech frames and the pitches of the voiced frames in `span`. */
function collectSpeechValues(
  features: AudioFeatures,
  span: FrameSpan,
  values: SpeechValues = { levelsDb: [], pitchesHz: [] },
): SpeechValues {
  const { soundMask, levelsDb, pitchesHz } = features;
  for (let frame = span.start; frame < span.end; frame++) {
    if (!soundMask[frame]) continue;
    values.levelsDb.push(levelsDb[frame]);
    if (pitchesHz[frame] > 0) values.pitchesHz.push(pitchesHz[frame]);
  }
  return values;
}

function computeEnergyRangeDb(series: SeriesPoint[]): number {
  const [lowDb, highDb] = computeQuantiles(
    series.map((point) => point.value),
    RANGE_QUANTILES,
  );
  return roundTo(highDb - lowDb, 1);
}

/** Level and pitch over time, one point for each second that holds speech. */
export async function measureProsody(
  features: AudioFeatures,
  scheduler: Scheduler,
): Promise<Prosody> {
  const takeValues: SpeechValues = { levelsDb: [], pitchesHz: [] };
  await scheduler.runInChunks(features.frameCount, CHUNK_FRAME_COUNT, (start, end) => {
    collectSpeechValues(features, { start, end }, takeValues);
  });
  const [medianPitchHz, lowPitchHz, highPitchHz] = computeQuantiles(takeValues.pitchesHz, [
    0.5,
    ...RANGE_QUANTILES,
  ]);
  const meanLevelDb = computeMean(takeValues.levelsDb);

  const energySeries: SeriesPoint[] = [];
  const pitchSeries: SeriesPoint[] = [];
  await scheduler.runInChunks(features.frameCount, SERIES_STEP_FRAMES, (start, end) => {
    const timeSec = (start + end) / 2 / FRAMES_PER_SEC;
    const { levelsDb, pitchesHz } = collectSpeechValues(features, { start, end });
    if (levelsDb.length >= MIN_FRAMES_PER_POINT) {
      energySeries.push({ timeSec, value: roundTo(computeMean(levelsDb) - meanLevelDb, 1) });
    }
    if (pitchesHz.length >= MIN_FRAMES_PER_POINT) {
      pitchSeries.push({
        timeSec,
        value: convertToSemitones(computeMedian(pitchesHz), medianPitchHz),
      });
    }
  });

  const hasPitchRange = takeValues.pitchesHz.length >= MIN_VOICED_FRAMES_FOR_RANGE;
  return {
    baseline: { meanLevelDb, medianPitchHz },
    energySeries,
    pitchSeries,
    energyRangeDb: computeEnergyRangeDb(energySeries),
    pitchRangeSemitones: hasPitchRange ? convertToSemitones(highPitchHz, lowPitchHz) : null,
  };
}

export function measureWordProsody(
  features: AudioFeatures,
  baseline: ProsodyBaseline,
  span: FrameSpan,
): Pick<AnalyzedWord, 'pitchSemitones' | 'relativeLevelDb'> {
  const { levelsDb, pitchesHz } = collectSpeechValues(features, span);
  const isVoiced = pitchesHz.length >= MIN_VOICED_FRAMES_PER_WORD;
  return {
    pitchSemitones: isVoiced
      ? convertToSemitones(computeMedian(pitchesHz), baseline.medianPitchHz)
      : null,
    relativeLevelDb:
      levelsDb.length > 0 ? roundTo(computeMean(levelsDb) - baseline.meanLevelDb, 1) : 0,
  };
}
