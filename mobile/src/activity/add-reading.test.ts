import { createReadings, createStudentActivity } from '../../../test/support/activity-factories';
import { addReading } from './add-reading';
import { listSegments } from './list-segments';

describe('fidgeting time', () => {
  test('is 0 after the first reading', () => {
    const activity = createStudentActivity([[5000, 'high']]);

    expect(activity.fidgetMs).toBe(0);
  });

  test.each([
    { previousState: 'calm', state: 'high', expectedMs: 0 },
    { previousState: 'low', state: 'calm', expectedMs: 3000 },
    { previousState: 'high', state: 'calm', expectedMs: 3000 },
  ])(
    'grows by $expectedMs ms for 3 s of $previousState',
    ({ previousState, state, expectedMs }) => {
      const activity = createStudentActivity([[0, previousState]]);

      const updatedActivity = addReading(activity, { state, receivedAtMs: 3000 });

      expect(updatedActivity.fidgetMs).toBe(expectedMs);
    },
  );

  test.each([
    { gapMs: 9999, expectedMs: 9999 },
    { gapMs: 10_000, expectedMs: 10_000 },
    { gapMs: 10_001, expectedMs: 10_000 },
  ])('grows by $expectedMs ms for a gap of $gapMs ms', ({ gapMs, expectedMs }) => {
    const activity = createStudentActivity([[0, 'low']]);

    const updatedActivity = addReading(activity, { state: 'low', receivedAtMs: gapMs });

    expect(updatedActivity.fidgetMs).toBe(expectedMs);
  });

  test('accumulates over readings', () => {
    const activity = createStudentActivity(createReadings('low', 0, 20_000));

    expect(activity.fidgetMs).toBe(20_000);
  });
});

describe('segments', () => {
  test('merge while the state is unchanged', () => {
    const activity = createStudentActivity(createReadings('low', 0, 60_000));

    expect(listSegments(activity, 0)).toMatchObject([{ state: 'low', startMs: 0, endMs: 60_000 }]);
  });

  test('omit the part of a gap beyond 10 s', () => {
    const activity = createStudentActivity([[0, 'low'], ...createReadings('low', 60_000, 62_000)]);

    expect(listSegments(activity, 0)).toMatchObject([
      { startMs: 0, endMs: 10_000 },
      { startMs: 60_000, endMs: 62_000 },
    ]);
  });

  test('omit a state that lasted 0 ms', () => {
    const activity = createStudentActivity([[2000, 'high'], ...createReadings('calm', 2000, 4000)]);

    expect(listSegments(activity, 0)).toMatchObject([{ state: 'calm' }]);
  });

  test('are shared with the previous activity instead of copied', () => {
    const activity = createStudentActivity([[0, 'calm'], ...createReadings('low', 2000, 4000)]);

    const updatedActivity = addReading(activity, { state: 'low', receivedAtMs: 6000 });

    expect(listSegments(updatedActivity, 0)[0]).toBe(listSegments(activity, 0)[0]);
  });

  test('number 42 after 7 hours with a state change every 10 minutes', () => {
    const readings = Array.from({ length: 21 }, (_, index) => index * 1_200_000).flatMap(
      (startMs) => [
        ...createReadings('calm', startMs, startMs + 598_000),
        ...createReadings('low', startMs + 600_000, startMs + 1_198_000),
      ],
    );

    const activity = createStudentActivity(readings);

    expect(listSegments(activity, 0)).toHaveLength(42);
  });
});
