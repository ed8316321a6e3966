import type { Analysis, Language } from '@/analysis/types';
import { LANGUAGE_LABELS } from '@/constants/languages';

import { getBand } from './bands';
import { formatSeconds } from './format';
import { measureTake, type Measurements } from './measurements';

export interface MetricDescription {
  title: string;
  detail: string;
}

export interface MetricsDescription {
  pace: MetricDescription & { bandCaption: string };
  pauses: MetricDescription;
  energy: MetricDescription;
  /** `emptyText` replaces `labels` when there are none. */
  fillers: { labels: string[]; emptyText: string };
}

const NOT_MEASURED = 'Not measured';

function describePace(analysis: Analysis): MetricsDescription['pace'] {
  const { language, metrics, hasEnoughSpeech } = analysis;
  const { min, max } = getBand('wpm', language);
  const bandCaption = `Shaded: ${min}–${max}, comfortable for ${LANGUAGE_LABELS[language]}`;
  if (metrics.wpm === null || !hasEnoughSpeech) {
    return { title: 'Pace', detail: NOT_MEASURED, bandCaption };
  }
  const wpm = Math.round(metrics.wpm);
  const detail = `${wpm} ${wpm === 1 ? 'word' : 'words'} a minute`;
  if (wpm < min) return { title: 'An unhurried pace', detail, bandCaption };
  return { title: wpm > max ? 'A quick pace' : 'A comfortable pace', detail, bandCaption };
}

function describePauses({ metrics, hasEnoughSpeech }: Analysis): MetricDescription {
  if (!hasEnoughSpeech) return { title: 'Pauses', detail: NOT_MEASURED };
  if (metrics.pauseCount === 0) return { title: 'No pauses', detail: 'One continuous flow' };
  const longest = formatSeconds(metrics.longestPauseSec);
  if (metrics.pauseCount === 1) return { title: '1 pause', detail: `It lasted ${longest}` };
  return { title: `${metrics.pauseCount} pauses`, detail: `Longest ${longest}` };
}

function describeEnding(endingLevelDb: number | undefined, language: Language): string {
  if (endingLevelDb === undefined) return 'Across the whole take';
  const { min } = getBand('endingLevelDb', language);
  if (endingLevelDb < min) return 'Softer at the end';
  return endingLevelDb > -min ? 'Stronger at the end' : 'Held to the end';
}

function describeEnergy(analysis: Analysis): MetricDescription {
  const { energyRangeDb, endingLevelDb }: Measurements = measureTake(analysis);
  if (energyRangeDb === undefined) return { title: 'Energy', detail: NOT_MEASURED };
  const { min, target } = getBand('energyRangeDb', analysis.language);
  const detail = describeEnding(endingLevelDb, analysis.language);
  if (energyRangeDb < min) return { title: 'Even energy', detail };
  return { title: energyRangeDb < target ? 'Natural energy' : 'Lively energy', detail };
}

function describeFillers(analysis: Analysis): MetricsDescription['fillers'] {
  const { metrics, isUmCountEstimated, hasEnoughSpeech } = analysis;
  if (!hasEnoughSpeech) return { labels: [], emptyText: NOT_MEASURED };
  const labels = Object.entries(metrics.fillers)
    .filter(([, count]) => count > 0)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([filler, count]) =>
      filler === 'um' && isUmCountEstimated ? `um, about ${count}` : `${filler} ×${count}`,
    );
  if (metrics.fillerCount !== null) return { labels, emptyText: 'None picked up' };
  return {
    labels: labels.length > 0 ? [...labels, 'words not measured'] : [],
    emptyText: NOT_MEASURED,
  };
}

/** Puts a take's metrics in plain words. What was not measured never reads as zero. */
export function describeMetrics(analysis: Analysis): MetricsDescription {
  return {
    pace: describePace(analysis),
    pauses: describePauses(analysis),
    energy: describeEnergy(analysis),
    fillers: describeFillers(analysis),
  };
}
