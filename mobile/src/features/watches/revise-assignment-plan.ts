import type { Snapshot } from '@classroom/domain/snapshot';
import { findStudent, findStudentByWatchId, findWatch } from '@classroom/domain/snapshot-queries';

import type { WatchAssignmentPlan, WatchProposal } from './propose-watch-assignments';

/** Returns `proposal` with the rows of `snapshot`, or undefined if it no longer applies. */
function refreshProposal(proposal: WatchProposal, snapshot: Snapshot): WatchProposal | undefined {
  const student = findStudent(snapshot, proposal.student.id);
  const watch = findWatch(snapshot, proposal.watch.id);
  if (student?.watchId !== null || !watch) return undefined;

  const previousStudent = findStudentByWatchId(snapshot, watch.id) ?? null;
  return previousStudent?.classId === student.classId
    ? undefined
    : { student, watch, previousStudent };
}

/**
 * Brings `plan` up to date without changing any student's watch, which they may already be wearing.
 * The watch of each of `excludedStudentIds`, in that order, goes to the next student who has none.
 */
export function reviseAssignmentPlan(
  plan: WatchAssignmentPlan,
  snapshot: Snapshot,
  excludedStudentIds: string[],
): WatchAssignmentPlan {
  const proposals = [...plan.proposals];
  const waitingStudents = [...plan.studentsWithoutWatch];
  for (const studentId of excludedStudentIds) {
    const excludedProposal = proposals.find(({ student }) => student.id === studentId);
    const nextStudent = excludedProposal && waitingStudents.shift();
    if (nextStudent) proposals.push({ ...excludedProposal, student: nextStudent });
  }

  const validProposals = proposals.flatMap((proposal) => refreshProposal(proposal, snapshot) ?? []);
  const proposedStudentIds = new Set(validProposals.map(({ student }) => student.id));
  const studentsWithoutWatch = [...proposals.map(({ student }) => student), ...waitingStudents]
    .flatMap(({ id }) => findStudent(snapshot, id) ?? [])
    .filter(({ id, watchId }) => watchId === null && !proposedStudentIds.has(id));
  return { proposals: validProposals, studentsWithoutWatch };
}
