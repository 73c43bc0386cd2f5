import { createInMemoryStorage } from '@classroom/dev/src/fakes/in-memory-storage';
import type { ProfileName } from '@classroom/dev/src/simulator/platform-profiles';
import type { SimulatedWatch, WatchSettings } from '@classroom/dev/src/simulator/simulator-state';
import {
  createWatchSimulator,
  type WatchSimulatorOptions,
} from '@classroom/dev/src/simulator/watch-simulator';
import { findStudent } from '@classroom/domain/snapshot-queries';
import { createClassMonitor } from '@classroom/mobile/src/activity/class-monitor';
import { getWatchStatus, INITIAL_WATCH_LINK } from '@classroom/mobile/src/bluetooth/watch-link';
import { createWatchMonitor } from '@classroom/mobile/src/bluetooth/watch-monitor';
import type { KeyValueStorage } from '@classroom/mobile/src/device/key-value-storage';
import { createMonotonicClock } from '@classroom/mobile/src/device/monotonic-clock';
import { createStore } from 'zustand/vanilla';

import { advanceTime } from './fake-time';
import { createTestRoster } from './test-roster';

export const PROFILES: ProfileName[] = ['ios', 'android'];

interface WatchSetup extends Partial<WatchSettings> {
  /** The class of the student with this watch's number. Defaults to class-a. */
  classId?: 'class-a' | 'class-b';
  ownership?: 'assigned' | 'unassigned' | 'unregistered';
}

interface ClassroomOptions extends Omit<WatchSimulatorOptions, 'profile'> {
  storage?: KeyValueStorage;
}

export type Classroom = ReturnType<typeof setUpClassroom>;

export const repeatWatch = (count: number, setup: WatchSetup = {}) =>
  Array.from({ length: count }, () => setup);

const getHardwareId = ({ serial, deviceId }: SimulatedWatch) => serial ?? deviceId;

/** Runs the real monitors on the simulator. Watches are w1, w2…, and their students s1, s2… */
export function setUpClassroom(
  profile: ProfileName,
  watchSetups: WatchSetup[],
  { storage = createInMemoryStorage(), ...simulatorOptions }: ClassroomOptions = {},
) {
  jest.useFakeTimers();
  const simulator = createWatchSimulator({ profile, ...simulatorOptions });
  const roster = createTestRoster();
  const watches = watchSetups.map((setup, index) => {
    const { classId = 'class-a', ownership = 'assigned', ...settings } = setup;
    const watch = simulator.addWatch({
      id: `w${index + 1}`,
      serial: `SN-${100_001 + index}`,
      ...settings,
    });
    roster.addStudent(`s${index + 1}`, classId);
    if (ownership !== 'unregistered') roster.registerWatch(watch.id, getHardwareId(watch));
    if (ownership === 'assigned') roster.assignWatch(`s${index + 1}`, watch.id);
    return watch;
  });

  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  const clock = createMonotonicClock(deviceStatus);
  const { getBleClient, bluetoothPermission } = simulator;
  const watchMonitor = createWatchMonitor({
    getBleClient,
    bluetoothPermission,
    deviceStatus,
    clock,
    storage,
    accountId: 'account',
  });
  const classMonitor = createClassMonitor({
    rosterStore: roster.store,
    watchMonitor,
    deviceStatus,
    clock,
    createUuid: () => 'class-session',
    acquireWakeLock: () => () => undefined,
  });

  const getLink = (watchId: string) =>
    watchMonitor.store.getState().linksByWatchId[watchId] ?? INITIAL_WATCH_LINK;
  const getStatus = (watchId: string) => getWatchStatus(getLink(watchId));
  const isLive = (watchId: string) => getStatus(watchId) === getLink(watchId).activityState;

  return {
    simulator,
    roster,
    deviceStatus,
    clock,
    watchMonitor,
    classMonitor,
    pairing: watchMonitor.pairing,
    getLink,
    getStatus,
    isLive,
    listLiveWatchIds: () => watches.map(({ id }) => id).filter(isLive),
    getBluetoothStatus: () => watchMonitor.store.getState().bluetoothStatus,
    listOverLimitWatchIds: () => watchMonitor.store.getState().overLimitWatchIds,
    getDeviceId: (watchId: string) => watches.find(({ id }) => id === watchId)?.deviceId ?? '',
    listAttemptedWatchIds: () =>
      simulator
        .getStatistics()
        .attemptedDeviceIds.map((id) => watches.find(({ deviceId }) => deviceId === id)?.id),
    /** Returns the function that closes the dashboard. */
    openDashboard: (classId = 'class-a') =>
      classMonitor.registerScreen({ classId, isDashboard: true }),
    getCardStatus: (studentId: string) => {
      const watchId = findStudent(roster.store.getState().snapshot, studentId)?.watchId;
      return watchId ? getStatus(watchId) : 'noWatch';
    },
    getFidgetMs: (studentId: string) =>
      classMonitor.store.getState().classSessionsByClassId['class-a']?.activityByStudentId[
        studentId
      ]?.fidgetMs,
    countResources: () => {
      const { listenerCount, connectionCount } = simulator.getStatistics();
      return { listenerCount, connectionCount, timerCount: jest.getTimerCount() };
    },
  };
}

/** Sets up a classroom whose class-a dashboard has been open for 10 s. */
export async function setUpOpenDashboard(...setup: Parameters<typeof setUpClassroom>) {
  const classroom = setUpClassroom(...setup);
  const closeDashboard = classroom.openDashboard();
  await advanceTime(10_000);
  return { ...classroom, closeDashboard };
}
