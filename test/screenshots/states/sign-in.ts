import { createHttpAuthService } from '@classroom/mobile/src/api/http-auth-service';

import { EMPTY_ACCOUNT } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import {
  disconnectNetwork,
  ignoreHttpStatus,
  reconnectNetwork,
  stallRequests,
} from '../support/device-steps';
import { launchApp, openHome, submitCredentials } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';
import { CREDENTIALS, seedAccount } from '../support/seed-account';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_PASSWORD_ATTEMPT_COUNT = 10;
const WRONG_CREDENTIALS = { ...CREDENTIALS, password: 'wrong-password' };

async function submitToStalledServer(app: AppDriver): Promise<void> {
  await launchApp(app);
  await stallRequests(app, '/v1/auth/sign-in');
  await submitCredentials(app, 'Sign in');
  await app.getControl('In progress', 'progressbar').waitFor();
}

export const SIGN_IN_STATES: ScreenStates = {
  'sign-in-empty': async (app) => {
    await launchApp(app);
    await app.getControl('Sign in').waitFor();
  },
  'sign-in-invalid-field': async (app) => {
    await launchApp(app);
    await submitCredentials(app, 'Sign in', { email: 'room4@school', password: '' });
    await app.waitForText('Enter an email like');
  },
  'sign-in-submitting': submitToStalledServer,
  'sign-in-wrong-password': async (app) => {
    ignoreHttpStatus(app, 401);
    await seedAccount(app.apiServer, EMPTY_ACCOUNT);
    await launchApp(app);
    await submitCredentials(app, 'Sign in', WRONG_CREDENTIALS);
    await app.waitForText('Wrong email or password');
  },
  'sign-in-no-connection': async (app) => {
    await launchApp(app);
    await disconnectNetwork(app);
    await submitCredentials(app, 'Sign in');
    await app.waitForText('No connection');
  },
  'sign-in-timeout': async (app) => {
    await submitToStalledServer(app);
    await app.advanceClock(REQUEST_TIMEOUT_MS);
    await app.waitForText('reach sign-in');
  },
  'sign-in-too-many-attempts': async (app) => {
    ignoreHttpStatus(app, 429);
    const { signIn } = createHttpAuthService(app.apiServer.url);
    await Promise.allSettled(
      Array.from({ length: MAX_PASSWORD_ATTEMPT_COUNT }, () => signIn(WRONG_CREDENTIALS)),
    );
    await launchApp(app);
    await submitCredentials(app, 'Sign in', WRONG_CREDENTIALS);
    await app.waitForText('Too many attempts');
  },
  'sign-in-signed-out-by-server': async (app) => {
    ignoreHttpStatus(app, 401);
    await openHome(app);
    await app.apiServer.database.query('delete from auth_sessions');
    await reconnectNetwork(app);
    await app.waitForText('You were signed out');
  },
};
