import type { SimulatedDevice } from '@classroom/dev/src/simulator/simulator-state';
import { LOST_THRESHOLD_MS } from '@classroom/mobile/src/bluetooth/limits';

import { SAMPLE_ACCOUNT } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { disconnectNetwork, removeAllWatches, updateBluetooth } from '../support/device-steps';
import { openClass, openDashboard, openHome } from '../support/navigation-steps';
import { runShortSession } from '../support/sample-session';
import type { ScreenStates } from '../support/screen-state';

const LIMIT_DETECTION_DURATION_MS = 45_000;

async function openDashboardOnDevice(app: AppDriver, device: Partial<SimulatedDevice>) {
  await openHome(app);
  await updateBluetooth(app, device);
  await openClass(app);
}

async function suspendApp(app: AppDriver, durationMs: number): Promise<void> {
  await app.page.evaluate(() => preview.deviceStatus.setState({ isForeground: false }));
  await app.advanceClock(durationMs);
  await app.page.evaluate(() => preview.deviceStatus.setState({ isForeground: true }));
}

export const DASHBOARD_BANNER_STATES: ScreenStates = {
  'dashboard-watches-in-other-class': async (app) => {
    await openHome(app);
    await openClass(app, 'Life skills');
    await app.getControl('Hand out watches').waitFor();
  },
  'dashboard-limit-banner': async (app) => {
    await openDashboardOnDevice(app, { connectionLimit: 6 });
    await app.advanceClock(LIMIT_DETECTION_DURATION_MS);
    await app.waitForText('TW, Zee');
  },
  'dashboard-no-watch-reporting': async (app) => {
    await openDashboard(app);
    await removeAllWatches(app);
    await app.advanceClock(LOST_THRESHOLD_MS);
    await app.waitForText('No watch is reporting');
  },
  'dashboard-bluetooth-off': async (app) => {
    await openDashboardOnDevice(app, { adapterState: 'PoweredOff' });
    await app.waitForText('Bluetooth is off');
  },
  'dashboard-denied': async (app) => {
    await openDashboardOnDevice(app, { permission: 'denied' });
    await app.getControl('Allow Bluetooth').waitFor();
  },
  'dashboard-offline': async (app) => {
    await openDashboard(app);
    await runShortSession(app);
    await disconnectNetwork(app);
    await app.waitForText('Offline');
  },
  'dashboard-several-banners': async (app) => {
    await openDashboard(app, { ...SAMPLE_ACCOUNT, assignedWatchCount: 6 });
    await disconnectNetwork(app);
    await updateBluetooth(app, { adapterState: 'PoweredOff' });
    await suspendApp(app, 3 * 60_000);
    await app.waitForText('in the background');
  },
};
