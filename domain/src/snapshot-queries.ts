import { MAX_STUDENTS_PER_ACCOUNT, MAX_STUDENTS_PER_CLASS } from './limits';
import { areNamesEqual } from './names';
import type { Class, Snapshot, Student, Watch } from './snapshot';

export function findClass(snapshot: Snapshot, classId: string | undefined): Class | undefined {
  return snapshot.classes.find(({ id }) => id === classId);
}

export function findStudent(snapshot: Snapshot, studentId: string): Student | undefined {
  return snapshot.students.find(({ id }) => id === studentId);
}

export function findWatch(snapshot: Snapshot, watchId: string | null): Watch | undefined {
  return snapshot.watches.find(({ id }) => id === watchId);
}

export function findStudentByWatchId(snapshot: Snapshot, watchId: string): Student | undefined {
  return snapshot.students.find((student) => student.watchId === watchId);
}

/** Returns the students of `classId` in roster order, which is `(sortIndex, id)`. */
export function listClassStudents(snapshot: Snapshot, classId: string): Student[] {
  return snapshot.students
    .filter((student) => student.classId === classId)
    .sort((first, second) => first.sortIndex - second.sortIndex || (first.id < second.id ? -1 : 1));
}

/** Returns whether a class other than `id` has `name`, regardless of letter case. */
export function isDuplicateClassName(
  classes: Iterable<Class>,
  { id, name }: { id: string | undefined; name: string },
): boolean {
  return Array.from(classes).some((other) => other.id !== id && areNamesEqual(other.name, name));
}

/** Returns how many more students `classId` can take under the class and account limits. */
export function getRemainingStudentCapacity(snapshot: Snapshot, classId: string): number {
  const classSize = snapshot.students.filter((student) => student.classId === classId).length;
  return Math.min(
    MAX_STUDENTS_PER_CLASS - classSize,
    MAX_STUDENTS_PER_ACCOUNT - snapshot.students.length,
  );
}
