import type { StudentSummary } from '../../activity/build-session-summary';
import type { DisplayState } from '../../ui/theme/state-colors';

function floorToSecond(durationMs: number): number {
  return durationMs - (durationMs % 1000);
}

/**
 * Returns each state's duration in whole seconds. It rounds running sums, not the parts, so that on
 * screen low plus high is still the total and all four are still the session's length.
 */
export function roundStateDurations({
  calmMs,
  lowMs,
  highMs,
  missingMs,
}: Pick<StudentSummary, 'calmMs' | 'lowMs' | 'highMs' | 'missingMs'>): Record<
  DisplayState,
  number
> {
  const high = floorToSecond(highMs);
  const fidgeting = floorToSecond(highMs + lowMs);
  const observed = floorToSecond(highMs + lowMs + calmMs);
  const total = floorToSecond(highMs + lowMs + calmMs + missingMs);
  return { high, low: fidgeting - high, calm: observed - fidgeting, noData: total - observed };
}
