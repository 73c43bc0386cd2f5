import type { Account, AuthSession } from '@classroom/domain/account';

import { type ClassMonitor, createClassMonitor } from '../activity/class-monitor';
import { createWatchMonitor, type WatchMonitor } from '../bluetooth/watch-monitor';
import { createMonotonicClock, type MonotonicClock } from '../device/monotonic-clock';
import { createRosterSync, type RosterSync } from '../sync/roster-sync';
import type { Services } from './services';

/** Everything that belongs to one account. Created at sign-in and disposed at sign-out. */
export interface AccountServices {
  account: Account;
  clock: MonotonicClock;
  rosterSync: RosterSync;
  watchMonitor: WatchMonitor;
  classMonitor: ClassMonitor;
  dispose: () => void;
}

export function createAccountServices({
  services,
  authSession: { account, token },
  onInvalidToken,
}: {
  services: Services;
  authSession: AuthSession;
  onInvalidToken: () => void;
}): AccountServices {
  const { storage, deviceStatus, createUuid } = services;
  const clock = createMonotonicClock(deviceStatus);
  const rosterSync = createRosterSync({
    accountId: account.id,
    dataStore: services.createDataStore(token),
    storage,
    deviceStatus,
    createUuid,
    showToast: services.showToast,
    onInvalidToken,
  });
  const watchMonitor = createWatchMonitor({
    accountId: account.id,
    getBleClient: services.getBleClient,
    bluetoothPermission: services.bluetoothPermission,
    storage,
    deviceStatus,
    clock,
  });
  const classMonitor = createClassMonitor({
    rosterStore: rosterSync.store,
    watchMonitor,
    deviceStatus,
    clock,
    createUuid,
    acquireWakeLock: services.acquireWakeLock,
  });

  return {
    account,
    clock,
    rosterSync,
    watchMonitor,
    classMonitor,
    dispose: () => {
      classMonitor.dispose();
      watchMonitor.dispose();
      rosterSync.dispose();
      clock.dispose();
    },
  };
}
