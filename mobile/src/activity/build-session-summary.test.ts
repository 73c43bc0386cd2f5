import { ACTIVITY_STATES } from '@classroom/domain/activity-state';
import fc from 'fast-check';

import {
  createReadings,
  createStudentActivity,
  type TimedState,
} from '../../../test/support/activity-factories';
import { createStudentRow } from '../../../test/support/row-factories';
import { buildSessionSummary } from './build-session-summary';

const STARTED_AT_MS = 100_000;

function createClassSession(readings: TimedState[], endedAtMs: number) {
  return {
    id: 'class-session-id',
    classId: 'room4',
    startedAtMs: STARTED_AT_MS,
    startedAtEpochMs: 0,
    endedAtMs,
    activityByStudentId: { ab: createStudentActivity(readings) },
  };
}

type EndedClassSession = ReturnType<typeof createClassSession>;

function summarizeStudent(classSession: EndedClassSession, studentId = 'ab') {
  return buildSessionSummary(classSession, [createStudentRow(studentId)]).students[0];
}

describe('a class session with a connection gap', () => {
  const classSession = createClassSession(
    [
      [102_000, 'calm'],
      [107_000, 'high'],
      [111_000, 'high'],
      [150_000, 'high'],
      [153_000, 'low'],
      [159_000, 'low'],
    ],
    160_000,
  );

  test('has a timeline relative to its start', () => {
    expect(summarizeStudent(classSession).timeline).toEqual([
      { state: null, startMs: 0, endMs: 2000 },
      { state: 'calm', startMs: 2000, endMs: 7000 },
      { state: 'high', startMs: 7000, endMs: 21_000 },
      { state: null, startMs: 21_000, endMs: 50_000 },
      { state: 'high', startMs: 50_000, endMs: 53_000 },
      { state: 'low', startMs: 53_000, endMs: 59_000 },
      { state: null, startMs: 59_000, endMs: 60_000 },
    ]);
  });

  test.each([
    ['hasReadings', true],
    ['calmMs', 5000],
    ['lowMs', 6000],
    ['highMs', 17_000],
    ['missingMs', 32_000],
    ['fidgetMs', 23_000],
    ['observedMs', 28_000],
    ['highEpisodeCount', 2],
    ['longestHighEpisodeMs', 14_000],
  ])('reports %s as %p', (field, expectedValue) => {
    expect(summarizeStudent(classSession)).toHaveProperty(field, expectedValue);
  });
});

test('reports the whole class session as missing for a student without readings', () => {
  const summary = summarizeStudent(createClassSession([], 160_000), 'cd');

  expect(summary.timeline).toEqual([{ state: null, startMs: 0, endMs: 60_000 }]);
});

test('reports a single reading as no data', () => {
  const summary = summarizeStudent(createClassSession([[102_000, 'high']], 160_000));

  expect(summary.hasReadings).toBe(false);
});

test('reports a student who stayed calm as having data', () => {
  const summary = summarizeStudent(
    createClassSession(createReadings('calm', 100_000, 160_000), 160_000),
  );

  expect(summary.hasReadings).toBe(true);
});

test('keeps the order of the students', () => {
  const students = [createStudentRow('cd'), createStudentRow('ab')];

  const summary = buildSessionSummary(createClassSession([], 160_000), students);

  expect(summary.students.map(({ student }) => student.id)).toEqual(['cd', 'ab']);
});

describe('for any sequence of readings', () => {
  const gapArbitrary = fc.oneof(fc.nat(5000), fc.nat(600_000), fc.constantFrom(0, 10_000, 10_001));
  const stepArbitrary = fc.record({
    gapMs: gapArbitrary,
    state: fc.constantFrom(...ACTIVITY_STATES),
  });
  const classSessionArbitrary = fc
    .tuple(fc.array(stepArbitrary, { maxLength: 100, size: 'max' }), gapArbitrary)
    .map(([steps, finalGapMs]) => {
      let nowMs = STARTED_AT_MS;
      const readings = steps.map(({ gapMs, state }): TimedState => [(nowMs += gapMs), state]);
      return createClassSession(readings, nowMs + finalGapMs);
    });

  function assertProperty(assertion: (classSession: EndedClassSession) => void) {
    fc.assert(fc.property(classSessionArbitrary, assertion), { seed: 1, numRuns: 300 });
  }

  test('the parts add up to the length of the class session', () => {
    assertProperty((classSession) => {
      const { calmMs, lowMs, highMs, missingMs } = summarizeStudent(classSession);

      expect(calmMs + lowMs + highMs + missingMs).toBe(classSession.endedAtMs - STARTED_AT_MS);
    });
  });

  test("low plus high equals the card's total", () => {
    assertProperty((classSession) => {
      const { lowMs, highMs } = summarizeStudent(classSession);

      expect(lowMs + highMs).toBe(classSession.activityByStudentId.ab.fidgetMs);
    });
  });

  test('the timeline covers the class session without gaps', () => {
    assertProperty((classSession) => {
      const { timeline } = summarizeStudent(classSession);

      const startTimesMs = timeline.map(({ startMs }) => startMs);
      const endTimesMs = timeline.map(({ endMs }) => endMs);
      expect([0, ...endTimesMs]).toEqual([...startTimesMs, classSession.endedAtMs - STARTED_AT_MS]);
    });
  });

  test('adjacent timeline segments differ in state', () => {
    assertProperty((classSession) => {
      const { timeline } = summarizeStudent(classSession);

      expect(timeline.filter(({ state }, index) => state === timeline[index + 1]?.state)).toEqual(
        [],
      );
    });
  });
});
