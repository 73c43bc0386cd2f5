import type { Snapshot, Student, Watch } from '@classroom/domain/snapshot';
import { findStudentByWatchId, listClassStudents } from '@classroom/domain/snapshot-queries';

import { sortWatches } from './watch-labels';

export interface WatchProposal {
  student: Student;
  watch: Watch;
  /** The student of another class who would lose `watch`. */
  previousStudent: Student | null;
}

export interface WatchAssignmentPlan {
  proposals: WatchProposal[];
  /** The students for whom no watch remains. */
  studentsWithoutWatch: Student[];
}

/**
 * Pairs the students of `classId` who have no watch, in roster order, with watches in number order.
 * Watches of other classes are candidates only if there are too few unassigned ones.
 */
export function proposeWatchAssignments(snapshot: Snapshot, classId: string): WatchAssignmentPlan {
  const students = listClassStudents(snapshot, classId).filter(({ watchId }) => watchId === null);
  const allCandidates = sortWatches(snapshot.watches)
    .map((watch) => ({ watch, previousStudent: findStudentByWatchId(snapshot, watch.id) ?? null }))
    .filter(({ previousStudent }) => previousStudent?.classId !== classId);
  const unassignedCandidates = allCandidates.filter(({ previousStudent }) => !previousStudent);
  const candidates =
    unassignedCandidates.length >= students.length ? unassignedCandidates : allCandidates;

  return {
    proposals: students.flatMap((student, index) => {
      const candidate = candidates[index];
      return candidate ? [{ student, ...candidate }] : [];
    }),
    studentsWithoutWatch: students.slice(candidates.length),
  };
}
