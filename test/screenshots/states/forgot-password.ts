import type { AppDriver } from '../support/app-driver';
import { disconnectNetwork, stallRequests } from '../support/device-steps';
import { launchApp } from '../support/navigation-steps';
import type { ScreenStates } from '../support/screen-state';
import { CREDENTIALS } from '../support/seed-account';

async function openForgotPassword(app: AppDriver): Promise<void> {
  await launchApp(app);
  await app.tapControl('Forgot password');
  await app.getControl('Send reset link').waitFor();
}

async function submitEmail(app: AppDriver, email = CREDENTIALS.email): Promise<void> {
  await app.fillField('Email', email);
  await app.tapControl('Send reset link');
}

export const FORGOT_PASSWORD_STATES: ScreenStates = {
  'forgot-password-empty': openForgotPassword,
  'forgot-password-invalid-field': async (app) => {
    await openForgotPassword(app);
    await submitEmail(app, 'room4@school');
    await app.waitForText('Enter an email like');
  },
  'forgot-password-submitting': async (app) => {
    await openForgotPassword(app);
    await stallRequests(app, '/v1/auth/password-reset');
    await submitEmail(app);
    await app.getControl('In progress', 'progressbar').waitFor();
  },
  'forgot-password-no-connection': async (app) => {
    await openForgotPassword(app);
    await disconnectNetwork(app);
    await submitEmail(app);
    await app.waitForText('No connection');
  },
  'forgot-password-link-sent': async (app) => {
    await openForgotPassword(app);
    await submitEmail(app, 'teacher@school.example');
    await app.waitForText('Check your email');
  },
};
