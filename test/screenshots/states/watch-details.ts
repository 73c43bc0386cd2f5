import type { WatchSettings } from '@classroom/dev/src/simulator/simulator-state';
import { LOST_THRESHOLD_MS } from '@classroom/mobile/src/bluetooth/limits';

import { updateWatch } from '../../browser/support/watch-steps';
import type { AppDriver } from '../support/app-driver';
import { openClass, openHome, tapItem } from '../support/navigation-steps';
import { WATCH_IDS } from '../support/sample-session';
import type { ScreenStates } from '../support/screen-state';

/** Opens the details of the watch of JM, which has `settings` before the app first sees it. */
export async function openWatchDetails(app: AppDriver, settings: Partial<WatchSettings> = {}) {
  await openHome(app);
  await updateWatch(app.page, WATCH_IDS.JM, settings);
  await openClass(app);
  await tapItem(app, 'JM');
  await app.getControl('Forget watch').waitFor();
}

export const WATCH_DETAILS_STATES: ScreenStates = {
  'watch-details-connected': async (app) => {
    await openWatchDetails(app);
    await app.waitForText('Firmware');
  },
  'watch-details-connecting': async (app) => {
    await openWatchDetails(app, { isInRange: false, fault: 'connectHangs' });
    await updateWatch(app.page, WATCH_IDS.JM, { isInRange: true });
    await app.advanceClock(3000);
    await app.waitForText('Connecting…');
  },
  'watch-details-lost': async (app) => {
    await openWatchDetails(app);
    await updateWatch(app.page, WATCH_IDS.JM, { isInRange: false });
    await app.advanceClock(LOST_THRESHOLD_MS);
    await app.waitForText('Connection lost');
  },
  'watch-details-never-seen': async (app) => {
    await openWatchDetails(app, { isInRange: false });
    await app.waitForText('Not yet');
  },
  'watch-details-no-firmware': async (app) => {
    await openWatchDetails(app, { firmware: null });
    await app.waitForText('dBm');
  },
  'watch-details-unassigned': async (app) => {
    await openWatchDetails(app);
    await app.tapControl('Unassign');
    await app.waitForText('Unassigned');
  },
  'watch-details-forget-confirmation': async (app) => {
    await openWatchDetails(app);
    await app.tapControl('Forget watch');
    await app.getControl(/^Forget Watch 4/, 'dialog').waitFor();
  },
};
