import { randomUUID } from 'node:crypto';

import { createClass } from '../../support/mutation-factories';
import {
  buildAccount,
  EMPTY_ACCOUNT,
  LONG_NAMES_ACCOUNT,
  NINE_CLASSES_ACCOUNT,
  SAMPLE_ACCOUNT,
} from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { disconnectNetwork, stallRequests } from '../support/device-steps';
import { launchApp, openDashboard, openHome, submitCredentials } from '../support/navigation-steps';
import { runShortSession } from '../support/sample-session';
import type { ScreenStates } from '../support/screen-state';
import { seedAccount, type SeededAccount } from '../support/seed-account';

async function signInToSeededAccount(app: AppDriver): Promise<void> {
  await seedAccount(app.apiServer, SAMPLE_ACCOUNT);
  await launchApp(app);
  await submitCredentials(app, 'Sign in');
}

async function openClassMenu(app: AppDriver): Promise<SeededAccount> {
  const account = await openHome(app);
  await app.tapControl('Options for Room 4');
  await app.getControl('Delete').waitFor();
  return account;
}

export const HOME_STATES: ScreenStates = {
  'home-first-load': async (app) => {
    await stallRequests(app, '/v1/snapshot');
    await signInToSeededAccount(app);
    await app.waitForText('Loading your classes');
  },
  'home-first-load-failed': async (app) => {
    app.ignoreFinding(/net::ERR_FAILED/);
    await app.page.route('**/v1/snapshot', (route) => route.abort());
    await signInToSeededAccount(app);
    await app.getControl('Try again').waitFor();
  },
  'home-empty': (app) => openHome(app, EMPTY_ACCOUNT),
  'home-1-class': (app) => openHome(app, buildAccount({ studentCount: 8, watchCount: 0 })),
  'home-9-classes': (app) => openHome(app, NINE_CLASSES_ACCOUNT),
  'home-long-name': (app) => openHome(app, LONG_NAMES_ACCOUNT),
  'home-session-running': async (app) => {
    await openDashboard(app);
    await runShortSession(app);
    await app.tapControl(/back$/i, 'link');
    await app.waitForText('Session running');
  },
  'home-menu': openClassMenu,
  'home-delete-confirmation': async (app) => {
    await openClassMenu(app);
    await app.tapControl('Delete');
    await app.waitForText('Delete Room 4?');
  },
  'home-offline': async (app) => {
    await openHome(app);
    await disconnectNetwork(app);
    await app.waitForText('Offline');
  },
  'home-rejected-edit': async (app) => {
    const { sendEdit } = await openClassMenu(app);
    await sendEdit(createClass(randomUUID(), 'Room 5', Date.now()));
    await app.tapControl('Edit');
    await app.fillField('Name', 'Room 5');
    await app.tapControl('Save');
    await app.waitForText('already in use');
  },
};
