import type { ReadonlyStore } from '../device/readonly-store';
import type { ClassSession } from './class-session';

export interface ClassMonitorState {
  runningClassId: string | null;
  /** Each class's running or last ended class session. */
  classSessionsByClassId: Record<string, ClassSession>;
  /** How long the app was in the background during monitoring, until dismissed. */
  backgroundGapMs: number | null;
}

/** Joins the roster to the watches: connection targets, class sessions and keep-awake. */
export interface ClassMonitor {
  store: ReadonlyStore<ClassMonitorState>;
  /** Registers an open screen of `classId`. Returns the function that unregisters it. */
  registerScreen: (screen: { classId: string; isDashboard: boolean }) => () => void;
  /** Ends the running class session, if any, and resets the totals of `classId`. */
  startClassSession: (classId: string) => void;
  endClassSession: () => void;
  dismissBackgroundGap: () => void;
  /** Calls `listener` when a student's sustained-high alert is due. Returns unsubscribe. */
  subscribeToAlerts: (listener: (studentId: string) => void) => () => void;
  dispose: () => void;
}
