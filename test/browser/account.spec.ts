import { expect, type Page } from '@playwright/test';

import { seedAccount } from '../support/seed-account';
import { openApp } from './support/account-steps';
import { test } from './support/fixtures';
import { getButton, getItem, getTextField, getVisibleText } from './support/locators';
import { openSeededAccount } from './support/seeded-account-steps';

async function submitResetPage(page: Page, link: string, password: string) {
  await page.goto(link);
  await getTextField(page, 'New password').fill(password);
  await getTextField(page, 'Type it again').fill(password);
  await getButton(page, 'Save password').click();
  await page.getByRole('heading', { name: 'Password changed' }).waitFor();
}

async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await getTextField(page, 'Email').fill(email);
  await getTextField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** From Home. */
async function submitAccountDeletion(page: Page, password: string) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getTextField(page, 'Password').fill(password);
  await getButton(page, 'Delete my account').click();
}

test('a password set through the mailed link signs in', async ({ page, previewServer }) => {
  const { apiServer } = previewServer;
  const { email } = (await seedAccount(apiServer.url, { classSizes: [1] })).credentials;
  await openApp(page);

  await getTextField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password').click();
  await getButton(page, 'Send reset link').click();
  const { link = '' } = await apiServer.waitForMail(email);
  await submitResetPage(await page.context().newPage(), link, 'a new password');
  await getButton(page, 'Back to sign in').click();
  await submitSignIn(page, { email, password: 'a new password' });

  await expect(getItem(page, 'Room 1')).toBeVisible();
});

test('a deleted account cannot sign in', async ({ page, previewServer }) => {
  const { credentials } = await openSeededAccount(page, previewServer, { classSizes: [1] });

  await submitAccountDeletion(page, credentials.password);
  await submitSignIn(page, credentials);

  await expect(getVisibleText(page, 'Wrong email or password')).toBeVisible();
});

test('account deletion empties the device storage', async ({ page, previewServer }) => {
  const { credentials } = await openSeededAccount(page, previewServer, { classSizes: [1] });

  await submitAccountDeletion(page, credentials.password);

  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
