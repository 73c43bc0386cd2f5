import { findClass, findStudentByWatchId } from '@classroom/domain/snapshot-queries';
import { createStore } from 'zustand/vanilla';

import type { ActivityReading, WatchMonitor } from '../bluetooth/watch-monitor';
import type { DeviceStatus } from '../device/device-status';
import type { MonotonicClock } from '../device/monotonic-clock';
import type { ReadonlyStore } from '../device/readonly-store';
import type { RosterState } from '../sync/roster-sync';
import { subscribeToBackgroundGaps } from './background-gaps';
import * as rules from './class-session-rules';
import { getRosterChanges } from './roster-changes';
import { type ClassScreen, createScreenRegistry } from './screen-registry';
import { selectWatchTargets } from './select-watch-targets';
import { createSustainedHighAlert } from './sustained-high-alert';

export interface ClassMonitorState extends rules.ClassSessionsState {
  /**
   * The total time in the background during monitoring. Cleared when it is dismissed, when a class
   * session starts and when monitoring stops.
   */
  backgroundGapMs: number | null;
}

/**
 * Joins the roster to the watches: connection targets, class sessions, alerts and keep-awake.
 * A class is monitored while its dashboard is open or its class session runs.
 */
export interface ClassMonitor {
  store: ReadonlyStore<ClassMonitorState>;
  /** Registers an open screen of `classId`. Returns the function that unregisters it. */
  registerScreen: (screen: ClassScreen) => () => void;
  /** Ends the running class session, if any, and resets the totals of `classId`. */
  startClassSession: (classId: string) => void;
  endClassSession: () => void;
  dismissBackgroundGap: () => void;
  /** Calls `listener` when a student's sustained-high alert is due. Returns unsubscribe. */
  subscribeToAlerts: (listener: (studentId: string) => void) => () => void;
  dispose: () => void;
}

interface ClassMonitorDependencies {
  rosterStore: ReadonlyStore<RosterState>;
  watchMonitor: Pick<WatchMonitor, 'setTargets' | 'subscribeToReadings' | 'clearReading'>;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  clock: MonotonicClock;
  createUuid: () => string;
  acquireWakeLock: () => () => void;
}

export function createClassMonitor(dependencies: ClassMonitorDependencies): ClassMonitor {
  const { rosterStore, watchMonitor, deviceStatus, clock, createUuid, acquireWakeLock } =
    dependencies;
  const store = createStore<ClassMonitorState>(() => ({
    runningClassId: null,
    classSessionsByClassId: {},
    backgroundGapMs: null,
  }));
  const screenRegistry = createScreenRegistry(updateMonitoring);
  const sustainedHighAlert = createSustainedHighAlert();
  let stopMonitoring: (() => void) | null = null;
  let isDisposed = false;

  function listMonitoredClassIds(): string[] {
    const classIds = [store.getState().runningClassId, ...screenRegistry.listDashboardClassIds()];
    return classIds.filter((classId) => classId !== null);
  }

  function updateMonitoring(): void {
    // At sign-out, screens can unregister after `dispose`.
    if (isDisposed) return;
    watchMonitor.setTargets(
      selectWatchTargets(rosterStore.getState().snapshot, {
        runningClassId: store.getState().runningClassId,
        lastOpenedClassId: screenRegistry.getLastOpenedClassId(),
        hasOpenScreen: screenRegistry.hasOpenScreen(),
      }),
    );
    if (listMonitoredClassIds().length > 0) {
      stopMonitoring ??= startMonitoring();
    } else {
      stopMonitoring?.();
    }
  }

  function startMonitoring(): () => void {
    const releaseWakeLock = acquireWakeLock();
    const unsubscribeFromGaps = subscribeToBackgroundGaps(deviceStatus, clock, (gapMs) => {
      store.setState((state) => ({ backgroundGapMs: (state.backgroundGapMs ?? 0) + gapMs }));
    });
    return () => {
      stopMonitoring = null;
      releaseWakeLock();
      unsubscribeFromGaps();
      dismissBackgroundGap();
    };
  }

  function handleReading(reading: ActivityReading): void {
    const student = findStudentByWatchId(rosterStore.getState().snapshot, reading.watchId);
    if (!student) return;
    store.setState((state) => rules.recordReading(state, student, reading));
    if (listMonitoredClassIds().includes(student.classId)) {
      sustainedHighAlert.addReading(student.id, reading);
    } else {
      sustainedHighAlert.resetEpisode(student.id);
    }
  }

  function handleRosterChange(roster: RosterState, previousRoster: RosterState): void {
    if (roster.snapshot === previousRoster.snapshot) return;
    const changes = getRosterChanges(previousRoster.snapshot, roster.snapshot);
    changes.reassignedWatchIds.forEach((watchId) => watchMonitor.clearReading(watchId));
    changes.reassignedStudentIds.forEach((studentId) => sustainedHighAlert.resetEpisode(studentId));
    store.setState((state) => rules.applyRosterChanges(state, changes));
    updateMonitoring();
  }

  function startClassSession(classId: string): void {
    // A sync can delete the class while the user is confirming the start.
    if (!findClass(rosterStore.getState().snapshot, classId)) return;
    const times = { startedAtMs: clock.getNowMs(), startedAtEpochMs: Date.now() };
    const fields = { id: createUuid(), classId, ...times };
    store.setState((state) => rules.startClassSession(state, fields));
    dismissBackgroundGap();
    updateMonitoring();
  }

  function endClassSession(): void {
    store.setState((state) => rules.endClassSession(state, clock.getNowMs()));
    updateMonitoring();
  }

  function dismissBackgroundGap(): void {
    store.setState({ backgroundGapMs: null });
  }

  const unsubscribeFromRoster = rosterStore.subscribe(handleRosterChange);
  const unsubscribeFromReadings = watchMonitor.subscribeToReadings(handleReading);
  updateMonitoring();

  return {
    store,
    registerScreen: screenRegistry.registerScreen,
    startClassSession,
    endClassSession,
    dismissBackgroundGap,
    subscribeToAlerts: sustainedHighAlert.subscribeToAlerts,
    dispose: () => {
      isDisposed = true;
      unsubscribeFromRoster();
      unsubscribeFromReadings();
      stopMonitoring?.();
    },
  };
}
