import type { ActivityState } from '@classroom/domain/activity-state';
import { addReading, INITIAL_STUDENT_ACTIVITY } from '@classroom/mobile/src/activity/add-reading';
import type { StudentActivity } from '@classroom/mobile/src/activity/class-session';

export type TimedState = [receivedAtMs: number, state: ActivityState];

const READING_INTERVAL_MS = 2000;

export function createStudentActivity(readings: TimedState[]): StudentActivity {
  return readings.reduce(
    (activity, [receivedAtMs, state]) => addReading(activity, { state, receivedAtMs }),
    INITIAL_STUDENT_ACTIVITY,
  );
}

/** Returns a reading of `state` every 2 s from `startMs` to `endMs` inclusive. */
export function createReadings(state: ActivityState, startMs: number, endMs: number): TimedState[] {
  const readingCount = Math.floor((endMs - startMs) / READING_INTERVAL_MS) + 1;
  return Array.from({ length: readingCount }, (_, index) => [
    startMs + index * READING_INTERVAL_MS,
    state,
  ]);
}
