import { PAIRED_SHORT_IDS } from '@classroom/dev/src/sample/sample-data';
import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getItem, getTextField, getVisibleText } from './support/locators';
import { pasteStudents } from './support/paste-steps';
import { recordTapCount } from './support/recorders';
import { navigateBack } from './support/roster-steps';
import { openSeededAccount } from './support/seeded-account-steps';

// "Paste" in the system's edit menu, which is outside the page.
const SYSTEM_MENU_TAP_COUNT = 1;
const FULL_NAMES = [
  'Ana Brooks',
  'Caleb Diaz',
  'Elena Fox',
  'Gus Hall',
  'Ivy Jones',
  'Kit Lee',
  'Maya Novak',
  'Omar Park',
  'Quinn Reyes',
  'Sam Tran',
  'Uma Vance',
];

/** From a roster. Assigns the watches to the students in roster order. */
async function pairWatches(page: Page, shortIds: string[]) {
  await getButton(page, 'Pair watches').click();
  for (const [index, shortId] of shortIds.entries()) {
    await getButton(page, new RegExp(`^${shortId}`)).click();
    await page.getByRole('radio').nth(index).click();
  }
}

test('moving six watches to the next group takes at most 4 taps', async ({
  page,
  previewServer,
}) => {
  await openSeededAccount(page, previewServer, { classSizes: [6, 6], watchCount: 6 });
  const getTapCount = await recordTapCount(page);

  await getItem(page, 'Room 2').click();
  await getButton(page, 'Hand out watches').click();
  await getButton(page, 'Hand out 6 watches').click();

  await expect(getButton(page, /^S\d+, calm/)).toHaveCount(6);
  expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test('setting up 11 students with 8 watches takes at most 30 taps', async ({
  page,
  previewServer,
}) => {
  await openSeededAccount(page, previewServer, { classSizes: [] });
  const getTapCount = await recordTapCount(page);

  await getButton(page, 'Add class').click();
  // `fill` would focus the field without the tap that a user might need.
  await expect(getTextField(page, 'Name')).toBeFocused();
  await page.keyboard.insertText('Room 4');
  await getButton(page, 'Save').click();
  await pasteStudents(page, FULL_NAMES);
  await pairWatches(page, PAIRED_SHORT_IDS);
  await navigateBack(page);

  await expect(getVisibleText(page, '11 students · 8 watches')).toBeVisible();
  expect((await getTapCount()) + SYSTEM_MENU_TAP_COUNT).toBeLessThanOrEqual(30);
});
