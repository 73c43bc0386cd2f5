import type { StudentSummary } from '../../activity/build-session-summary';
import { formatApproximateDuration } from '../../ui/format-time';

/** Returns, for example, "7% of 42 min". `observedMs` must be positive. */
export function formatFidgetShare({
  fidgetMs,
  observedMs,
}: Pick<StudentSummary, 'fidgetMs' | 'observedMs'>): string {
  const percent = Math.round((100 * fidgetMs) / observedMs);
  const percentLabel = percent === 0 && fidgetMs > 0 ? '<1' : percent;
  return `${percentLabel}% of ${formatApproximateDuration(observedMs)}`;
}
