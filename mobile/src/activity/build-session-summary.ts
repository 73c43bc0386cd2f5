import type { ActivityState } from '@classroom/domain/activity-state';
import type { Student } from '@classroom/domain/snapshot';

import { INITIAL_STUDENT_ACTIVITY } from './add-reading';
import type { ClassSession, StudentActivity } from './class-session';
import { listSegments } from './list-segments';

/** Times are relative to the start of the class session. */
export interface TimelineSegment {
  /** Null for missing data. */
  state: ActivityState | null;
  startMs: number;
  endMs: number;
}

export interface StudentSummary {
  student: Student;
  /** False when no time was observed, which includes a student with a single reading. */
  hasReadings: boolean;
  calmMs: number;
  lowMs: number;
  highMs: number;
  missingMs: number;
  fidgetMs: number;
  observedMs: number;
  /** Another state or missing data ends an episode. */
  highEpisodeCount: number;
  longestHighEpisodeMs: number;
  /** Covers the class session in order, without gaps. */
  timeline: TimelineSegment[];
}

export interface SessionSummary {
  durationMs: number;
  students: StudentSummary[];
}

/** Keeps the order of `students`. */
export function buildSessionSummary(
  classSession: ClassSession & { endedAtMs: number },
  students: Student[],
): SessionSummary {
  const { startedAtMs, endedAtMs, activityByStudentId } = classSession;
  const durationMs = endedAtMs - startedAtMs;
  return {
    durationMs,
    students: students.map((student) => {
      const activity = activityByStudentId[student.id] ?? INITIAL_STUDENT_ACTIVITY;
      return summarizeTimeline(student, buildTimeline(activity, { startedAtMs, durationMs }));
    }),
  };
}

function buildTimeline(
  activity: StudentActivity,
  { startedAtMs, durationMs }: { startedAtMs: number; durationMs: number },
): TimelineSegment[] {
  const timeline: TimelineSegment[] = [];

  function extendTimeline(state: ActivityState | null, endMs: number): void {
    const startMs = timeline.at(-1)?.endMs ?? 0;
    if (endMs > startMs) timeline.push({ state, startMs, endMs });
  }

  for (const segment of listSegments(activity, startedAtMs)) {
    extendTimeline(null, segment.startMs - startedAtMs);
    extendTimeline(segment.state, segment.endMs - startedAtMs);
  }
  extendTimeline(null, durationMs);
  return timeline;
}

function summarizeTimeline(student: Student, timeline: TimelineSegment[]): StudentSummary {
  const totalsMs = { calm: 0, low: 0, high: 0, missing: 0 };
  let highEpisodeCount = 0;
  let longestHighEpisodeMs = 0;
  for (const { state, startMs, endMs } of timeline) {
    totalsMs[state ?? 'missing'] += endMs - startMs;
    if (state === 'high') {
      highEpisodeCount += 1;
      longestHighEpisodeMs = Math.max(longestHighEpisodeMs, endMs - startMs);
    }
  }

  const fidgetMs = totalsMs.low + totalsMs.high;
  const observedMs = totalsMs.calm + fidgetMs;
  return {
    student,
    hasReadings: observedMs > 0,
    calmMs: totalsMs.calm,
    lowMs: totalsMs.low,
    highMs: totalsMs.high,
    missingMs: totalsMs.missing,
    fidgetMs,
    observedMs,
    highEpisodeCount,
    longestHighEpisodeMs,
    timeline,
  };
}
