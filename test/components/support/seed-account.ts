import { createInMemoryStorage } from '@classroom/dev/src/fakes/in-memory-storage';
import { createRosterSync } from '@classroom/mobile/src/sync/roster-sync';
import { createStore } from 'zustand/vanilla';

import type { TestDevice } from './test-device';

export const CREDENTIALS = { email: 'teacher@school.example', password: 'correct-password' };

export interface RosterSeed {
  /** The display names of each class's students, by class name. */
  classes?: Record<string, string[]>;
  /**
   * The student of each watch, or null for an unassigned one. The first watch has the label
   * "Watch 1" and the short id "A00001". Its label is also its id in the mock BLE manager.
   */
  watches?: (string | null)[];
}

export const ROOM_4: RosterSeed = { classes: { 'Room 4': ['AB', 'CD'] }, watches: ['AB', 'CD'] };

/** Creates an account with the rows of `seed`, and brings its watches in range of `device`. */
export async function seedAccount(device: TestDevice, { classes = {}, watches = [] }: RosterSeed) {
  const authSession = await device.backend.authService.signUp(CREDENTIALS);
  const otherDevice = createRosterSync({
    accountId: authSession.account.id,
    dataStore: device.backend.createDataStore(authSession.token),
    storage: createInMemoryStorage(),
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: false })),
    createUuid: device.services.createUuid,
    showToast: ({ message }) => console.error(`The other device showed a toast: ${message}`),
    onInvalidToken: () => undefined,
  });
  const { commands } = otherDevice;
  /** Row ids by class name, display name or watch label. */
  const ids: Record<string, string> = {};

  for (const [name, displayNames] of Object.entries(classes)) {
    ids[name] = commands.createClass({ name, color: 'blue' });
    for (const displayName of displayNames) {
      [ids[displayName]] = commands.createStudents(ids[name], [displayName]);
    }
    // Gives each class its own creation time, by which Home sorts.
    await jest.advanceTimersByTimeAsync(1);
  }
  watches.forEach((displayName, index) => {
    const label = `Watch ${index + 1}`;
    const shortId = `A${String(index + 1).padStart(5, '0')}`;
    const hardwareId = `CW1-${shortId}`;
    device.bleManager.addWatch({ id: label, serial: hardwareId });
    ids[label] = commands.createWatch({ hardwareId, shortId, label });
    if (displayName) commands.assignWatches([{ studentId: ids[displayName], watchId: ids[label] }]);
  });
  await otherDevice.refreshSnapshot();

  return { authSession, ids, otherDevice };
}
