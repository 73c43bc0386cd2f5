import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getItem, getVisibleText } from './support/locators';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Open simulator').click();
  await getButton(page, 'Sign in to the sample account').click();
  await getItem(page, 'Room 4').click();
});

test('the sample account has eight live watches', async ({ page }) => {
  await expect(getButton(page, /, (calm|low fidgeting|high fidgeting), connected$/)).toHaveCount(8);
});

test('a state selected in the panel appears on the card', async ({ page }) => {
  await getButton(page, 'Open simulator').click();

  await page.getByRole('group', { name: '4F2A91' }).getByRole('radio', { name: 'high' }).click();

  await expect(getItem(page, 'AB')).toContainText('High fidgeting');
});

test('the network switch takes the app offline', async ({ page }) => {
  await getButton(page, 'Open simulator').click();
  await page.getByRole('tab', { name: 'Device' }).click();

  await page.getByRole('switch', { name: 'Network' }).click();

  await expect(getVisibleText(page, 'Offline – changes will sync.')).toBeVisible();
});
