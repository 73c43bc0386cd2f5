import { PAIRED_SHORT_IDS } from '@classroom/dev/src/sample/sample-data';
import type { SimulatedDevice, WatchSettings } from '@classroom/dev/src/simulator/simulator-state';

import { updateWatch } from '../../browser/support/watch-steps';
import { buildAccount, EMPTY_ACCOUNT } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { removeAllWatches, updateBluetooth } from '../support/device-steps';
import { openHome, openRoster } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';

const DISCOVERY_DURATION_MS = 2000;
const SCAN_DURATION_MS = 30_000;
const NEW_WATCH_ID = 'D09C5B';

async function startScan(app: AppDriver, buttonLabel: string): Promise<void> {
  await app.tapControl(buttonLabel);
  await app.advanceClock(DISCOVERY_DURATION_MS);
}

/** Opens Pairing from a roster, with two paired watches and two new ones in range. */
async function openScanResults(app: AppDriver): Promise<void> {
  await openRoster(app, buildAccount({ studentCount: 6, watchCount: 2 }));
  for (const watchId of PAIRED_SHORT_IDS.slice(2)) {
    await updateWatch(app.page, watchId, { isInRange: false });
  }
  await startScan(app, 'Pair watches');
  await app.waitForText(NEW_WATCH_ID);
}

async function pairNewWatch(app: AppDriver, settings: Partial<WatchSettings> = {}): Promise<void> {
  await openScanResults(app);
  await updateWatch(app.page, NEW_WATCH_ID, settings);
  await app.tapControl(new RegExp(NEW_WATCH_ID));
  await app.advanceClock(DISCOVERY_DURATION_MS);
}

async function openEmptyScan(app: AppDriver, device: Partial<SimulatedDevice> = {}): Promise<void> {
  await openHome(app, EMPTY_ACCOUNT);
  await removeAllWatches(app);
  await updateBluetooth(app, device);
  await startScan(app, 'Watches');
}

export const PAIRING_STATES: ScreenStates = {
  'pairing-from-home-no-class': async (app) => {
    await openHome(app, EMPTY_ACCOUNT);
    await startScan(app, 'Watches');
    await app.waitForText(NEW_WATCH_ID);
  },
  'pairing-asking-permission': async (app) => {
    await openEmptyScan(app, { permission: 'prompt' });
    await app.waitForText('your permission');
  },
  'pairing-denied': async (app) => {
    await openEmptyScan(app, { permission: 'denied' });
    await app.waitForText('Allow Bluetooth');
  },
  'pairing-bluetooth-off': async (app) => {
    await openEmptyScan(app, { adapterState: 'PoweredOff' });
    await app.waitForText('Turn on Bluetooth');
  },
  'pairing-unsupported': async (app) => {
    await openEmptyScan(app, { adapterState: 'Unsupported' });
    await app.waitForText('Bluetooth Low Energy');
  },
  'pairing-location-off': async (app) => {
    await openEmptyScan(app, { isLocationEnabled: false });
    await app.waitForText('Turn on Location');
  },
  'pairing-scanning': async (app) => {
    await openEmptyScan(app);
    await app.waitForText('Looking for watches');
  },
  'pairing-results': openScanResults,
  'pairing-connecting': async (app) => {
    await pairNewWatch(app, { fault: 'connectHangs' });
    await app.waitForText('Connecting…');
  },
  'pairing-failed': async (app) => {
    await pairNewWatch(app, { connectFailureCount: Infinity });
    await app.waitForText('Couldn’t connect');
  },
  'pairing-assign-to-student': async (app) => {
    await pairNewWatch(app);
    await app.getControl('Ari', 'radio').waitFor();
  },
  'pairing-assign-no-class': async (app) => {
    await openHome(app, { ...EMPTY_ACCOUNT, watchCount: 1 });
    await startScan(app, 'Watches');
    await app.tapControl(/Watch 1/);
    await app.waitForText('No students yet');
  },
  'pairing-nothing-found': async (app) => {
    await openEmptyScan(app);
    await app.advanceClock(SCAN_DURATION_MS);
    await app.waitForText('No watches nearby');
  },
  'pairing-scan-ended': async (app) => {
    await openScanResults(app);
    await app.advanceClock(SCAN_DURATION_MS);
    await app.getControl('Scan again').waitFor();
  },
};
