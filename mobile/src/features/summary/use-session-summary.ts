import { buildSessionSummary, type SessionSummary } from '../../activity/build-session-summary';
import { useClassMonitor } from '../../services/account-context';
import { useClassStudents } from '../../services/use-class-students';
import { formatApproximateDuration, formatDay, formatTimeOfDay } from '../../ui/format-time';

/** Returns the summary of the ended class session of `classId`, or null if there is none. */
export function useSessionSummary(
  classId: string,
): (SessionSummary & { periodLabel: string }) | null {
  const students = useClassStudents(classId);
  const classSession = useClassMonitor((state) => state.classSessionsByClassId[classId]);
  const endedAtMs = classSession?.endedAtMs ?? null;
  if (!classSession || endedAtMs === null) return null;

  const summary = buildSessionSummary({ ...classSession, endedAtMs }, students);
  const { startedAtEpochMs } = classSession;
  const timeRange = [startedAtEpochMs, startedAtEpochMs + summary.durationMs]
    .map(formatTimeOfDay)
    .join(' – ');
  const periodLabel = `${formatDay(startedAtEpochMs)}, ${timeRange} · ${formatApproximateDuration(summary.durationMs)}`;
  return { ...summary, periodLabel };
}
