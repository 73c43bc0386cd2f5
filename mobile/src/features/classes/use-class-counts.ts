import { useWatchMonitor } from '../../services/account-context';
import { useClassStudents } from '../../services/use-class-students';
import { selectWatchLink } from '../../services/use-watch-link';

export interface ClassCounts {
  studentCount: number;
  connectedCount: number;
}

export function useClassCounts(classId: string): ClassCounts {
  const students = useClassStudents(classId);
  const connectedCount = useWatchMonitor(
    (state) =>
      students.filter(({ watchId }) => selectWatchLink(state, watchId).connection === 'connected')
        .length,
  );

  return { studentCount: students.length, connectedCount };
}
