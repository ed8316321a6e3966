import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { PACE_BANDS } from '@/analysis/constants';
import type { Analysis } from '@/analysis/types';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { usePalette } from '@/hooks/useTheme';

const CHART_HEIGHT = 96;
const LINE_WIDTH = 3;
const AXIS_MARGIN_WPM = 15;

interface Point {
  x: number;
  y: number;
}

/** A curve through the midpoints of the segments between `points`. */
function createSmoothPath([first, ...rest]: Point[]): string {
  const curves = rest.map((point, index) => {
    const next = rest[index + 1] ?? point;
    return `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
  });
  return `M${first.x} ${first.y}${curves.join('')}`;
}

/** `analysis.paceSeries` must hold at least two points. */
export function PaceChart({ analysis }: { analysis: Analysis }): ReactElement {
  const palette = usePalette();
  const [width, onLayout] = useLayoutWidth();
  const { paceSeries, language } = analysis;
  const { minWpm, maxWpm } = PACE_BANDS[language];
  const values = paceSeries.map(({ value }) => value);
  const axisMin = Math.min(minWpm, ...values) - AXIS_MARGIN_WPM;
  const axisMax = Math.max(maxWpm, ...values) + AXIS_MARGIN_WPM;

  function toY(wpm: number): number {
    return (CHART_HEIGHT * (axisMax - wpm)) / (axisMax - axisMin);
  }
  const points = values.map((wpm, index) => ({
    x: LINE_WIDTH + ((width - 2 * LINE_WIDTH) * index) / (values.length - 1),
    y: toY(wpm),
  }));
  const rangeText = `${Math.round(Math.min(...values))} to ${Math.round(Math.max(...values))}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Pace over time, from ${rangeText} words a minute`}
      onLayout={onLayout}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Rect
          y={toY(maxWpm)}
          width={width}
          height={toY(minWpm) - toY(maxWpm)}
          rx={8}
          fill={palette.successTint}
        />
        <Path
          d={createSmoothPath(points)}
          fill="none"
          stroke={palette.graphic}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
