import { ACTIVITY_STATES, type ActivityState } from '@classroom/domain/activity-state';

import { INITIAL_STUDENT_ACTIVITY, MAX_READING_GAP_MS } from './add-reading';
import type { ActivitySegment, StudentActivity } from './class-session';
import { listSegments } from './list-segments';

export const RECENT_ACTIVITY_BUCKET_MS = 20_000;
const BUCKET_COUNT = 15;

type Period = Omit<ActivitySegment, 'previousSegment'>;

/**
 * Returns the highest state in each bucket of the last five minutes, oldest first; null is a bucket
 * without data. Buckets start at multiples of `RECENT_ACTIVITY_BUCKET_MS`, so a past bucket keeps
 * its value as `nowMs` advances.
 */
export function getRecentActivity(
  activity: StudentActivity | undefined,
  nowMs: number,
): (ActivityState | null)[] {
  const { lastState, lastReadingAtMs } = activity ?? INITIAL_STUDENT_ACTIVITY;
  // A `nowMs` that comes from an interval timer can be older than the last reading.
  const lastBucketIndex = Math.floor(Math.max(nowMs, lastReadingAtMs) / RECENT_ACTIVITY_BUCKET_MS);
  const windowStartMs = (lastBucketIndex + 1 - BUCKET_COUNT) * RECENT_ACTIVITY_BUCKET_MS;

  const periods: Period[] = activity ? listSegments(activity, windowStartMs) : [];
  // The last reading has no segment yet. Without it, each new bucket would start as missing data.
  if (lastState !== null) {
    const endMs = lastReadingAtMs + MAX_READING_GAP_MS;
    periods.push({ state: lastState, startMs: lastReadingAtMs, endMs });
  }

  return Array.from({ length: BUCKET_COUNT }, (_, index) =>
    findHighestState(periods, windowStartMs + index * RECENT_ACTIVITY_BUCKET_MS),
  );
}

function findHighestState(periods: Period[], bucketStartMs: number): ActivityState | null {
  const bucketEndMs = bucketStartMs + RECENT_ACTIVITY_BUCKET_MS;
  const states = periods
    .filter(({ startMs, endMs }) => startMs < bucketEndMs && endMs > bucketStartMs)
    .map(({ state }) => state);
  return ACTIVITY_STATES.findLast((state) => states.includes(state)) ?? null;
}
