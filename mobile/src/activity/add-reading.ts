import type { ActivityReading } from '../bluetooth/watch-monitor';
import type { ActivitySegment, StudentActivity } from './class-session';

/** The longest time that one reading accounts for. The rest of a longer gap is missing data. */
export const MAX_READING_GAP_MS = 10_000;

export const INITIAL_STUDENT_ACTIVITY: StudentActivity = {
  fidgetMs: 0,
  lastState: null,
  lastReadingAtMs: 0,
  lastSegment: null,
};

export type StudentReading = Pick<ActivityReading, 'state' | 'receivedAtMs'>;

/** Returns `activity` with the time since its last reading attributed to that reading's state. */
export function addReading(activity: StudentActivity, reading: StudentReading): StudentActivity {
  const { fidgetMs, lastState, lastReadingAtMs, lastSegment } = activity;
  const readingFields = { lastState: reading.state, lastReadingAtMs: reading.receivedAtMs };
  const elapsedMs = Math.min(reading.receivedAtMs - lastReadingAtMs, MAX_READING_GAP_MS);
  if (lastState === null || elapsedMs === 0) return { ...activity, ...readingFields };

  return {
    ...readingFields,
    fidgetMs: lastState === 'calm' ? fidgetMs : fidgetMs + elapsedMs,
    lastSegment: mergeWithPreviousSegment({
      state: lastState,
      startMs: lastReadingAtMs,
      endMs: lastReadingAtMs + elapsedMs,
      previousSegment: lastSegment,
    }),
  };
}

function mergeWithPreviousSegment(segment: ActivitySegment): ActivitySegment {
  const { state, startMs, endMs, previousSegment } = segment;
  const isContinuation = previousSegment?.state === state && previousSegment.endMs === startMs;
  return isContinuation ? { ...previousSegment, endMs } : segment;
}
