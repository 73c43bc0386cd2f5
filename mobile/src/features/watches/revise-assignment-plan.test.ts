import {
  createClassRow,
  createStudentRow,
  createWatchRow,
} from '../../../../test/support/row-factories';
import { proposeWatchAssignments, type WatchAssignmentPlan } from './propose-watch-assignments';
import { reviseAssignmentPlan } from './revise-assignment-plan';

const [ab, cd, ef] = ['ab', 'cd', 'ef'].map((id) => createStudentRow(id));
const [watch1, watch2] = ['watch1', 'watch2'].map((id) => createWatchRow(id, { label: id }));
const snapshot = {
  classes: [createClassRow('room4')],
  students: [ab, cd, ef],
  watches: [watch1, watch2],
};
const plan = proposeWatchAssignments(snapshot, 'room4');

function getWatchIdsByStudentId({ proposals }: WatchAssignmentPlan) {
  return Object.fromEntries(proposals.map(({ student, watch }) => [student.id, watch.id]));
}

test('renumbers no one when a student is deleted', () => {
  const revisedPlan = reviseAssignmentPlan(plan, { ...snapshot, students: [cd, ef] }, []);

  expect(getWatchIdsByStudentId(revisedPlan)).toEqual({ cd: 'watch2' });
});

test('lists a student whose proposed watch was deleted as without a watch', () => {
  const revisedPlan = reviseAssignmentPlan(plan, { ...snapshot, watches: [watch2] }, []);

  expect(revisedPlan.studentsWithoutWatch).toEqual([ab, ef]);
});

test('does not take a watch that a classmate has received meanwhile', () => {
  const students = [ab, cd, { ...ef, watchId: 'watch1' }];

  const revisedPlan = reviseAssignmentPlan(plan, { ...snapshot, students }, []);

  expect(getWatchIdsByStudentId(revisedPlan)).toEqual({ cd: 'watch2' });
});

test('names the student of another class who has received a watch meanwhile', () => {
  const otherStudent = createStudentRow('gh', { classId: 'room5', watchId: 'watch1' });

  const revisedPlan = reviseAssignmentPlan(
    plan,
    { ...snapshot, students: [ab, cd, ef, otherStudent] },
    [],
  );

  expect(revisedPlan.proposals[0].previousStudent).toEqual(otherStudent);
});

test("proposes an excluded student's watch for a student who has none", () => {
  const revisedPlan = reviseAssignmentPlan(plan, snapshot, ['ab']);

  expect(getWatchIdsByStudentId(revisedPlan)).toMatchObject({ cd: 'watch2', ef: 'watch1' });
});

test('keeps a passed-on watch when an earlier student is excluded later', () => {
  const revisedPlan = reviseAssignmentPlan(plan, snapshot, ['cd', 'ab']);

  expect(getWatchIdsByStudentId(revisedPlan).ef).toBe('watch2');
});
