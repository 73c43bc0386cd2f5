import { STALE_READING_THRESHOLD_MS } from '@classroom/mobile/src/bluetooth/limits';

import { updateWatch } from '../../browser/support/watch-steps';
import { buildAccount, LONG_CLASS_NAME, LONG_NAMES_ACCOUNT } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { openClass, openDashboard, openHome, tapItem } from '../support/navigation-steps';
import { runSampleSession, runShortSession, WATCH_IDS } from '../support/sample-session';
import type { ScreenStates } from '../support/screen-state';

async function runClassOfSize(app: AppDriver, studentCount: number): Promise<void> {
  await openDashboard(app, buildAccount({ studentCount, watchCount: Math.min(studentCount, 8) }));
  await runShortSession(app);
}

export const DASHBOARD_STATES: ScreenStates = {
  'dashboard-no-students': (app) =>
    openDashboard(app, buildAccount({ studentCount: 0, watchCount: 0 })),
  'dashboard-no-watches': (app) =>
    openDashboard(app, buildAccount({ studentCount: 6, watchCount: 0 })),
  'dashboard-connecting': async (app) => {
    await openHome(app);
    await tapItem(app, 'Room 4');
    await app.advanceClock(1500);
    await app.waitForText('Connecting…');
  },
  'dashboard-before-start': async (app) => {
    await openDashboard(app);
    await app.getControl(/^Zee, calm/).waitFor();
  },
  'dashboard-running': async (app) => {
    await openDashboard(app);
    await runSampleSession(app, '24:16');
  },
  'dashboard-ended': async (app) => {
    await openDashboard(app);
    await runSampleSession(app, '09:30');
    await app.tapControl('End session');
    await app.tapControl('Done');
    await app.getControl('Session summary').waitFor();
  },
  'dashboard-every-card-state': async (app) => {
    await openHome(app, buildAccount({ studentCount: 9, watchCount: 8 }));
    await updateWatch(app.page, WATCH_IDS.Zee, { isInRange: false });
    await updateWatch(app.page, WATCH_IDS.TW, { isInRange: false });
    await openClass(app);
    await runShortSession(app);
    await updateWatch(app.page, WATCH_IDS.Kit, { isSilent: true });
    await updateWatch(app.page, WATCH_IDS.RS, { isInRange: false });
    await updateWatch(app.page, WATCH_IDS.Ari, { isInRange: false });
    await app.advanceClock(STALE_READING_THRESHOLD_MS);
    await updateWatch(app.page, WATCH_IDS.Ari, { isInRange: true, isSilent: true });
    await app.advanceClock(3000);
    await updateWatch(app.page, WATCH_IDS.TW, { isInRange: true, fault: 'connectHangs' });
    await app.advanceClock(3000);
    await app.waitForText('No recent data');
    await app.waitForText('Waiting for data');
    await app.waitForText('Connecting…');
  },
  'dashboard-2-students': (app) => runClassOfSize(app, 2),
  'dashboard-8-students': (app) => runClassOfSize(app, 8),
  'dashboard-15-students': (app) => runClassOfSize(app, 15),
  'dashboard-30-students': (app) => runClassOfSize(app, 30),
  'dashboard-long-names': async (app) => {
    // The header has one line, so it ends a long class name with an ellipsis.
    app.ignoreFinding(new RegExp(`clipped text "${LONG_CLASS_NAME}"`));
    await openDashboard(app, LONG_NAMES_ACCOUNT);
    await runShortSession(app);
  },
  'dashboard-over-an-hour': async (app) => {
    await openDashboard(app);
    await runSampleSession(app, '61:05');
  },
  'dashboard-discreet-view': async (app) => {
    await openDashboard(app);
    await updateWatch(app.page, WATCH_IDS.RS, { isInRange: false });
    await runShortSession(app);
    await app.tapControl('Dashboard options');
    await app.tapControl('Discreet view', 'switch');
    await app.tapControl('Done');
    await app.getControl(/^CD, high,/).waitFor();
  },
};
