import type { Snapshot } from '@classroom/domain/snapshot';
import { createClassMonitor } from '@classroom/mobile/src/activity/class-monitor';
import type { ActivityReading } from '@classroom/mobile/src/bluetooth/watch-monitor';
import { createMonotonicClock } from '@classroom/mobile/src/device/monotonic-clock';
import type { RosterState } from '@classroom/mobile/src/sync/roster-sync';
import { createStore } from 'zustand/vanilla';

import type { TimedState } from './activity-factories';
import { createClassRow, createStudentRow, createWatchRow } from './row-factories';

const INITIAL_SNAPSHOT: Snapshot = {
  classes: [createClassRow('room4'), createClassRow('room5')],
  students: [
    createStudentRow('cd', { classId: 'room4', sortIndex: 1, watchId: 'watch2' }),
    createStudentRow('ab', { classId: 'room4', sortIndex: 0, watchId: 'watch1' }),
    createStudentRow('gh', { classId: 'room4', sortIndex: 2 }),
    createStudentRow('ef', { classId: 'room5', sortIndex: 0, watchId: 'watch3' }),
  ],
  watches: ['watch1', 'watch2', 'watch3', 'watch4'].map((id) => createWatchRow(id)),
};

function createFakeWatchMonitor() {
  const listeners = new Set<(reading: ActivityReading) => void>();
  return {
    setTargets: jest.fn(),
    clearReading: jest.fn(),
    subscribeToReadings: (listener: (reading: ActivityReading) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Advances the fake timers to the time of each reading before emitting it. */
    emitReadings: (watchId: string, readings: TimedState[]) => {
      for (const [receivedAtMs, state] of readings) {
        jest.advanceTimersByTime(receivedAtMs - performance.now());
        listeners.forEach((listener) =>
          listener({ watchId, state, sequenceNumber: 0, receivedAtMs }),
        );
      }
    },
  };
}

function createFakeRoster() {
  const store = createStore<RosterState>(() => ({
    loadStatus: 'loaded',
    snapshot: INITIAL_SNAPSHOT,
    isOffline: false,
    pendingMutationCount: 0,
  }));
  const updateSnapshot = (getChanges: (snapshot: Snapshot) => Partial<Snapshot>) =>
    store.setState(({ snapshot }) => ({ snapshot: { ...snapshot, ...getChanges(snapshot) } }));

  return {
    store,
    setWatchIds: (watchIdsByStudentId: Record<string, string | null>) =>
      updateSnapshot(({ students }) => ({
        students: students.map((student) =>
          student.id in watchIdsByStudentId
            ? { ...student, watchId: watchIdsByStudentId[student.id] ?? null }
            : student,
        ),
      })),
    deleteStudent: (studentId: string) =>
      updateSnapshot(({ students }) => ({
        students: students.filter(({ id }) => id !== studentId),
      })),
    deleteClass: (classId: string) =>
      updateSnapshot(({ classes, students }) => ({
        classes: classes.filter(({ id }) => id !== classId),
        students: students.filter((student) => student.classId !== classId),
      })),
  };
}

/** Creates a class monitor on `INITIAL_SNAPSHOT`, with fake timers that start at 0 ms. */
export function setUpClassMonitor() {
  jest.useFakeTimers();
  const roster = createFakeRoster();
  const watchMonitor = createFakeWatchMonitor();
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  let wakeLockCount = 0;
  const classMonitor = createClassMonitor({
    rosterStore: roster.store,
    watchMonitor,
    deviceStatus,
    clock: createMonotonicClock(deviceStatus),
    createUuid: () => 'class-session-id',
    acquireWakeLock: () => {
      wakeLockCount += 1;
      return () => (wakeLockCount -= 1);
    },
  });
  const getClassSession = (classId: string) =>
    classMonitor.store.getState().classSessionsByClassId[classId];

  return {
    classMonitor,
    roster,
    watchMonitor,
    deviceStatus,
    getClassSession,
    getActivity: (studentId: string) => getClassSession('room4')?.activityByStudentId[studentId],
    getTargets: () => watchMonitor.setTargets.mock.lastCall[0],
    getWakeLockCount: () => wakeLockCount,
  };
}
