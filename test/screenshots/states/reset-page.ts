import assert from 'node:assert/strict';

import { createHttpAuthService } from '@classroom/mobile/src/api/http-auth-service';

import { EMPTY_ACCOUNT } from '../support/accounts';
import type { AppDriver } from '../support/app-driver';
import { ignoreHttpStatus } from '../support/device-steps';
import type { ScreenStates } from '../support/screen-state';
import { CREDENTIALS, seedAccount } from '../support/seed-account';

async function requestResetMail({ apiServer }: AppDriver) {
  await seedAccount(apiServer, EMPTY_ACCOUNT);
  await createHttpAuthService(apiServer.url).requestPasswordReset(CREDENTIALS.email);
  return apiServer.waitForMail(CREDENTIALS.email);
}

async function openResetPage(app: AppDriver): Promise<void> {
  const { link } = await requestResetMail(app);
  assert(link, 'The reset mail has no link');
  await app.page.goto(link);
  await app.getControl('Save password').waitFor();
}

async function submitPasswords(app: AppDriver, password: string, confirmation: string) {
  await app.fillField('New password', password);
  await app.fillField('Type it again', confirmation);
  await app.getControl('Save password').click();
}

export const RESET_PAGE_STATES: ScreenStates = {
  'reset-email': async (app) => {
    // The link is printed in full, and wraps at any character.
    app.ignoreFinding(/split word/);
    const { html } = await requestResetMail(app);
    await app.page.setContent(html);
  },
  'reset-page-form': openResetPage,
  'reset-page-invalid-password': async (app) => {
    ignoreHttpStatus(app, 400);
    await openResetPage(app);
    await submitPasswords(app, 'short', 'shirt');
    await app.waitForText('Use at least');
  },
  'reset-page-done': async (app) => {
    await openResetPage(app);
    await submitPasswords(app, 'a new password', 'a new password');
    await app.waitForText('Password changed');
  },
  'reset-page-expired-link': async (app) => {
    ignoreHttpStatus(app, 410);
    await openResetPage(app);
    await app.apiServer.database.query('update reset_tokens set expires_at = now()');
    await app.page.reload();
    await app.waitForText('This link has expired');
  },
};
