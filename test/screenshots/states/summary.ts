import { buildAccount, LONG_NAMES_ACCOUNT } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { launchApp, openDashboard, openHome, tapItem } from '../support/navigation-steps';
import { runSampleSession, runShortSession } from '../support/sample-session';
import type { ScreenStates } from '../support/screen-state';

async function openSampleSummary(app: AppDriver): Promise<void> {
  await openDashboard(app);
  await runSampleSession(app, '42:10');
  await app.tapControl('End session');
  await app.waitForText('42 min');
}

async function openSummaryWithoutData(app: AppDriver): Promise<void> {
  await openDashboard(app, buildAccount({ studentCount: 4, watchCount: 0 }));
  await runShortSession(app);
  await app.tapControl('End session');
  await app.getControl('AB, no data').waitFor();
}

export const SUMMARY_STATES: ScreenStates = {
  'summary-class': openSampleSummary,
  'summary-student': async (app) => {
    await openSampleSummary(app);
    await tapItem(app, 'CD');
    await app.waitForText('Longest episode');
  },
  'summary-short-session': async (app) => {
    await openDashboard(app, { ...LONG_NAMES_ACCOUNT, watchCount: 4 });
    await runShortSession(app);
    await app.tapControl('End session');
    await app.waitForText('42 sec');
  },
  'summary-discreet-view': async (app) => {
    await openDashboard(app);
    await app.tapControl('Dashboard options');
    await app.tapControl('Discreet view', 'switch');
    await app.tapControl('Done');
    await runShortSession(app);
    await app.tapControl('End session');
    await app.waitForText('Never uploaded');
  },
  'summary-class-no-data': openSummaryWithoutData,
  'summary-student-no-data': async (app) => {
    await openSummaryWithoutData(app);
    await tapItem(app, 'AB');
    await app.waitForText('No readings');
  },
  'summary-none-yet': async (app) => {
    const { getFirstRowId } = await openHome(app);
    await launchApp(app, `/classes/${getFirstRowId('classes')}/summary`);
    await app.waitForText('No summary yet');
  },
};
