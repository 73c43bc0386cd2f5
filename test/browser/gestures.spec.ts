import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { dragRow, swipeLeft } from './support/gestures';
import { getButton, getItem } from './support/locators';
import { confirmDialog, selectClassAction } from './support/roster-steps';
import { openSeededAccount } from './support/seeded-account-steps';

test.beforeEach(async ({ page, previewServer }) => {
  await openSeededAccount(page, previewServer, { classSizes: [3] });
});

test('dragging a row reorders the roster', async ({ page }) => {
  await selectClassAction(page, 'Room 1', 'Roster');

  await dragRow(page.getByLabel('Reorder S1'), page.getByLabel('Reorder S3'));
  await page.mouse.up();

  await expect(getButton(page, /^S\d, /)).toContainText(['S2', 'S3', 'S1']);
});

test('swiping a row offers its deletion', async ({ page }) => {
  await selectClassAction(page, 'Room 1', 'Roster');

  await swipeLeft(getItem(page, 'S2'));
  await getButton(page, 'Delete S2').click();
  await confirmDialog(page, 'Delete S2?', 'Delete');

  await expect(getButton(page, /^S\d, /)).toHaveText([/^S1/, /^S3/]);
});

test('a long press on a class tile opens its menu', async ({ page }) => {
  await getItem(page, 'Room 1').hover();

  await page.mouse.down();
  await getButton(page, 'Edit').waitFor();
  await page.mouse.up();

  await expect(page.getByRole('button')).toHaveText(['Done', 'Edit', 'Roster', 'Delete']);
});
