// Android refuses an app's sixth scan start in 30 s.
export const MAX_SCAN_STARTS = 4;
const SCAN_START_WINDOW_MS = 30_000;

/** Returns how long the next scan start must wait, given the earlier starts in ascending order. */
export function getScanStartDelayMs(startTimesMs: number[], nowMs: number): number {
  const windowStartMs = startTimesMs.at(-MAX_SCAN_STARTS) ?? -Infinity;
  return Math.max(0, windowStartMs + SCAN_START_WINDOW_MS - nowMs);
}
