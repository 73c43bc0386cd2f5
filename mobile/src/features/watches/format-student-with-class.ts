import type { Snapshot, Student } from '@classroom/domain/snapshot';
import { findClass } from '@classroom/domain/snapshot-queries';

/** Returns, for example, "AB, Room 4". */
export function formatStudentWithClass(snapshot: Snapshot, student: Student): string {
  return [student.displayName, findClass(snapshot, student.classId)?.name].join(', ');
}
