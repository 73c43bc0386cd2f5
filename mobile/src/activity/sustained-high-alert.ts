import { MAX_READING_GAP_MS, type StudentReading } from './add-reading';

const SUSTAINED_HIGH_THRESHOLD_MS = 30_000;
const MIN_ALERT_INTERVAL_MS = 5 * 60_000;

type AlertListener = (studentId: string) => void;

/** Driven by readings and not by timers, so that a watch that has gone silent never alerts. */
export interface SustainedHighAlert {
  addReading: (studentId: string, reading: StudentReading) => void;
  /** Discards the high time of `studentId`. The interval since the last alert still applies. */
  resetEpisode: (studentId: string) => void;
  /** Returns the unsubscribe function. */
  subscribeToAlerts: (listener: AlertListener) => () => void;
}

export function createSustainedHighAlert(): SustainedHighAlert {
  const episodesByStudentId = new Map<string, { startMs: number; endMs: number }>();
  const lastAlertAtMsByStudentId = new Map<string, number>();
  const listeners = new Set<AlertListener>();

  function addReading(studentId: string, { state, receivedAtMs }: StudentReading): void {
    if (state !== 'high') {
      resetEpisode(studentId);
      return;
    }
    const episode = episodesByStudentId.get(studentId);
    const isContinuation = episode && receivedAtMs - episode.endMs <= MAX_READING_GAP_MS;
    const startMs = isContinuation ? episode.startMs : receivedAtMs;
    episodesByStudentId.set(studentId, { startMs, endMs: receivedAtMs });
    if (receivedAtMs - startMs >= SUSTAINED_HIGH_THRESHOLD_MS) {
      emitThrottledAlert(studentId, receivedAtMs);
    }
  }

  function emitThrottledAlert(studentId: string, nowMs: number): void {
    const lastAlertAtMs = lastAlertAtMsByStudentId.get(studentId) ?? -Infinity;
    if (nowMs - lastAlertAtMs < MIN_ALERT_INTERVAL_MS) return;
    lastAlertAtMsByStudentId.set(studentId, nowMs);
    for (const listener of listeners) listener(studentId);
  }

  function resetEpisode(studentId: string): void {
    episodesByStudentId.delete(studentId);
  }

  function subscribeToAlerts(listener: AlertListener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { addReading, resetEpisode, subscribeToAlerts };
}
