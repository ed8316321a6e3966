import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import type { Analysis } from '@/analysis/types';
import { AppText } from '@/components/ui/AppText';
import { Row, WrappingRow } from '@/components/ui/Layout';
import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

const MARK_SIZE = 5;

function getFillerTimes({ fillerMatches, words, filledPauses, metrics }: Analysis): number[] {
  const wordTimes = fillerMatches.map(({ startIndex }) => words[startIndex].startSec);
  const umTimes = metrics.fillers.um ? filledPauses.map(({ startSec }) => startSec) : [];
  return [...wordTimes, ...umTimes];
}

export function WaveformMarks({ analysis }: { analysis: Analysis }): ReactElement {
  const styles = useStyles();
  function toPercent(timeSec: number): DimensionValue {
    return `${(100 * timeSec) / analysis.durationSec}%`;
  }
  return (
    <View aria-hidden style={styles.track}>
      {analysis.pauses.map(({ startSec, endSec }) => (
        <View
          key={startSec}
          style={[
            styles.pause,
            styles.positioned,
            { left: toPercent(startSec), width: toPercent(endSec - startSec) },
          ]}
        />
      ))}
      {getFillerTimes(analysis).map((timeSec, index) => (
        <View
          key={index}
          style={[styles.filler, styles.positioned, { left: toPercent(timeSec) }]}
        />
      ))}
    </View>
  );
}

export function WaveformLegend({ analysis }: { analysis: Analysis }): ReactElement {
  const styles = useStyles();
  const entries = [
    { text: 'Pause', style: styles.pause, isShown: analysis.pauses.length > 0 },
    { text: 'Filler', style: styles.filler, isShown: getFillerTimes(analysis).length > 0 },
  ];
  return (
    <WrappingRow gap="sm" style={styles.legend}>
      {entries
        .filter(({ isShown }) => isShown)
        .map(({ text, style }) => (
          <Row key={text} gap="xs">
            <View style={style} />
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {text}
            </AppText>
          </Row>
        ))}
    </WrappingRow>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { height: MARK_SIZE },
  positioned: { position: 'absolute' },
  legend: { flex: 1, justifyContent: 'center' },
  pause: {
    minWidth: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: 1,
    backgroundColor: palette.graphic,
  },
  filler: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandAmber,
  },
}));
