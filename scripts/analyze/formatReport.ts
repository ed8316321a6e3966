import { PACE_BANDS } from '@/analysis/constants';
import type { Language } from '@/analysis/types';
import type { AnalyzeResponse } from '@/scripts/analyze/analyzeRequest';

const NOT_MEASURED = 'not measured';
const LABEL_WIDTH = 14;

function formatRow(label: string, text: string): string {
  return label.padEnd(LABEL_WIDTH) + text;
}

function describeFillers({ metrics, isUmCountEstimated }: AnalyzeResponse): string {
  const counts = Object.entries(metrics.fillers).map(([filler, count]) =>
    filler === 'um' && isUmCountEstimated ? `um: about ${count}` : `${filler}: ${count}`,
  );
  const total =
    metrics.fillerCount === null ? `words ${NOT_MEASURED}` : String(metrics.fillerCount);
  return counts.length > 0 ? `${total} (${counts.join(', ')})` : total;
}

function formatMetrics(response: AnalyzeResponse, language: Language): string[] {
  const { wpm, pauseCount, longestPauseSec, energyDb } = response.metrics;
  const { minWpm, maxWpm } = PACE_BANDS[language];
  const longestPause = longestPauseSec ? ` (longest ${longestPauseSec.toFixed(1)} s)` : '';
  return [
    formatRow(
      'Pace',
      wpm === null
        ? NOT_MEASURED
        : `${Math.round(wpm)} words a minute (comfortable: ${minWpm}–${maxWpm})`,
    ),
    formatRow('Pauses', pauseCount === null ? NOT_MEASURED : `${pauseCount}${longestPause}`),
    formatRow('Energy', energyDb === null ? NOT_MEASURED : `${energyDb} dB`),
    formatRow('Fillers', describeFillers(response)),
  ];
}

/** The response as text for a person to read in a terminal. */
export function formatReport(response: AnalyzeResponse, language: Language): string {
  const { reflection, rewrite } = response;
  const sections = [formatMetrics(response, language)];
  if (reflection) {
    sections.push([
      formatRow('What worked', reflection.worked),
      formatRow('A pattern', reflection.pattern),
      formatRow('Try next', reflection.tryNext),
      formatRow('Surprise', reflection.surprise),
    ]);
  }
  if (rewrite) {
    sections.push([
      formatRow('You said', rewrite.originalLine),
      ...rewrite.variants.flatMap(({ text, why }, index) => [
        formatRow(`Rewrite ${index + 1}`, text),
        formatRow('', why),
      ]),
    ]);
  }
  return sections.map((rows) => rows.join('\n')).join('\n\n');
}
