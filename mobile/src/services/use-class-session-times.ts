import type { ClassSession } from '../activity/class-session';
import { useClassMonitor } from './account-context';

export type ClassSessionTimes = Pick<
  ClassSession,
  'startedAtMs' | 'startedAtEpochMs' | 'endedAtMs'
>;

/** Returns the times of the running or last class session of `classId`. Readings do not re-render. */
export function useClassSessionTimes(classId: string): ClassSessionTimes | null {
  return useClassMonitor((state) => {
    const classSession = state.classSessionsByClassId[classId];
    if (!classSession) return null;
    const { startedAtMs, startedAtEpochMs, endedAtMs } = classSession;
    return { startedAtMs, startedAtEpochMs, endedAtMs };
  });
}
