import { expect } from '@playwright/test';

import { openApp, signIn, signOut, signUp } from './support/account-steps';
import { test } from './support/fixtures';
import { getButton, getItem, getVisibleText } from './support/locators';
import { setUpRoom, setUpRoomWithWatch, SHORT_ID } from './support/room-setup';
import {
  confirmDialog,
  navigateBack,
  renameStudent,
  selectClassAction,
} from './support/roster-steps';

test('check 1: a new account has no classes', async ({ page }) => {
  await openApp(page);
  const email = await signUp(page);
  await signOut(page);

  await signIn(page, email);

  await expect(getVisibleText(page, 'No classes yet.')).toBeVisible();
});

test('check 2: Home counts the students of a class without watches', async ({ page }) => {
  await setUpRoom(page);

  await navigateBack(page);

  await expect(getItem(page, 'Room 4')).toHaveAccessibleName('Room 4, 2 students, 0 connected');
});

test('check 8: a confirmed assignment moves a watch between students', async ({ page }) => {
  await setUpRoomWithWatch(page);

  await getItem(page, 'CD').click();
  await page.getByRole('radio', { name: SHORT_ID }).click();
  await confirmDialog(page, 'Move watch from AB?', 'Move watch');
  await getButton(page, 'Save').click();

  await expect(getItem(page, 'AB')).toContainText('No watch');
  await expect(getItem(page, 'CD')).toContainText(SHORT_ID);
});

test('check 9: an offline rename reaches a second device', async ({ page, secondDevicePage }) => {
  const email = await setUpRoom(page);
  await page.context().setOffline(true);
  await renameStudent(page, 'AB', 'Ari');
  await getVisibleText(page, 'Offline – changes will sync.').waitFor();

  const renameResponse = page.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await page.context().setOffline(false);
  await renameResponse;

  await openApp(secondDevicePage);
  await signIn(secondDevicePage, email);
  await selectClassAction(secondDevicePage, 'Room 4', 'Roster');
  await expect(getItem(secondDevicePage, 'Ari')).toBeVisible();
});

test('check 10: an account does not see the classes of another', async ({ page }) => {
  await setUpRoom(page);
  await navigateBack(page);
  await signOut(page);

  await signUp(page);

  await expect(getVisibleText(page, 'No classes yet.')).toBeVisible();
  await expect(page.getByText('Room 4')).toHaveCount(0);
});

test('check 11: deleting a class cascades to its students', async ({ page }) => {
  await setUpRoomWithWatch(page);
  await navigateBack(page);
  const deleteResponse = page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
  );

  await selectClassAction(page, 'Room 4', 'Delete');
  await confirmDialog(page, 'Delete Room 4?', 'Delete');
  await getButton(page, 'Watches').click();

  expect(await (await deleteResponse).json()).toMatchObject({ snapshot: { students: [] } });
  await expect(page.getByRole('button', { name: SHORT_ID })).toContainText('Unassigned');
});
