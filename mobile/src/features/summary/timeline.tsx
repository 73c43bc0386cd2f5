import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { TimelineSegment } from '../../activity/build-session-summary';
import type { DisplayState } from '../../ui/theme/state-colors';
import { usePalette } from '../../ui/theme/use-palette';
import { useStateAppearance } from '../watch-status/use-state-appearance';
import { buildTimelineBars, TIMELINE_COLUMN_COUNT, type TimelineBar } from './build-timeline-bars';

// Height repeats what color says, for color-blind readers.
const HEIGHT_RATIOS = { calm: 0.3, low: 0.62, high: 1 };
const LEGEND_MARK_SIZE = 14;

export function Timeline({
  segments,
  height,
}: {
  segments: TimelineSegment[];
  height: number;
}): ReactNode {
  return <BarChart bars={buildTimelineBars(segments)} width="100%" height={height} />;
}

export function LegendMark({ state }: { state: DisplayState }): ReactNode {
  const bar = { state, startColumn: 0, columnCount: TIMELINE_COLUMN_COUNT };
  return <BarChart bars={[bar]} width={LEGEND_MARK_SIZE} height={LEGEND_MARK_SIZE} />;
}

function toPercent(columnCount: number): string {
  return `${(100 * columnCount) / TIMELINE_COLUMN_COUNT}%`;
}

interface BarChartProps {
  bars: TimelineBar[];
  width: number | '100%';
  height: number;
}

function BarChart({ bars, width, height }: BarChartProps): ReactNode {
  const palette = usePalette();
  const { stateColors } = useStateAppearance();

  function renderBar({ state, startColumn, columnCount }: TimelineBar): ReactNode {
    const color = palette[stateColors[state].mark];
    if (state === 'noData') {
      const y = height * (1 - HEIGHT_RATIOS.calm / 2);
      return (
        <Line
          key={startColumn}
          x1={toPercent(startColumn)}
          x2={toPercent(startColumn + columnCount)}
          y1={y}
          y2={y}
          stroke={color}
          strokeWidth={2}
          strokeDasharray="2 2"
        />
      );
    }
    const barHeight = height * HEIGHT_RATIOS[state];
    return (
      <Rect
        key={startColumn}
        x={toPercent(startColumn)}
        y={height - barHeight}
        width={toPercent(columnCount)}
        height={barHeight}
        rx={3}
        fill={color}
      />
    );
  }

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {bars.map(renderBar)}
      </Svg>
    </View>
  );
}
