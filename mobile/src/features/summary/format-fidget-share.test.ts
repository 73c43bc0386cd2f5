import { formatFidgetShare } from './format-fidget-share';

test.each([
  [0, '0% of 42 min'],
  [2000, '<1% of 42 min'],
  [170_000, '7% of 42 min'],
  [2_520_000, '100% of 42 min'],
])('formats %i ms of fidgeting as %s', (fidgetMs, expected) => {
  expect(formatFidgetShare({ fidgetMs, observedMs: 2_520_000 })).toBe(expected);
});
