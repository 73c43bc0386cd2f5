import {
  formatAge,
  formatApproximateDuration,
  formatDay,
  formatSpokenDuration,
  formatTimer,
} from './format-time';

test.each([
  [0, '00:00'],
  [999, '00:00'],
  [59_999, '00:59'],
  [60_000, '01:00'],
  [3_665_000, '61:05'],
  [90_000_000, '1500:00'],
])('formatTimer formats %i ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test.each([
  [0, '0 seconds'],
  [1000, '1 second'],
  [61_000, '1 minute 1 second'],
  [408_000, '6 minutes 48 seconds'],
])('formatSpokenDuration formats %i ms as %s', (durationMs, expected) => {
  expect(formatSpokenDuration(durationMs)).toBe(expected);
});

test.each([
  [59_999, '59 sec'],
  [60_000, '1 min'],
  [2_489_999, '41 min'],
  [2_490_000, '42 min'],
  [7_500_000, '2 hr 5 min'],
])('formatApproximateDuration formats %i ms as %s', (durationMs, expected) => {
  expect(formatApproximateDuration(durationMs)).toBe(expected);
});

test.each([
  [-500, 'just now'],
  [9999, 'just now'],
  [10_000, '10 sec ago'],
  [59_999, '59 sec ago'],
  [60_000, '1 min ago'],
  [119_999, '1 min ago'],
  [120_000, '2 min ago'],
  [7_199_999, '119 min ago'],
  [7_200_000, '2 hr ago'],
  [180_000_000, '50 hr ago'],
])('formatAge formats %i ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

describe('formatDay', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2026, 8, 1, 9, 0) });
  });

  test.each([
    ['Today', new Date(2026, 8, 1, 0, 0)],
    ['Mon, Aug 31', new Date(2026, 7, 31, 23, 59)],
  ])('returns "%s" on its side of local midnight', (expected, date) => {
    expect(formatDay(date.getTime())).toBe(expected);
  });
});
