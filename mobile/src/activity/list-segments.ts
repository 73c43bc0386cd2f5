import type { ActivitySegment, StudentActivity } from './class-session';

/** Returns the segments that end after `sinceMs`, oldest first, without visiting older ones. */
export function listSegments(activity: StudentActivity, sinceMs: number): ActivitySegment[] {
  const segments: ActivitySegment[] = [];
  let segment = activity.lastSegment;
  while (segment !== null && segment.endMs > sinceMs) {
    segments.push(segment);
    segment = segment.previousSegment;
  }
  return segments.reverse();
}
