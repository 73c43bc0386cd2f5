import type { Student } from '@classroom/domain/snapshot';

import { createStudentRow, createWatchRow } from '../../../../test/support/row-factories';
import { proposeWatchAssignments, type WatchAssignmentPlan } from './propose-watch-assignments';

/** Plans for Room 4, where "zee" and then "ari" have no watch. A watch's id is its label. */
function createPlan(watchLabels: string[], otherStudents: Student[] = []) {
  const students = [
    createStudentRow('ari', { sortIndex: 2 }),
    createStudentRow('zee', { sortIndex: 1 }),
    ...otherStudents,
  ];
  const watches = watchLabels.map((label) => createWatchRow(label, { label }));
  return proposeWatchAssignments({ classes: [], students, watches }, 'room4');
}

function listPairs({ proposals }: WatchAssignmentPlan) {
  return proposals.map(({ student, watch }) => `${student.id}: ${watch.label}`);
}

const ROOM_5_STUDENT = createStudentRow('kit', { classId: 'room5', watchId: 'Watch 1' });

test('pairs students in roster order with watches in number order', () => {
  const plan = createPlan(['Watch 11', 'Watch 10', 'Watch 2']);

  expect(listPairs(plan)).toEqual(['zee: Watch 2', 'ari: Watch 10']);
});

test('uses only unassigned watches when there are exactly enough', () => {
  const plan = createPlan(['Watch 1', 'Watch 2', 'Watch 3'], [ROOM_5_STUDENT]);

  expect(listPairs(plan)).toEqual(['zee: Watch 2', 'ari: Watch 3']);
});

test("includes other classes' watches when there are too few unassigned ones", () => {
  const plan = createPlan(['Watch 1', 'Watch 2'], [ROOM_5_STUDENT]);

  expect(listPairs(plan)).toEqual(['zee: Watch 1', 'ari: Watch 2']);
});

test('names the student who would lose a watch', () => {
  const { proposals } = createPlan(['Watch 1', 'Watch 2'], [ROOM_5_STUDENT]);

  expect(proposals.map(({ previousStudent }) => previousStudent)).toEqual([ROOM_5_STUDENT, null]);
});

test("never changes a classmate's assignment", () => {
  const classmate = createStudentRow('kit', { watchId: 'Watch 1' });

  const plan = createPlan(['Watch 1', 'Watch 2'], [classmate]);

  expect(listPairs(plan)).toEqual(['zee: Watch 2']);
});

test.each([
  { watchLabels: [], expectedIds: ['zee', 'ari'] },
  { watchLabels: ['Watch 1'], expectedIds: ['ari'] },
  { watchLabels: ['Watch 1', 'Watch 2'], expectedIds: [] },
])('lists the students who remain after $watchLabels', ({ watchLabels, expectedIds }) => {
  const { studentsWithoutWatch } = createPlan(watchLabels);

  expect(studentsWithoutWatch.map(({ id }) => id)).toEqual(expectedIds);
});
