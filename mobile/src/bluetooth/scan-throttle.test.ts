import { getScanStartDelayMs } from './scan-throttle';

test('allows a fourth start at once', () => {
  expect(getScanStartDelayMs([0, 1, 2], 3)).toBe(0);
});

test.each([
  { nowMs: 4000, delayMs: 26_000 },
  { nowMs: 29_999, delayMs: 1 },
  { nowMs: 30_000, delayMs: 0 },
])('delays a fifth start at $nowMs ms by $delayMs ms', ({ nowMs, delayMs }) => {
  expect(getScanStartDelayMs([0, 1000, 2000, 3000], nowMs)).toBe(delayMs);
});
