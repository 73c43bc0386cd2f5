import type { Student } from '@classroom/domain/snapshot';
import { listClassStudents } from '@classroom/domain/snapshot-queries';

import { useRoster } from './account-context';

/** Returns the students of `classId` in roster order. */
export function useClassStudents(classId: string): Student[] {
  return useRoster(({ snapshot }) => listClassStudents(snapshot, classId));
}
