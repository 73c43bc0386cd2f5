import type { Class, Snapshot, Student, Watch } from '../snapshot';

/** A mutable, indexed copy of a snapshot. Its row objects are replaced, never modified. */
export interface SnapshotDraft {
  classes: Map<string, Class>;
  /** Written only through `setStudent` and `removeStudent`, which maintain the two indexes. */
  students: Map<string, Student>;
  watches: Map<string, Watch>;
  studentsByClassId: Map<string, Set<Student>>;
  studentsByWatchId: Map<string, Student>;
}

export function createSnapshotDraft(snapshot: Snapshot): SnapshotDraft {
  const draft: SnapshotDraft = {
    classes: new Map(snapshot.classes.map((row) => [row.id, row])),
    students: new Map(),
    watches: new Map(snapshot.watches.map((row) => [row.id, row])),
    studentsByClassId: new Map(),
    studentsByWatchId: new Map(),
  };
  for (const student of snapshot.students) setStudent(draft, student);
  return draft;
}

export function setStudent(draft: SnapshotDraft, student: Student): void {
  const previousStudent = draft.students.get(student.id);
  if (previousStudent) removeFromIndexes(draft, previousStudent);

  draft.students.set(student.id, student);
  const classStudents = draft.studentsByClassId.get(student.classId) ?? new Set();
  draft.studentsByClassId.set(student.classId, classStudents.add(student));
  if (student.watchId !== null) draft.studentsByWatchId.set(student.watchId, student);
}

export function removeStudent(draft: SnapshotDraft, student: Student): void {
  draft.students.delete(student.id);
  removeFromIndexes(draft, student);
}

export function buildSnapshot(draft: SnapshotDraft): Snapshot {
  return {
    classes: Array.from(draft.classes.values()),
    students: Array.from(draft.students.values()),
    watches: Array.from(draft.watches.values()),
  };
}

function removeFromIndexes(draft: SnapshotDraft, student: Student): void {
  draft.studentsByClassId.get(student.classId)?.delete(student);
  if (student.watchId !== null) draft.studentsByWatchId.delete(student.watchId);
}
