import type { Snapshot } from '@classroom/domain/snapshot';

export interface RosterChanges {
  deletedClassIds: Set<string>;
  deletedStudentIds: Set<string>;
  /** Students who gained, lost or changed a watch. */
  reassignedStudentIds: Set<string>;
  /** Watches that gained, lost or changed a student. */
  reassignedWatchIds: Set<string>;
}

/** Compares two snapshots, so that local edits and synced edits are handled alike. */
export function getRosterChanges(previousSnapshot: Snapshot, snapshot: Snapshot): RosterChanges {
  const changedAssignments = [
    ...subtractAssignments(previousSnapshot, snapshot),
    ...subtractAssignments(snapshot, previousSnapshot),
  ];
  return {
    deletedClassIds: subtractIds(previousSnapshot.classes, snapshot.classes),
    deletedStudentIds: subtractIds(previousSnapshot.students, snapshot.students),
    reassignedStudentIds: new Set(changedAssignments.map(({ studentId }) => studentId)),
    reassignedWatchIds: new Set(changedAssignments.map(({ watchId }) => watchId)),
  };
}

/** Returns the ids that are in `rows` but not in `otherRows`. */
function subtractIds(rows: { id: string }[], otherRows: { id: string }[]): Set<string> {
  const otherIds = new Set(otherRows.map(({ id }) => id));
  return new Set(rows.map(({ id }) => id).filter((id) => !otherIds.has(id)));
}

/** Returns the assignments that are in `snapshot` but not in `otherSnapshot`. */
function subtractAssignments(
  snapshot: Snapshot,
  otherSnapshot: Snapshot,
): { studentId: string; watchId: string }[] {
  const otherWatchIds = new Map(otherSnapshot.students.map(({ id, watchId }) => [id, watchId]));
  return snapshot.students.flatMap(({ id, watchId }) =>
    watchId === null || watchId === otherWatchIds.get(id) ? [] : [{ studentId: id, watchId }],
  );
}
