import type { TimelineSegment } from '../../activity/build-session-summary';
import type { DisplayState } from '../../ui/theme/state-colors';

/** Bounds the number of shapes for any session length, and keeps each wide enough to see. */
export const TIMELINE_COLUMN_COUNT = 120;

export interface TimelineBar {
  state: DisplayState;
  startColumn: number;
  columnCount: number;
}

/** Returns the state that covers most of a column. High always shows, however briefly it lasted. */
function selectColumnState(durationsMs: Record<DisplayState, number>): DisplayState {
  if (durationsMs.high > 0) return 'high';
  if (durationsMs.noData >= durationsMs.calm + durationsMs.low) return 'noData';
  return durationsMs.low >= durationsMs.calm ? 'low' : 'calm';
}

/** Resamples `segments` to `TIMELINE_COLUMN_COUNT` columns and joins equal neighbors. */
export function buildTimelineBars(segments: TimelineSegment[]): TimelineBar[] {
  const columnMs = (segments.at(-1)?.endMs ?? 0) / TIMELINE_COLUMN_COUNT;
  const columns = Array.from({ length: TIMELINE_COLUMN_COUNT }, () => ({
    calm: 0,
    low: 0,
    high: 0,
    noData: 0,
  }));

  for (const { state, startMs, endMs } of segments) {
    const firstIndex = Math.floor(startMs / columnMs);
    columns.slice(firstIndex, Math.ceil(endMs / columnMs)).forEach((durationsMs, offset) => {
      const columnStartMs = (firstIndex + offset) * columnMs;
      durationsMs[state ?? 'noData'] +=
        Math.min(endMs, columnStartMs + columnMs) - Math.max(startMs, columnStartMs);
    });
  }

  const bars: TimelineBar[] = [];
  columns.map(selectColumnState).forEach((state, index) => {
    const lastBar = bars.at(-1);
    if (lastBar?.state === state) lastBar.columnCount += 1;
    else bars.push({ state, startColumn: index, columnCount: 1 });
  });
  return bars;
}
