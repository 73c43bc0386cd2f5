import { createReadings } from '../../../test/support/activity-factories';
import { setUpClassMonitor } from '../../../test/support/set-up-class-monitor';

/** Room 4's class session has run for 4 s, all of it low for student "ab" on "watch1". */
function setUpRunningSession() {
  const context = setUpClassMonitor();
  context.classMonitor.startClassSession('room4');
  context.watchMonitor.emitReadings('watch1', createReadings('low', 0, 4000));
  return context;
}

describe('starting', () => {
  test('ignores the state from before the start', () => {
    const { classMonitor, watchMonitor, getActivity } = setUpClassMonitor();
    watchMonitor.emitReadings('watch1', [[1000, 'high']]);

    classMonitor.startClassSession('room4');
    watchMonitor.emitReadings('watch1', [[3000, 'high']]);

    expect(getActivity('ab').fidgetMs).toBe(0);
  });

  test('resets the totals of the class', () => {
    const { classMonitor, getClassSession } = setUpRunningSession();
    classMonitor.endClassSession();

    classMonitor.startClassSession('room4');

    expect(getClassSession('room4').activityByStudentId).toEqual({});
  });

  test('ends the class session of another class', () => {
    const { classMonitor, getClassSession } = setUpRunningSession();

    classMonitor.startClassSession('room5');

    expect(getClassSession('room4').endedAtMs).toBe(4000);
  });

  test('keeps the totals of another class', () => {
    const { classMonitor, getActivity } = setUpRunningSession();

    classMonitor.startClassSession('room5');

    expect(getActivity('ab').fidgetMs).toBe(4000);
  });

  test('does nothing for a deleted class', () => {
    const { classMonitor, roster } = setUpRunningSession();
    roster.deleteClass('room5');

    classMonitor.startClassSession('room5');

    expect(classMonitor.store.getState().runningClassId).toBe('room4');
  });
});

describe('a reading', () => {
  test("keeps the identity of other students' activity", () => {
    const { watchMonitor, getActivity } = setUpRunningSession();
    const previousActivity = getActivity('ab');

    watchMonitor.emitReadings('watch2', [[5000, 'high']]);

    expect(getActivity('ab')).toBe(previousActivity);
  });

  test.each([
    ["another class's watch", 'watch3'],
    ['an unassigned watch', 'watch4'],
  ])('from %s leaves the state untouched', (_, watchId) => {
    const { classMonitor, watchMonitor } = setUpRunningSession();
    const previousState = classMonitor.store.getState();

    watchMonitor.emitReadings(watchId, [[5000, 'high']]);

    expect(classMonitor.store.getState()).toBe(previousState);
  });

  test('is ignored after dispose', () => {
    const { classMonitor, watchMonitor, getActivity } = setUpRunningSession();

    classMonitor.dispose();
    watchMonitor.emitReadings('watch1', [[6000, 'low']]);

    expect(getActivity('ab').fidgetMs).toBe(4000);
  });
});

describe('ending', () => {
  test('adds no time since the last reading', () => {
    const { classMonitor, getActivity } = setUpRunningSession();
    jest.advanceTimersByTime(1500);

    classMonitor.endClassSession();

    expect(getActivity('ab').fidgetMs).toBe(4000);
  });

  test('freezes the totals', () => {
    const { classMonitor, watchMonitor, getActivity } = setUpRunningSession();

    classMonitor.endClassSession();
    watchMonitor.emitReadings('watch1', [[6000, 'low']]);

    expect(getActivity('ab').fidgetMs).toBe(4000);
  });

  test('a second time keeps the first end time', () => {
    const { classMonitor, getClassSession } = setUpRunningSession();
    classMonitor.endClassSession();
    jest.advanceTimersByTime(1500);

    classMonitor.endClassSession();

    expect(getClassSession('room4').endedAtMs).toBe(4000);
  });

  test('is unaffected by a change of the system time', () => {
    const { classMonitor, getClassSession } = setUpRunningSession();
    jest.setSystemTime(Date.now() + 3_600_000);

    classMonitor.endClassSession();

    expect(getClassSession('room4').endedAtMs).toBe(4000);
  });
});

describe('a watch move', () => {
  test('leaves the total with the previous student', () => {
    const { roster, watchMonitor, getActivity } = setUpRunningSession();

    roster.setWatchIds({ ab: null, gh: 'watch1' });
    watchMonitor.emitReadings('watch1', createReadings('low', 6000, 8000));

    expect(getActivity('ab').fidgetMs).toBe(4000);
  });

  test('attributes only later readings to the next student', () => {
    const { roster, watchMonitor, getActivity } = setUpRunningSession();

    roster.setWatchIds({ ab: null, gh: 'watch1' });
    watchMonitor.emitReadings('watch1', createReadings('low', 6000, 8000));

    expect(getActivity('gh').fidgetMs).toBe(2000);
  });

  test.each([
    ['previous', 'ab'],
    ['next', 'cd'],
  ])('clears the last state of the %s student', (_, studentId) => {
    const { roster, watchMonitor, getActivity } = setUpRunningSession();
    watchMonitor.emitReadings('watch2', [[5000, 'high']]);

    roster.setWatchIds({ ab: null, cd: 'watch1' });

    expect(getActivity(studentId).lastState).toBeNull();
  });

  test("keeps the identity of other students' activity", () => {
    const { roster, getActivity } = setUpRunningSession();
    const previousActivity = getActivity('ab');

    roster.setWatchIds({ cd: 'watch4' });

    expect(getActivity('ab')).toBe(previousActivity);
  });

  test.each([
    ['a moved watch', { ab: null, gh: 'watch1' }, ['watch1']],
    ['an unassigned watch', { ab: null }, ['watch1']],
    ['a newly assigned watch', { gh: 'watch4' }, ['watch4']],
    ['two swapped watches', { ab: 'watch2', cd: 'watch1' }, ['watch1', 'watch2']],
  ])('clears the reading of %s', (_, watchIdsByStudentId, expectedWatchIds) => {
    const { roster, watchMonitor } = setUpClassMonitor();

    roster.setWatchIds(watchIdsByStudentId);

    expect(watchMonitor.clearReading.mock.calls.flat().sort()).toEqual(expectedWatchIds);
  });
});

test('an equal snapshot keeps the identity of the class session', () => {
  const { roster, getClassSession } = setUpRunningSession();
  const previousClassSession = getClassSession('room4');

  roster.setWatchIds({ ab: 'watch1' });

  expect(getClassSession('room4')).toBe(previousClassSession);
});

test('deleting a student drops their total', () => {
  const { roster, getClassSession } = setUpRunningSession();

  roster.deleteStudent('ab');

  expect(getClassSession('room4').activityByStudentId).toEqual({});
});

test('deleting a class ends its class session', () => {
  const { classMonitor, roster } = setUpRunningSession();

  roster.deleteClass('room4');

  expect(classMonitor.store.getState().runningClassId).toBeNull();
});

test('deleting a class drops its ended class session', () => {
  const { classMonitor, roster, getClassSession } = setUpRunningSession();
  classMonitor.endClassSession();

  roster.deleteClass('room4');

  expect(getClassSession('room4')).toBeUndefined();
});
