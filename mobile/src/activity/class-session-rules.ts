import type { Student } from '@classroom/domain/snapshot';

import { addReading, INITIAL_STUDENT_ACTIVITY, type StudentReading } from './add-reading';
import type { ClassSession, StudentActivity } from './class-session';
import type { RosterChanges } from './roster-changes';

export interface ClassSessionsState {
  runningClassId: string | null;
  /** Each class's running or last ended class session. */
  classSessionsByClassId: Record<string, ClassSession>;
}

/** Ends the running class session, if any, and replaces the last one of `fields.classId`. */
export function startClassSession(
  state: ClassSessionsState,
  fields: Omit<ClassSession, 'endedAtMs' | 'activityByStudentId'>,
): ClassSessionsState {
  const endedState = endClassSession(state, fields.startedAtMs);
  return setClassSession(endedState, { ...fields, endedAtMs: null, activityByStudentId: {} });
}

export function endClassSession(state: ClassSessionsState, endedAtMs: number): ClassSessionsState {
  const classSession = findRunningClassSession(state);
  return classSession ? setClassSession(state, { ...classSession, endedAtMs }) : state;
}

/** Returns `state` itself unless the class session of `student`'s class is running. */
export function recordReading(
  state: ClassSessionsState,
  student: Student,
  reading: StudentReading,
): ClassSessionsState {
  const classSession = findRunningClassSession(state);
  if (classSession?.classId !== student.classId) return state;

  const { activityByStudentId } = classSession;
  const activity = addReading(activityByStudentId[student.id] ?? INITIAL_STUDENT_ACTIVITY, reading);
  return setClassSession(state, {
    ...classSession,
    activityByStudentId: { ...activityByStudentId, [student.id]: activity },
  });
}

/** Drops deleted classes and students, and clears the last state of reassigned students. */
export function applyRosterChanges(
  state: ClassSessionsState,
  changes: RosterChanges,
): ClassSessionsState {
  const classSessions = Object.values(state.classSessionsByClassId)
    .filter(({ classId }) => !changes.deletedClassIds.has(classId))
    .map((classSession) => applyStudentChanges(classSession, changes));
  return {
    runningClassId: classSessions.find(({ endedAtMs }) => endedAtMs === null)?.classId ?? null,
    classSessionsByClassId: Object.fromEntries(
      classSessions.map((classSession) => [classSession.classId, classSession]),
    ),
  };
}

function applyStudentChanges(
  classSession: ClassSession,
  { deletedStudentIds, reassignedStudentIds }: RosterChanges,
): ClassSession {
  if (deletedStudentIds.size === 0 && reassignedStudentIds.size === 0) return classSession;

  const activityByStudentId: Record<string, StudentActivity> = {};
  for (const [studentId, activity] of Object.entries(classSession.activityByStudentId)) {
    if (deletedStudentIds.has(studentId)) continue;
    const isReassigned = reassignedStudentIds.has(studentId);
    activityByStudentId[studentId] = isReassigned ? { ...activity, lastState: null } : activity;
  }
  return { ...classSession, activityByStudentId };
}

function findRunningClassSession(state: ClassSessionsState): ClassSession | undefined {
  const { runningClassId, classSessionsByClassId } = state;
  return runningClassId === null ? undefined : classSessionsByClassId[runningClassId];
}

function setClassSession(
  state: ClassSessionsState,
  classSession: ClassSession,
): ClassSessionsState {
  const { classId, endedAtMs } = classSession;
  return {
    runningClassId: endedAtMs === null ? classId : null,
    classSessionsByClassId: { ...state.classSessionsByClassId, [classId]: classSession },
  };
}
