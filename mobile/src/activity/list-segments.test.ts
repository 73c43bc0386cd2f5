import { createReadings, createStudentActivity } from '../../../test/support/activity-factories';
import { listSegments } from './list-segments';

test.each([
  { sinceMs: 1999, expectedStates: ['calm', 'low'] },
  { sinceMs: 2000, expectedStates: ['low'] },
  { sinceMs: 4000, expectedStates: [] },
])('lists the segments that end after $sinceMs ms', ({ sinceMs, expectedStates }) => {
  const activity = createStudentActivity([[0, 'calm'], ...createReadings('low', 2000, 4000)]);

  const segments = listSegments(activity, sinceMs);

  expect(segments.map(({ state }) => state)).toEqual(expectedStates);
});
