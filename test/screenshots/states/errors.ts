import type { TableName } from '@classroom/domain/mutation';

import { deleteRow } from '../../support/mutation-factories';
import type { AppDriver } from '../support/app-driver';
import { reconnectNetwork } from '../support/device-steps';
import { launchApp, openDashboard, openRoster, tapItem } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';
import type { SeededAccount } from '../support/seed-account';

async function deleteOnOtherDevice(app: AppDriver, account: SeededAccount, table: TableName) {
  await account.sendEdit(deleteRow(table, account.getFirstRowId(table), Date.now()));
  await reconnectNetwork(app);
  await app.waitForText('was removed');
}

export const ERROR_STATES: ScreenStates = {
  'error-unknown-route': async (app) => {
    await launchApp(app, '/unknown-route');
    await app.waitForText('This link');
  },
  'error-class-deleted': async (app) => {
    const account = await openDashboard(app);
    await deleteOnOtherDevice(app, account, 'classes');
  },
  'error-student-deleted': async (app) => {
    const account = await openRoster(app);
    await tapItem(app, 'AB');
    await deleteOnOtherDevice(app, account, 'students');
  },
  'error-watch-deleted': async (app) => {
    const account = await openDashboard(app);
    await tapItem(app, 'AB');
    await deleteOnOtherDevice(app, account, 'watches');
  },
  'error-render': async (app) => {
    app.ignoreFinding(/Simulated render error/);
    await openDashboard(app);
    // The options screen reads this service while it renders.
    await app.page.evaluate(() => {
      Object.defineProperty(preview.services, 'playVibration', {
        get() {
          throw new Error('Simulated render error');
        },
      });
    });
    await app.tapControl('Dashboard options');
    await app.getControl('Try again').waitFor();
  },
};
