import { selectClassAction } from '../../browser/support/roster-steps';
import type { AppDriver } from '../support/app-driver';
import { disconnectNetwork, ignoreHttpStatus } from '../support/device-steps';
import { openHome } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';
import { CREDENTIALS } from '../support/seed-account';

async function openSettings(app: AppDriver): Promise<void> {
  await openHome(app);
  await app.tapControl('Settings');
  await app.waitForText(CREDENTIALS.email);
}

async function openAccountDeletion(app: AppDriver): Promise<void> {
  await openSettings(app);
  await app.tapControl('Delete account');
  await app.getControl('Delete my account').waitFor();
}

async function submitPassword(app: AppDriver, password: string): Promise<void> {
  await app.fillField('Password', password);
  await app.tapControl('Delete my account');
}

export const SETTINGS_STATES: ScreenStates = {
  'settings-default': openSettings,
  'settings-sign-out-unsent-edits': async (app) => {
    await openHome(app);
    await disconnectNetwork(app);
    await selectClassAction(app.page, 'Room 4', 'Edit');
    await app.fillField('Name', 'Room 5');
    await app.tapControl('Save');
    await app.tapControl('Settings');
    await app.tapControl('Sign out');
    await app.waitForText('Sign out?');
  },
  'settings-delete-account': openAccountDeletion,
  'settings-delete-account-wrong-password': async (app) => {
    ignoreHttpStatus(app, 403);
    await openAccountDeletion(app);
    await submitPassword(app, 'wrong-password');
    await app.waitForText('Wrong password');
  },
  'settings-delete-account-offline': async (app) => {
    await openAccountDeletion(app);
    await disconnectNetwork(app);
    await submitPassword(app, CREDENTIALS.password);
    await app.waitForText('No connection');
  },
};
