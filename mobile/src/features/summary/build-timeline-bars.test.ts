import type { TimelineSegment } from '../../activity/build-session-summary';
import { buildTimelineBars } from './build-timeline-bars';

/** Joins `[state, durationMs]` pairs. With 120 000 ms in all, a column is one second. */
function createSegments(...parts: [TimelineSegment['state'], number][]): TimelineSegment[] {
  let endMs = 0;
  return parts.map(([state, durationMs]) => {
    endMs += durationMs;
    return { state, startMs: endMs - durationMs, endMs };
  });
}

test('gives each segment its share of the columns', () => {
  const segments = createSegments(['calm', 60_000], [null, 20_000], ['low', 40_000]);

  expect(buildTimelineBars(segments)).toEqual([
    { state: 'calm', startColumn: 0, columnCount: 60 },
    { state: 'noData', startColumn: 60, columnCount: 20 },
    { state: 'low', startColumn: 80, columnCount: 40 },
  ]);
});

test('draws an empty timeline as missing data', () => {
  expect(buildTimelineBars([])).toEqual([{ state: 'noData', startColumn: 0, columnCount: 120 }]);
});

test('shows 2 seconds of high in a 7-hour class session', () => {
  const segments = createSegments(['calm', 12_700_000], ['high', 2000], ['calm', 12_498_000]);

  expect(buildTimelineBars(segments)[1]).toEqual({
    state: 'high',
    startColumn: 60,
    columnCount: 1,
  });
});

test.each([
  ['low', 499, 'calm'],
  ['low', 500, 'low'],
  [null, 499, 'calm'],
  [null, 500, 'noData'],
] as const)(
  'draws a calm column that is %s for %i of 1000 ms as %s',
  (state, durationMs, expected) => {
    const segments = createSegments([state, durationMs], ['calm', 120_000 - durationMs]);

    expect(buildTimelineBars(segments)[0]?.state).toBe(expected);
  },
);

test('merges thousands of short segments', () => {
  const parts = Array.from({ length: 6000 }, (_, index): ['calm' | 'low', number] =>
    index % 2 === 0 ? ['calm', 3000] : ['low', 1000],
  );

  expect(buildTimelineBars(createSegments(...parts))).toEqual([
    { state: 'calm', startColumn: 0, columnCount: 120 },
  ]);
});
