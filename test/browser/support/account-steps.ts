import { randomUUID } from 'node:crypto';

import { SAMPLE_CREDENTIALS } from '@classroom/dev/src/sample/sample-data';
import type { Page } from '@playwright/test';

import { getButton, getTextField } from './locators';

function generateEmail() {
  return `teacher-${randomUUID()}@school.example`;
}

/** Opens the app with no simulator panel and no watch in range. */
export async function openApp(page: Page) {
  await page.goto('/');
  await page.evaluate(() => {
    preview.hidePanel();
    preview.removeAllWatches();
  });
}

async function submitCredentials(page: Page, email: string, submitLabel: string) {
  await getTextField(page, 'Email').fill(email);
  await getTextField(page, 'Password').fill(SAMPLE_CREDENTIALS.password);
  await getButton(page, submitLabel).click();
  await page.getByRole('heading', { name: 'Classes', exact: true }).waitFor();
}

/** From Sign-in to Home. Returns the new account's email. */
export async function signUp(page: Page) {
  const email = generateEmail();
  await getButton(page, 'Create account').click();
  await page.getByRole('heading', { name: 'Create your account' }).waitFor();
  await submitCredentials(page, email, 'Create account');
  return email;
}

/** From Sign-in to Home. */
export async function signIn(page: Page, email: string) {
  await submitCredentials(page, email, 'Sign in');
}

/** From Home to Sign-in. */
export async function signOut(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
}
