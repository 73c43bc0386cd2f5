import { EMPTY_ACCOUNT } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { disconnectNetwork, ignoreHttpStatus, stallRequests } from '../support/device-steps';
import { launchApp, submitCredentials } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';
import { seedAccount } from '../support/seed-account';

async function openCreateAccount(app: AppDriver): Promise<void> {
  await launchApp(app);
  await app.tapControl('Create account');
  await app.waitForText('Create your account');
}

export const CREATE_ACCOUNT_STATES: ScreenStates = {
  'create-account-empty': openCreateAccount,
  'create-account-invalid-field': async (app) => {
    await openCreateAccount(app);
    await submitCredentials(app, 'Create account', { password: 'short' });
    await app.waitForText('Use at least');
  },
  'create-account-submitting': async (app) => {
    await openCreateAccount(app);
    await stallRequests(app, '/v1/auth/sign-up');
    await submitCredentials(app, 'Create account');
    await app.getControl('In progress', 'progressbar').waitFor();
  },
  'create-account-email-taken': async (app) => {
    ignoreHttpStatus(app, 409);
    await seedAccount(app.apiServer, EMPTY_ACCOUNT);
    await openCreateAccount(app);
    await submitCredentials(app, 'Create account');
    await app.waitForText('already has an account');
  },
  'create-account-no-connection': async (app) => {
    await openCreateAccount(app);
    await disconnectNetwork(app);
    await submitCredentials(app, 'Create account');
    await app.waitForText('No connection');
  },
};
