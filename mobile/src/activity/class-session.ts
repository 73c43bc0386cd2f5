import type { ActivityState } from '@classroom/domain/activity-state';

/** A period in one state. Segments link backwards, so a reading costs the same at any length. */
export interface ActivitySegment {
  state: ActivityState;
  startMs: number;
  endMs: number;
  previousSegment: ActivitySegment | null;
}

export interface StudentActivity {
  fidgetMs: number;
  lastState: ActivityState | null;
  lastReadingAtMs: number;
  lastSegment: ActivitySegment | null;
}

/** Held in memory only. Times are on the `MonotonicClock`, except `startedAtEpochMs`. */
export interface ClassSession {
  id: string;
  classId: string;
  startedAtMs: number;
  /** The wall-clock start, for display only. */
  startedAtEpochMs: number;
  endedAtMs: number | null;
  /** A student without a reading in this class session has no entry. */
  activityByStudentId: Record<string, StudentActivity>;
}
